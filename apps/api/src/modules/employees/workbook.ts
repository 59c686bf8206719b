import path from 'node:path';
import { Worker } from 'node:worker_threads';

export interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;
const MAX_HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;

type Outcome = Sheet[] | 'tooLarge' | 'unreadable';

/**
 * A workbook's sheets, every cell as text. Parsing takes seconds and cannot pause, and a small file can
 * unfold into gigabytes, so it runs in a thread of its own with a bound on size, memory and time.
 */
export function readWorkbook(bytes: Buffer) {
  const worker = new Worker(path.join(__dirname, 'workbook.worker.mjs'), {
    workerData: { bytes, maxUnzippedBytes: MAX_UNZIPPED_BYTES },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  let timer: NodeJS.Timeout;
  return new Promise<Outcome>((resolve) => {
    timer = setTimeout(resolve, TIME_LIMIT_MS, 'tooLarge');
    worker.on('message', (sheets: Sheet[] | null) => resolve(sheets ?? 'tooLarge'));
    worker.on('error', ({ code }: NodeJS.ErrnoException) =>
      resolve(code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'tooLarge' : 'unreadable'),
    );
    // An archive that was cut short leaves the thread with nothing more to wait for.
    worker.on('exit', () => resolve('unreadable'));
  }).finally(() => {
    clearTimeout(timer);
    void worker.terminate();
  });
}
