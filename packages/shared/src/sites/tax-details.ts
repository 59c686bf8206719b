import { z } from 'zod';
import { tariffTermsSchema } from '../fees/tariff';
import { line, paragraphs, requiredText } from '../fields';
import { timeZones } from '../time';
import { problem } from '../validation';

/** Each country's English name, by its ISO 3166-1 alpha-2 code. */
export const countryNames = new Map(timeZones.map((zone) => [zone.countryCode, zone.countryName]));

export const taxPartSchema = z.object({ name: z.string(), ratePct: z.number() });
export type TaxPart = z.output<typeof taxPartSchema>;

const text = z.string().nullable();

/** What a site's tax documents say of it. A site works with none of them. */
export const taxDetailsSchema = z.object({
  country: text.describe('ISO 3166-1 alpha-2. Null means that of the site’s time zone'),
  legalName: text.describe('Null means the organisation’s name'),
  address: text,
  taxId: text.describe('Null means the organisation’s'),
  serviceCode: text,
  taxParts: z.array(taxPartSchema).describe('The named parts of the tax, such as CGST and SGST'),
  financialYearStart: z
    .int()
    .min(1)
    .max(12)
    .nullable()
    .describe('The month, from 1. Null means April in India, and January elsewhere'),
});
type TaxDetails = z.output<typeof taxDetailsSchema>;

export const NO_TAX_DETAILS: TaxDetails = {
  country: null,
  legalName: null,
  address: null,
  taxId: null,
  serviceCode: null,
  taxParts: [],
  financialYearStart: null,
};

/** The country alone does not count, since it also serves the plate reader. */
export const hasTaxDetails = (site: TaxDetails) =>
  site.taxParts.length > 0 ||
  [site.legalName, site.address, site.taxId, site.serviceCode, site.financialYearStart].some(Boolean);

export const MAX_TAX_PARTS = 4;

export const taxPartInput = z.object({
  name: requiredText(20),
  ratePct: tariffTermsSchema.shape.taxRatePct.refine((rate) => rate > 0, problem('invalid.required')),
});

const orBlank = (typed: z.ZodString) => typed.nullable().transform((value) => value || null);

export const taxDetailsInput = taxDetailsSchema.extend({
  country: orBlank(line.toUpperCase().refine((code) => code === '' || countryNames.has(code))),
  legalName: orBlank(line.max(120)),
  address: orBlank(paragraphs.max(200)),
  taxId: orBlank(line.max(40)),
  serviceCode: orBlank(line.max(20)),
  taxParts: z
    .array(taxPartInput)
    .max(MAX_TAX_PARTS)
    .refine(
      (parts) => new Set(parts.map(({ name }) => name)).size === parts.length,
      problem('tax.site.partTwice'),
    ),
});

/** The country that a manager set for a site, or else that of its time zone. */
export const siteCountry = ({ country, timezone }: { country: string | null; timezone: string }) =>
  country ??
  (timeZones.find(({ name }) => name === timezone) ?? timeZones.find(({ group }) => group.includes(timezone)))
    ?.countryCode ??
  null;
