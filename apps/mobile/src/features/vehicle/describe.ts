import type { Vehicle } from '@keystand/shared';

/** A zone and bay as staff say it: `B/14`. */
export const placeText = ({ location, bay }: Partial<Pick<Vehicle, 'location' | 'bay'>>) =>
  location ? `${location}/${bay}` : '';

/** The parts that are there, on one line. */
export const joined = (parts: (string | false | null | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);
