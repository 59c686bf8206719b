import type { Vehicle } from '@keystand/shared';
import { applyPending } from '../board/overlay';
import { isClaim } from '../queue/entry';
import type { LostCar } from './plan';

export interface Offer extends LostCar {
  /**
   * `desk`: a driver has steps for it, and cannot claim it.
   * `token`: on the server another car has its token, perhaps only because that one's handover was lost.
   */
  waitsFor?: 'desk' | 'token';
}

/** It can be sent with no decision from the user. */
export const isCertain = ({ caveat, waitsFor }: Offer) => !caveat && !waitsFor;

/** Marks the claims that would find their token taken, though the certain cars before them were sent first. */
export function markTakenTokens(offers: Offer[], serverBoard: Vehicle[]) {
  const cars = new Map<string, Vehicle | undefined>(serverBoard.map((car) => [car.id, car]));
  return offers.map((offer): Offer => {
    const { id } = offer.vehicle;
    const claim = offer.entries.find(isClaim);
    const isRival = (car?: Vehicle) =>
      car &&
      car.id !== id &&
      car.state !== 'handed_over' &&
      car.siteId === claim?.siteId &&
      car.token === claim.vehicle.token;
    if ([...cars.values()].some(isRival)) return { ...offer, waitsFor: 'token' };
    if (isCertain(offer)) cars.set(id, applyPending(cars.get(id), offer.entries));
    return offer;
  });
}
