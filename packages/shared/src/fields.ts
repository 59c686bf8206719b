import { z } from 'zod';
import { asciiDigits, visible } from './text';
import { problem } from './validation';

export const id = z.guid().toLowerCase();

const inThisCentury = (date: string) => date.startsWith('20');

/** A moment in ISO 8601 with any offset. It comes out in UTC, so that moments compare as strings. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inThisCentury, problem('invalid.date'))
  .transform((moment) => new Date(moment).toISOString());

/** A calendar day, `YYYY-MM-DD`. */
export const day = z.iso.date().refine(inThisCentury, problem('invalid.date'));

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;
export const minor = z.int().min(0).max(MAX_AMOUNT_MINOR);

const storable = z.refine<string>(
  (tidy) => !/(?!\n)[\p{Cc}\p{Cs}]/u.test(tidy),
  problem('invalid.characters'),
);
const tidyLine = (typed: string) => typed.replace(/\s+/g, ' ').trim().normalize('NFC');

/** One line, with its spaces tidied and nothing that PostgreSQL cannot store. */
export const line = z.string().overwrite(tidyLine).check(storable);

/** A line that identifies something, and so has no invisible characters. A name may need its joiners. */
export const codeLine = z.string().overwrite(visible).overwrite(tidyLine).check(storable);

/** A note or a postal address: tidied lines, with at most one empty line in a row. */
export const paragraphs = z
  .string()
  .overwrite((typed) =>
    typed
      .split(/\r\n|[\r\n\u2028\u2029]/)
      .map(tidyLine)
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  )
  .check(storable);

export const requiredText = (max: number) => line.min(1).max(max);

/** Blank, null and missing all come out as null. */
export const optional = (text: z.ZodString) => text.nullish().transform((value) => value || null);

export const optionalText = (max: number) => optional(line.max(max));

export const optionalParagraphs = (max: number) => optional(paragraphs.max(max));

export const personName = requiredText(100);

export const email = z.string().overwrite(visible).trim().toLowerCase().max(254).check(z.email());

export const optionalPhone = optional(
  codeLine
    .max(30)
    .overwrite(asciiDigits)
    .refine(
      (phone) => phone === '' || /^\+?\d{5,15}$/.test(phone.replace(/[\s()./\p{Pd}]/gu, '')),
      problem('invalid.phone'),
    ),
);
