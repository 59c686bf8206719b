import {
  applyClaim,
  detailFields,
  detailsOf,
  i18n,
  type PricedService,
  type Vehicle,
} from '@keystand/shared';
import { type ClaimStep, isMoney, type QueuedStep, type QueueEntry } from '../queue/entry';

export interface TimedStep {
  step: QueuedStep;
  occurredAt: string;
}

export function claimOf(vehicle: Vehicle, service: PricedService, newSecret: string): ClaimStep {
  const { id, siteId, serviceId, conditionNote } = vehicle;
  const claim = {
    ...detailsOf(vehicle),
    id,
    siteId,
    serviceId,
    conditionNote,
    ticketSecret: vehicle.ticketSecret || newSecret,
    sponsor: vehicle.validation?.by === 'employer' ? vehicle.validation : null,
    pass: vehicle.pass && { ...vehicle.pass, version: null },
  };
  return { action: 'claim', claim, tariff: service.tariff, photos: [] };
}

/** The car that queued steps are about, where they hold its claim or its money. */
export function carBehind(queued: QueueEntry[], service: PricedService): Vehicle | undefined {
  const entry = queued.find(({ step }) => step.action === 'claim' || isMoney({ step }));
  if (!entry || entry.paidFor) return entry?.paidFor;
  const stamp = { byUserId: entry.author.id, at: entry.occurredAt };
  if (entry.step.action === 'claim') return applyClaim(entry.step.claim, entry.step.tariff, stamp).vehicle;

  const unknown = {
    make: '',
    colour: '',
    keyHook: null,
    conditionNote: null,
    visitorPhone: null,
    ticketSecret: '',
  };
  const guest = { customerType: 'visitor', visitorName: i18n.t('restore.unknownGuest') } as const;
  return applyClaim(
    { ...entry.vehicle, ...unknown, ...guest, siteId: entry.siteId, serviceId: service.id },
    service.tariff,
    stamp,
  ).vehicle;
}

interface Route {
  /** The server's copy, if it has one. */
  from: Vehicle | undefined;
  to: Vehicle;
  /** The car's driver, if they can still be given a job. */
  driverId: string | undefined;
}

/** The moves, short of its handover, that may bring a car to where this phone knew it. Some will be needless. */
export function movesBetween({ from, to, driverId }: Route): TimedStep[] {
  const moves: TimedStep[] = [];
  const add = (step: QueuedStep, at: string | null) => moves.push({ step, occurredAt: at ?? to.lastEventAt });
  const { location, bay, releaseRequestedAt } = to;
  const spelt = (vehicle: Vehicle) => JSON.stringify([detailFields(detailsOf(vehicle)), vehicle.serviceId]);
  const isDriverUnknown = !driverId && (!from || from.state === 'claimed');

  if (from && spelt(from) !== spelt(to))
    add({ action: 'correct', details: { ...detailsOf(to), serviceId: to.serviceId } }, to.claimedAt);
  if (from && to.ticketSecret && to.ticketSecret !== from.ticketSecret && !to.continuedAs)
    add({ action: 'correct', details: { ticketSecret: to.ticketSecret } }, to.claimedAt);
  if (to.validation) add({ action: 'validate', sponsor: to.validation }, to.validation.at);
  if (driverId && driverId !== from?.driverId) add({ action: 'assign', driverId }, to.claimedAt);
  if (!releaseRequestedAt && to.releaseCancelledAt) add({ action: 'cancel_release' }, to.releaseCancelledAt);
  if (location && bay && (location !== from?.location || bay !== from.bay)) {
    const sighting = { location, bay, fetchStatus: null, driverId: null, at: to.parkedAt ?? to.claimedAt };
    add(
      isDriverUnknown ? { action: 'report_sighting', sighting } : { action: 'park', location, bay },
      to.parkedAt,
    );
    add({ action: 'accept_sighting' }, to.parkedAt);
  }
  if (releaseRequestedAt) {
    add({ action: 'request_release', driverId }, releaseRequestedAt);
    add({ action: 'early_return', reason: 'guest_returned' }, releaseRequestedAt);
  }
  if (to.fetchStatus === 'on_its_way') add({ action: 'start_fetch' }, to.setOffAt ?? releaseRequestedAt);
  if (to.atDeskAt && to.atDeskAt <= (to.handedOverAt ?? to.atDeskAt)) add({ action: 'arrive' }, to.atDeskAt);
  return moves;
}
