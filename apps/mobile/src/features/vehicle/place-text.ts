import type { Translate, Vehicle, Whereabouts } from '@keystand/shared';

/** A zone and bay as staff say it: `B/14`. */
export const placeText = ({ location, bay }: Partial<Pick<Vehicle, 'location' | 'bay'>>) =>
  location ? `${location}/${bay}` : '';

export const sightingText = (seen: Partial<Whereabouts>, t: Translate) =>
  t(`vehicle.sighting.${seen.fetchStatus ?? 'inBay'}`, { place: placeText(seen) });
