import { type Arrival, foldPlate, type HeldPass, type PassUser } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { isoText } from '../../database/sql';
import { DATED_PASSES } from '../ledger/pass-lines.repository';

const asText = (...moments: string[]) => moments.map((name) => `${isoText(`"${name}"`)} AS "${name}"`).join();

/** Site $1's passes, as claims are judged by them. */
export const heldPasses = (condition: string) => `
  SELECT id, "employeeId", "plateKey", ${asText('startsAt', 'endsAt')},
    ("endsAt" AT TIME ZONE timezone - interval '1 second')::date AS "lastDay"
  FROM (${DATED_PASSES}) pass WHERE "siteId" = $1 AND ${condition}`;

// Each has an index of its own. Only an employee's pass is for two plates, and so can be held by a car that is fetched late.
const ON_SITE_SINCE = [
  IS_ON_BOARD,
  '"handedOverAt" > $4',
  `"employeeId" = $3 AND "claimedAt" > $4::timestamptz - interval '31 days' AND "atDeskAt" > $4`,
];

const users = (condition: string) => `
  SELECT id, token, plate, pass, "continuedAs", "stillToArrive",
    ${asText('claimedAt', 'parkedAt', 'handedOverAt', 'atDeskAt')} FROM vehicles
  WHERE EXISTS (SELECT FROM own) AND "siteId" = $1 AND (${condition}) AND pass ->> 'id' IN (SELECT id::text FROM own)`;

const PASS_FACTS = `
  WITH own AS (${heldPasses('"plateKey" = $2')} UNION ALL ${heldPasses('"employeeId" = $3')})
  SELECT ARRAY(SELECT to_json(own) FROM own) AS passes, ARRAY(
    SELECT to_json(stay) FROM (${ON_SITE_SINCE.map(users).join(' UNION ALL ')}) stay
  ) AS stays`;

/** The passes of a car's plate and of its employee, and the stays that have been under them since it arrived. */
export async function loadPassFacts(manager: EntityManager, car: Arrival & { siteId: string }) {
  const values = [car.siteId, foldPlate(car.plate), car.employeeId, car.claimedAt];
  const [facts] = await queryPrepared(manager, PASS_FACTS, values);
  return facts as { passes: HeldPass[]; stays: PassUser[] };
}

const TURNED_AWAY = `
  SELECT id FROM vehicles
  WHERE "siteId" = $1 AND "handedOverAt" IS NULL AND pass ->> 'id' = $2 AND pass ->> 'inUseBy' IS NOT NULL
  ORDER BY "claimedAt"`;

/** The open stays that found a pass in use. */
export const findTurnedAway = (manager: EntityManager, siteId: string, passId: string) =>
  queryPrepared<{ id: string }>(manager, TURNED_AWAY, [siteId, passId]);
