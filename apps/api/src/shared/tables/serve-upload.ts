import { on } from 'node:events';
import { Refusal } from '@keystand/shared';

// The worker's half of read-apart.ts.

/** A question about stored records, the answer as JSON, or why the file is refused. */
export type FromWorker<Question> = { question: Question } | { json: string } | { cause: string };

export type LookUp<Question, Stored> = (question: Question) => Promise<Stored[]>;

const tell = (message: FromWorker<unknown>) => process.send?.(message);

async function lookUp<Stored>(question: unknown) {
  const records: Stored[] = [];
  tell({ question });
  for await (const [batch] of on(process, 'message')) {
    if (batch === 'done') break;
    records.push(...batch);
  }
  return records;
}

/** Makes this process answer one upload. Any error but a refusal ends it, and the file counts as unreadable. */
export function serveUpload<Upload, Question, Stored>(
  answer: (upload: Upload, lookUp: LookUp<Question, Stored>) => Promise<object>,
) {
  process.once('message', async (upload: Upload) => {
    try {
      tell({ json: JSON.stringify(await answer(upload, lookUp)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      tell({ cause: String(error.errors?.file) });
    }
  });
}
