import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Rewrites digits of any script as 0–9. Unicode lays each script's digits out in a run from zero. */
export const asciiDigits = (text: string) =>
  text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (isDigit(codePoint - before - 1)) before++;
    return String(before % 10);
  });

/** Letters that have no accent to take off, each followed by what people type for it. */
const spellings = 'ŁL ØO ĐD ÐD ĦH ŦT ŊN ƏA ÆAE ŒOE ÞTH ẞSS'.split(' ');
const plainLetters = new Map(spellings.map((pair) => [pair.charAt(0), pair.slice(1)]));

/** Without the marks of direction, joiners and soft hyphens that come along with a pasted text. */
export const visible = (text: string) => text.replace(/\p{Cf}/gu, '');

/** What searches compare: no case, accents or separators, and digits in one script. */
export const searchKey = (text: string) =>
  asciiDigits(text.normalize('NFKD'))
    .toUpperCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '')
    .replace(/[^A-Z0-9]/g, (letter) => plainLetters.get(letter) ?? letter)
    .normalize('NFC');

export const sha256Hex = (text: string) => bytesToHex(sha256(utf8ToBytes(text)));

/** The id that a text always gives, so that a phone and the server can make the same one. */
export const idFrom = (text: string) =>
  sha256Hex(text).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
