import type { HungKey, Translate, Vehicle, Whereabouts } from '@keystand/shared';

/** A zone and bay as staff say it: `B/14`. */
export const placeText = ({ location, bay }: Partial<Pick<Vehicle, 'location' | 'bay'>>) =>
  location ? `${location}/${bay}` : '';

type LeftAt = Partial<Whereabouts> & HungKey;

export const placeAndHookText = ({ keyHook, ...place }: LeftAt, t: Translate) =>
  keyHook ? t('floor.withHook', { place: placeText(place), keyHook }) : placeText(place);

export const sightingText = (seen: LeftAt, t: Translate) =>
  t(`vehicle.sighting.${seen.fetchStatus ?? 'inBay'}`, { place: placeAndHookText(seen, t) });
