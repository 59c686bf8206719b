import { hash } from 'node:crypto';
import { badgeHash, type DirectoryEntry } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { listTurn } from '../../shared/http/turns';
import { JsonText } from '../../shared/json-text';
import { employeeBatches, latestRevision } from './employees.repository';

const sha256 = (text: string) => hash('sha256', text);

const readDirectory = ({ db }: Context, orgId: string, since: number) =>
  db.transaction('REPEATABLE READ', async (snapshot) => {
    const revision = await latestRevision(snapshot, orgId);
    const whole = since > revision || (since === 0 && revision > 0);
    // Each batch's entries are kept as JSON, which takes a fraction of their room as objects.
    const written: string[] = [];
    const unverifiedIds: string[] = [];
    const removedIds: string[] = [];
    for await (const batch of employeeBatches(snapshot, orgId, whole ? 0 : since)) {
      const entries: DirectoryEntry[] = [];
      for (const { id, employeeCode, name, company, qrPayload, verified, archivedAt } of batch) {
        if (!verified && !archivedAt) unverifiedIds.push(id);
        if (archivedAt) removedIds.push(id);
        else entries.push([id, employeeCode, name, company, badgeHash(orgId, qrPayload, sha256)]);
      }
      if (entries.length > 0) written.push(JSON.stringify(entries).slice(1, -1));
    }
    return new JsonText(
      `{"revision":${revision},"whole":${whole},"entries":[${written.join()}],"unverifiedIds":${JSON.stringify(unverifiedIds)},"removedIds":${JSON.stringify(removedIds)}}`,
    );
  });

/** What a phone that holds revision `since` lacks. One that is ahead of a restored database starts again. */
export const directorySince = (context: Context, orgId: string, since: number) =>
  listTurn(orgId, () => readDirectory(context, orgId, since));
