import { z } from 'zod';
import { pin } from '../accounts/inputs';
import { id, instant, minor, optionalText, requiredText } from '../fields';
import { problem } from '../validation';
import { timed, versioned } from '../vehicles/inputs';
import { skipReasons } from './records';

const forVehicle = { ...timed, id: id.optional(), vehicleId: id };

const cashInput = z.object({
  ...forVehicle,
  method: z.literal('cash'),
  receivedMinor: minor,
  quotedMinor: minor.optional().describe('What the customer was asked for'),
  startedAt: instant.optional().describe('When the fee was frozen'),
  offline: z.boolean().optional().describe('The money was taken without the server’s answer'),
});
export type CashInput = z.output<typeof cashInput>;

const qrInput = z.object({ ...forVehicle, method: z.literal('qr') });
export type QrInput = z.output<typeof qrInput>;

export const paymentInput = z.discriminatedUnion('method', [cashInput, qrInput]);

export const providerRef = requiredText(100).describe('The bank’s own reference for the transfer');

export const confirmationInput = z.object({ ...timed, providerRef });
export type ConfirmationInput = z.output<typeof confirmationInput>;

export const skipInput = z
  .object({
    ...versioned,
    reason: z.enum(skipReasons),
    note: optionalText(300),
    pin,
    approverId: id.nullish(),
  })
  .refine(({ reason, note }) => reason !== 'Other' || note, {
    path: ['note'],
    ...problem('invalid.noteRequired'),
  });
export type SkipInput = z.output<typeof skipInput>;
