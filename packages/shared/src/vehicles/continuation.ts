import { Refusal } from '../errors';
import { continuedSponsor } from '../tenants/validations';
import { latest } from '../time';
import { applyClaim } from './claim';
import { detailsOf } from './details';
import { isRecent, stateAfter } from './lifecycle';
import { begin, record } from './outcome';
import type { Vehicle } from './records';
import { isInBay, toParkAgain } from './release';
import { openSighting } from './sightings';

interface Continuation {
  id: string;
  /** Left with the stay that ended, since the guest's link goes to the new one. */
  spareSecret: string;
  token?: string;
  inBay?: boolean;
  siteActive: boolean;
  serviceOpen: boolean;
}

const wasCharged = ({ chargedMinor, skip, validation }: Vehicle) =>
  Boolean(chargedMinor || skip || validation?.billedMinor);

/** Time that was paid for or waived is not charged again. Any other, as after a full refund, still counts. */
export const continuesFrom = (vehicle: Vehicle) =>
  (wasCharged(vehicle) && vehicle.handedOverAt) || vehicle.claimedAt;

/** The figure that, where a tariff has it, is this customer's price for a stay of any length. */
const flatFigure = ({ customerType }: Vehicle) =>
  customerType === 'employee' ? 'employeeRateMinor' : 'flatMinor';

/** A flat price that was paid or waived also covers the stay that continues it. */
export const coversContinuation = (vehicle: Vehicle) =>
  wasCharged(vehicle) && !!vehicle.tariff[flatFigure(vehicle)];

/** A car that stays after its handover: that stay keeps its money, and a linked one takes the car over. */
export function continueStay(
  vehicle: Vehicle,
  { id, spareSecret, token = vehicle.token, inBay = isInBay(vehicle), siteActive, serviceOpen }: Continuation,
  stamp: { byUserId: string; at: string },
) {
  if (vehicle.continuedAs) throw new Refusal('already_continued', { stayId: vehicle.continuedAs });
  if (!stateAfter('continue_stay', vehicle) || !isRecent(vehicle, stamp.at))
    throw new Refusal('illegal_move');
  if (!siteActive) throw new Refusal('site_inactive');
  if (!serviceOpen) throw new Refusal('service_closed');

  const { siteId, serviceId, conditionNote, location, bay, parkedAt } = vehicle;
  const ticketSecret = vehicle.ticketSecret ?? spareSecret;
  const claim = { ...detailsOf(vehicle), id, siteId, serviceId, conditionNote, ticketSecret, token };
  const blank = applyClaim(
    { ...claim, sponsor: continuedSponsor(vehicle) },
    {
      ...vehicle.tariff,
      ...(coversContinuation(vehicle) && { [flatFigure(vehicle)]: 0 }),
      id: vehicle.tariffId,
    },
    stamp,
  );
  const claimedAt = continuesFrom(vehicle);
  const whereabouts: Partial<Vehicle> =
    inBay && bay !== null
      ? { state: 'parked', location, bay, parkedAt: latest(parkedAt ?? claimedAt, claimedAt) }
      : toParkAgain(vehicle.stillToArrive ? vehicle.driverId : null);
  const sighting = openSighting({ ...blank.vehicle, ...whereabouts }, vehicle.sighting);

  const ending = { continuedAs: id, stillToArrive: false, sighting: null, ticketSecret: spareSecret };
  return {
    ended: record(begin(vehicle, stamp), 'continue_stay', ending, { stayId: id }),
    begun: record(
      { ...blank, events: [] },
      'claim',
      { ...whereabouts, claimedAt, sighting },
      { stayId: vehicle.id },
    ),
  };
}

/** An open stay takes over the time, or flat price, that the stay before it no longer charges. Null where there is none. */
export function backdateStay(stay: Vehicle, earlier: Vehicle) {
  const claimedAt = continuesFrom(earlier);
  if (stay.state === 'handed_over' || stay.claimedAt <= claimedAt) return null;
  const pass = stay.pass?.until ? stay.pass : earlier.pass && { ...earlier.pass, version: null };
  const flat = flatFigure(earlier);
  const tariff =
    stay.tariffId === earlier.tariffId ? { ...stay.tariff, [flat]: earlier.tariff[flat] } : stay.tariff;
  return begin({ ...stay, claimedAt, pass, tariff }, { byUserId: null, at: stay.lastEventAt });
}
