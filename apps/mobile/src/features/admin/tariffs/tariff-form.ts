import {
  asciiDigits,
  decimalAmount,
  formatMinutes,
  MAX_PRICE_MINOR,
  type OtherPrice,
  otherPriceSchema,
  problem,
  type Rate,
  stepsSchema,
  type Tariff,
  tariffInput,
  typedAmount,
  weekdays,
} from '@keystand/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { typedLength, typedTime } from './typed-times';

const { name, graceMinutes, taxRatePct, taxInclusive } = tariffInput.shape;

const zeroIfBlank = z.string().overwrite((typed) => asciiDigits(typed).trim() || '0');

const typedMinutes = zeroIfBlank
  .refine((typed) => /^\d+$/.test(typed), problem('admin.tariffs.invalidMinutes'))
  .transform(Number);

export const typedPercent = zeroIfBlank
  .overwrite((typed) => typed.replace(/[,٫]/, '.').replace(/\s*[%٪]$/, ''))
  .refine((typed) => /^(\d+\.?|\d*\.\d+)$/.test(typed), problem('admin.tariffs.invalidPercent'))
  .transform(Number);

const unlessBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(schema.nullable());

/** Rows that were left empty are dropped. */
function typedSteps(price: ReturnType<typeof typedAmount>) {
  const row = z
    .object({ upToMinutes: z.string().trim(), priceMinor: z.string().trim() })
    .transform((typed) => (typed.upToMinutes || typed.priceMinor ? typed : null))
    .pipe(z.object({ upToMinutes: typedLength, priceMinor: price }).nullable());
  return z
    .array(row)
    .transform((rows) => rows.filter((step) => step !== null))
    .pipe(stepsSchema);
}

function rateFields(currency: string) {
  const price = typedAmount(currency, MAX_PRICE_MINOR);
  const required = (field: string) => ({ path: [field], when: () => true, ...problem('invalid.required') });
  const isHourly = (rate: Pick<Rate, 'flatMinor' | 'steps'>) =>
    rate.flatMinor === null && !rate.steps?.length;
  return z
    .object({
      firstHourMinor: unlessBlank(price),
      perHourMinor: unlessBlank(price),
      dailyCapMinor: zeroIfBlank.pipe(price),
      flatMinor: unlessBlank(price),
      unitMinutes: unlessBlank(typedLength),
      steps: typedSteps(price),
    })
    .refine((rate) => rate.firstHourMinor !== null || !isHourly(rate), required('firstHourMinor'))
    .refine((rate) => rate.perHourMinor !== null || !isHourly(rate), required('perHourMinor'));
}

/** Beside steps or a flat price, the hourly prices may be left blank. */
const zeroIfUnused = <Typed extends z.output<ReturnType<typeof rateFields>>>(rate: Typed) => ({
  ...rate,
  firstHourMinor: rate.firstHourMinor ?? 0,
  perHourMinor: rate.perHourMinor ?? 0,
});

export const typedRate = (currency: string) => rateFields(currency).transform(zeroIfUnused);

export const typedOtherPrice = (currency: string) =>
  rateFields(currency)
    .safeExtend({
      weekdays: z.array(z.enum(weekdays)),
      fromTime: unlessBlank(typedTime),
      untilTime: unlessBlank(typedTime),
      firstDay: unlessBlank(z.string()),
      lastDay: unlessBlank(z.string()),
    })
    .transform((typed): OtherPrice => zeroIfUnused(typed))
    .pipe(otherPriceSchema);

const termFields = (currency: string) =>
  rateFields(currency).safeExtend({
    employeeRateMinor: zeroIfBlank.pipe(typedAmount(currency, MAX_PRICE_MINOR)),
    graceMinutes: typedMinutes.pipe(graceMinutes),
    taxRatePct: typedPercent.pipe(taxRatePct),
    taxInclusive,
    freeWait: z.boolean(),
  });

/** A tariff's usual figures as a manager types them, prices in the currency's own units. */
export const typedTerms = (currency: string) => termFields(currency).transform(zeroIfUnused);

export const tariffForm = (currency: string) =>
  termFields(currency)
    .safeExtend({ name: name.unwrap(), otherPrices: z.array(typedOtherPrice(currency)) })
    .transform(zeroIfUnused);

export type TariffValues = z.input<ReturnType<typeof tariffForm>>;
export type TariffOutput = z.output<ReturnType<typeof tariffForm>>;
export type TariffControl = Control<TariffValues, unknown, TariffOutput>;

/** Where a rate stands in the form: at its root for the usual prices. */
export interface RateProps {
  control: TariffControl;
  path: '' | `otherPrices.${number}.`;
}

const priceText = (currency: string, minor?: number | null) =>
  typeof minor === 'number' ? decimalAmount(minor, currency) : '';

const rateValues = (currency: string, rate?: Rate) => ({
  firstHourMinor: priceText(currency, rate?.firstHourMinor),
  perHourMinor: priceText(currency, rate?.perHourMinor),
  dailyCapMinor: priceText(currency, rate?.dailyCapMinor || null),
  flatMinor: priceText(currency, rate?.flatMinor),
  unitMinutes: rate?.unitMinutes ? formatMinutes(rate.unitMinutes) : '',
  steps: (rate?.steps ?? []).map(({ upToMinutes, priceMinor }) => ({
    upToMinutes: formatMinutes(upToMinutes),
    priceMinor: priceText(currency, priceMinor),
  })),
});

export const otherPriceValues = (currency: string, price?: OtherPrice) => ({
  ...rateValues(currency, price),
  weekdays: price?.weekdays ?? [],
  fromTime: price?.fromTime ?? '',
  untilTime: price?.untilTime ?? '',
  firstDay: price?.firstDay ?? '',
  lastDay: price?.lastDay ?? price?.firstDay ?? '',
});

export const tariffValues = (currency: string, tariff?: Tariff) => ({
  ...rateValues(currency, tariff),
  name: tariff?.name ?? '',
  employeeRateMinor: priceText(currency, tariff?.employeeRateMinor || null),
  graceMinutes: String(tariff?.graceMinutes || ''),
  taxRatePct: String(tariff?.taxRatePct || ''),
  taxInclusive: tariff?.taxInclusive ?? false,
  freeWait: tariff?.freeWait ?? false,
  otherPrices: (tariff?.otherPrices ?? []).map((price) => otherPriceValues(currency, price)),
});
