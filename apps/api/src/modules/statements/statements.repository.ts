import type { Buyer, Reply, statementEndpoints, StatementIssue, StatementSummary } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { StatementRow } from '../../database/entities/statements.entity';

const BILLING_SITES = `
  SELECT id, name, "archivedAt" IS NOT NULL AS "isDeleted" FROM sites site
  WHERE "orgId" = $1 AND (
    (id = ANY($2) AND "archivedAt" IS NULL)
    OR EXISTS (SELECT FROM statements WHERE "siteId" = site.id)
    OR EXISTS (SELECT FROM passes WHERE "siteId" = site.id AND "tenantId" IS NOT NULL)
    OR EXISTS (SELECT FROM bill_lines WHERE "statementId" IS NULL AND "siteId" = site.id AND "tenantId" IS NOT NULL))
  ORDER BY "isDeleted", name`;

/** The sites that have these terms, and all where a tenant has been charged. */
export const findBillingSites = (manager: EntityManager, orgId: string, siteIdsWithTerms: string[]) =>
  manager.query<Reply<typeof statementEndpoints.sites>>(BILLING_SITES, [orgId, siteIdsWithTerms]);

const PARTIES = `
  SELECT tenant.id AS "tenantId", tenant.name AS "tenantName", payer.id AS "payerId", payer.email,
    CASE WHEN payer.id <> tenant.id THEN payer.name END AS "mergedInto", payer."archivedAt" IS NOT NULL AS "isDeleted",
    json_build_object('name', coalesce(tenant."billingName", tenant.name), 'taxId', tenant."taxId",
      'address', tenant."billingAddress") AS buyer
  FROM tenants tenant JOIN tenants payer ON payer.id = coalesce(tenant."mergedInto", tenant.id)
  WHERE tenant."orgId" = $1 AND tenant.id = ANY($2) ORDER BY tenant.name, tenant.id`;

export interface Party extends Pick<
  StatementSummary,
  'tenantId' | 'tenantName' | 'email' | 'mergedInto' | 'isDeleted'
> {
  /** The tenant itself, or the one that has taken it over. */
  payerId: string;
  buyer: Buyer;
}

/** Tenants by name, deleted and merged ones too. */
export const findParties = (manager: EntityManager, orgId: string, tenantIds: string[]) =>
  manager.query<Party[]>(PARTIES, [orgId, tenantIds]);

const ISSUED = `
  SELECT statement.id, "tenantId", "payerId", month, "lineCount", "feeMinor", "taxMinor", "totalMinor",
    "issuedAt" AS at, mail, "mailTo", statement."linkSecret", "paidMinor",
    (SELECT number FROM tax_documents WHERE "subjectId" = statement.id)
  FROM statements statement JOIN tenants tenant ON tenant.id = "tenantId",
    LATERAL (SELECT coalesce("mergedInto", tenant.id) AS "payerId", "feeMinor" + "taxMinor" AS "totalMinor") own,
    LATERAL (SELECT coalesce(sum("amountMinor"), 0) AS "paidMinor" FROM payments WHERE "statementId" = statement.id) paid
  WHERE "siteId" = $1 AND (month = $2 OR "paidMinor" <> "totalMinor") AND ($3::uuid IS NULL OR "payerId" = $3)
  ORDER BY month, tenant.name, tenant.id`;

export type IssuedRow = Omit<StatementIssue, 'owedMinor'> &
  Pick<StatementRow, 'tenantId' | 'month' | 'lineCount' | 'feeMinor' | 'taxMinor' | 'linkSecret'> & {
    payerId: string;
    totalMinor: number;
  };

/** A month's issued statements, and those of any month that are not paid exactly, oldest first. */
export const findIssued = (manager: EntityManager, siteId: string, month: string, payerId?: string) =>
  manager.query<IssuedRow[]>(ISSUED, [siteId, month, payerId]);

export const findIssuedMonths = (
  manager: EntityManager,
  siteId: string,
  since: string,
  tenantIds: string[],
) =>
  manager.query<Pick<StatementRow, 'tenantId' | 'month'>[]>(
    'SELECT "tenantId", month FROM statements WHERE "siteId" = $1 AND month >= $2 AND "tenantId" = ANY($3)',
    [siteId, since, tenantIds],
  );

/** The moment at which a zone's clocks show a time such as `2027-02-28 23:59`. */
export async function momentOf(manager: EntityManager, localTime: string, timezone: string) {
  const [{ at }] = await manager.query<[{ at: string }]>('SELECT $1::timestamp AT TIME ZONE $2 AS at', [
    localTime,
    timezone,
  ]);
  return at;
}

const TAKE_NEXT_LETTER = `
  WITH taken AS (
    UPDATE statements SET "mailAt" = $1 WHERE id = (
      SELECT id FROM statements WHERE mail = 'queued' AND coalesce("mailAt" < $2, true)
      ORDER BY "issuedAt" LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING *)
  SELECT * FROM taken`;

/** Takes a statement to send: one that no server has taken, or that one took before a moment and never finished. */
export async function takeNextLetter(manager: EntityManager, now: string, abandonedBefore: string) {
  const [letter] = await manager.query<(StatementRow & { mailTo: string; mailAt: string })[]>(
    TAKE_NEXT_LETTER,
    [now, abandonedBefore],
  );
  return letter;
}
