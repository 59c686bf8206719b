import { searchKey } from '@keystand/shared';

const wordsOf = (name: string) => name.split(/[\s,-]+/).flatMap((word) => searchKey(word) || []);

/** Order, case and accents aside. One may have more words, such as a second surname. */
export function isSameName(one: { name: string }, other: { name: string }) {
  if (one.name === other.name) return true;
  const [fewer = [], more = []] = [wordsOf(one.name), wordsOf(other.name)].sort(
    (a, b) => a.length - b.length,
  );
  return fewer.length > 0 && fewer.every((word) => more.includes(word));
}
