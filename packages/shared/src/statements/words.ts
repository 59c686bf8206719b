import { sumCharges } from '../fees/price';
import { type Language, type Translate, translator } from '../i18n';
import { sumBy } from '../ledger/figures';
import { passLineText } from '../passes/price';
import type { DocumentLine } from '../tax/records';
import { formatMoment } from '../time';
import type { StatementIssue, StatementLine } from './records';

export const formatMonth = (month: string, locale: string) =>
  formatMoment(`${month}-01`, 'UTC', locale, 'month');

/** For a month that starts a line: Spanish writes it in lower case elsewhere. */
export const monthTitle = (month: string, locale: string) =>
  formatMonth(month, locale).replace(/^./, (first) => first.toUpperCase());

/** What a line is for, in the order of an invoice, with its kind in the ledger. */
const purposes = [
  ['pass', 'pass'],
  ['employee', 'parking'],
  ['visitor', 'parking'],
  ['credit', 'goodwill'],
] as const;

function purposeOf({ kind, validatedBy }: Pick<StatementLine, 'kind' | 'validatedBy'>) {
  if (kind === 'parking') return validatedBy === 'employer' ? 'employee' : 'visitor';
  return kind === 'pass' ? 'pass' : 'credit';
}

/** Words for any number of lines, which are looked up once. */
export function lineWords(t: Translate, locale: string) {
  const titles = t('statements.line', { returnObjects: true });
  const validators = t('statements.validator', { returnObjects: true });
  return {
    title: (line: StatementLine) =>
      line.passMonth
        ? passLineText({ passMonth: line.passMonth, passDays: line.passDays ?? 0 }, t, locale)
        : titles[purposeOf(line)],
    validator: ({ validatedBy }: StatementLine) =>
      validatedBy === 'desk' || validatedBy === 'reception' ? validators[validatedBy] : null,
  };
}

/** The sum of some lines that are alike. */
export interface LineGroup extends Pick<
  StatementLine,
  'kind' | 'validatedBy' | 'ratePct' | 'feeMinor' | 'taxMinor'
> {
  lineCount: number;
}

/**
 * A statement's lines summed by purpose and rate. They name nobody, since a tax document outlives an erasure.
 * `credited` has the numbers of the earlier invoices that its credits correct.
 */
export function invoiceLines(
  lines: LineGroup[],
  { month, credited, language }: { month: string; credited: string[]; language: Language },
): DocumentLine[] {
  const t = translator(language);
  return purposes.flatMap(([purpose, kind]) => {
    const alike = lines.filter((line) => purposeOf(line) === purpose);
    const about = (purpose === 'credit' && credited.join(', ')) || formatMonth(month, language);
    return [...new Set(alike.map((line) => line.ratePct))].map((ratePct) => {
      const atRate = alike.filter((line) => line.ratePct === ratePct);
      const { feeMinor, taxMinor } = sumCharges(atRate);
      const count = sumBy(atRate, ({ lineCount }) => lineCount);
      const description = `${t(`statements.sum.${purpose}`)} (${count}), ${about}`;
      return { kind, description, ratePct, feeMinor, taxMinor };
    });
  });
}

/** How an issued statement gets from its total to what is owed. Steps at zero are left out. */
export function accountRows(totalMinor: number, { paidMinor, owedMinor }: StatementIssue, t: Translate) {
  const setOffMinor = totalMinor - paidMinor - owedMinor;
  const steps = [
    { label: t(paidMinor < 0 ? 'statements.payBack.done' : 'terms.charge.paid'), amountMinor: paidMinor },
    {
      label: t(setOffMinor > 0 ? 'statements.creditUsed' : 'statements.creditMoved'),
      amountMinor: setOffMinor,
    },
  ].filter(({ amountMinor }) => amountMinor !== 0);
  const balance = {
    label: t(owedMinor < 0 ? 'statements.status.credit' : 'statements.toPay'),
    amountMinor: owedMinor,
  };
  return [...steps, balance].map((row) => ({
    label: row.label,
    amountMinor: Math.abs(row.amountMinor),
    strong: row === balance,
  }));
}
