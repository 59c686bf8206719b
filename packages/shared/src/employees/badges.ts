import { z } from 'zod';
import { sha256Hex } from '../text';
import { problem } from '../validation';

/** Scanners add a newline and files change line endings. Case and leading zeros are part of a badge. */
const tidyBadge = (payload: string) => payload.replace(/\r\n?/g, '\n').trim();

/** Little more fits in a QR code. */
const MAX_BYTES = 2000;

export const badgePayload = z
  .string()
  .overwrite(tidyBadge)
  .refine(
    (payload) => new TextEncoder().encode(payload).length <= MAX_BYTES,
    problem('invalid.tooLong', { limit: MAX_BYTES }),
  )
  .refine((payload) => !payload.includes('\0') && !/\p{Cs}/u.test(payload), problem('invalid.characters'));

/**
 * What desk phones hold in place of a badge, so that a phone's storage cannot be printed as badges. A caller with
 * thousands to hash may bring its platform's own SHA-256.
 */
export const badgeHash = (orgId: string, payload: string, sha256 = sha256Hex) =>
  sha256(`${orgId}:${tidyBadge(payload)}`).slice(0, 16);
