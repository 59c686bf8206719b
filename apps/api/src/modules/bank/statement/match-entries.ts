import { DAY_MS, indexBy, type MatchDoubt, msBetween, shiftDay, transferKey } from '@keystand/shared';
import type { StatementEntry as Entry } from './read-statement';
import { evidentCode, keyFinder, matchKey } from './references';
import type { Candidate } from './statement.repository';

/** How long a bank may take to book a transfer, over a long weekend. */
const POSTING_DAYS = 4;
/** A shorter reference is not enough to overrule an amount. */
const SURE_LENGTH = 10;

export interface Pair {
  entry: Entry;
  candidate: Candidate;
  /** The payment code's reference, and what the transfer will be known by. */
  reference: string | null;
  providerRef: string;
  doubt?: MatchDoubt;
}

const daysBetween = (from: string, to: string) => msBetween(from, to) / DAY_MS;
const isSameAmount = (entry: Entry, { amountMinor }: Candidate) => entry.amountMinor === amountMinor;
const isNear = ({ day }: Entry, candidate: Candidate) =>
  daysBetween(day, candidate.day) <= 1 && daysBetween(candidate.at, day) <= POSTING_DAYS;

/** Which entries and candidates name one another. Money out counts as naming: it may be a deposit's reversal. */
function linksBetween(entries: Entry[], candidates: Candidate[]) {
  const references = new Set(
    candidates.flatMap(({ providerRef, reportedRef }) => [providerRef, reportedRef]),
  );
  const keys = new Map([...references].map((reference) => [reference, matchKey(reference ?? '')]));
  const keysIn = keyFinder([...keys.values()]);
  const withKey = indexBy(entries, ({ searched, fingerprint }) => keysIn(`${searched} ${fingerprint}`));
  const holding = (reference: string | null) => withKey(keys.get(reference) ?? '');
  const onCode = indexBy(candidates, ({ reference }) => [reference]);
  const taken = new Set([...references].map((reference) => reference && transferKey(reference)));
  return {
    holding,
    holdingCode: indexBy<Entry, string | null>(entries, ({ codes }) => codes),
    ofStay: indexBy(candidates, ({ vehicleId }) => [vehicleId]),
    codesIn: ({ codes }: Entry) =>
      codes.flatMap((code) => onCode(code).find(({ status }) => status === 'code') ?? onCode(code)[0] ?? []),
    /** The candidates whose typed reference no other entry holds. */
    typedFor: indexBy(candidates, ({ status, providerRef }) =>
      status !== 'reported' && holding(providerRef).length === 1 ? holding(providerRef) : [],
    ),
    ownReference: ({ bankRef, fingerprint }: Entry) =>
      bankRef && !taken.has(transferKey(bankRef)) ? bankRef : fingerprint,
  };
}

