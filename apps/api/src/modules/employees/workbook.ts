import { fork } from 'node:child_process';
import path from 'node:path';

export interface Sheet {
  name: string;
  rows: string[][];
}

type Outcome = Sheet[] | 'tooLarge' | 'unreadable';

const MAX_HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;

const readApart = (bytes: Buffer) =>
  new Promise<Outcome>((resolve, reject) => {
    fork(path.join(__dirname, 'workbook.worker.mjs'), {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
      timeout: TIME_LIMIT_MS,
      serialization: 'advanced',
      stdio: 'ignore',
    })
      .on('message', (outcome) => resolve(outcome as Outcome))
      // A signal ends a process that has run out of memory or time.
      .on('close', (_code, signal) => resolve(signal ? 'tooLarge' : 'unreadable'))
      .on('error', reject)
      .send(bytes);
  });

let previous: Promise<unknown> = Promise.resolve();

/**
 * A workbook's sheets, every cell as text. Parsing takes seconds and cannot pause, and a small file can
 * unfold into gigabytes, so workbooks are read one at a time, each in a bounded process of its own.
 */
export function readWorkbook(bytes: Buffer) {
  const outcome = previous.then(() => readApart(bytes));
  previous = outcome.then(
    () => undefined,
    () => undefined,
  );
  return outcome;
}
