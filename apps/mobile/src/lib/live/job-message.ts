import { type Actor, i18n, isActiveJob, type Vehicle } from '@keystand/shared';

/** What to tell a user about a change to a vehicle, where it is a new job or a release request. */
export function jobMessage(user: Actor, vehicle: Vehicle, before: Vehicle | undefined) {
  const names = { token: vehicle.token, plate: vehicle.plate };
  const isTheirs = (copy: Vehicle | undefined) => copy?.driverId === user.id && isActiveJob(copy);
  const isNewRelease = vehicle.state === 'release_requested' && before?.state !== 'release_requested';
  const isCancelled = Boolean(before?.releaseRequestedAt) && !vehicle.releaseRequestedAt;

  if (isTheirs(vehicle) && (isNewRelease || isCancelled || !isTheirs(before))) {
    return i18n.t(vehicle.state === 'in_route' ? 'sync.notify.park' : 'sync.notify.fetch', names);
  }
  return isNewRelease ? i18n.t('sync.notify.release', names) : undefined;
}
