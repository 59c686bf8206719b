import { z } from 'zod';
import { payeeSchemes } from '../collection/payee';
import { customerTypes, tariffBoardSchema } from '../fees';
import { id, line, requiredText } from '../fields';
import { passPriceSchema } from '../passes/records';
import { timeZoneName } from '../time';
import { problem } from '../validation';
import { capacitySchema, paymentOptionsSchema } from './records';
import { taxDetailsInput } from './tax-details';

export const zoneName = requiredText(30);

export const siteInput = z.object({
  name: requiredText(80),
  zones: z
    .array(zoneName)
    .min(1)
    .max(100)
    .refine(
      (zones) => new Set(zones.map((zone) => zone.toUpperCase())).size === zones.length,
      problem('invalid.zoneTwice'),
    ),
  capacities: z
    .array(capacitySchema.extend({ zone: zoneName }))
    .max(100)
    .refine(
      (counted) => new Set(counted.map(({ zone }) => zone)).size === counted.length,
      problem('invalid.zoneTwice'),
    )
    .optional(),
  timezone: timeZoneName,
  active: z.boolean().optional(),
  pickupPoint: line
    .max(80)
    .transform((typed) => typed || null)
    .nullish(),
  passPrice: passPriceSchema.nullish(),
  ...paymentOptionsSchema.partial().shape,
  ...taxDetailsInput.partial().shape,
});
export type SiteInput = z.output<typeof siteInput>;

const detail = line.max(300).optional();

/** The payee that results is what gets checked, since the rules for a detail depend on the scheme. */
export const payeeChanges = z.object({
  scheme: z.enum(payeeSchemes).optional(),
  name: detail,
  address: detail,
  mc: detail.nullable(),
  key: detail,
  city: detail,
  iban: detail,
  template: detail,
});
export type PayeeChanges = z.output<typeof payeeChanges>;

export const tariffInput = tariffBoardSchema.extend({ name: requiredText(80).optional() });
export type TariffInput = z.output<typeof tariffInput>;

export const serviceInput = z.object({
  siteId: id,
  name: requiredText(80),
  tariffId: id,
  customerTypes: z
    .array(z.enum(customerTypes))
    .min(1)
    .max(customerTypes.length)
    .overwrite((types) => [...new Set(types)]),
});
export type ServiceInput = z.output<typeof serviceInput>;
