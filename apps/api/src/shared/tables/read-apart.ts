import { fork, type Serializable } from 'node:child_process';
import { extname } from 'node:path';
import { type Language, Refusal, serial, type TableLimits, translator } from '@keystand/shared';
import { JsonText } from '../json-text';
import type { FromWorker } from './serve-upload';

const MAX_HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;

interface Reading<Question> {
  /** The path of a module that calls `serveUpload`, without its extension. */
  worker: string;
  limits: TableLimits;
  upload: { language: Language };
  /** Sends the stored records that the worker asks for, some at a time. */
  lookUp(question: Question, send: (records: unknown[]) => Promise<unknown>): Promise<void>;
}

async function readInProcess<Question>({ worker, limits, upload, lookUp }: Reading<Question>) {
  const child = fork(worker + extname(__filename), {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
    timeout: TIME_LIMIT_MS,
    serialization: 'advanced',
    stdio: 'ignore',
  });
  // A send fails only where the process has ended, and how it ended says why.
  const send = (message: Serializable) => new Promise((sent) => child.send(message, sent));
  const t = translator(upload.language);

  const answered = new Promise<JsonText>((resolve, reject) => {
    const refuse = (file: string) => reject(new Refusal('invalid', { file }));
    child.on('message', (message: FromWorker<Question>) => {
      if ('question' in message) lookUp(message.question, send).then(() => send('done'), reject);
      else if ('cause' in message) refuse(message.cause);
      else resolve(new JsonText(message.json));
    });
    child.on('error', reject);
    // A signal ends a process that has run out of memory or time.
    child.on('close', (_, signal) =>
      refuse(t(`tableFile.${signal ? 'tooLarge' : 'unreadable'}`, { ...limits })),
    );
  });
  void send(upload);
  return answered.finally(() => child.kill());
}

const inTurn = serial();

/**
 * What a worker makes of an uploaded table. Reading one takes seconds and cannot pause, and a small file can unfold
 * into gigabytes, so files are read one at a time, each in a bounded process that gives its memory back as it ends.
 */
export const readApart = <Question>(reading: Reading<Question>) => inTurn(() => readInProcess(reading));
