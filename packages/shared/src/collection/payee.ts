import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { line, requiredText } from '../fields';
import { searchKey } from '../text';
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

const pixKey = requiredText(77)
  .overwrite((typed) => getPixKeyInfo(typed)?.value ?? typed)
  .refine((key) => getPixKeyInfo(key) !== null, problem('payment.invalid.pixKey'));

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

/** Who a site's QR payments go to. */
export const payeeSchema = z.discriminatedUnion('scheme', [
  z.object({ scheme: z.literal('upi'), name: requiredText(70), address: upiAddress }),
  z.object({ scheme: z.literal('pix'), name: pixText(25), key: pixKey, city: pixText(15) }),
  z.object({ scheme: z.literal('sepa'), name: requiredText(70), iban }),
  z.object({ scheme: z.literal('link'), template: linkTemplate }),
]);
export type Payee = z.output<typeof payeeSchema>;

/** A payee that can be paid in an organisation's currency. */
export const payeeIn = (currency: string) =>
  payeeSchema.refine(({ scheme }) => suitsCurrency(scheme, currency), {
    path: ['scheme'],
    ...problem('payment.invalid.scheme', { currency }),
  });

/** The currency can change until the first claim, which may leave a site with a payee that no longer suits it. */
export const usablePayee = (payee: Payee | null, currency: string) =>
  payee && suitsCurrency(payee.scheme, currency) ? payee : null;
