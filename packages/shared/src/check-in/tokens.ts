import type { Vehicle } from '../vehicles/records';

const NUMBERED = /^(.*?)(\d+)$/;
const MAX_TOKEN_LENGTH = 8;

/**
 * The first free token after a service's latest numbered one, with its prefix and zeros: `A009` leads to `A010`.
 * `board` is the whole site's, oldest claim first. It includes paid cars, whose tags are not back at the desk.
 */
export function nextFreeToken(board: readonly Pick<Vehicle, 'token' | 'serviceId'>[], serviceId: string) {
  const tokens = board.filter((car) => car.serviceId === serviceId).map(({ token }) => token);
  const taken = new Set(board.map(({ token }) => token));
  const firstFree = (prefix: string, digits: string) => {
    for (let number = Number(digits) + 1; ; number++) {
      const token = prefix + String(number).padStart(digits.length, '0');
      if (!taken.has(token)) return token;
    }
  };
  const [, prefix = '', digits = '0'] =
    NUMBERED.exec(tokens.findLast((token) => NUMBERED.test(token)) ?? '') ?? [];
  const next = firstFree(prefix, digits);
  return next.length > MAX_TOKEN_LENGTH ? firstFree('', '0') : next;
}
