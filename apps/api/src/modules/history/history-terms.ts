import { type HistoryFilter, searchKey } from '@keystand/shared';
import type { Stays } from './history-period';

// The marks and sizes are those of the database's search_fragments, which fills the vehicles_search index.
const SHORTEST = 3;
const fields = [
  { name: 'token', mark: 't', longest: SHORTEST, text: 'token' },
  { name: 'plate', mark: 'p', longest: SHORTEST, text: '"plateKey"' },
  { name: 'name', mark: 'n', longest: 6, text: '"nameKey"' },
] as const;

/** The fewest pieces of a size that cover a text. */
const cut = (text: string, size: number) => {
  const characters = [...text];
  return Array.from({ length: Math.ceil(characters.length / size) }, (_, index) =>
    [' ', ...characters.slice(0, (index + 1) * size)].slice(-size).join(''),
  );
};

export const hasTerms = (filter: HistoryFilter) => fields.some(({ name }) => filter[name]);

/** `CANDIDATES` have every piece of every term, and LIKE keeps those that have the terms whole. */
export function whereTermsMatch(query: Stays, siteId: string, filter: HistoryFilter) {
  const fragments = filter.method ? [`m${filter.method}`] : [];
  for (const { name, mark, longest, text } of fields) {
    if (!filter[name]) continue;
    // Keys hold letters and digits alone, so nothing in them is special to LIKE.
    const key = searchKey(filter[name]) || '-';
    // A space stands for the start of a text, or of a surname.
    const term = name === 'token' || [...key].length < SHORTEST ? ` ${key}` : key;
    query.andWhere(`' ' || ${text} LIKE :${name}`, { [name]: `%${term}%` });
    const pieces = cut(term, [...term].length < longest ? SHORTEST : longest);
    fragments.push(...pieces.map((piece) => mark + piece));
  }
  return query.setParameters({ fragments: fragments.map((fragment) => siteId.slice(0, 8) + fragment) });
}
