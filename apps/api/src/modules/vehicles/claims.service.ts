import { randomUUID } from 'node:crypto';
import { type ClaimInput, decideClaim, type Outcome, Refusal, type Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { violatedUniqueIndex } from '../../database/failures';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { resolveEmployee } from '../employees/resolve-employee';
import { reviseKeyChecks } from '../key-verdicts/key-verdicts.service';
import { loadForClaim } from './commands.repository';
import { canTakeJob, reviewPassOf } from './commands.service';
import { admitSender, claimFactsThen } from './late-steps';
import { flagSecondCar } from './leak-checks.repository';
import type { Origin } from './origin';
import { saveOutcome } from './outcomes.repository';
import { findPassFor } from './pass-stays.service';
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

/** The other car may have left while this claim was being stored, too early to offer it the pass. */
async function retryPass(context: Context, claimed: Vehicle, byUserId: string): Promise<Vehicle> {
  if (!claimed.pass?.inUseBy) return claimed;
  const { vehicle, replaced } = await reviewPassOf(context, context.db.manager, claimed.id, byUserId);
  return replaced ? { ...claimed, pass: vehicle.pass } : claimed;
}

export async function claimVehicle(context: Context, origin: Origin, input: ClaimInput) {
  const vehicle = await storeClaim(context, origin, input);
  await flagSecondCar(context.db.manager, origin, vehicle, input.badge);
  await reviseKeyChecks(context.db.manager, vehicle, context.clock.now(), input.occurredAt);
  return retryPass(context, vehicle, origin.authorId);
}
