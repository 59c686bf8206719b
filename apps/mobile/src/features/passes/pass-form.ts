import {
  decimalAmount,
  latest,
  MAX_PRICE_MINOR,
  type Pass,
  passDayChecks,
  type PassPrice,
  passSaleMethods,
  passPlate,
  problem,
  shiftDay,
  slipNumber,
  typedAmount,
  usualLastDay,
} from '@keystand/shared';
import { z } from 'zod';

export const typedMonthlyPrice = (currency: string) =>
  typedAmount(currency, MAX_PRICE_MINOR).refine((minor) => minor > 0, problem('payment.invalid.zero'));

const chosen = z.string().min(1);

/** What was entered for the other kind of holder or payer stays in the form, but is neither checked nor sent. */
export const passForm = (currency: string) =>
  z
    .object({
      holder: z.discriminatedUnion('by', [
        z.object({ by: z.literal('plate'), plate: passPlate }),
        z.object({ by: z.literal('employee'), employeeId: chosen }),
      ]),
      firstDay: z.string(),
      lastDay: z.string(),
      monthlyMinor: typedMonthlyPrice(currency),
      payer: z.discriminatedUnion('method', [
        z.object({ method: z.enum(passSaleMethods), providerRef: slipNumber }),
        z.object({ method: z.literal('tenant'), tenantId: chosen }),
      ]),
    })
    .check(...passDayChecks);
export type PassValues = z.input<ReturnType<typeof passForm>>;
export type CompletePass = z.output<ReturnType<typeof passForm>>;

/** A blank form, or one that follows on from a pass. */
export function openingValues(price: PassPrice, currency: string, today: string, renewed?: Pass): PassValues {
  const firstDay = renewed ? latest(today, shiftDay(renewed.lastDay, 1)) : today;
  const holder = { plate: renewed?.plate ?? '', employeeId: renewed?.employeeId ?? '' };
  const payer = { providerRef: '', tenantId: renewed?.tenantId ?? '' };
  return {
    holder: { ...holder, by: holder.employeeId ? 'employee' : 'plate' },
    firstDay,
    lastDay: usualLastDay(firstDay),
    monthlyMinor: decimalAmount(price.monthlyMinor, currency),
    payer: { ...payer, method: payer.tenantId ? 'tenant' : 'cash' },
  };
}
