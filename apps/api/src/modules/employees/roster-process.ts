import { join } from 'node:path';
import { type Language, type RosterLayout, rosterLimits } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { readApart } from '../../shared/tables/read-apart';
import { employeeBatches } from './employees.repository';

export interface RosterUpload {
  bytes: Buffer;
  chosen: Partial<RosterLayout>;
  language: Language;
}

/** What importing a file would change. */
export const previewRoster = ({ db }: Context, orgId: string, upload: RosterUpload) =>
  readApart({
    worker: join(__dirname, 'roster.worker'),
    limits: rosterLimits,
    upload,
    lookUp: (_, send) =>
      db.transaction('REPEATABLE READ', async (snapshot) => {
        for await (const batch of employeeBatches(snapshot, orgId)) await send(batch);
      }),
  });
