import { type ActivityEntry, isSameValue, WITHHELD } from '@keystand/shared';
import type { RowChange } from '../../database/row-changes';

export type EntryDraft = Pick<ActivityEntry, 'subject' | 'verb' | 'recordId' | 'before' | 'after'>;
type Fields = Record<string, unknown>;

/** Text under such a name is never logged, at any depth. */
const SECRET = /secret|hash|payload|password|(token|link)$/i;

const ENDINGS = ['archivedAt', 'deletedAt', 'endedAt'];

/** What the server keeps for itself. */
const BOOKKEEPING = [
  ...ENDINGS,
  ...['id', 'orgId', 'userId', 'createdAt', 'lastNoticeAt', 'heardPayees'],
  ...['chosen', 'demotedAt', 'unprovenPinAt', 'generation', 'lastSeenAt', 'expiresAt'],
];

/** A change to more records of a kind than this is one entry, which counts them. */
const MOST_LISTED = 50;

function withhold(value: unknown, name = ''): unknown {
  if (typeof value === 'string') return SECRET.test(name) ? WITHHELD : value;
  if (Array.isArray(value)) return value.map((item) => withhold(item, name));
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withhold(inner, key)]));
}

/** To a manager, an archived record is gone. */
const ifLive = (row: Fields | null) => (row && ENDINGS.every((ending) => !row[ending]) ? row : null);

const lowerFirst = (name: string) => name.replace(/^./, (first) => first.toLowerCase());

/** A change may reach other kinds of record, as deleting a site does its services. Those keep their own subject. */
function subjectOf(asked: string, { entity }: RowChange, changed: string[]) {
  if (changed.includes('payee')) return 'payee';
  const isOfRecord = entity.dataSource.entityMetadatas.some(({ name }) => lowerFirst(name) === asked);
  return isOfRecord ? lowerFirst(entity.name) : asked;
}

function entryOf(subject: string, row: RowChange): EntryDraft | undefined {
  const before = ifLive(row.before && { ...row.before, mergedInto: row.after?.mergedInto });
  const after = ifLive(row.after);
  const record = after ?? before;
  const fields = row.entity.columns
    .filter(
      ({ isSelect, propertyName }) =>
        (isSelect || SECRET.test(propertyName)) && !BOOKKEEPING.includes(propertyName),
    )
    // A new record's entry does not list the switches that it leaves off.
    .filter(({ propertyName, default: usual }) => before || usual || after?.[propertyName] !== usual)
    .map(({ propertyName }) => propertyName)
    .filter((name) => !isSameValue(before?.[name], after?.[name]));
  const isUpdate = before && after;
  if (!record || (isUpdate && fields.length === 0)) return undefined;

  const shown = (side: Fields | null) =>
    side && Object.fromEntries(fields.map((name) => [name, withhold(side[name], name)]));
  const owner =
    'name' in record ? undefined : (record.userId ?? record.employeeId ?? record.tenantId ?? record.siteId);
  return {
    subject: subjectOf(subject, row, isUpdate ? fields : []),
    verb: isUpdate ? 'update' : after ? 'create' : 'delete',
    recordId: (owner ?? record.id ?? null) as string | null,
    before: shown(before),
    after: shown(after),
  };
}

function counted(subject: string, verb: EntryDraft['verb'], entries: EntryDraft[]): EntryDraft {
  const count = (wanted: EntryDraft['verb']) => entries.filter((entry) => entry.verb === wanted).length;
  const after = { added: count('create'), changed: count('update'), deleted: count('delete') };
  return { subject, verb, recordId: null, before: null, after };
}

/** What the log says of the rows that one change wrote. A save that changed nothing leaves no entry. */
export function entriesFor(action: Pick<EntryDraft, 'subject' | 'verb'>, rows: RowChange[]) {
  const entries = rows.flatMap((row) => entryOf(action.subject, row) ?? []);
  const about = (subject: string) => entries.filter((entry) => entry.subject === subject);
  if (action.verb === 'import') return [counted(action.subject, 'import', about(action.subject))];
  return [...new Set(entries.map(({ subject }) => subject))].flatMap((subject) => {
    const alike = about(subject);
    return alike.length > MOST_LISTED ? counted(subject, 'update', alike) : alike;
  });
}

/** An export's entry keeps its filter, less the words that a guest was searched by. */
export function exportEntry(path: string, { id, ...filter }: Fields): EntryDraft {
  const file = path.split('/').findLast((part) => part !== 'export' && !part.startsWith(':'));
  const searched = ['name', 'plate'].filter((name) => filter[name]).map((name) => [name, WITHHELD]);
  const after = { ...(withhold(filter) as Fields), ...Object.fromEntries(searched), file };
  return { subject: 'export', verb: 'export', recordId: (id ?? null) as string | null, before: null, after };
}
