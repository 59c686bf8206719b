import { badgeHash, type DirectoryUpdate } from '@keystand/shared';
import type { Context } from '../../shared/context';
import type { EmployeeRow } from './employees.entity';
import { inTurns } from './in-turns';

/** What a phone that holds revision `since` lacks. One that is ahead of a restored database starts again. */
export async function directorySince({ db }: Context, orgId: string, since: number) {
  const [{ revision }] = await db.query<[{ revision: number }]>(
    'SELECT coalesce(max(revision), 0) AS revision FROM employees WHERE "orgId" = $1',
    [orgId],
  );
  const whole = since > revision || (since === 0 && revision > 0);
  const update: DirectoryUpdate = { revision, whole, entries: [], removedIds: [] };
  if (since === revision) return update;

  const rows = await db.query<Omit<EmployeeRow, 'orgId' | 'verified'>[]>(
    `SELECT id, "employeeCode", name, company, "qrPayload", "archivedAt" FROM employees
     WHERE "orgId" = $1 AND revision > $2 AND ($2 > 0 OR "archivedAt" IS NULL)`,
    [orgId, whole ? 0 : since],
  );
  for await (const turn of inTurns(rows)) {
    for (const { id, employeeCode, name, company, qrPayload, archivedAt } of turn) {
      if (archivedAt) update.removedIds.push(id);
      else update.entries.push([id, employeeCode, name, company, badgeHash(orgId, qrPayload)]);
    }
  }
  return update;
}
