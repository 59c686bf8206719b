import { foldPlate, type HistoryFilter, searchKey } from '@keystand/shared';
import type { Stays } from './history-period';

// The marks and sizes are those of the database's search_fragments, which fills the vehicles_search index.
const fields = {
  token: { mark: 't', shortest: 3, longest: 3, text: 'token', keyOf: searchKey },
  plate: { mark: 'p', shortest: 2, longest: 3, text: '"plateKey"', keyOf: foldPlate },
  name: { mark: 'n', shortest: 3, longest: 6, text: '"nameKey"', keyOf: searchKey },
};

/** The fewest pieces of a size that cover a text. */
const cut = (text: string, size: number) => {
  const characters = [...text];
  return Array.from({ length: Math.ceil(characters.length / size) }, (_, index) =>
    [' ', ...characters.slice(0, (index + 1) * size)].slice(-size).join(''),
  );
};

function termOf(field: keyof typeof fields, typed: string) {
  const { mark, shortest, longest, text, keyOf } = fields[field];
  // Keys hold letters and digits alone, so nothing in them is special to LIKE.
  const key = keyOf(typed) || '-';
  // A space stands for the start of a text, or of a surname.
  const term = field === 'token' || [...key].length < shortest ? ` ${key}` : key;
  const pieces = cut(term, [...term].length < longest ? shortest : longest);
  return { text, pattern: `%${term}%`, pieces: pieces.map((piece) => mark + piece) };
}

/** A stay must have every term of one of these. A short word in mid-name, such as "de", is found only in its phrase. */
function readingsOf({ token, plate, name = '' }: HistoryFilter) {
  const others = [...(token ? [termOf('token', token)] : []), ...(plate ? [termOf('plate', plate)] : [])];
  const withNames = (names: string[]) => [...others, ...names.map((typed) => termOf('name', typed))];
  const words = name
    .split(/[\s,]+/)
    .map(searchKey)
    .filter(Boolean);
  if (words.length < 2) return [withNames(name ? [name] : [])];
  const hasShortWord = words.some((word) => [...word].length < fields.name.shortest);
  return hasShortWord ? [withNames(words), withNames([name])] : [withNames(words)];
}

export const hasTerms = ({ token, plate, name }: HistoryFilter) => Boolean(token || plate || name);

/** `CANDIDATES` have every piece of every term, and LIKE keeps those that have the terms whole. */
export function whereTermsMatch(query: Stays, siteId: string, filter: HistoryFilter) {
  if (!hasTerms(filter)) return query;
  const readings = readingsOf(filter);
  const conditions = readings.map((terms, reading) =>
    terms.map(({ text, pattern }, index) => {
      query.setParameter(`term${reading}_${index}`, pattern);
      return `' ' || ${text} LIKE :term${reading}_${index}`;
    }),
  );
  const [fragments, otherFragments = null] = readings.map((terms) =>
    [...(filter.method ? [`m${filter.method}`] : []), ...terms.flatMap(({ pieces }) => pieces)].map(
      (fragment) => siteId.slice(0, 8) + fragment,
    ),
  );
  return query.andWhere(`(${conditions.map((all) => all.join(' AND ')).join(' OR ')})`, {
    fragments,
    otherFragments,
  });
}
