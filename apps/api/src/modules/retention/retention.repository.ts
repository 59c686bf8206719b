import { personalFlagDetails } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { DATED_PASSES } from '../ledger/pass-lines.repository';

// Each is deleted as of their last visit, or of being typed if no stay names them. An open stay or a pass keeps them.
const ARCHIVE_TYPED_EMPLOYEES = `
  UPDATE employees SET "archivedAt" = typed."seenAt"
  FROM (
    SELECT employee.id, coalesce(max("handedOverAt"), employee."createdAt") AS "seenAt"
    FROM employees employee LEFT JOIN vehicles stay ON stay."employeeId" = employee.id
    WHERE NOT employee.verified AND employee."archivedAt" IS NULL
      AND NOT EXISTS (SELECT FROM passes WHERE "employeeId" = employee.id)
    GROUP BY employee.id HAVING count(stay.id) = count("handedOverAt")
  ) typed
  WHERE employees.id = typed.id AND typed."seenAt" < $1 AND NOT verified`;

/** Deletes those whom a desk typed in, no manager has verified, and nobody has seen since a moment. */
export const archiveTypedEmployees = (manager: EntityManager, unseenSince: string) =>
  manager.query(ARCHIVE_TYPED_EMPLOYEES, [unseenSince]);

const CLEAR_FLAG_DETAILS = `
  UPDATE flags SET detail = detail - $3::text[] WHERE "siteId" = $1 AND at < $2 AND detail ?| $3::text[]`;

export const clearFlagDetails = (manager: EntityManager, siteId: string, raisedBefore: string) =>
  manager.query(CLEAR_FLAG_DETAILS, [siteId, raisedBefore, personalFlagDetails]);

/** Their lines and payments go with them. */
export const purgePasses = (manager: EntityManager, endedBefore: string) =>
  manager.query(
    `DELETE FROM passes WHERE id IN (SELECT id FROM (${DATED_PASSES}) pass WHERE "endsAt" < $1 AND "createdAt" < $1)`,
    [endedBefore],
  );

// A statement that is still to be sent needs its address, and one that the tenant still has is no old detail.
const FORGET_TENANT_ADDRESSES = [
  'UPDATE tenants SET email = NULL WHERE "archivedAt" < $1 AND email IS NOT NULL',
  `UPDATE statements SET "mailTo" = '—' FROM tenants tenant
   WHERE tenant.id = "tenantId" AND "mailAt" < $1 AND mail <> 'queued' AND "mailTo" NOT IN ('—', coalesce(email, ''))`,
];

/** The e-mail addresses of tenants that were deleted before a moment, and former ones that were last written to before it. */
export async function forgetTenantAddresses(manager: EntityManager, before: string) {
  for (const statement of FORGET_TENANT_ADDRESSES) await manager.query(statement, [before]);
}
