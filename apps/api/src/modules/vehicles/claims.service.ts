import { randomBytes, randomUUID } from 'node:crypto';
import {
  type ClaimInput,
  type CommandRequest,
  decideClaim,
  decideCommand,
  Refusal,
  type Vehicle,
  type VehicleDetails,
} from '@keystand/shared';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { violatedUniqueIndex } from '../../database/failures';
import { requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { resolveEmployee } from '../employees/resolve-employee';
import { loadForClaim } from './commands.repository';
import { canTakeJob, changeVehicle } from './commands.service';
import type { Origin } from './origin';
import { saveOutcome } from './outcomes.repository';
import { type EarlierCommand, repeatAnswer } from './repeats';

export async function claimVehicle(context: Context, origin: Origin, input: ClaimInput): Promise<Vehicle> {
  const { siteId, serviceId, driverId } = input;
  requireSite(origin.sender, siteId);
  const { manager } = context.db;
  const load = () => loadForClaim(manager, { siteId, serviceId, driverId, origin });
  async function repeat(earlier: EarlierCommand) {
    const vehicle = await manager.findOneBy(VehicleEntity, { id: input.id ?? earlier.vehicleId });
    if (!vehicle) throw new Refusal('key_reused');
    return repeatAnswer(origin, earlier, vehicle).vehicle;
  }
  const { siteActive, serviceOpen, driver, earlier, ...service } = await load();
  if (earlier) return repeat(earlier);

  const { details, newEmployee } = await resolveEmployee(context, origin.sender.orgId, input);
  const id = input.id ?? randomUUID();
  const ticketSecret = input.ticketSecret ?? randomBytes(16).toString('base64url');
  const outcome = decideClaim(
    { ...input, ...details, id, ticketSecret },
    {
      authorId: origin.authorId,
      now: context.clock.now(),
      siteActive,
      service: serviceOpen ? service : undefined,
      driverAssignable: canTakeJob(driverId, driver),
    },
  );
  try {
    await saveOutcome(
      manager,
      { ...outcome, newEmployee },
      { before: null, origin, now: context.clock.now() },
    );
    return outcome.vehicle;
  } catch (error) {
    // The claim that took the token may be this very command, sent twice at once.
    const index = violatedUniqueIndex(error);
    const twin = index && (await load()).earlier;
    if (twin) return repeat(twin);
    // Another desk has just added the same employee, whom a second try will find.
    if (index === 'employees_code') return claimVehicle(context, origin, input);
    throw error;
  }
}

export function correctClaim(
  context: Context,
  origin: Origin,
  vehicleId: string,
  input: VehicleDetails & Omit<CommandRequest, 'command'>,
) {
  return changeVehicle(context, { vehicleId, origin }, async (vehicle, facts) => {
    const { details, newEmployee } = await resolveEmployee(context, origin.sender.orgId, input);
    return {
      ...decideCommand(vehicle, { ...input, command: { action: 'correct', details } }, facts),
      newEmployee,
    };
  });
}
