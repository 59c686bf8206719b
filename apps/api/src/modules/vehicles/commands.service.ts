import {
  type CommandFacts,
  type CommandRequest,
  decideCommand,
  driverNamedBy,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import { queryPrepared } from '../../database/prepared';
import { jsonSelectList } from '../../database/sql';
import { requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { canTakeJob, type NamedDriver, namedDriverSql } from './named-driver';
import { type EarlierCommand, earlierCommandSql, type Origin, repeatAnswer } from './origin';
import { type Decision, saveOutcome } from './save-outcome';
import { type CommandResult, VehicleEntity } from './vehicles.entity';

interface Loaded extends Pick<CommandFacts, 'zones' | 'customerTypes'> {
  vehicle: Vehicle;
  driver: NamedDriver | null;
  earlier: EarlierCommand | null;
}

// pg reads one JSON value faster than the vehicle's many columns.
const LOAD = `
  SELECT to_json(vehicle) AS vehicle, site.zones,
    (SELECT "customerTypes" FROM services WHERE id = vehicle."serviceId") AS "customerTypes",
    ${namedDriverSql('$2')} AS driver, ${earlierCommandSql('$3', '$4')} AS earlier
  FROM (SELECT ${jsonSelectList(VehicleEntity)} FROM vehicles WHERE id = $1) vehicle
  JOIN sites site ON site.id = vehicle."siteId"`;

interface Subject {
  vehicleId: string;
  /** Null for the guest and the bank, whose right to act the caller has checked. */
  origin: Origin | null;
  /** The driver that the change names, if any. */
  driverId?: string | null;
}

/**
 * The one write path for a vehicle that exists: load it, decide, and store the decision if nobody has changed
 * the vehicle meanwhile. If somebody has, `decide` runs again on what they left. It returns null to change nothing.
 */
export async function changeVehicle(
  context: Context,
  { vehicleId, origin, driverId }: Subject,
  decide: (vehicle: Vehicle, facts: CommandFacts) => Decision | null | Promise<Decision | null>,
): Promise<CommandResult> {
  for (;;) {
    const [loaded] = await queryPrepared<Loaded>(context.db, LOAD, [
      vehicleId,
      driverId,
      origin?.authorId,
      origin?.key,
    ]);
    if (!loaded) throw new Refusal('not_found');
    const { zones, customerTypes, driver, earlier, vehicle } = loaded;
    if (origin) requireSite(origin.sender, vehicle.siteId);
    if (origin && earlier) return repeatAnswer(origin, earlier, vehicleId);

    const decision = await decide(vehicle, {
      author: origin && { id: origin.authorId, role: origin.sender.role },
      now: context.clock.now(),
      zones,
      customerTypes,
      driverAssignable: canTakeJob(driverId, driver),
    });
    if (!decision) return { vehicle };
    if (await saveOutcome(context, vehicle, decision, origin))
      return { vehicle: decision.vehicle, payment: decision.payment };
  }
}

/** Runs one of the rule book's commands. */
export function runCommand(
  context: Context,
  origin: Origin | null,
  vehicleId: string,
  request: CommandRequest,
) {
  const driverId = driverNamedBy(request);
  return changeVehicle(context, { vehicleId, origin, driverId }, (vehicle, facts) =>
    decideCommand(vehicle, request, facts),
  );
}
