import {
  asciiDigits,
  decimalAmount,
  MAX_PRICE_MINOR,
  problem,
  type Tariff,
  tariffInput,
  typedAmount,
} from '@keystand/shared';
import { z } from 'zod';

const { name, graceMinutes, taxRatePct, taxInclusive } = tariffInput.shape;

const zeroIfBlank = z.string().overwrite((typed) => asciiDigits(typed).trim() || '0');

const typedMinutes = zeroIfBlank
  .refine((typed) => /^\d+$/.test(typed), problem('admin.tariffs.invalidMinutes'))
  .transform(Number);

export const typedPercent = zeroIfBlank
  .overwrite((typed) => typed.replace(/[,٫]/, '.').replace(/\s*[%٪]$/, ''))
  .refine((typed) => /^(\d+\.?|\d*\.\d+)$/.test(typed), problem('admin.tariffs.invalidPercent'))
  .transform(Number);

/** A tariff's figures as a manager types them, prices in the currency's own units. */
export function typedTerms(currency: string) {
  const price = typedAmount(currency, MAX_PRICE_MINOR);
  return z.object({
    firstHourMinor: price,
    perHourMinor: price,
    dailyCapMinor: zeroIfBlank.pipe(price),
    employeeRateMinor: zeroIfBlank.pipe(price),
    graceMinutes: typedMinutes.pipe(graceMinutes),
    taxRatePct: typedPercent.pipe(taxRatePct),
    taxInclusive,
  });
}

export const tariffForm = (currency: string) => typedTerms(currency).extend({ name: name.unwrap() });

export function tariffValues(currency: string, tariff?: Tariff) {
  const price = (minor?: number) => (minor === undefined ? '' : decimalAmount(minor, currency));
  return {
    name: tariff?.name ?? '',
    firstHourMinor: price(tariff?.firstHourMinor),
    perHourMinor: price(tariff?.perHourMinor),
    dailyCapMinor: price(tariff?.dailyCapMinor || undefined),
    employeeRateMinor: price(tariff?.employeeRateMinor || undefined),
    graceMinutes: String(tariff?.graceMinutes || ''),
    taxRatePct: String(tariff?.taxRatePct || ''),
    taxInclusive: tariff?.taxInclusive ?? false,
  };
}
