import { type ActivityFilter, addMs, holdsIds, id, MINUTE_MS } from '@keystand/shared';
import { type EntityManager, MoreThan } from 'typeorm';
import { ActivityEntity } from '../../database/entities/activity.entity';
import { withRowChanges } from '../../database/row-changes';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { findEntries, findNames, findSubjects, insertEntries } from './activity.repository';
import { entriesFor, type EntryDraft, exportEntry } from './entries';

const PAGE_SIZE = 30;

const stampOf = ({ clock }: Context, user: Requester) => ({
  orgId: user.orgId,
  byUserId: user.id,
  at: clock.now(),
});

/** A long list comes in batches. One that follows another within a minute is part of the same import. */
async function importUnderWay(
  manager: EntityManager,
  { at, ...author }: ReturnType<typeof stampOf>,
  { subject, verb }: Pick<EntryDraft, 'subject' | 'verb'>,
) {
  if (verb !== 'import') return null;
  const batch = await manager.findOne(ActivityEntity, {
    where: { ...author, subject, verb, at: MoreThan(addMs(at, -MINUTE_MS)) },
    order: { id: 'DESC' },
  });
  return batch && (batch.partOf ?? batch.id);
}

/** For what changes no record of Admin's, such as an export or an erasure. */
export async function logActivity(
  context: Context,
  user: Requester,
  entry: EntryDraft,
  manager = context.db.manager,
) {
  const stamp = stampOf(context, user);
  await insertEntries(manager, [{ ...entry, ...stamp, partOf: await importUnderWay(manager, stamp, entry) }]);
}

export function logExport(context: Context, user: Requester, path: string, request: object) {
  const { params, query } = request as { params?: object; query?: object };
  return logActivity(context, user, exportEntry(path, { ...params, ...query }));
}

/** Runs a change, and logs each record that it added, changed or deleted, in the manager's transaction. */
export async function loggingActivity<T>(
  context: Context,
  user: Requester,
  manager: EntityManager,
  action: Pick<EntryDraft, 'subject' | 'verb'>,
  change: () => Promise<T>,
) {
  const { result, rows } = await withRowChanges(manager, change);
  const stamp = stampOf(context, user);
  const partOf = await importUnderWay(manager, stamp, action);
  const entries = entriesFor(action, rows).map((entry) => ({ ...entry, ...stamp, partOf }));
  await insertEntries(manager, entries);
  return { result, entries };
}

function idsIn({ recordId, before, after }: EntryDraft) {
  const fields = [...Object.entries(before ?? {}), ...Object.entries(after ?? {})];
  const values = fields.flatMap(([name, value]) => (holdsIds(name) ? value : []));
  return [recordId, ...values].flatMap((value) => id.safeParse(value).data ?? []);
}

export async function listActivity({ db: { manager } }: Context, user: Requester, filter: ActivityFilter) {
  const rows = await findEntries(manager, user.orgId, filter, PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  const records = await findNames(manager, user, page.flatMap(idsIn));
  const items = page.map((entry) => {
    const ids = idsIn(entry);
    const named = records.filter((record) => ids.includes(record.id));
    return { ...entry, names: Object.fromEntries(named.map((record) => [record.id, record.name])) };
  });
  return { items, nextCursor: (rows.length > PAGE_SIZE && page.at(-1)?.id) || null };
}

export const listSubjects = ({ db }: Context, { orgId }: Requester) => findSubjects(db.manager, orgId);
