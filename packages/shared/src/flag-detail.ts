import { z } from 'zod';
import { id } from './fields';
import { badgeEntry } from './vehicles/records';

/** Whatever may name a guest or their car. The purge and a guest's erasure remove these fields. */
const personal = {
  previousPlate: z.string(),
  correctedPlate: z.string(),
  note: z.string().describe('What the person who raised it wrote'),
};

/** Ids, amounts and counts, which stay as long as the flag does. */
const lasting = {
  badge: badgeEntry,
  deviceId: id.describe('The signed-in device that sent the steps'),
  day: z.string().describe('When the bank booked a deposit'),
  reference: z.string().describe('The payment code that the deposit names'),
  providerRef: z.string().describe('The bank’s reference for it'),
  tenantName: z.string(),
  vehicleIds: z.array(id).describe('The stays of a flag that is about several'),
};

/** What a kind of flag has to say beyond its amounts. */
export const flagDetailSchema = z.object({ ...personal, ...lasting }).partial();

export const personalFlagDetails = Object.keys(personal);
