import { asciiDigits, searchKey } from '@keystand/shared';

const SHORTEST = 6;

/** What a supervisor may type before the reference itself. */
const LABEL = /^(?:(?:upi|utr|rrn|ref|txn|no|id)(?![a-z])\W*)+(?=\w.{5})/i;

/** A bank's reference as it is looked for, without the zeros that a statement pads it with. */
export const matchKey = (reference: string) => searchKey(reference.replace(LABEL, '')).replace(/^0+/, '');

/** A text's runs of letters and of digits. A whole reference starts and ends where they do. */
export const piecesOf = (text: string): string[] =>
  asciiDigits(text)
    .toUpperCase()
    .match(/[A-Z]+|\d+/g) ?? [];

/** Whatever may be a payment code's reference, even where the bank has broken it over two lines. */
export const possibleCodes = (text: string) => [
  ...new Set(
    Array.from(
      piecesOf(text)
        .join('')
        .matchAll(/KS(?=(.{10}))/g),
      ([, rest]) => `KS${rest}`,
    ),
  ),
];

/** A word that could hardly be anything else. */
export const evidentCode = (text: string) =>
  /\bKS(?=[A-Z]*\d)[2-9A-HJ-NP-Z]{10}\b/.exec(text.toUpperCase())?.[0];

/** Gives a function that lists which of these keys a text holds whole. One that chance could put there is never found. */
export function keyFinder(keys: string[]) {
  const wanted = new Set(keys.filter((key) => key.length >= SHORTEST && /\d/.test(key)));
  const starts = new Set([...wanted].map((key) => key.slice(0, SHORTEST)));
  const longest = keys.reduce((most, { length }) => Math.max(most, length), 0);

  return (text: string) => {
    const pieces = piecesOf(text);
    const found = new Set<string>();
    pieces.forEach((first, index) => {
      let run = first.replace(/^0+/, '');
      for (let next = index + 1; run.length <= longest; run += pieces[next++]) {
        if (run.length >= SHORTEST && !starts.has(run.slice(0, SHORTEST))) break;
        if (wanted.has(run)) found.add(run);
        if (next === pieces.length) break;
      }
    });
    return found;
  };
}
