import { type BankStatementField, searchKey } from '@keystand/shared';
import { columnFinder } from '../../../shared/tables/headings';

// What banks call things in English, German, Spanish and Portuguese, the likeliest first.

/** A file that is not UTF-8 loses its accented letters, so each word is known without them too. */
const spellings = (list: string) =>
  list.split(',').flatMap((word) => [word, word.replace(/[^ -~]/g, '')].map(searchKey));

const headings = {
  date: spellings(
    'transaction date, txn date, tran date, trans date, date, posting date, post date, txn posted date, booking date, ' +
      'buchungstag, buchungsdatum, buchung, datum, fecha operación, fecha de operación, f. operación, f. operativa, ' +
      'fecha, fecha contable, data, data lançamento, data do lançamento, data movimento, data mov, ' +
      'value date, value dt, valutadatum, wertstellung, valuta, fecha valor, f. valor',
  ),
  deposit: spellings(
    'deposit amt, deposit amount, deposit, deposits, credit, credit amount, credit amt, credits, cr, money in, ' +
      'paid in, haben, gutschrift, eingang, abono, abonos, haber, ingreso, ingresos, depósito, depósitos, crédito, ' +
      'entrada, entradas',
  ),
  amount: spellings(
    'amount, transaction amount, txn amount, betrag, umsatz, umsatz in eur, importe, importe eur, monto, valor',
  ),
  direction: spellings(
    'cr/dr, dr/cr, credit/debit, debit/credit, c/d, d/c, soll/haben, s/h, debe/haber, d/h',
  ),
  text: spellings(
    'narration, description, transaction remarks, remarks, particulars, transaction particulars, transaction details, ' +
      'details, memo, verwendungszweck, buchungstext, concepto, descripción, detalle, movimiento, ' +
      'descrição, histórico, lançamento',
  ),
  reference: spellings(
    'utr, utr no, utr number, rrn, chq/ref no, chq/ref number, ref no/cheque no, bank reference, reference, ' +
      'reference no, reference number, ref no, transaction id, kundenreferenz, referenz, referencia, ' +
      'identificador, documento, nº documento, número do documento',
  ),
};

export const isHeadingOf = (kind: keyof typeof headings, heading = '') =>
  columnFinder([heading])(headings[kind]) > 0;

/** The column that says credit or debit depends on the amount's, so it is found later. */
export function suggestColumns(cells: string[]): Record<BankStatementField, number> {
  const column = columnFinder(cells);
  return {
    date: column(headings.date),
    amount: column(headings.deposit) || column(headings.amount),
    direction: 0,
    text: column(headings.text),
    reference: column(headings.reference),
  };
}

const credits = new Set(
  spellings('cr, c, credit, crdt, deposit, h, haben, eingang, haber, abono, ingreso, crédito, entrada'),
);
const debits = new Set(
  spellings('dr, d, db, debit, dbit, withdrawal, s, soll, ausgang, debe, cargo, débito, saída'),
);

/** 1 for a word that means money in, −1 for money out, and undefined for any other. */
export function signOf(word: string) {
  const key = searchKey(word);
  if (credits.has(key)) return 1;
  return debits.has(key) ? -1 : undefined;
}

const NO_MOVEMENT = new RegExp(
  '^(?:(?:grand |sub ?)?totale?s?|summe|(?:opening|closing) balance|(?:balance )?(?:[bc]/f|(?:brought|carried) forward)|' +
    '(?:anfangs|end)?s ?a ?l ?d ?o(?: [a-z ]+)?|kontostand|' +
    'failed|failure|declined|pending|(?:umsatz )?vorgemerkt|pendiente|rechazad[oa]|pendente)\\W*$',
  'i',
);

/** Whether a cell makes its row a balance, a total, or a transfer that has not gone through. */
export const marksNoMovement = (cell: string) => NO_MOVEMENT.test(cell);
