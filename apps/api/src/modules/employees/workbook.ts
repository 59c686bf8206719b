import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

export interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;
const MAX_HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;
const overLimit = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/**
 * A workbook's sheets, every cell as text. Parsing takes seconds and cannot pause, and a small file can
 * unfold into gigabytes, so it runs in a thread of its own with a bound on size, memory and time.
 */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[] | 'tooLarge' | 'unreadable'> {
  const worker = new Worker(path.join(__dirname, 'workbook.worker.mjs'), {
    workerData: { bytes, maxUnzippedBytes: MAX_UNZIPPED_BYTES },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return (sheets as Sheet[] | null) ?? 'tooLarge';
  } catch (error) {
    return overLimit.includes((error as NodeJS.ErrnoException).code ?? '') ? 'tooLarge' : 'unreadable';
  } finally {
    // An error that follows the outcome, such as a half-read archive closing, is of no interest.
    await worker.on('error', () => undefined).terminate();
  }
}
