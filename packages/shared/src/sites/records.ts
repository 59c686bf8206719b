import { z } from 'zod';
import { payeeSchema } from '../collection/payee';
import { customerTypes, tariffBoardSchema } from '../fees';
import { id, minor } from '../fields';
import { passPriceSchema } from '../passes/records';
import { siteTenantSchema } from '../tenants/records';
import { taxDetailsSchema } from './tax-details';

export const tariffSchema = tariffBoardSchema.extend({
  id,
  name: z.string(),
  timezone: z.string().optional().describe('Under a site’s service: the zone that `otherPrices` go by'),
});
export type Tariff = z.output<typeof tariffSchema>;

export const serviceSchema = z.object({
  id,
  siteId: id,
  name: z.string(),
  tariffId: id,
  customerTypes: z.array(z.enum(customerTypes)),
});
export type Service = z.output<typeof serviceSchema>;

/** What a site's desk may do beyond cash and QR. All are off until a manager sets them. */
export const paymentOptionsSchema = z.object({
  cardsEnabled: z.boolean(),
  tipsEnabled: z.boolean(),
  cashRoundingMinor: minor.max(100_000).describe('Cash is rounded to the nearest multiple; 0 for none'),
});
export type PaymentOptions = z.output<typeof paymentOptionsSchema>;

export const NO_PAYMENT_OPTIONS: PaymentOptions = {
  cardsEnabled: false,
  tipsEnabled: false,
  cashRoundingMinor: 0,
};

export const capacitySchema = z.object({ zone: z.string(), spaces: z.int().min(0).max(100_000) });
export type Capacity = z.output<typeof capacitySchema>;

export const siteSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  zones: z.array(z.string()),
  // A phone may hold a site from before there were capacities.
  capacities: z
    .array(capacitySchema)
    .optional()
    .describe('How many cars a zone holds, for those that are counted'),
  timezone: z.string(),
  active: z.boolean(),
  pickupPoint: z.string().nullable().describe('Where guests collect their cars'),
  payee: payeeSchema.nullable(),
  passPrice: passPriceSchema.nullish().describe('Null where no pass is sold'),
  ...paymentOptionsSchema.shape,
  ...taxDetailsSchema.shape,
});
export type Site = z.output<typeof siteSchema>;

export const siteWithServicesSchema = siteSchema.extend({
  services: z.array(serviceSchema.extend({ tariff: tariffSchema })),
  tenants: z.array(siteTenantSchema).optional().describe('Those at this site. Left out for drivers'),
  hasPasses: z.boolean().optional(),
  past: z
    .enum(['deleted', 'no_services'])
    .optional()
    .describe('With `past=true`: why a site that has records has no service'),
});
export type SiteWithServices = z.output<typeof siteWithServicesSchema>;
export type PricedService = SiteWithServices['services'][number];
