import { Refusal } from '../errors';
import { termsAt } from '../fees';
import type { PricedService, Tariff } from '../sites/records';
import { addValidation, validationBy } from '../tenants/validations';
import { DAY_MS, earliest, msBetween } from '../time';
import { checkCustomerType, detailFields, flagNewEmployee, type ResolvedDetails } from './details';
import type { ClaimInput } from './inputs';
import { begin, flagIf, type Outcome, record } from './outcome';
import type { Vehicle } from './records';

const OLD_CLAIM_MS = 7 * DAY_MS;

export type Claim = ClaimInput & ResolvedDetails & { id: string; ticketSecret: string };

/** The vehicle that a claim makes, with no checks: the phone previews its pending claims with this. */
export function applyClaim(
  claim: Claim,
  tariff: Omit<Tariff, 'name'>,
  stamp: { byUserId: string; at: string },
): Outcome {
  const vehicle: Vehicle = {
    id: claim.id,
    siteId: claim.siteId,
    serviceId: claim.serviceId,
    version: 0,
    ...detailFields(claim),
    conditionNote: claim.conditionNote,
    photoUrls: [],
    ticketSecret: claim.ticketSecret,
    state: 'claimed',
    driverId: null,
    location: null,
    bay: null,
    fetchStatus: null,
    sighting: null,
    stillToArrive: false,
    continuedAs: null,
    requestedByGuest: false,
    requestedFor: null,
    parkedAt: null,
    releaseRequestedAt: null,
    releaseCancelledAt: null,
    setOffAt: null,
    atDeskAt: null,
    handedOverAt: null,
    validation: validationBy(claim.sponsor, stamp.at),
    pass: claim.pass ?? null,
    billedMinutes: null,
    feeMinor: null,
    taxMinor: null,
    totalMinor: null,
    chargedMinor: 0,
    paidMinor: 0,
    paidBy: {},
    settlement: null,
    paymentId: null,
    skip: null,
    claimedAt: stamp.at,
    lastEventAt: stamp.at,
    tariffId: tariff.id,
    tariff: termsAt(tariff, stamp.at),
    createdBy: stamp.byUserId,
  };
  const detail = claim.customerType === 'employee' && claim.badge ? { badge: claim.badge } : {};
  const claimed = flagNewEmployee(record(begin(vehicle, stamp), 'claim', {}, detail), claim);
  const { driverId, sponsor } = claim;
  const assigned = driverId ? record(claimed, 'assign', { state: 'in_route', driverId }) : claimed;
  return sponsor && claim.tenantId ? addValidation(assigned, sponsor) : assigned;
}

interface ClaimFacts {
  authorId: string;
  now: string;
  siteActive: boolean;
  /** Undefined where the service has been deleted. */
  service: Pick<PricedService, 'customerTypes' | 'tariff'> | undefined;
  /** The driver that the claim names works at this site, and is on duty and available. */
  driverAssignable: boolean;
}

/** A server's whole decision on a claim, but for the token's uniqueness, which its store enforces. */
export function decideClaim(claim: Claim, facts: ClaimFacts): Outcome {
  if (!facts.siteActive) throw new Refusal('site_inactive');
  if (!facts.service) throw new Refusal('service_closed');
  checkCustomerType(claim, facts.service.customerTypes);

  const at = earliest(claim.occurredAt ?? facts.now, facts.now);
  // The car is on site whoever drives it, so a driver who is no longer available leaves it as Claimed.
  const kept = facts.driverAssignable ? claim : { ...claim, driverId: null };
  const outcome = applyClaim(kept, facts.service.tariff, { byUserId: facts.authorId, at });
  return flagIf(msBetween(at, facts.now) > OLD_CLAIM_MS, outcome, { kind: 'old_claim' });
}
