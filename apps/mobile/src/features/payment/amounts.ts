import { problem, typedAmount } from '@keystand/shared';
import { z } from 'zod';

export const positiveAmount = (currency: string) =>
  typedAmount(currency).refine((amountMinor) => amountMinor > 0, problem('payment.invalid.zero'));

/** An empty field is 0. */
export const optionalAmount = (currency: string) =>
  z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(typedAmount(currency));
