import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { isSEPACountry, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { codeLine, line, requiredText } from '../fields';
import { asciiDigits, searchKey } from '../text';
import { problem } from '../validation';

export const payeeSchemes = ['upi', 'pix', 'sepa', 'link'] as const;
type PayeeScheme = (typeof payeeSchemes)[number];

/** The one currency that a scheme moves. A payment link takes any. */
const schemeCurrency: Record<PayeeScheme, string | null> = {
  upi: 'INR',
  pix: 'BRL',
  sepa: 'EUR',
  link: null,
};

export const suitsCurrency = (scheme: PayeeScheme, currency: string) =>
  (schemeCurrency[scheme] ?? currency) === currency;

const upiAddress = requiredText(100)
  .toLowerCase()
  .refine(
    (address) => /^[a-z0-9._-]+@[a-z][a-z0-9.-]+$/.test(address),
    problem('payment.invalid.upiAddress'),
  );

const merchantCode = line
  .overwrite(asciiDigits)
  .refine((code) => /^(\d{4})?$/.test(code), problem('payment.invalid.mc'))
  .nullish()
  .overwrite((code) => code || undefined)
  .describe('The four digits of a merchant’s category, as its bank gave them');

/** Digits that are grouped as a CPF's are one or nothing: the library would take a mistyped CPF for a mobile number. */
function readPixKey(typed: string) {
  const isGroupedAsCpf = /\D/.test(typed) && /^(\d{3}[ ./-]*){3}\d\d$/.test(typed);
  const key = getPixKeyInfo(isGroupedAsCpf ? typed.replace(/\D/g, '') : typed);
  return isGroupedAsCpf && key?.type !== 'cpf' ? undefined : key?.value;
}

const pixKey = codeLine
  .overwrite((typed) => typed.replace(/\p{Pd}/gu, '-'))
  .min(1)
  .max(77)
  .refine(readPixKey, problem('payment.invalid.pixKey'));

export const tidyPixKey = (typed: string) => readPixKey(typed) ?? typed;

/** For eleven bare digits that are both a CPF and a mobile number: how to write each so that it is only that. */
export function pixKeyReadings(typed: string) {
  const digits = typed.trim();
  if (!/^\d{11}$/.test(digits)) return null;
  const cpf = digits.replace(/(...)(...)(...)/, '$1.$2.$3-');
  const mobile = digits.replace(/(..)(.....)/, '+55 $1 $2-');
  return getPixKeyInfo(cpf)?.type === 'cpf' && getPixKeyInfo(mobile) ? { cpf, mobile } : null;
}

/** A Pix code drops accents and everything else outside ASCII, and something must be left. */
const pixText = (max: number) =>
  requiredText(max).refine(
    (text) => /[a-z0-9]/i.test(text.normalize('NFD')),
    problem('payment.invalid.latin'),
  );

const iban = line
  .max(60)
  .overwrite((typed) => searchKey(typed).replace(/^IBAN/, ''))
  .min(1)
  .refine((account) => isValidIBAN(account), problem('payment.invalid.iban'));

/** These joined SEPA in 2024 and 2025, and ibantools does not list them. */
const NEWER_SEPA_COUNTRIES = ['AL', 'MD', 'ME', 'MK', 'RS'];
const isInSepa = (country: string) => isSEPACountry(country) || NEWER_SEPA_COUNTRIES.includes(country);

export const LINK_PLACEHOLDER = /\{[^{}]*\}/g;
const linkPlaceholders = ['{amount}', '{amount_minor}', '{currency}', '{reference}'] as const;
export type LinkPlaceholder = (typeof linkPlaceholders)[number];

const linkTemplate = requiredText(300)
  .overwrite((typed) => typed.replace(LINK_PLACEHOLDER, (name) => name.toLowerCase().replaceAll(' ', '')))
  .refine((link) => /^https:\/\/[\p{L}\p{N}.:-]+[/?#]\S*$/iu.test(link), problem('payment.invalid.link'))
  .refine(
    (link) => /\{amount(_minor)?\}/.test(link) && link.includes('{reference}'),
    problem('payment.invalid.linkIncomplete'),
  )
  .refine(
    (link) => !/[{}]/.test(linkPlaceholders.reduce((rest, name) => rest.replaceAll(name, ''), link)),
    problem('payment.invalid.linkPlaceholder', { names: linkPlaceholders.join(', ') }),
  );

const payeeWith = (key: typeof pixKey) =>
  z.discriminatedUnion('scheme', [
    z.object({ scheme: z.literal('upi'), name: requiredText(70), address: upiAddress, mc: merchantCode }),
    z.object({ scheme: z.literal('pix'), name: pixText(25), key, city: pixText(15) }),
    z.object({ scheme: z.literal('sepa'), name: requiredText(70), iban }),
    z.object({ scheme: z.literal('link'), template: linkTemplate }),
  ]);

/** Who a site's QR payments go to, as it is stored. */
export const payeeSchema = payeeWith(pixKey.overwrite(tidyPixKey));
export type Payee = z.output<typeof payeeSchema>;

/** A Pix key keeps its spelling here, which may be all that tells a CPF from a mobile number. */
export const payeeInput = payeeWith(pixKey);

/** A payee that can be paid in an organisation's currency. The Pix key that the site already has is in no doubt. */
export const payeeIn = (currency: string, stored: Payee | null = null) =>
  payeeInput.superRefine((payee, context) => {
    const refuse = (field: string, ...why: Parameters<typeof problem>) =>
      context.addIssue({ code: 'custom', path: [field], ...problem(...why) });

    if (!suitsCurrency(payee.scheme, currency)) refuse('scheme', 'payment.invalid.scheme', { currency });
    if (payee.scheme === 'sepa' && isValidIBAN(payee.iban) && !isInSepa(payee.iban.slice(0, 2)))
      refuse('iban', 'payment.invalid.outsideSepa');
    if (payee.scheme === 'pix' && !(stored?.scheme === 'pix' && stored.key === payee.key)) {
      const readings = pixKeyReadings(payee.key);
      if (readings) refuse('key', 'payment.invalid.pixKeyUnclear', readings);
    }
  });

/** The currency can change until the first claim, which may leave a site with a payee that no longer suits it. */
export const usablePayee = (payee: Payee | null, currency: string) =>
  payee && suitsCurrency(payee.scheme, currency) ? payee : null;
