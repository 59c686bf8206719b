import { z } from 'zod';
import { email, id, minor, optionalParagraphs, optionalText, requiredText } from '../fields';
import { coverSchema } from './records';

export const tenantInput = z.object({
  name: requiredText(100),
  siteIds: z
    .array(id)
    .max(500)
    .overwrite((ids) => [...new Set(ids)]),
  email: email.nullish(),
  billingName: optionalText(150).optional(),
  billingAddress: optionalParagraphs(300).optional(),
  taxId: optionalText(40)
    .overwrite((typed) => typed && typed.toUpperCase())
    .optional(),
  visitorCover: coverSchema.nullish(),
  paysForEmployees: z.boolean().optional(),
  deskMayValidate: z.boolean().optional(),
  monthlyLimitMinor: minor.min(1).nullish(),
});
export type TenantInput = z.output<typeof tenantInput>;

export const validationInput = z.object({
  tenantId: id,
  offline: z
    .boolean()
    .optional()
    .describe('The guest was told without the server’s answer, so what would be refused is flagged'),
});
export type ValidationInput = z.output<typeof validationInput>;
