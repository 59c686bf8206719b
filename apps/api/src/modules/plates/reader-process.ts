import { type ChildProcess, fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { extname, join } from 'node:path';
import { type ErrorCode, type PlateReadings, Refusal } from '@keystand/shared';
import type { Logger } from 'pino';

export interface ReaderJob {
  photo: Buffer;
  country: string | null;
}

export type ReaderAnswer = PlateReadings | { refusal: ErrorCode } | { fault: string };

const WORKER = join(__dirname, `plates.worker${extname(__filename)}`);
const MAX_HEAP_MB = 128;
/** The models run in WebAssembly's memory, which the heap's limit leaves out. It is counted in pages of 64 KiB. */
const MAX_WASM_MB = 384;
/** Beside a busy server on the same core, the reader gets about a quarter of the time. */
const NICER_BY = 5;
const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 15 * 60_000;

let reader: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;

function start() {
  const limits = [`--max-old-space-size=${MAX_HEAP_MB}`, `--wasm-max-mem-pages=${MAX_WASM_MB * 16}`];
  const child = fork(WORKER, {
    execArgv: [...process.execArgv, ...limits],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  if (child.pid) setPriority(child.pid, Math.min(19, getPriority() + NICER_BY));
  // The server may stop without it. The reader then loses its channel, and ends.
  child.unref();
  child.channel?.unref();
  return child;
}

function stop() {
  reader?.kill('SIGKILL');
  reader = undefined;
}

function ask(child: ChildProcess, job: ReaderJob) {
  return new Promise<ReaderAnswer>((resolve) => {
    const settle = (answer: ReaderAnswer) => {
      clearTimeout(limit);
      child.off('message', settle).off('exit', onExit).off('error', onError);
      resolve(answer);
    };
    const onExit = (code: number | null, signal: string | null) =>
      settle({ fault: `Ended with ${signal ?? code}` });
    const onError = (error: Error | null) => error && settle({ fault: error.message });
    const limit = setTimeout(settle, TIME_LIMIT_MS, { fault: 'Ran out of time' });
    child.on('message', settle).on('exit', onExit).on('error', onError);
    // A process that could not start has no channel, and reports why as an error.
    if (child.pid) child.send(job, onError);
  });
}

/**
 * Reads one photo at a time in a bounded process, which is started when needed and gives its memory back when idle.
 * After any fault, the next photo gets a new process.
 */
export async function readApart(job: ReaderJob, log: Pick<Logger, 'error'>) {
  clearTimeout(idle);
  if (!reader?.connected) reader = start();
  const answer = await ask(reader, job);
  if ('fault' in answer) {
    stop();
    log.error(answer, 'The plate reader failed');
    throw new Refusal('unavailable');
  }
  idle = setTimeout(stop, IDLE_MS).unref();
  if ('refusal' in answer) throw new Refusal(answer.refusal);
  return answer;
}
