import { randomBytes } from 'node:crypto';
import { ticketSecret } from '@keystand/shared';
import type { Context } from '../context';
import { rateLimit } from '../rate-limit';

// An open page asks 12 times a minute, and a building's guests may all share one address.
const linkLimit = rateLimit({ name: 'ticket', tries: 120, minutes: 1 });
const addressLimit = rateLimit({ name: 'guest-address', tries: 7200, minutes: 1 });

export const newLinkSecret = () => randomBytes(16).toString('base64url');

/** Counts a request for the page at a secret link, and gives the reason if its secret is not to be looked up. */
export async function turnAway(context: Context, secret: string, address: string) {
  if (!ticketSecret.safeParse(secret).success) return 'ended';
  const isAllowed =
    (await addressLimit.allows(context, address)) && (await linkLimit.allows(context, secret));
  return isAllowed ? null : 'busy';
}
