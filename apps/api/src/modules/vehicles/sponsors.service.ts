import {
  addValidation,
  employerSponsor,
  flagIf,
  type Outcome,
  Refusal,
  reservedMinor,
  sumBy,
  type ValidationInput,
  type Validator,
  visitorSponsor,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { TenantEntity, type TenantRow } from '../../database/entities/tenants.entity';
import { setupsAt } from '../past-setups/past-setups.repository';
import { lockLimit, readCommitments } from './validations.repository';

export interface ValidationRequest extends ValidationInput {
  orgId: string;
  validator: Validator;
}

/** A tenant as it stood at a moment and then as it stands, since what is allowed now is allowed too. */
async function termsAt(manager: EntityManager, today: TenantRow, siteId: string, at: string) {
  const then = await setupsAt(manager, today.orgId, at)<'tenant'>(today.id);
  return [{ ...today, ...then }, today].filter(({ siteIds }) => siteIds.includes(siteId));
}

interface Moment {
  manager: EntityManager;
  siteId: string;
  at: string;
  /** False where Admin is known to have changed nothing since. */
  setupChanged?: boolean;
}

/** Whether an employee's company pays for their stay. The desk charged by the terms of the time, so those decide. */
export async function sponsorOfEmployee(
  { manager, siteId, at, setupChanged = true }: Moment,
  today: TenantRow | null | undefined,
) {
  if (!today) return null;
  const then = setupChanged ? await setupsAt(manager, today.orgId, at)<'tenant'>(today.id) : undefined;
  const employer = { ...today, ...then };
  return employer.siteIds.includes(siteId) ? employerSponsor(employer) : null;
}

const flagIfOver = (outcome: Outcome, { name }: TenantRow, amountMinor: number, limitMinor: number) =>
  flagIf(amountMinor > limitMinor, outcome, {
    kind: 'tenant_over_limit',
    amountMinor,
    expectedMinor: limitMinor,
    detail: { tenantName: name },
  });

async function holdToLimit(
  manager: EntityManager,
  validated: Outcome,
  terms: TenantRow[],
  offline?: boolean,
) {
  const limitMinor = Math.max(...terms.map(({ monthlyLimitMinor }) => monthlyLimitMinor ?? Infinity));
  const [tenant] = terms;
  if (!tenant || limitMinor === Infinity) return validated;

  const { vehicle, stamp } = validated;
  const payerId = tenant.mergedInto ?? tenant.id;
  await lockLimit(manager, payerId);
  const { billedMinor, open } = await readCommitments(manager, payerId, stamp.at);
  const stays = [vehicle, ...open.filter(({ id }) => id !== vehicle.id)];
  const amountMinor = billedMinor + sumBy(stays, (stay) => reservedMinor(stay, stamp.at));
  if (amountMinor > limitMinor && !offline) throw new Refusal('tenant_limit_reached');
  return flagIfOver(validated, tenant, amountMinor, limitMinor);
}

/** A cover of all has no bound, so a stay that was validated within the limit may end beyond it. */
export async function flagOverrun(manager: EntityManager, outcome: Outcome) {
  const { id: vehicleId, validation } = outcome.vehicle;
  const charge = outcome.lines.find(({ kind, payer }) => kind === 'parking' && payer === 'tenant');
  if (!charge || validation?.cover.kind !== 'all' || validation.by === 'employer') return outcome;

  const find = (id: string) => manager.findOneByOrFail(TenantEntity, { id });
  const named = await find(validation.tenantId);
  const payer = named.mergedInto ? await find(named.mergedInto) : named;
  if (
    !payer.monthlyLimitMinor ||
    (await manager.existsBy(FlagEntity, { vehicleId, kind: 'tenant_over_limit' }))
  )
    return outcome;
  const { billedMinor } = await readCommitments(manager, payer.id, charge.at);
  return flagIfOver(outcome, payer, billedMinor + validation.billedMinor, payer.monthlyLimitMinor);
}

/**
 * Validates an outcome's stay by the tenant's terms. What would be refused is flagged where the desk had no signal.
 * Store the result in the same transaction, which holds the tenant's limit.
 */
export async function judgeValidation(
  transaction: EntityManager,
  outcome: Outcome,
  { orgId, tenantId, validator, offline }: ValidationRequest,
) {
  const { vehicle, stamp } = outcome;
  const today = await transaction.findOneBy(TenantEntity, { id: tenantId, orgId });
  const isVisitor = vehicle.customerType === 'visitor';
  const terms = today && isVisitor ? await termsAt(transaction, today, vehicle.siteId, stamp.at) : [];
  const allowing = terms.filter((tenant) => visitorSponsor(tenant, validator));
  const sponsor = allowing[0] && visitorSponsor(allowing[0], validator);
  if (sponsor) return holdToLimit(transaction, addValidation(outcome, sponsor), allowing, offline);

  if (offline)
    return flagIf(true, outcome, { kind: 'validation_refused', detail: { tenantName: today?.name } });
  if (!today || today.archivedAt) throw new Refusal('not_found');
  throw new Refusal(terms.some(({ visitorCover }) => visitorCover) ? 'desk_may_not_validate' : 'not_covered');
}
