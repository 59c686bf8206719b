import { z } from 'zod';
import { day } from '../fields';
import { shiftDay, wallClock } from '../time';
import { problem } from '../validation';
import { rateSchema } from './rate';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const timeOfDay = z
  .string()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), problem('prices.invalid.time'));

/** A rate for the visitors who arrive at certain times. All that it names must hold. */
export const otherPriceSchema = rateSchema
  .extend({
    weekdays: z.array(z.enum(weekdays)).max(weekdays.length).nullish(),
    fromTime: timeOfDay.nullish().describe('`HH:MM`'),
    untilTime: timeOfDay.nullish().describe('Not included. Before `fromTime`, it is on the next morning'),
    firstDay: day.nullish(),
    lastDay: day.nullish().describe('Included. Left out, it is the first day'),
  })
  .refine((price) => price.weekdays?.length || price.fromTime || price.untilTime || price.firstDay, {
    path: ['weekdays'],
    ...problem('prices.invalid.always'),
  })
  .refine(({ firstDay, lastDay }) => !lastDay || (firstDay && firstDay <= lastDay), {
    path: ['lastDay'],
    ...problem('prices.invalid.days'),
  });
export type OtherPrice = z.output<typeof otherPriceSchema>;

export const MAX_OTHER_PRICES = 50;

function holdsAt(price: OtherPrice, arrival: ReturnType<typeof wallClock>) {
  const [from, until] = [price.fromTime ?? '00:00', price.untilTime ?? '00:00'];
  const runsOvernight = until <= from;
  const isNextMorning = runsOvernight && arrival.time < until;
  const isInHours = isNextMorning || (arrival.time >= from && (runsOvernight || arrival.time < until));
  // The small hours of a night belong to the day on which it began.
  const date = isNextMorning ? shiftDay(arrival.day, -1) : arrival.day;
  const weekday = weekdays.at(new Date(date).getUTCDay() - 1);
  return (
    isInHours &&
    (!price.weekdays?.length || price.weekdays.some((named) => named === weekday)) &&
    (!price.firstDay || (date >= price.firstDay && date <= (price.lastDay ?? price.firstDay)))
  );
}

const rankOf = (price: OtherPrice) =>
  (price.firstDay ? 4 : 0) + (price.fromTime || price.untilTime ? 2 : 0) + (price.weekdays?.length ? 1 : 0);

/** Of those that hold for an arrival, dates beat hours and hours beat weekdays. Between equals, the last listed wins. */
export function otherPriceAt(prices: OtherPrice[], arrivedAt: string, zone: string) {
  const arrival = wallClock(arrivedAt, zone);
  return prices
    .filter((price) => holdsAt(price, arrival))
    .reduce<OtherPrice | null>((best, price) => (best && rankOf(best) > rankOf(price) ? best : price), null);
}
