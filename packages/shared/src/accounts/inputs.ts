import { z } from 'zod';
import { email, id, optionalPhone, optionalText, personName, requiredText } from '../fields';
import { languages } from '../i18n';
import { currencyCode } from '../money';
import { asciiDigits, visible } from '../text';
import { problem } from '../validation';
import { roles } from './records';

const typedDigits = z.string().overwrite((typed) => asciiDigits(visible(typed)).replace(/[\s-]/g, ''));

export const signInCode = typedDigits.refine((code) => /^\d{6}$/.test(code), problem('invalid.code'));

export const BACKUP_CODE_LETTERS = 16;
export const backupCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    (code) => code.length === BACKUP_CODE_LETTERS && /^[A-Z]+$/.test(code),
    problem('invalid.backupCode'),
  );

/** Either of the codes in a sign-in e-mail. */
export const eitherCode = typedDigits
  .toUpperCase()
  .refine(
    (code) => [signInCode, backupCode].some((kind) => kind.safeParse(code).success),
    problem('invalid.code'),
  );

export const pin = typedDigits.refine((digits) => /^\d{4,8}$/.test(digits), problem('invalid.pin'));

/** Either shows that a manager agrees, and not just whoever holds their phone. */
export const proofInput = z.object({
  currentPin: pin.optional().describe('The manager’s PIN'),
  currentCode: signInCode.optional().describe('The code from POST /users/{id}/code'),
});
export type Proof = z.output<typeof proofInput>;

export const DEVICE_NAME_LENGTH = 60;

export const signInInput = z.object({
  email,
  code: eitherCode.describe('The six digits, or the backup code'),
  orgId: id.optional().describe('The organisation to enter, which is remembered'),
  offerChoice: z
    .enum(['once', 'always'])
    .optional()
    .describe('When an address in several organisations gets `organisation_required`'),
  deviceName: optionalText(DEVICE_NAME_LENGTH),
  attemptId: id
    .optional()
    .describe('Random and secret. With it, a sign-in whose reply was lost can be repeated'),
});
export type SignInInput = z.output<typeof signInInput>;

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
