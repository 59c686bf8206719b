import { type Actor, i18n, isInHand, type Vehicle, waitingSince } from '@keystand/shared';
import { jobMessage } from './job-message';

type Copy = Vehicle | undefined;

/** All that a driver finds a car and its key by. */
const directions = ({ token, plate, make, colour, location, bay, keyHook, sighting }: Vehicle) =>
  JSON.stringify([token, plate, make, colour, location, bay, keyHook, sighting?.at]);

function jobNews(driver: Actor, vehicle: Copy, before: Copy) {
  const inHand = (copy: Copy) => (copy?.driverId === driver.id && isInHand(copy) ? copy : undefined);
  const [job, earlier] = [inHand(vehicle), inHand(before)];
  const given = job && jobMessage(driver, job, earlier);
  if (given || !earlier) return given;

  const { token } = earlier;
  if (vehicle?.driverId !== driver.id) return i18n.t('floor.withdrawn', { token });
  return job && directions(job) !== directions(earlier) ? i18n.t('floor.changed', { token }) : undefined;
}

function deskNews(vehicle: Copy, before: Copy) {
  const isCalled = vehicle?.requestedByGuest && waitingSince(vehicle);
  return isCalled && vehicle.releaseRequestedAt !== before?.releaseRequestedAt
    ? i18n.t('board.guestCalled', { token: vehicle.token })
    : undefined;
}

/** What is worth a chime: a driver's new, changed or withdrawn job, and a guest's request at the desk. */
export const newsFor = (user: Actor, vehicle: Copy, before: Copy) =>
  user.role === 'driver' ? jobNews(user, vehicle, before) : deskNews(vehicle, before);
