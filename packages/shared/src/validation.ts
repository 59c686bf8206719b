import type { ParseKeys } from 'i18next';
import type { z } from 'zod';
import { type ErrorDetails, type Failure, Refusal } from './errors';
import type { Catalogue, Translate } from './i18n';

/** Names the message for a failed `refine` or a custom issue; it is translated when the input is parsed. */
export const problem = (key: ParseKeys, values: Record<string, string | number> = {}) => ({
  params: { key, values },
});

/** Zod's per-parse `error` map: words every issue in the reader's language. */
export const issueMessages =
  (t: Translate): z.core.$ZodErrorMap =>
  (issue) => {
    if (issue.code === 'custom' && issue.params?.key) {
      return (t as (key: string, values: object) => string)(issue.params.key, issue.params.values);
    }
    if (issue.input === undefined || issue.input === null || issue.input === '') return t('invalid.required');
    if (issue.code === 'too_big') {
      const key = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooHigh';
      return t(`invalid.${key}`, { limit: issue.maximum });
    }
    if (issue.code === 'too_small') {
      const key = issue.origin === 'string' ? 'tooShort' : issue.origin === 'array' ? 'tooFew' : 'tooLow';
      return t(`invalid.${key}`, { limit: issue.minimum });
    }
    if (issue.code === 'invalid_format' && issue.format === 'email') return t('invalid.email');
    if (issue.code === 'invalid_format' && issue.format.startsWith('date')) return t('invalid.date');
    return t('invalid.value');
  };

/** The parsed input, or an `invalid` refusal that holds the first message for each field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown, t: Translate): z.output<S> {
  const result = schema.safeParse(input, { error: issueMessages(t) });
  if (result.success) return result.data;
  const errors: Record<string, string> = {};
  for (const { path, message } of result.error.issues) errors[path.join('.') || 'body'] ??= message;
  throw new Refusal('invalid', errors);
}

/** A form sends an unused filter as `from=`, which means the same as leaving it out. */
export const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** What cannot be deleted while one of its vehicles is on site. */
export type HeldRecord = keyof Catalogue['admin']['heldBy'];

/** What stands in the way of a deletion, and what to do about it. */
function obstacles({ record, count, tokens, services }: ErrorDetails, t: Translate) {
  const vehicles = tokens && t('admin.vehiclesNamed', { count: Number(count), tokens });
  return [
    services && t('admin.usedBy', { services }),
    record && t(`admin.heldBy.${record as HeldRecord}`, { vehicles }),
  ].filter(Boolean);
}

/** A refusal in words, with the limit that an upload passed or what holds a deletion up. */
export function refusalText({ code, errors }: Pick<Refusal, 'code' | 'errors'>, t: Translate): string {
  const { maxBytes, maxPixels, maxSide } = (code === 'too_large' && errors) || {};
  if (maxBytes) return t('invalid.fileTooLarge', { megabytes: Number(maxBytes) / 2 ** 20 });
  if (maxPixels) return t('invalid.pictureTooLarge', { megapixels: Number(maxPixels) / 1e6, maxSide });
  if (errors && (code === 'has_open_vehicles' || code === 'tariff_in_use'))
    return obstacles(errors, t).join('. ') || t(`errors.${code}`);
  return t(`errors.${code}`);
}

/** A refusal as the API sends it. Where one field is at fault, its message is the reply's too. */
export function failureOf({ code, errors }: Refusal, t: Translate): Failure {
  const causes = code === 'invalid' ? Object.values(errors ?? {}) : [];
  return {
    success: false,
    code,
    message: causes.length === 1 ? String(causes[0]) : refusalText({ code, errors }, t),
    errors,
  };
}
