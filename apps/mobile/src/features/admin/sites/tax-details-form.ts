import { line, type Site, taxDetailsInput, taxPartInput } from '@keystand/shared';
import { z } from 'zod';
import { typedPercent } from '../tariffs/tariff-form';

/** A row that is left blank is no part. */
const typedPart = z
  .object({ name: line, ratePct: typedPercent })
  .transform((part) => (part.name || part.ratePct ? part : undefined))
  .pipe(taxPartInput.optional());

export const taxDetailsForm = taxDetailsInput.extend({
  financialYearStart: z.string().transform(Number).nullable(),
  taxParts: z
    .array(typedPart)
    .transform((parts) => parts.flatMap((part) => part ?? []))
    .pipe(taxDetailsInput.shape.taxParts),
});
export type TaxDetailsForm = typeof taxDetailsForm;

export const taxDetailsValues = (site: Site) => ({
  country: site.country,
  legalName: site.legalName ?? '',
  address: site.address ?? '',
  taxId: site.taxId ?? '',
  serviceCode: site.serviceCode ?? '',
  taxParts: site.taxParts.map(({ name, ratePct }) => ({ name, ratePct: String(ratePct) })),
  financialYearStart: site.financialYearStart?.toString() ?? null,
});

export function monthOptions(locale: string) {
  const names = new Intl.DateTimeFormat(locale, { month: 'long' });
  return Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1),
    label: names.format(new Date(2000, index, 15)),
  }));
}
