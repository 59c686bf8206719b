import { z } from 'zod';
import { id } from './fields';
import { badgeEntry } from './vehicles/records';

/** Whatever may name a guest or their car. The purge and a guest's erasure remove these fields. */
const personal = {
  collector: z.string().describe('Who collected a car without its token'),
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
  checkId: id.describe('The key check that raised it'),
  token: z.string().nullable().describe('On an extra key'),
  keyHook: z.string().nullable().describe('Where a key was, or should have been'),
  handedOverAt: z.string().describe('When an extra key’s car was handed over'),
  cashierId: id.nullable().describe('Who handed it over; null for the bank'),
  otherStays: z.int().describe('How many other stays an extra key fits about as well'),
  vehicleIds: z.array(id).describe('The stays of a flag that is about several'),
};

/** What a kind of flag has to say beyond its amounts. */
export const flagDetailSchema = z.object({ ...personal, ...lasting }).partial();

export const personalFlagDetails = Object.keys(personal);
