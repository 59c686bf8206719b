import type { EntityManager } from 'typeorm';

/** What the desk vouched for has been reported or reversed. Typed when nothing was owed, it is on a code. */
const IS_ANSWERED = `EXISTS (
  SELECT FROM payments paid WHERE paid."vehicleId" = flag."vehicleId" AND (reverses = flag."paymentId"
    OR "reportedRef" IS NOT NULL AND (paid.id = flag."paymentId" OR "reportedRef" = flag.detail ->> 'providerRef'
      OR EXISTS (SELECT FROM payment_codes code WHERE code.id = flag."paymentId" AND code."providerRef" IS NOT NULL
        AND (code.reference = paid.reference
          OR "transferKey" = upper(regexp_replace(code."providerRef", '[^[:alnum:]]', '', 'g')))))) OFFSET 0)`;

/** Closes the flags of these stays or sites that waited for the bank's word, and have had it. */
export const closeAnsweredFlags = (
  manager: EntityManager,
  of: 'vehicleId' | 'siteId',
  ids: string[],
  now: string,
) =>
  manager.query(
    `UPDATE flags flag SET "closedAt" = $2, "closingNote" = ''
     WHERE "${of}" = ANY($1) AND "closedAt" IS NULL
       AND kind IN ('manual_qr', 'not_on_statement', 'unmatched_deposit') AND ${IS_ANSWERED}`,
    [ids, now],
  );

const FLAG_MISSING = `
  WITH vouched AS (
    SELECT * FROM flags flag
    WHERE "vehicleId" IN (
        SELECT "vehicleId" FROM payments WHERE id = ANY($2) UNION SELECT "vehicleId" FROM payment_codes WHERE id = ANY($2))
      AND "paymentId" = ANY($2) AND "siteId" = ANY($1) AND kind = 'manual_qr' AND NOT ${IS_ANSWERED}
      AND NOT EXISTS (SELECT FROM flags
        WHERE "vehicleId" = flag."vehicleId" AND "paymentId" = flag."paymentId" AND kind = 'not_on_statement')
  ), still_open AS (
    UPDATE flags SET kind = 'not_on_statement' WHERE id IN (SELECT id FROM vouched WHERE "closedAt" IS NULL)
  )
  INSERT INTO flags ("siteId", kind, "vehicleId", "paymentId", "byUserId", "amountMinor", at)
  SELECT "siteId", 'not_on_statement', "vehicleId", "paymentId", "byUserId", "amountMinor", at
  FROM vouched WHERE "closedAt" IS NOT NULL`;

/** A payment's flag becomes "Not on the statement", once. One that a manager had closed unseen gets a new flag. */
export const flagMissing = (manager: EntityManager, siteIds: string[], paymentIds: string[]) =>
  manager.query(FLAG_MISSING, [siteIds, paymentIds]);
