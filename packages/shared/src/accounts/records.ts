import { z } from 'zod';
import { id, instant } from '../fields';
import { languages } from '../i18n';

export const roles = ['supervisor', 'driver', 'manager'] as const;
export type Role = (typeof roles)[number];

export const organisationSchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  taxId: z.string().nullable(),
  language: z
    .enum(languages)
    .describe('For invitations, and for guests whose browser names no language we have'),
  createdAt: instant,
});
export type Organisation = z.output<typeof organisationSchema>;

export const userSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(roles),
  siteIds: z.array(id).describe('A manager works at every site, whatever this lists'),
  onDuty: z.boolean(),
  available: z.boolean(),
  hasPin: z.boolean(),
  pushToken: z.null(),
});
export type User = z.output<typeof userSchema>;

export const driverSchema = userSchema.pick({ id: true, name: true, onDuty: true, available: true });
export type Driver = z.output<typeof driverSchema>;

export const isAssignable = ({ onDuty, available }: Pick<Driver, 'onDuty' | 'available'>) =>
  onDuty && available;

export const profileSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  publicUrl: z.string().describe('Where guests reach this server'),
});
export type Profile = z.output<typeof profileSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const deviceSchema = z.object({
  id,
  deviceName: z.string().nullable(),
  lastSeenAt: instant.describe('Up to 15 minutes behind'),
  isCurrent: z.boolean().describe('This request came from it'),
});
export type Device = z.output<typeof deviceSchema>;
