import { sumBy } from '../ledger/figures';
import type { StatementSummary } from './records';

/** How many statements one transaction issues, and so one step of the progress on screen. */
export const STATEMENTS_AT_ONCE = 20;

export const monthOf = (day: string) => day.slice(0, 7);

export function shiftMonth(month: string, months: number) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(date.toISOString());
}

/** A line goes on its own month's statement or, where that is issued, on the next that is not. */
export const billingMonth = (month: string, isIssued: (month: string) => boolean): string =>
  isIssued(month) ? billingMonth(shiftMonth(month, 1), isIssued) : month;

/** Sets one tenant's credits, from overpayments and negative statements, against its debts in the order given. */
export function setOffCredits<Row extends { totalMinor: number; paidMinor: number }>(statements: Row[]) {
  const balanceOf = ({ totalMinor, paidMinor }: Row) => totalMinor - paidMinor;
  const setOffMinor = Math.min(
    sumBy(statements, (row) => Math.max(0, balanceOf(row))),
    sumBy(statements, (row) => Math.max(0, -balanceOf(row))),
  );
  const left = { debts: setOffMinor, credits: setOffMinor };
  return statements.map((row) => {
    const balance = balanceOf(row);
    const side = balance > 0 ? 'debts' : 'credits';
    const used = Math.min(Math.abs(balance), left[side]);
    left[side] -= used;
    return { ...row, owedMinor: balance - Math.sign(balance) * used };
  });
}

export function statementStatus({ issued, totalMinor }: StatementSummary) {
  if (!issued) return 'preview';
  if (issued.owedMinor < 0) return 'credit';
  if (issued.owedMinor === 0) return totalMinor > 0 ? 'paid' : 'settled';
  return issued.owedMinor < totalMinor ? 'partPaid' : 'owing';
}

export const isUnsent = ({ issued }: StatementSummary) =>
  issued !== null && issued.mail !== 'sent' && issued.mail !== 'queued';
