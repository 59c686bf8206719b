import type { Vehicle } from '../vehicles/records';

const NUMBERED = /^(.*?)(\d+)$/;
const MAX_TOKEN_LENGTH = 8;

/**
 * The first free token after the latest numbered one, with its prefix and zeros: `A009` leads to `A010`.
 * `board` is oldest claim first. It includes cars still to arrive, whose tags are not back at the desk.
 */
export function nextFreeToken(board: readonly Pick<Vehicle, 'token'>[]) {
  const tokens = board.map(({ token }) => token);
  const taken = new Set(tokens);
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
