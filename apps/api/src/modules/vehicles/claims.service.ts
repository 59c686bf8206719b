import { randomUUID } from 'node:crypto';
import {
  type ClaimInput,
  type CommandRequest,
  type Correction,
  decideClaim,
  decideCommand,
  detailFields,
  detailsOf,
  happenedAt,
  type Language,
  type Outcome,
  parseInput,
  Refusal,
  requireVersion,
  translator,
  type Vehicle,
  vehicleDetailsInput,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { violatedUniqueIndex } from '../../database/failures';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { resolveEmployee } from '../employees/resolve-employee';
import { reviseKeyChecks } from '../key-verdicts/key-verdicts.service';
import { flagAnotherCar } from './another-car.service';
import { loadForClaim } from './commands.repository';
import { canTakeJob, changeVehicle } from './commands.service';
import { admitSender, claimFactsThen } from './late-steps';
import { flagSecondCar } from './leak-checks.repository';
import type { Origin } from './origin';
import { saveOutcome } from './outcomes.repository';
import { findPassFor, offerPassAgain, retryPass } from './pass-stays.service';
import { type EarlierCommand, repeatAnswer } from './repeats';
import { judgeValidation, sponsorOfEmployee } from './sponsors.service';

async function storeClaim(context: Context, origin: Origin, input: ClaimInput): Promise<Vehicle> {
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

  const { orgId, role: validator } = origin.sender;
  const { details, newEmployee, employer } = await resolveEmployee(context, orgId, input);
  const sponsor = await sponsorOfEmployee({ ...step, setupChanged: service.setupChanged }, employer);
  const ticketSecret = input.ticketSecret ?? newLinkSecret();
  const outcome = decideClaim(
    { ...input, ...details, id, ticketSecret, sponsor },
    {
      authorId: origin.authorId,
      now,
      siteActive,
      service: serviceOpen ? service : undefined,
      driverAssignable: canTakeJob(driverId, driver),
    },
  );
  if (service.hasPasses) outcome.vehicle.pass = await findPassFor(manager, outcome.vehicle);
  async function save(db: EntityManager, decided: Outcome) {
    const decision = { ...decided, flags: [...decided.flags, ...lateFlags], newEmployee };
    await saveOutcome(db, decision, { before: null, origin, now: context.clock.now() });
    return decided.vehicle;
  }
  try {
    const { tenantId, offline } = input;
    if (!tenantId) return await save(manager, outcome);
    return await context.db.transaction(async (transaction) =>
      save(transaction, await judgeValidation(transaction, outcome, { orgId, tenantId, validator, offline })),
    );
  } catch (error) {
    // The claim that took the token may be this very command, sent twice at once.
    const index = violatedUniqueIndex(error);
    const twin = index && (await load()).earlier;
    if (twin) return repeat(twin);
    // Another desk has just added the same employee or used the same pass, as a second try will find.
    if (index === 'employees_code' || index === 'vehicles_open_pass')
      return storeClaim(context, origin, input);
    throw error;
  }
}

export async function claimVehicle(context: Context, origin: Origin, input: ClaimInput) {
  const vehicle = await storeClaim(context, origin, input);
  await flagSecondCar(context.db.manager, origin, vehicle, input.badge);
  await reviseKeyChecks(context.db.manager, vehicle, context.clock.now(), input.occurredAt);
  return retryPass(context, vehicle, origin.authorId);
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
export async function correctClaim(
  context: Context,
  origin: Origin,
  vehicleId: string,
  { expectedVersion, occurredAt, ...changes }: Correction & Omit<CommandRequest, 'command'>,
  language: Language,
) {
  const namesEmployee = Boolean(changes.employeeId ?? changes.employee);
  let before: Vehicle | undefined;
  const result = await changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, facts) => {
    before = vehicle;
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
    const arrival = { manager: context.db.manager, siteId: vehicle.siteId, at: vehicle.claimedAt };
    const sponsor = await sponsorOfEmployee(arrival, employer);
    const pass = await findPassFor(context.db.manager, { ...vehicle, ...detailFields(details) });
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
    return { ...(await flagAnotherCar(context.db.manager, corrected)), newEmployee };
  });
  if (before) await offerPassAgain(context, before, origin.authorId);
  if (before?.employeeId !== result.vehicle.employeeId)
    await flagSecondCar(context.db.manager, origin, result.vehicle);
  return result;
}
