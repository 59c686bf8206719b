import {
  addValidation,
  employerSponsor,
  flagIf,
  type Outcome,
  Refusal,
  type ValidationInput,
  type Validator,
  visitorSponsor,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { TenantEntity, type TenantRow } from '../../database/entities/tenants.entity';
import { setupsAt } from '../past-setups/past-setups.repository';
import { holdToLimit } from './tenant-limits.service';

export interface ValidationRequest extends ValidationInput {
  orgId: string;
  validator: Validator;
}

interface Moment {
  manager: EntityManager;
  siteId: string;
  at: string;
  /** False where Admin is known to have changed nothing since. */
  setupChanged?: boolean;
}

async function tenantThen({ manager, at, setupChanged = true }: Moment, today: TenantRow) {
  return setupChanged
    ? { ...today, ...(await setupsAt(manager, today.orgId, at)<'tenant'>(today.id)) }
    : today;
}

/** Whether an employee's company pays for their stay. The desk charged by the terms of the time, so those decide. */
export async function sponsorOfEmployee(arrival: Moment, today: TenantRow | null | undefined) {
  const employer = today && (await tenantThen(arrival, today));
  return employer?.siteIds.includes(arrival.siteId) ? employerSponsor(employer) : null;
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
  const moment = { manager: transaction, siteId: vehicle.siteId, at: stamp.at };
  // What is allowed now is allowed too.
  const versions = today && isVisitor ? [await tenantThen(moment, today), today] : [];
  const terms = versions.filter(({ siteIds }) => siteIds.includes(vehicle.siteId));
  const allowing = terms.filter((tenant) => visitorSponsor(tenant, validator));
  const sponsor = allowing[0] && visitorSponsor(allowing[0], validator);
  if (sponsor) return holdToLimit(transaction, addValidation(outcome, sponsor), allowing, offline);

  if (offline)
    return flagIf(true, outcome, { kind: 'validation_refused', detail: { tenantName: today?.name } });
  if (!today || today.archivedAt) throw new Refusal('not_found');
  throw new Refusal(terms.some(({ visitorCover }) => visitorCover) ? 'desk_may_not_validate' : 'not_covered');
}
