import type { z } from 'zod';
import { minor } from '../fields';
import { methodChangeInput, payoutInput } from './inputs';

export const paymentCorrectionInput = methodChangeInput.safeExtend({
  amountMinor: minor.min(1).optional().describe('What a card really paid, without its tip'),
  tipMinor: minor.optional().describe('A payment’s real tip'),
});
export type PaymentCorrectionInput = z.output<typeof paymentCorrectionInput>;

export const reversalInput = payoutInput.pick({ note: true, pin: true, approverId: true });
export type ReversalInput = z.output<typeof reversalInput>;
