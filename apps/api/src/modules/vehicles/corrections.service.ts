import {
  changesPassHolder,
  type CommandRequest,
  type Correction,
  decideCommand,
  detailFields,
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
import type { Context } from '../../shared/context';
import { resolveEmployee } from '../employees/resolve-employee';
import { flagAnotherCar } from './another-car.service';
import { loadForClaim } from './commands.repository';
import { changeVehicle } from './commands.service';
import { claimFactsThen } from './late-steps';
import { flagSecondCar } from './leak-checks.repository';
import type { Origin } from './origin';
import { findPassFor } from './pass-stays.service';
import { sponsorOfEmployee } from './sponsors.service';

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
export async function correctClaim(
  context: Context,
  origin: Origin,
  vehicleId: string,
  { expectedVersion, occurredAt, ...changes }: Correction & Omit<CommandRequest, 'command'>,
  language: Language,
) {
  const { manager } = context.db;
  const namesEmployee = Boolean(changes.employeeId ?? changes.employee);
  const result = await changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, facts) => {
    requireVersion(vehicle, expectedVersion);
    const merged = {
      ...detailsOf(vehicle),
      ...(namesEmployee && { employeeId: null, employee: null }),
      ...changes,
    };
    parseInput(vehicleDetailsInput, merged, translator(language));
    const { details, newEmployee, employer } = namesEmployee
      ? await resolveEmployee(context, origin.sender.orgId, merged)
      : { details: merged };
    const arrival = { manager, siteId: vehicle.siteId, at: vehicle.claimedAt };
    const sponsor = await sponsorOfEmployee(arrival, employer);
    const pass = changesPassHolder(vehicle, details)
      ? await findPassFor(manager, { ...vehicle, ...detailFields(details) })
      : vehicle.pass;
    const { serviceId = vehicle.serviceId } = changes;
    const at = happenedAt(vehicle, occurredAt, facts.now);
    const service =
      serviceId === vehicle.serviceId
        ? null
        : await otherService(context, origin, { ...vehicle, serviceId }, at);
    const command = {
      action: 'correct',
      details: { ...details, serviceId, sponsor, pass },
      tariff: service?.tariff,
    } as const;
    const corrected = decideCommand(
      vehicle,
      { expectedVersion, occurredAt, command },
      { ...facts, ...service },
    );
    return { ...(await flagAnotherCar(manager, corrected)), newEmployee };
  });
  if (result.replaced?.employeeId !== result.vehicle.employeeId)
    await flagSecondCar(manager, origin, result.vehicle);
  return result.vehicle;
}
