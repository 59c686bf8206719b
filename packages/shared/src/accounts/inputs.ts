import { z } from 'zod';
import { email, id, optionalPhone, optionalText, personName, requiredText } from '../fields';
import { languages } from '../i18n';
import { currencyCode } from '../money';
import { asciiDigits } from '../text';
import { problem } from '../validation';
import { roles } from './records';

const typedDigits = z.string().overwrite((typed) => asciiDigits(typed).replace(/[\s-]/g, ''));

export const signInCode = typedDigits.refine((code) => /^\d{6}$/.test(code), problem('invalid.code'));
export const pin = typedDigits.refine((digits) => /^\d{4,8}$/.test(digits), problem('invalid.pin'));

export const organisationInput = z.object({
  name: requiredText(100),
  currency: currencyCode,
  taxId: optionalText(40),
  language: z.enum(languages),
});
export type OrganisationInput = z.output<typeof organisationInput>;

export const profileInput = z.object({ name: personName, phone: optionalPhone });

export const dutyInput = z.object({ onDuty: z.boolean().optional(), available: z.boolean().optional() });
export type DutyInput = z.output<typeof dutyInput>;

export const userInput = z.object({
  ...profileInput.shape,
  ...dutyInput.shape,
  email,
  role: z.enum(roles),
  siteIds: z
    .array(id)
    .max(200)
    .overwrite((ids) => [...new Set(ids)])
    .optional(),
});
export type UserInput = z.output<typeof userInput>;
