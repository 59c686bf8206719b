import { z } from 'zod';
import { minor } from '../fields';
import { DAY_MINUTES, formatMinutes } from '../time';
import { problem } from '../validation';

export const MAX_PRICE_MINOR = 1_000_000_000;
export const priceMinor = minor.max(MAX_PRICE_MINOR);

export const MAX_STEPS = 48;
export const MAX_STEP_DAYS = 31;
const length = z
  .int()
  .min(1)
  .max(MAX_STEP_DAYS * DAY_MINUTES);

const stepSchema = z.object({ upToMinutes: length, priceMinor });
type Step = z.output<typeof stepSchema>;

function faultBetween(shorter: Step, longer: Step) {
  const lengths = { shorter: formatMinutes(shorter.upToMinutes), longer: formatMinutes(longer.upToMinutes) };
  if (shorter.upToMinutes === longer.upToMinutes) return problem('prices.invalid.stepTwice', lengths);
  return longer.priceMinor < shorter.priceMinor && problem('prices.invalid.stepFalls', lengths);
}

/** They come out shortest first. */
export const stepsSchema = z
  .array(stepSchema)
  .max(MAX_STEPS)
  .overwrite((steps) => [...steps].sort((a, b) => a.upToMinutes - b.upToMinutes))
  .superRefine((steps, context) => {
    for (const [index, longer] of steps.entries()) {
      const shorter = steps[index - 1];
      const fault = shorter && faultBetween(shorter, longer);
      if (fault) context.addIssue({ code: 'custom', ...fault });
    }
  });

/** What a visitor pays for a stay of any length. */
export const rateSchema = z.object({
  firstHourMinor: priceMinor.describe('The first hour, or other unit. Steps take its place'),
  perHourMinor: priceMinor.describe('Each hour, or other unit, begun after the first or after the last step'),
  dailyCapMinor: priceMinor.describe('0 means no cap'),
  steps: stepsSchema.nullish().describe('The whole price of a stay up to each length'),
  unitMinutes: length.nullish().describe('What time is charged by, where that is not the hour'),
  flatMinor: priceMinor.nullish().describe('One price however long the stay, in place of all the above'),
});
export type Rate = z.output<typeof rateSchema>;

export const unitOf = ({ unitMinutes }: Rate) => unitMinutes ?? 60;

/** A rate with no steps has one: its first hour, or other unit. */
export const lastStep = (rate: Rate): Step =>
  rate.steps?.at(-1) ?? { upToMinutes: unitOf(rate), priceMinor: rate.firstHourMinor };

export const firstStep = (rate: Rate) => rate.steps?.[0] ?? lastStep(rate);

/** Prices start again after 24 hours, or after the day on which the steps end. Those by the day or longer never do. */
export const blockMinutes = (rate: Rate) =>
  unitOf(rate) < DAY_MINUTES ? Math.ceil(lastStep(rate).upToMinutes / DAY_MINUTES) * DAY_MINUTES : null;

function blockPrice(rate: Rate, minutes: number) {
  if (minutes === 0) return 0;
  const step = rate.steps?.find(({ upToMinutes }) => minutes <= upToMinutes) ?? lastStep(rate);
  const laterUnits = Math.ceil(Math.max(0, minutes - step.upToMinutes) / unitOf(rate));
  const price = step.priceMinor + rate.perHourMinor * laterUnits;
  const capMinor = rate.dailyCapMinor * Math.ceil(minutes / DAY_MINUTES);
  return capMinor > 0 ? Math.min(price, capMinor) : price;
}

export function ratePrice(rate: Rate, minutes: number) {
  if (typeof rate.flatMinor === 'number') return rate.flatMinor;
  const block = blockMinutes(rate);
  if (!block) return blockPrice(rate, minutes);
  return Math.floor(minutes / block) * blockPrice(rate, block) + blockPrice(rate, minutes % block);
}
