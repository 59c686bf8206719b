import { join } from 'node:path';
import { type Language, type RosterChoices, rosterLimits } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { readApart } from '../../shared/tables/read-apart';
import { employeeBatches } from './employees.repository';
import type { TenantNames } from './roster-match';
import { findTenantNames } from './roster.repository';

export interface RosterUpload {
  bytes: Buffer;
  chosen: RosterChoices;
  tenants: TenantNames[];
  language: Language;
}

/** What importing a file would change. */
export async function previewRoster({ db }: Context, orgId: string, file: Omit<RosterUpload, 'tenants'>) {
  const upload: RosterUpload = { ...file, tenants: await findTenantNames(db.manager, orgId) };
  return readApart({
    worker: join(__dirname, 'roster.worker'),
    limits: rosterLimits,
    upload,
    lookUp: (_, send) =>
      db.transaction('REPEATABLE READ', async (snapshot) => {
        for await (const batch of employeeBatches(snapshot, orgId)) await send(batch);
      }),
  });
}
