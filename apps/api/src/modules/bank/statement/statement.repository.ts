import { type BankStatementPayment, type BankStatementTransfer, transferKey } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { isoText } from '../../../database/sql';

/** What a deposit may be: a QR payment, or a code that has none of its own. */
export interface Candidate extends BankStatementPayment {
  status: 'typed' | 'reported' | 'withdrawn' | 'code';
  vehicleId: string;
  /** When the guest began to pay, by the site's clocks. */
  day: string;
  reference: string | null;
  reportedRef: string | null;
  statementDay: string | null;
}

/** A statement's days, and the references in it that can be looked up whatever their day. */
export interface Sought {
  from: string;
  to: string;
  codes: string[];
  transferKeys: string[];
}

const around = (moment: string) => `${moment} >= $2::date - 8 AND ${moment} < $3::date + 3`;

const CANDIDATES = `
  DECLARE candidates NO SCROLL CURSOR FOR
  WITH stays AS (
    SELECT "vehicleId" FROM payments WHERE "siteId" = ANY($1) AND method = 'qr' AND ${around('"paidAt"')}
    UNION SELECT "vehicleId" FROM flags WHERE "siteId" = ANY($1) AND "closedAt" IS NULL
      AND (kind = 'not_on_statement' OR kind = 'manual_qr' AND ${around('at')})
    UNION SELECT "vehicleId" FROM payment_codes WHERE "siteId" = ANY($1) AND reference IN (SELECT unnest($4::text[]))
    UNION SELECT "vehicleId" FROM payments WHERE "siteId" = ANY($1) AND "transferKey" IN (SELECT unnest($5::text[]))
  ), found AS (
    SELECT paid.id, "vehicleId", CASE WHEN reversal.reversed IS NOT NULL THEN 'withdrawn'
        WHEN "reportedRef" IS NULL THEN 'typed' ELSE 'reported' END AS status,
      "startedAt", "paidAt" AS at, "amountMinor" + "tipMinor" AS "amountMinor",
      reference, "providerRef", "reportedRef", "statementDay"
    FROM stays JOIN payments paid USING ("vehicleId")
    LEFT JOIN (SELECT reverses AS reversed FROM payments WHERE reverses IS NOT NULL) reversal ON reversed = paid.id
    WHERE "transferKey" IS NOT NULL AND (reversed IS NULL OR reference IS NOT NULL)
      AND NOT EXISTS (SELECT FROM payments later WHERE replaces = paid.id AND replaces IS NOT NULL AND method = 'qr')
    UNION ALL
    SELECT id, "vehicleId", 'code', "startedAt", "createdAt", "amountMinor" + "tipMinor", reference, "providerRef", NULL, NULL
    FROM stays JOIN payment_codes code USING ("vehicleId")
    WHERE NOT EXISTS (SELECT FROM payments WHERE id = code.id)
  )
  SELECT found.id, "vehicleId", status, ${isoText('at')} AS at, "amountMinor", reference, "providerRef", "reportedRef", "statementDay",
    "siteId", token, plate, CAST("startedAt" AT TIME ZONE timezone AS date) AS day
  FROM found JOIN vehicles ON vehicles.id = "vehicleId" JOIN sites ON sites.id = "siteId"
  ORDER BY found.at`;

/** Every QR payment and code of the stays that a statement may speak of, oldest first. It needs a transaction. */
export async function* candidateBatches(manager: EntityManager, siteIds: string[], sought: Sought) {
  await manager.query(CANDIDATES, [siteIds, sought.from, sought.to, sought.codes, sought.transferKeys]);
  const next = () => manager.query<Candidate[]>('FETCH 1000 FROM candidates');
  for (let batch = await next(); batch.length > 0; batch = await next()) yield batch;
}

const CONFIRM = `
  UPDATE payments typed SET "reportedRef" = shown."providerRef", "transferKey" = key, "statementDay" = day
  FROM (SELECT DISTINCT ON (key) * FROM json_to_recordset($2)
    AS ("paymentId" uuid, "providerRef" text, key text, "amountMinor" bigint, day date)) shown
  WHERE typed.id = "paymentId" AND "siteId" = ANY($1) AND "transferKey" IS NOT NULL AND "reportedRef" IS NULL
    AND typed."amountMinor" + "tipMinor" = shown."amountMinor"
    AND NOT EXISTS (SELECT FROM payments WHERE reverses = typed.id)
    AND NOT EXISTS (SELECT FROM payments WHERE "transferKey" = key AND id <> typed.id AND "siteId" = ANY($1))
  RETURNING "vehicleId", shown."amountMinor"`;

const REPORTED = `
  SELECT "transferKey" AS key FROM payments
  WHERE "transferKey" = ANY($2) AND "siteId" = ANY($1) AND "reportedRef" IS NOT NULL`;

/** Marks as reported, all at once, the transfers that change no ledger. It gives those, and the others. */
export async function confirmAgreed(
  manager: EntityManager,
  siteIds: string[],
  transfers: BankStatementTransfer[],
) {
  const keyed = transfers.map((transfer) => ({ ...transfer, key: transferKey(transfer.providerRef) }));
  const [confirmed] = await manager.query<[{ vehicleId: string; amountMinor: number }[]]>(CONFIRM, [
    siteIds,
    JSON.stringify(keyed),
  ]);
  const reported = await manager.query<{ key: string }[]>(REPORTED, [siteIds, keyed.map(({ key }) => key)]);
  const counted = new Set(reported.map(({ key }) => key));
  return { confirmed, others: keyed.filter(({ key }) => !counted.has(key)) };
}