/** Gives each deposit at most one payment or code, and each payment at most one deposit, the surest links first. */
export function matchEntries(entries: Entry[], candidates: Candidate[]) {
  const { holding, holdingCode, ofStay, codesIn, typedFor, ownReference } = linksBetween(entries, candidates);
  const placed = new Set<Entry | Candidate>(entries.filter(({ amountMinor }) => amountMinor <= 0));
  const isFree = (item: Entry | Candidate) => !placed.has(item);
  const free = (status: Candidate['status'], among = candidates) =>
    among.filter((candidate) => candidate.status === status && isFree(candidate));
  const known: Candidate[] = [];
  const pairs: Pair[] = [];

  function recognise(candidate: Candidate, among: Entry[], fits: (entry: Entry) => boolean) {
    const entry = among.find((held) => isFree(held) && fits(held));
    if (!entry) return;
    placed.add(entry).add(candidate);
    known.push(candidate);
  }

  function pair(entry: Entry, candidate: Candidate, doubt?: MatchDoubt, typedRef?: string | null) {
    const isNewMoney = candidate.status !== 'typed';
    const mayBeCounted = isNewMoney && free('reported', ofStay(candidate.vehicleId)).length > 0;
    placed.add(entry);
    if (candidate.status !== 'reported') placed.add(candidate);
    pairs.push({
      entry,
      candidate,
      reference: (codesIn(entry)[0] ?? candidate).reference,
      providerRef: typedRef ?? ownReference(entry),
      doubt: mayBeCounted ? 'counted' : doubt,
    });
  }

  function pairByTypedReference(isWanted: (candidate: Candidate) => boolean) {
    for (const entry of entries.filter(isFree)) {
      const [code, otherCode] = codesIn(entry);
      const [candidate, rival] = typedFor(entry).filter(
        ({ vehicleId }) => !code || code.vehicleId === vehicleId,
      );
      if (!candidate || rival || otherCode || !isWanted(candidate)) continue;
      const isTelling =
        isSameAmount(entry, candidate) || matchKey(candidate.providerRef ?? '').length >= SURE_LENGTH;
      const isSure = code !== undefined || (isTelling && isNear(entry, candidate));
      pair(entry, candidate, isSure ? undefined : 'loose', candidate.providerRef);
    }
  }

  function pairByCode(pick: (entry: Entry, code: Candidate) => Candidate | undefined, doubt?: MatchDoubt) {
    for (const entry of entries.filter(isFree)) {
      const [code, otherCode] = codesIn(entry);
      const candidate = code && !otherCode && pick(entry, code);
      if (!candidate) continue;
      const otherCar = typedFor(entry).find(
        ({ status, vehicleId }) => status === 'typed' && vehicleId !== code.vehicleId,
      );
      if (otherCar) pair(entry, candidate, 'other_car', otherCar.providerRef);
      else pair(entry, candidate, holdingCode(code.reference).length > 1 ? 'shared' : doubt);
    }
  }

  // The bank has already reported it, under a reference that the entry holds.
  for (const reported of free('reported')) {
    const { vehicleId, statementDay } = reported;
    recognise(reported, holding(reported.reportedRef), (entry) => {
      const [code] = codesIn(entry);
      if (statementDay && Math.abs(daysBetween(statementDay, entry.day)) > POSTING_DAYS) return false;
      return code ? code.vehicleId === vehicleId : isSameAmount(entry, reported);
    });
  }
  pairByTypedReference(({ status }) => status === 'typed');

  // A webhook, or the same statement in another form, may have named it otherwise.
  for (const reported of free('reported')) {
    const { providerRef, reference, statementDay } = reported;
    recognise(
      reported,
      [...holding(providerRef), ...holdingCode(reference)],
      (entry) =>
        isSameAmount(entry, reported) &&
        codesIn(entry).every(({ vehicleId }) => vehicleId === reported.vehicleId) &&
        (statementDay ? statementDay === entry.day : isNear(entry, reported)),
    );
  }
  pairByTypedReference(({ status }) => status !== 'typed');

  // The desk may have mistyped the reference, or typed it on a later code of the same stay.
  const typedOn = ({ vehicleId, reference }: Candidate) =>
    free('typed', ofStay(vehicleId)).filter((typed) => typed.reference === reference);
  const typedSince = ({ vehicleId, at }: Candidate) =>
    free('typed', ofStay(vehicleId)).filter((typed) => typed.at >= at);
  pairByCode((entry, code) => typedOn(code).find((typed) => isSameAmount(entry, typed)));
  pairByCode((_, code) => typedOn(code)[0]);
  pairByCode((entry, code) => typedSince(code).find((typed) => isSameAmount(entry, typed)));
  pairByCode((_, code) => typedSince(code)[0], 'loose');
  pairByCode((_, code) => code);

  for (const typed of free('typed')) {
    const entry = holding(typed.providerRef).find((held) => isFree(held) && isSameAmount(held, typed));
    if (entry && codesIn(entry).length === 0) pair(entry, typed, 'shared');
  }

  const namedBy = (entry: Entry) => codesIn(entry)[0] ?? typedFor(entry)[0];
  const nameless = entries.filter(
    (entry) => isFree(entry) && !namedBy(entry) && !evidentCode(entry.searched),
  );
  const withSum = indexBy(nameless, ({ day, amountMinor }) => [`${day} ${amountMinor}`]);
  for (const reported of free('reported'))
    recognise(reported, withSum(`${reported.statementDay} ${reported.amountMinor}`), () => true);

  // An amount alone goes first to the sites that references have shown to be paid here.
  const referencedSites = new Set(
    [...known, ...pairs.map(({ candidate }) => candidate)].map(({ siteId }) => siteId),
  );
  for (const isReferenced of [true, false]) {
    for (let delay = 0; delay <= POSTING_DAYS; delay++) {
      for (const typed of free('typed').filter(
        ({ siteId }) => referencedSites.has(siteId) === isReferenced,
      )) {
        const entry = withSum(`${shiftDay(typed.day, delay)} ${typed.amountMinor}`).find(isFree);
        if (entry) pair(entry, typed, 'amount');
      }
    }
  }

  const rest = entries
    .filter(isFree)
    .map((entry) => ({ entry, candidate: namedBy(entry), providerRef: ownReference(entry) }));
  return { known, pairs, rest, referencedSites };
}
