import { randomBytes, randomUUID } from 'node:crypto';
import {
  type ClaimInput,
  type CommandRequest,
  type Correction,
  decideClaim,
  decideCommand,
  detailsOf,
  happenedAt,
  type Language,
  parseInput,
  Refusal,
  requireVersion,
  translator,
  type Vehicle,
  vehicleDetailsInput,
} from '@keystand/shared';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { violatedUniqueIndex } from '../../database/failures';
import type { Context } from '../../shared/context';
import { resolveEmployee } from '../employees/resolve-employee';
import { loadForClaim } from './commands.repository';
import { canTakeJob, changeVehicle } from './commands.service';
import { admitSender, claimFactsThen } from './late-steps';
import type { Origin } from './origin';
import { saveOutcome } from './outcomes.repository';
import { type EarlierCommand, repeatAnswer } from './repeats';

export const newTicketSecret = () => randomBytes(16).toString('base64url');

export async function claimVehicle(context: Context, origin: Origin, input: ClaimInput): Promise<Vehicle> {
  const { siteId, serviceId, driverId, occurredAt, id = randomUUID() } = input;
  const { manager } = context.db;
  const now = context.clock.now();
  const step = { manager, origin, siteId, serviceId, driverId, at: occurredAt ?? now };
  const lateFlags = await admitSender(step, id, now);
  const load = () => loadForClaim(manager, { ...step, occurredAt });
  async function repeat(earlier: EarlierCommand) {
    const vehicle = await manager.findOneBy(VehicleEntity, { id: input.id ?? earlier.vehicleId });
    if (!vehicle) throw new Refusal('key_reused');
    return repeatAnswer(origin, earlier, vehicle).vehicle;
  }
  const { siteActive, serviceOpen, driver, earlier, ...service } = await claimFactsThen(step, await load());
  if (earlier) return repeat(earlier);

  const { details, newEmployee } = await resolveEmployee(context, origin.sender.orgId, input);
  const ticketSecret = input.ticketSecret ?? newTicketSecret();
  const outcome = decideClaim(
    { ...input, ...details, id, ticketSecret },
    {
      authorId: origin.authorId,
      now,
      siteActive,
      service: serviceOpen ? service : undefined,
      driverAssignable: canTakeJob(driverId, driver),
    },
  );
  try {
    await saveOutcome(
      manager,
      { ...outcome, flags: [...outcome.flags, ...lateFlags], newEmployee },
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

/** The service that a stay moves to: as it stood at the correction, with its prices as they stood at the claim. */
async function otherService(
  { db: { manager } }: Context,
  origin: Origin,
  stay: Vehicle,
  correctedAt: string,
) {
  async function asItStood(at: string) {
    const step = { manager, origin, siteId: stay.siteId, serviceId: stay.serviceId, driverId: null, at };
    return claimFactsThen(step, await loadForClaim(manager, { ...step, occurredAt: at }));
  }
  const { serviceOpen, customerTypes } = await asItStood(correctedAt);
  if (!serviceOpen) throw new Refusal('service_closed');
  return { customerTypes, tariff: (await asItStood(stay.claimedAt)).tariff };
}

/** Fields that are left out stay as they are. */
export function correctClaim(
  context: Context,
  origin: Origin,
  vehicleId: string,
  { expectedVersion, occurredAt, ...changes }: Correction & Omit<CommandRequest, 'command'>,
  language: Language,
) {
  const namesEmployee = Boolean(changes.employeeId ?? changes.employee);
  return changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, facts) => {
    requireVersion(vehicle, expectedVersion);
    const merged = {
      ...detailsOf(vehicle),
      ...(namesEmployee && { employeeId: null, employee: null }),
      ...changes,
    };
    parseInput(vehicleDetailsInput, merged, translator(language));
    const { details, newEmployee } = namesEmployee
      ? await resolveEmployee(context, origin.sender.orgId, merged)
      : { details: merged, newEmployee: undefined };
    const { serviceId = vehicle.serviceId } = changes;
    const at = happenedAt(vehicle, occurredAt, facts.now);
    const service =
      serviceId === vehicle.serviceId
        ? null
        : await otherService(context, origin, { ...vehicle, serviceId }, at);
    const command = {
      action: 'correct',
      details: { ...details, serviceId },
      tariff: service?.tariff,
    } as const;
    return {
      ...decideCommand(vehicle, { expectedVersion, occurredAt, command }, { ...facts, ...service }),
      newEmployee,
    };
  });
}
