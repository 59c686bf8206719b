import { data as iso4217 } from 'currency-codes';
import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from './fields';
import { asciiDigits } from './text';
import { problem } from './validation';

export const currencies = iso4217.map(({ code, currency, countries }) => ({
  code,
  name: currency,
  countries,
}));

// Intl gives IDR, HUF and others no decimals, where ISO 4217 gives them two.
const digitsByCode = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => digitsByCode.has(code), problem('invalid.currency'));

export const currencyDigits = (currency: string) => digitsByCode.get(currency) ?? 2;

/** A plain decimal with a point and no grouping, for fields, files and payment codes: 1210 is `12.10`. */
export function decimalAmount(amountMinor: number, currency: string) {
  const digits = currencyDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(amountMinor: number, currency: string, locale: string) {
  const digits = currencyDigits(currency);
  const key = `${locale} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format.format(amountMinor / 10 ** digits);
}

const PLAIN = /^(\d*)(?:[.,٫](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$|^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function readAmount(typed: string, currency: string): number | ReturnType<typeof problem> {
  const digits = currencyDigits(currency);
  const text = asciiDigits(typed)
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s'’٬\p{Sc}\p{Cf}]/gu, '');
  if (text === '') return problem('invalid.required');

  const [, before, mark, after] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
  const pointIsDecimal = digits >= 3 && mark === '.';
  if (after && digits > 0 && !pointIsDecimal) {
    return problem('invalid.amountAmbiguous', {
      text: typed.trim(),
      large: `${before}${after}`,
      small: `${before}.${after.slice(0, digits)}`,
    });
  }

  const match = (pointIsDecimal ? null : GROUPED.exec(text)) ?? PLAIN.exec(text);
  if (!match || !/\d/.test(text)) {
    return problem('invalid.amount', { example: decimalAmount(15 * 10 ** digits, currency) });
  }
  const whole = (match[1] ?? match[3] ?? '').replace(/\D/g, '');
  const fraction = (match[2] ?? match[4] ?? '').replace(/0+$/, '');
  if (fraction.length > digits) return problem('invalid.amountDecimals', { currency, digits });
  return Number(whole + fraction.padEnd(digits, '0'));
}

/** An amount as a person types it, in the currency's own units. It comes out in minor units. */
export const typedAmount = (currency: string, maxMinor = MAX_AMOUNT_MINOR) =>
  z
    .string()
    .max(40)
    .transform((typed, context) => {
      const amount = readAmount(typed, currency);
      if (typeof amount === 'number' && amount <= maxMinor) return amount;
      const cause = typeof amount === 'number' ? problem('invalid.amountTooHigh') : amount;
      context.issues.push({ code: 'custom', input: typed, ...cause });
      return z.NEVER;
    });
