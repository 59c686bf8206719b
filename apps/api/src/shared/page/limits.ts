import type { Context } from '../context';
import { rateLimit } from '../rate-limit';

// An open page asks 12 times a minute, and a building's guests may all share one address.
const linkLimit = rateLimit({ name: 'ticket', tries: 120, minutes: 1 });
const addressLimit = rateLimit({ name: 'guest-address', tries: 7200, minutes: 1 });

/** Counts a request for the page at a secret link, and gives whether it may be answered. */
export const isWithinPageLimits = async (context: Context, secret: string, address: string) =>
  (await addressLimit.allows(context, address)) && linkLimit.allows(context, secret);
