import { Refusal } from '@keystand/shared';
import { pixelsOf } from '../photos/develop-photo';
import { readPlate } from './reader/read-plate';
import type { ReaderAnswer, ReaderJob } from './reader-process';
import { loadTextModels } from './text-models';

// Runs as a process of its own: see reader-process.ts.

let models: Awaited<ReturnType<typeof loadTextModels>> | undefined;

async function answer({ photo, country }: ReaderJob): Promise<ReaderAnswer> {
  try {
    const picture = await pixelsOf(photo);
    models ??= await loadTextModels();
    return await readPlate(models, picture, country);
  } catch (error) {
    return error instanceof Refusal ? { refusal: error.code } : { fault: String(error) };
  }
}

process.on('message', async (job: ReaderJob) => process.send?.(await answer(job)));
