import { isSameValue } from '../edits';
import { id } from '../fields';
import type { Translate } from '../i18n';
import { activity } from '../i18n/messages';
import { formatMonth } from '../statements/words';
import { formatMinutes } from '../time';
import { type ActivityEntry, WITHHELD } from './endpoints';

interface Formats {
  locale: string;
  money(amountMinor: number): string;
  day(day: string): string;
  dateTime(moment: string): string;
}

/** One field in words. Only a change has a `was`. */
interface ActivityLine {
  label: string;
  was?: string;
  value: string;
}

type Fields = Record<string, unknown>;

export const holdsIds = (field: string) => /(Ids?|By|Into)$/.test(field);

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isBlank = (value: unknown) => (value ?? '') === '' || (Array.isArray(value) && value.length === 0);

const order = Object.keys(activity.en.field);
const place = (field: string) => (order.includes(field) ? order.indexOf(field) : order.length);
const inOrder = (fields: Fields) => Object.keys(fields).sort((a, b) => place(a) - place(b));

/** Something that has no words yet still shows: `lateFeeMinor` as "Late fee". */
const spelledOut = (name: string) =>
  name
    .replace(/(Minor|Ids?|Pct)$/, '')
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

const wordFor = (group: 'subject' | 'field', name: string, t: Translate) =>
  t(`activity.${group}.${name}`, { defaultValue: spelledOut(name) });

/** A field's name says what kind of value it holds. */
function valueText(field: string, value: unknown, names: Fields, formats: Formats, t: Translate): string {
  const text = (name: string, inner: unknown) => valueText(name, inner, names, formats, t);
  if (isBlank(value)) return t('activity.none');
  if (value === WITHHELD) return t('activity.withheld');
  if (Array.isArray(value))
    return value.map((item) => text(field, item)).join(value.some(isFields) ? '\n' : ', ');
  if (isFields(value)) {
    const parts = inOrder(value).filter((name) => !isBlank(value[name]));
    return parts.map((name) => `${wordFor('field', name, t)} ${text(name, value[name])}`).join(' · ');
  }
  if (typeof value === 'boolean') return t(value ? 'activity.yes' : 'activity.no');
  const plain = String(value);
  if (field.endsWith('Minor')) return formats.money(Number(value));
  if (/minutes$/i.test(field)) return formatMinutes(Number(value));
  if (field.endsWith('Pct')) return t('activity.percent', { value });
  if (typeof value === 'number') return t('activity.number', { value });
  if (field.endsWith('At')) return formats.dateTime(plain);
  if (/^(from|to)$|(On|Day|From|Until)$/.test(field) && /^\d{4}-\d\d-\d\d$/.test(plain))
    return formats.day(plain);
  if (field === 'month' && /^\d{4}-\d\d$/.test(plain)) return formatMonth(plain, formats.locale);
  if (holdsIds(field) && id.safeParse(plain).success) return String(names[plain] || t('activity.gone'));
  const known: unknown = t(`activity.value.${field}`, { returnObjects: true, defaultValue: '' });
  return isFields(known) && Object.hasOwn(known, plain) ? String(known[plain]) : plain;
}

/** An entry of the activity log, as a manager reads it. */
export function activityWords(entry: ActivityEntry, formats: Formats, t: Translate) {
  const { subject, recordId, names } = entry;

  function linesOf(before: Fields | null, after: Fields | null): ActivityLine[] {
    return inOrder({ ...before, ...after }).flatMap((field) => {
      const [was, now] = [before?.[field], after?.[field]];
      const label = wordFor('field', field, t);
      const text = (value: unknown) => valueText(field, value, names, formats, t);
      if (isFields(was) || isFields(now)) {
        const parts = linesOf(before && { ...(was as Fields) }, after && { ...(now as Fields) });
        return field === subject
          ? parts
          : parts.map((part) => ({ ...part, label: `${label} · ${part.label}` }));
      }
      if (!before || !after) return isBlank(was ?? now) ? [] : { label, value: text(was ?? now) };
      if (now === WITHHELD) return { label, value: t(was ? 'activity.replaced' : 'activity.set') };
      return isSameValue(was, now) ? [] : { label, was: text(was), value: text(now) };
    });
  }

  const name = recordId ? names[recordId] : undefined;
  return {
    title: wordFor('subject', subject, t),
    record: name === '' ? t(subject === 'employee' ? 'activity.gone' : 'terms.deletedUser') : name,
    lines: linesOf(entry.before, entry.after),
  };
}
