import { inSlices } from '../lists';
import { type BankStatementFindings, bankStatementLimits, type BankStatementPreview } from './bank-statement';

/** A transfer that changes a ledger takes a transaction of its own, so fewer go in a request. */
const LEDGER_CHANGES_AT_ONCE = 100;

/** What a preview comes to, given the account's sites and the row numbers of the suggestions that were accepted. */
export function bankStatementFindings(
  preview: BankStatementPreview,
  acceptedRows: ReadonlySet<number> = new Set(),
  siteIds = preview.sites.filter(({ isPaidHere }) => isPaidHere).map(({ id }) => id),
) {
  const suggestions = preview.suggestions.filter(
    ({ doubt, payment }) => doubt !== 'amount' || siteIds.includes(payment.siteId),
  );
  const accepted = suggestions.filter(({ row }) => acceptedRows.has(row.row));
  const found = new Set(accepted.map(({ payment }) => payment.id));
  const missing = preview.missing.filter(({ id, siteId }) => siteIds.includes(siteId) && !found.has(id));
  const strays = preview.strays.filter(({ row }) => !acceptedRows.has(row.row));
  const changes = [...preview.corrections, ...accepted].map(({ transfer }) => transfer);

  const { batch } = bankStatementLimits;
  const requests: Partial<BankStatementFindings>[] = [
    ...inSlices(preview.matches, batch).map((transfers) => ({ transfers })),
    ...inSlices(changes, LEDGER_CHANGES_AT_ONCE).map((transfers) => ({ transfers })),
    ...inSlices(missing, batch).map((slice) => ({ missing: slice.map(({ id }) => id) })),
    ...inSlices(strays, batch).map((slice) => ({ siteIds, strays: slice.map(({ deposit }) => deposit) })),
    { siteIds, period: preview.period ?? undefined },
  ];
  return {
    siteIds,
    suggestions,
    missing,
    strays,
    confirmed: preview.matches.length + changes.length,
    requests,
  };
}
