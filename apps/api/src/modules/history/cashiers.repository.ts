import type { StayTrait } from '@keystand/shared';
import type { EntityManager } from 'typeorm';

// Expressions about a finished stay named `vehicle`. A figure and its list of stays share them, and so agree.

const HANDOVER = `FROM state_events WHERE "vehicleId" = vehicle.id AND "to" = 'handed_over' AND "from" <> 'handed_over'`;

/** Whoever ended the stay or, where the bank did, showed its QR. A guest who paid on their own ticket had none. */
export const CASHIER = `coalesce((SELECT "byUserId" ${HANDOVER} LIMIT 1),
  (SELECT "takenBy" FROM payments WHERE id = vehicle."paymentId"))`;

export const CASHIER_NAME = `(SELECT name FROM users WHERE id = ${CASHIER})`;

export const TRAITS: Record<StayTrait, string> = {
  // A stay that was continued is charged after all.
  free: `settlement = 'free' AND "continuedAs" IS NULL AND "parkedAt" IS NOT NULL`,
  unparked: `settlement = 'free' AND "continuedAs" IS NULL AND "parkedAt" IS NULL`,
  skipped: 'skip IS NOT NULL',
  validated: `validation ->> 'by' <> 'employer'`,
  refunded: `EXISTS (SELECT FROM payments WHERE "vehicleId" = vehicle.id AND kind = 'refund')`,
  offline: `(EXISTS (SELECT FROM payments WHERE "vehicleId" = vehicle.id AND offline)
    OR (SELECT "recordedAt" > at + interval '1 minute' ${HANDOVER} LIMIT 1))`,
  corrected: `EXISTS (SELECT FROM state_events WHERE "vehicleId" = vehicle.id AND kind IN ('correct', 'change_method')
    AND (kind <> 'correct' OR detail -> 'changed' ?| '{plate,visitorName,employeeId,serviceId}'))`,
  byHand: `EXISTS (SELECT FROM flags WHERE "vehicleId" = vehicle.id AND kind IN ('manual_qr', 'not_on_statement'))`,
};

export async function findCashierNames(manager: EntityManager, stays: { id: string }[]) {
  const [{ names }] = await manager.query<[{ names: Record<string, string> | null }]>(
    `SELECT json_strip_nulls(json_object_agg(id, ${CASHIER_NAME})) AS names FROM vehicles vehicle WHERE id = ANY($1)`,
    [stays.map(({ id }) => id)],
  );
  return names ?? {};
}
