import { currencyDigits, issueMessages, type Translate, typedAmount } from '@keystand/shared';
import { excerpt } from '../../../shared/tables/read-table';
import { signOf } from './words';

const SYMBOLS = /\bRS\b\.?|\bRS(?=\d)|\b[A-Z]{0,2}\$|[\p{Sc}\ufffd\s]/gu;
const NO_AMOUNT = /^(N\W?A\.?|NIL|NULL|[^\p{L}\p{N}]*)$/iu;
const WORD = /\(?(\p{L}+)\.?\)?/u;
const MINUS = /^[-−–(]|[-−–)]$/g;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Gives a function that reads a cell of this column in minor units, below zero for money out, or says why it cannot.
 * `1,234` has thousands if the column's other cells show that its mark is not their decimal one.
 */
export function amountReader(column: string[], currency: string, t: Translate) {
  function split(cell: string) {
    const text = cell
      .normalize('NFKC')
      .toUpperCase()
      .replace(currency, '')
      .replace(SYMBOLS, '')
      .replace(/\/-$/, '');
    const signed = text.replace(WORD, '').replace(/^\+|\+$/, '');
    const number = signed.replace(MINUS, '');
    return { number, word: WORD.exec(text)?.[1], isNegative: number !== signed };
  }
  const plain = column
    .map((cell) => split(cell).number)
    .filter((text) => /\d/.test(text) && !THOUSANDS_OR_DECIMALS.test(text));
  const decimalMarks = new Set(plain.map((text) => /([.,])\d\d?$/.exec(text)?.[1]));
  const isForThousands = (mark: string) =>
    plain.length > 0 && !decimalMarks.has(mark) && currencyDigits(currency) < 3;
  const schema = typedAmount(currency);
  const error = issueMessages(t);

  return (cell: string): number | string => {
    if (NO_AMOUNT.test(cell)) return 0;
    const { number, word, isNegative } = split(cell);
    const sign = word ? signOf(word) : 1;
    if (!sign) return t('bankStatement.row.amount', { text: excerpt(cell), currency });
    const mark = THOUSANDS_OR_DECIMALS.exec(number)?.[1];
    const read = schema.safeParse(mark && isForThousands(mark) ? number.replace(mark, '') : number, {
      error,
    });
    return read.success
      ? read.data * (isNegative ? -1 : sign)
      : `${excerpt(cell)}: ${read.error.issues[0]?.message}`;
  };
}
