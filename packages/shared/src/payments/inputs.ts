import { z } from 'zod';
import { pin } from '../accounts/inputs';
import { id, instant, line, minor, optionalParagraphs, paragraphs, requiredText } from '../fields';
import { searchKey } from '../text';
import { problem } from '../validation';
import { timed, versioned } from '../vehicles/inputs';
import { paymentMethods, skipReasons } from './records';

const forVehicle = {
  ...timed,
  id: id.optional(),
  vehicleId: id,
  tipMinor: minor.optional().describe('On top of the amount'),
  startedAt: instant.optional().describe('When the fee was frozen'),
};

const atDesk = {
  ...forVehicle,
  quotedMinor: minor.optional().describe('What the customer was told that they owe'),
  offline: z.boolean().optional().describe('The money was taken without the server’s answer'),
  handedOver: z
    .boolean()
    .optional()
    .describe('Offline, this money ended the stay, so it does here too, whatever stage the vehicle is at'),
  onlyIfOwed: z
    .boolean()
    .optional()
    .describe(
      'Online, refuse with `already_paid` where the stay is settled, in place of recording a refund due',
    ),
};

const part = minor.min(1).optional().describe('Left out for all that is owed');

const cashInput = z.object({ ...atDesk, method: z.literal('cash'), receivedMinor: minor });
export type CashInput = z.output<typeof cashInput>;

export const slipNumber = line.max(100).nullish().describe('The number on the terminal’s slip');

const cardInput = z.object({
  ...atDesk,
  method: z.literal('card'),
  amountMinor: part,
  providerRef: slipNumber,
});
export type CardInput = z.output<typeof cardInput>;

const qrInput = z.object({ ...forVehicle, method: z.literal('qr'), amountMinor: part });
export type QrInput = z.output<typeof qrInput>;

export const paymentInput = z.discriminatedUnion('method', [cashInput, cardInput, qrInput]);

export const providerRef = requiredText(100).describe('The bank’s own reference for the transfer');

const isBankReference = (typed: string | null | undefined) => searchKey(typed ?? '') !== '';

export const confirmationInput = z.object({
  ...timed,
  providerRef: providerRef.refine(isBankReference, problem('invalid.bankReference')),
  amountMinor: minor.min(1).optional().describe('Left out for all that the code still asks'),
  tipMinor: minor.optional().describe('What the guest sent on top, and meant to'),
});
export type ConfirmationInput = z.output<typeof confirmationInput>;

const approval = { pin, approverId: id.nullish() };
export type Approval = z.output<z.ZodObject<typeof approval>>;

export const skipReasonInput = z
  .object({ reason: z.enum(skipReasons), note: optionalParagraphs(300) })
  .refine(({ reason, note }) => reason !== 'Other' || note, {
    path: ['note'],
    ...problem('invalid.noteRequired'),
  });

export const skipInput = skipReasonInput.safeExtend({
  ...versioned,
  startedAt: forVehicle.startedAt,
  ...approval,
});
export type SkipInput = z.output<typeof skipInput>;

const approvedWithNote = {
  id: id.optional().describe('Made by the caller, so that a repeat changes nothing'),
  note: paragraphs.max(300).refine((note) => note !== '', problem('invalid.noteRequired')),
  ...approval,
};

export const refundInput = z.object({
  amountMinor: minor.min(1),
  method: z.enum(paymentMethods).describe('How the money went back; `qr` is a bank transfer'),
  expectedVersion: versioned.expectedVersion.optional(),
  ...approvedWithNote,
});
export type RefundInput = z.output<typeof refundInput>;

export const methodChangeInput = z
  .object({
    method: z.enum(paymentMethods),
    providerRef: slipNumber.describe(
      'The bank’s reference, which a QR payment needs, or a card’s slip number',
    ),
    ...approvedWithNote,
  })
  .refine(({ method, providerRef }) => method !== 'qr' || isBankReference(providerRef), {
    path: ['providerRef'],
    ...problem('invalid.bankReference'),
  });

export const payoutInput = z
  .object({ siteId: id, amountMinor: minor.min(1), ...approvedWithNote })
  .required({ id: true });
export type PayoutInput = z.output<typeof payoutInput>;
