import type { Vehicle } from '@keystand/shared';

/** A zone and bay as staff say it: `B/14`. */
export const placeText = ({ location, bay }: Partial<Pick<Vehicle, 'location' | 'bay'>>) =>
  location ? `${location}/${bay}` : '';
