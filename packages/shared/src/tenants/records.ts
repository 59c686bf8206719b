import { z } from 'zod';
import { MAX_PRICE_MINOR } from '../fees';
import { id, instant, minor } from '../fields';
import { DAY_MINUTES } from '../time';

export const coverMinutes = z
  .int()
  .min(1)
  .max(31 * DAY_MINUTES);
const coverAmount = minor.min(1).max(MAX_PRICE_MINOR);

/** How much of a stay a tenant pays for. */
export const coverSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.literal('minutes'), minutes: coverMinutes.describe('The price of a stay this long') }),
  z.object({
    kind: z.literal('amount'),
    amountMinor: coverAmount.describe('Of the tariff’s price, so before tax unless that includes it'),
  }),
]);
export type Cover = z.output<typeof coverSchema>;

const text = z.string().nullable();

export const tenantSchema = z.object({
  id,
  name: z.string(),
  formerNames: z.array(z.string()).describe('From renames and merges. As a company, each still means it'),
  email: text,
  billingName: text,
  billingAddress: text,
  taxId: text,
  siteIds: z.array(id).describe('Where its terms hold'),
  visitorCover: coverSchema.nullable(),
  paysForEmployees: z.boolean(),
  deskMayValidate: z.boolean().describe('A manager and its reception always may'),
  monthlyLimitMinor: minor.nullable().describe('For its visitors’ stays at all sites, with tax'),
});
export type Tenant = z.output<typeof tenantSchema>;

export const listedTenantSchema = tenantSchema.extend({ employeeCount: z.int() });
export type ListedTenant = z.output<typeof listedTenantSchema>;

/** What a desk phone holds of a tenant that has terms at its site. */
export const siteTenantSchema = tenantSchema.pick({
  id: true,
  name: true,
  formerNames: true,
  visitorCover: true,
  paysForEmployees: true,
  deskMayValidate: true,
});
export type SiteTenant = z.output<typeof siteTenantSchema>;

/** A tenant's promise to pay for a stay. */
const sponsorSchema = z.object({
  tenantId: id,
  tenantName: z.string(),
  cover: coverSchema,
  by: z.enum(['desk', 'reception', 'employer']).describe('`employer` where it pays for its employees'),
});
export type Sponsor = z.output<typeof sponsorSchema>;

/** A stay keeps the tenant's name and cover as they were when it was validated. */
export const validationSchema = sponsorSchema.extend({
  at: instant,
  version: z.int().nullable().describe('The vehicle’s version that added this and changed nothing else'),
  billedMinor: minor.describe('The sum of the tenant’s lines, which are written at the handover'),
});
export type Validation = z.output<typeof validationSchema>;
