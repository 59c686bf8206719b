import { z } from 'zod';
import { payeeSchema } from '../collection/payee';
import { customerTypes, tariffTermsSchema } from '../fees';
import { id } from '../fields';

export const tariffSchema = tariffTermsSchema.extend({ id, name: z.string() });
export type Tariff = z.output<typeof tariffSchema>;

export const serviceSchema = z.object({
  id,
  siteId: id,
  name: z.string(),
  tariffId: id,
  customerTypes: z.array(z.enum(customerTypes)),
});
export type Service = z.output<typeof serviceSchema>;

export const siteSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  zones: z.array(z.string()),
  timezone: z.string(),
  active: z.boolean(),
  payee: payeeSchema.nullable(),
});
export type Site = z.output<typeof siteSchema>;

export const siteWithServicesSchema = siteSchema.extend({
  services: z.array(serviceSchema.extend({ tariff: tariffSchema })),
});
export type SiteWithServices = z.output<typeof siteWithServicesSchema>;
export type PricedService = SiteWithServices['services'][number];
