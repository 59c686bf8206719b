import {
  asciiDigits,
  coverMinutes,
  decimalAmount,
  line,
  MAX_PRICE_MINOR,
  NO_TERMS,
  problem,
  type Tenant,
  tenantInput,
  typedAmount,
} from '@keystand/shared';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const coverKinds = ['none', 'all', 'minutes', 'amount'] as const;

const nullIfBlank = line.transform((typed) => typed || null);

const minutes = line
  .overwrite(asciiDigits)
  .refine((typed) => /^\d+$/.test(typed), problem('admin.tariffs.invalidMinutes'))
  .transform(Number)
  .pipe(coverMinutes);

export function tenantForm(currency: string) {
  const amount = (maxMinor?: number) =>
    typedAmount(currency, maxMinor).refine((typed) => typed > 0, problem('tenantAdmin.aboveZero'));
  return (
    tenantInput
      .required({ paysForEmployees: true, deskMayValidate: true })
      .extend({
        email: nullIfBlank.pipe(tenantInput.shape.email.unwrap()),
        monthlyLimitMinor: nullIfBlank.pipe(amount().nullable()),
        visitorCover: z
          .discriminatedUnion('kind', [
            z.object({ kind: z.literal('none') }),
            z.object({ kind: z.literal('all') }),
            z.object({ kind: z.literal('minutes'), minutes }),
            z.object({ kind: z.literal('amount'), amountMinor: amount(MAX_PRICE_MINOR) }),
          ])
          .transform((cover) => (cover.kind === 'none' ? null : cover)),
      })
      // An invoice that names a buyer's tax id must give its address too, and can never be changed.
      .refine(({ taxId, billingAddress }) => !taxId || billingAddress, {
        path: ['billingAddress'],
        ...problem('tenantAdmin.addressWithTaxId'),
      })
  );
}

type Schema = ReturnType<typeof tenantForm>;
export type TenantForm = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

/** A new tenant starts at `siteId`. */
export function tenantValues(currency: string, siteId: string | undefined, tenant?: Tenant): z.input<Schema> {
  const { visitorCover: cover, monthlyLimitMinor, paysForEmployees, deskMayValidate } = tenant ?? NO_TERMS;
  const visitorCover = {
    kind: cover?.kind ?? ('none' as const),
    minutes: cover?.kind === 'minutes' ? String(cover.minutes) : '',
    amountMinor: cover?.kind === 'amount' ? decimalAmount(cover.amountMinor, currency) : '',
  };
  return {
    name: tenant?.name ?? '',
    siteIds: tenant?.siteIds ?? (siteId ? [siteId] : []),
    email: tenant?.email ?? '',
    billingName: tenant?.billingName ?? '',
    billingAddress: tenant?.billingAddress ?? '',
    taxId: tenant?.taxId ?? '',
    visitorCover,
    monthlyLimitMinor: monthlyLimitMinor ? decimalAmount(monthlyLimitMinor, currency) : '',
    paysForEmployees,
    deskMayValidate,
  };
}
