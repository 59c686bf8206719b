import { asciiDigits, DAY_MINUTES, MAX_STEP_DAYS, problem } from '@keystand/shared';
import { z } from 'zod';

const tidy = z.string().overwrite((typed) => asciiDigits(typed).toLowerCase().replace(/\s/g, ''));

const NUMBER = String.raw`(\d+(?:[.,]\d{1,2})?)`;
const LENGTH = new RegExp(`^(?:${NUMBER}d[a-zí]*)?(?:${NUMBER}h[a-z]*)?(?:${NUMBER}m(?:in[a-z]*)?)?\\.?$`);

function readLength(typed: string) {
  const spelt = typed.replace(/[:h]([0-5]\d)$/, 'h$1m');
  const [, days = 0, hours = 0, minutes = 0] = (LENGTH.exec(spelt) ?? []).map((count = '0') =>
    Number(count.replace(',', '.')),
  );
  return Math.round(days * DAY_MINUTES + hours * 60 + minutes);
}

/** `30 min`, `1.5 h`, `1:30` or `2 days`, in minutes. A bare number could be any of them, and is refused. */
export const typedLength = tidy
  .transform(readLength)
  .refine((minutes) => minutes > 0, problem('prices.invalid.length'))
  .refine(
    (minutes) => minutes <= MAX_STEP_DAYS * DAY_MINUTES,
    problem('prices.invalid.tooLong', { days: MAX_STEP_DAYS }),
  );

function readTime(typed: string) {
  const [, hour, minute = '00', half] = /^(\d\d?)[:.h]?(\d\d)?h?(?:([ap])\.?m\.?)?$/.exec(typed) ?? [];
  if (!hour || (half && Number(hour) > 12)) return typed;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hours).padStart(2, '0')}:${minute}`.replace('24:00', '00:00');
}

/** `18`, `18.30`, `1830` or `6:30 pm`, as `HH:MM`. Anything else is left for the tariff's own rule to refuse. */
export const typedTime = tidy.transform(readTime);
