import {
  type BankStatementPayment,
  type BankStatementRow,
  type BankStatementTransfer,
  dayInZone,
  earliest,
  indexBy,
  type Payee,
  shiftDay,
  type Site,
  transferKey,
} from '@keystand/shared';
import type { CoveredDays } from '../../../database/entities/bank-statements.entity';
import { matchEntries, type Pair } from './match-entries';
import type { StatementEntry } from './read-statement';
import { evidentCode } from './references';
import type { Candidate } from './statement.repository';

const SHOWN_CHARACTERS = 160;
const SHOWN_OTHERS = 500;

export interface Books {
  sites: Pick<Site, 'id' | 'name' | 'timezone' | 'payee'>[];
  covered: CoveredDays[];
  now: string;
}

const shownRow = ({ row, day, amountMinor, text }: StatementEntry): BankStatementRow => ({
  row,
  day,
  amountMinor,
  text: text.replace(/\s+/g, ' ').trim().slice(0, SHOWN_CHARACTERS),
});

function shownPayment({
  id,
  siteId,
  token,
  plate,
  at,
  amountMinor,
  providerRef,
}: Candidate): BankStatementPayment {
  return { id, siteId, token, plate, at, amountMinor, providerRef };
}

/** Two sites may name one account's holder in different words. */
const accountOf = (payee: Payee | null) =>
  payee && JSON.stringify({ ...payee, name: null, city: null, mc: undefined });

function nextWorkingDay(day: string) {
  const weekday = new Date(day).getUTCDay();
  return shiftDay(day, weekday >= 5 ? 8 - weekday : 1);
}

/**
 * A transfer may be booked as late as the next working day. So a payment is missing only once a statement has all of
 * that day, and this or an earlier one has had the payment's own.
 */
function judgeAbsence(
  { siteId, day }: Candidate,
  from: string,
  lastWholeDay: string,
  covered: CoveredDays[],
) {
  const wasCovered = (days: CoveredDays) =>
    days.siteId === siteId && days.firstDay <= day && day <= days.lastDay;
  if (day < from && !covered.some(wasCovered)) return 'elsewhere';
  return nextWorkingDay(day) <= lastWholeDay ? 'missing' : 'tooRecent';
}

/** What a statement's entries say of the payments and codes of those days. */
export function findingsOf(
  entries: StatementEntry[],
  candidates: Candidate[],
  { from, to }: { from: string; to: string },
  { sites, covered, now }: Books,
) {
  const { known, pairs, rest, referencedSites } = matchEntries(entries, candidates);
  const reportedOn = indexBy(candidates, ({ status, vehicleId }) =>
    status === 'reported' ? [vehicleId] : [],
  );
  const pairedOn = indexBy(pairs, ({ candidate }) => [candidate.vehicleId]);
  const transferOf = ({ entry, candidate, reference, providerRef }: Pair): BankStatementTransfer => ({
    providerRef,
    amountMinor: entry.amountMinor,
    day: entry.day,
    paymentId: candidate.status === 'typed' ? candidate.id : null,
    reference,
    reportedAtMost: reportedOn(candidate.vehicleId).length + pairedOn(candidate.vehicleId).length,
  });
  const shown = (pair: Pair) => ({
    row: shownRow(pair.entry),
    payment: shownPayment(pair.candidate),
    transfer: transferOf(pair),
  });
  const agrees = ({ entry, candidate }: Pair) =>
    candidate.status === 'typed' && candidate.amountMinor === entry.amountMinor;
  const sure = pairs.filter(({ doubt }) => !doubt);

  const seen =
    referencedSites.size > 0 ? referencedSites : new Set(pairs.map(({ candidate }) => candidate.siteId));
  const accounts = sites.flatMap(({ id, payee }) => (seen.has(id) && accountOf(payee)) || []);
  const paidHere = sites.filter(({ id, payee }) => seen.has(id) || accounts.includes(accountOf(payee) ?? ''));

  // A reference typed when nothing was owed stays on its code, also once the bank has reported the transfer.
  const isVouchedFor = ({ status, vehicleId, reference, providerRef }: Candidate) =>
    status === 'typed' ||
    (status === 'code' &&
      providerRef !== null &&
      !reportedOn(vehicleId).some(
        (paid) =>
          paid.reference === reference || transferKey(paid.reportedRef ?? '') === transferKey(providerRef),
      ));
  const found = new Set(sure.map(({ candidate }) => candidate));
  const lastWholeDays = new Map(
    sites.map(({ id, timezone }) => [id, earliest(to, shiftDay(dayInZone(now, timezone), -1))]),
  );
  const absent = indexBy(
    candidates.filter((candidate) => !found.has(candidate) && candidate.day <= to && isVouchedFor(candidate)),
    (candidate) => [judgeAbsence(candidate, from, lastWholeDays.get(candidate.siteId) ?? to, covered)],
  );
  const suggested = new Set(pairs.map(({ candidate }) => candidate));
  const tooRecent = absent('tooRecent').filter(
    (candidate) => !suggested.has(candidate) && paidHere.some(({ id }) => id === candidate.siteId),
  );

  const unplaced = indexBy(rest, ({ entry, candidate }) => [
    candidate || evidentCode(entry.searched) ? 'ours' : 'other',
  ]);
  const strays = [...pairs.filter(({ doubt }) => doubt && doubt !== 'amount'), ...unplaced('ours')];
  const withPayments = new Set(candidates.map(({ siteId }) => siteId));

  return {
    sites: sites
      .filter(({ id }) => withPayments.has(id))
      .map((site) => ({
        id: site.id,
        name: site.name,
        timezone: site.timezone,
        isPaidHere: paidHere.includes(site),
      })),
    matches: sure.filter(agrees).map(transferOf),
    corrections: sure.filter((pair) => !agrees(pair)).map(shown),
    suggestions: pairs.flatMap((pair) => (pair.doubt ? { ...shown(pair), doubt: pair.doubt } : [])),
    missing: absent('missing').map(shownPayment),
    strays: strays.map(({ entry, candidate, providerRef }) => ({
      row: shownRow(entry),
      deposit: {
        providerRef,
        amountMinor: entry.amountMinor,
        day: entry.day,
        reference: candidate?.reference ?? evidentCode(entry.searched) ?? null,
        vehicleId: candidate?.vehicleId ?? null,
      },
    })),
    others: unplaced('other')
      .slice(0, SHOWN_OTHERS)
      .map(({ entry }) => shownRow(entry)),
    counts: { known: known.length, tooRecent: tooRecent.length, others: unplaced('other').length },
  };
}
