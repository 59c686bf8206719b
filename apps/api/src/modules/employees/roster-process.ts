import { fork, type Serializable } from 'node:child_process';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import {
  type Language,
  Refusal,
  type RosterLayout,
  rosterLimits,
  serial,
  translator,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import { JsonText } from '../../shared/json-text';
import { employeeBatches } from './employees.repository';

export interface RosterUpload {
  bytes: Buffer;
  chosen: Partial<RosterLayout>;
  language: Language;
}

/** The preview, or why the file is refused. */
export type RosterAnswer = { json: string } | { cause: string };

const WORKER = join(__dirname, `roster.worker${extname(__filename)}`);
const MAX_HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;

/** Sends a new process the organisation's employees, and then the upload. */
async function previewApart({ db }: Context, orgId: string, upload: RosterUpload) {
  const child = fork(WORKER, {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
    timeout: TIME_LIMIT_MS,
    serialization: 'advanced',
    stdio: 'ignore',
  });
  const answers: RosterAnswer[] = [];
  child.on('message', (answer: RosterAnswer) => answers.push(answer));
  // A send fails only where the process has ended, and how it ended says why.
  const send = (message: Serializable) => new Promise((sent) => child.send(message, sent));
  const sendAll = async () => {
    await db.transaction('REPEATABLE READ', async (snapshot) => {
      for await (const batch of employeeBatches(snapshot, orgId)) await send(batch);
    });
    await send(upload);
  };
  const [[, signal]] = await Promise.all([once(child, 'close'), sendAll()]).finally(() => child.kill());

  // A signal ends a process that has run out of memory or time.
  const t = translator(upload.language);
  const answer = answers[0] ?? {
    cause: t(`roster.file.${signal ? 'tooLarge' : 'unreadable'}`, rosterLimits),
  };
  if ('cause' in answer) throw new Refusal('invalid', { file: answer.cause });
  return new JsonText(answer.json);
}

const inTurn = serial();

/**
 * What importing a file would change. Reading one takes seconds and cannot pause, and a small file can unfold into
 * gigabytes, so rosters are read one at a time, each in a bounded process that gives its memory back as it ends.
 */
export const previewRoster = (context: Context, orgId: string, upload: RosterUpload) =>
  inTurn(() => previewApart(context, orgId, upload));
