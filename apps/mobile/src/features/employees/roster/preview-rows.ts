import {
  type AffectedEmployee,
  type EmployeeDetails,
  type RosterPreview,
  searchKey,
  type Translate,
} from '@keystand/shared';
import type { RecordRow } from '@/features/admin/records/row-card';
import { joined } from '@/lib/joined';

/** In the order in which they are listed: what loses the most comes first. */
const looks = {
  removed: { icon: 'person-remove-outline', tone: 'danger' },
  badge: { icon: 'id-card-outline', tone: 'warning' },
  moved: { icon: 'swap-horizontal-outline', tone: 'indigo' },
  problems: { icon: 'alert-outline', tone: 'warning' },
  updated: { icon: 'create-outline', tone: 'accent' },
  added: { icon: 'person-add-outline', tone: 'success' },
} as const;

export type RowKind = keyof typeof looks;
export const rowKinds = Object.keys(looks) as RowKind[];

interface PreviewRow {
  /** The first gives it its look. */
  kinds: [RowKind, ...RowKind[]];
  /** What a search reads. */
  text: string;
  /** Put into words only once it is on the screen, since there may be 30,000. */
  words: (t: Translate) => Pick<RecordRow, 'title' | 'subtitle'>;
}

const fields = ['name', 'employeeCode', 'company'] as const;
const textOf = (person: EmployeeDetails | null) => joined(fields.map((field) => person?.[field]));

const wordsOf = ({ name, employeeCode, company }: EmployeeDetails, ...notes: (string | false)[]) => ({
  title: name,
  subtitle: joined([joined([employeeCode, company]), ...notes], '\n'),
});

const affectedRow = ({ outcome, was, now, replacesBadge }: AffectedEmployee): PreviewRow => ({
  kinds: replacesBadge ? ['badge', outcome] : [outcome],
  text: textOf(was) + textOf(now),
  words(t) {
    if (!now) return wordsOf(was, t('roster.change.removed'));
    const before = joined(
      fields.map((field) => was[field] !== now[field] && (was[field] || t('roster.change.noCompany'))),
    );
    return wordsOf(
      now,
      before && t('roster.change.was', { before }),
      replacesBadge ? t('roster.change.badge') : !before && t('roster.change.verified'),
    );
  },
});

/** Everyone whom a file would add, change or remove, and its bad rows. */
export function previewRows({ affected, problems, changes }: RosterPreview) {
  const rows: PreviewRow[] = [
    ...affected.map(affectedRow),
    ...problems.map(({ row, who, cause }): PreviewRow => ({
      kinds: ['problems'],
      text: who,
      words: (t) => ({ title: joined([t('tableFile.rowNumber', { row }), who]), subtitle: cause }),
    })),
    ...changes.people
      .filter(({ id }) => !id)
      .map((person): PreviewRow => ({
        kinds: ['added'],
        text: textOf(person),
        words: (t) => wordsOf(person, t('roster.change.added')),
      })),
  ];
  return rowKinds.flatMap((kind) => rows.filter(({ kinds }) => kinds[0] === kind));
}

const searchKeys = new WeakMap<PreviewRow, string>();

export function filterRows(rows: PreviewRow[], kind: RowKind | 'all', search: string) {
  const words = search.split(/\s+/).flatMap((word) => searchKey(word) || []);
  function has(row: PreviewRow, word: string) {
    if (!searchKeys.has(row)) searchKeys.set(row, searchKey(row.text));
    return searchKeys.get(row)?.includes(word);
  }
  return rows
    .filter((row) => (kind === 'all' || row.kinds.includes(kind)) && words.every((word) => has(row, word)))
    .map((row, place) => ({ row, place }));
}

export const shownRow = ({ kinds, words }: PreviewRow, t: Translate) => ({ ...looks[kinds[0]], ...words(t) });
