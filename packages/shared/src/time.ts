import { rawTimeZones } from '@vvo/tzdb';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { problem } from './validation';

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const msBetween = (from: string, to: string) => Date.parse(to) - Date.parse(from);
export const addMs = (moment: string, ms: number) => new Date(Date.parse(moment) + ms).toISOString();
export const latest = (a: string, b: string) => (a > b ? a : b);
export const earliest = (a: string, b: string) => (a < b ? a : b);

export const timeZones = rawTimeZones;

/** PostgreSQL takes these for fixed offsets, with no summer time, so each is stored as its zone's city. */
const ABBREVIATIONS = ['CET', 'EET', 'MET', 'WET'];

const zoneNames = new Map(
  [{ name: 'UTC', group: ['UTC'] }, ...rawTimeZones].flatMap(({ name, group }) =>
    group.map((alias) => [alias.toLowerCase(), ABBREVIATIONS.includes(alias) ? name : alias]),
  ),
);

export const timeZoneName = z
  .string()
  .overwrite((typed) => zoneNames.get(typed.trim().toLowerCase()) ?? typed)
  .refine((name) => zoneNames.has(name.toLowerCase()), problem('invalid.timeZone'));

const styles = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  dayAndTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  dateAndTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TimeStyle = keyof typeof styles;

const zoneNamed = (name: string) => rawTimeZones.find(({ group }) => group.includes(name));

/**
 * Phones know some zones only by an older name (Asia/Calcutta, Europe/Kiev), so each name of the zone is
 * tried. A phone that knows none shows UTC and says so.
 */
function createFormat(zone: string, locale: string, style: TimeStyle) {
  const otherNames = zoneNamed(zone)?.group ?? [];
  for (const timeZone of [zone, ...otherNames]) {
    try {
      return new Intl.DateTimeFormat(locale, { ...styles[style], timeZone });
    } catch {
      continue;
    }
  }
  return new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC', timeZoneName: 'short' });
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** A moment as the clocks in a site's time zone showed it. */
export function formatMoment(moment: string, zone: string, locale: string, style: TimeStyle = 'dateAndTime') {
  const key = `${zone} ${locale} ${style}`;
  const format = formats.get(key) ?? createFormat(zone, locale, style);
  formats.set(key, format);
  return format.format(new Date(moment));
}

/** The calendar day, `YYYY-MM-DD`, on which a moment falls in a time zone. */
export const dayInZone = (moment: string, zone: string) =>
  formatMoment(moment, zone, 'en-US', 'digits').replace(/^(\d\d)\/(\d\d)\/(\d{4}).*/, '$3-$1-$2');

/**
 * The day and the time, `HH:MM`, on a zone's clocks. A phone may force a 12- or a 24-hour clock, so both are read.
 * One that does not know the zone goes by its standard time.
 */
export function wallClock(moment: string, zone: string) {
  const shown = formatMoment(moment, zone, 'en-US', 'time');
  const [, hour, minute, half] = /^(\d+):(\d\d)\s*([AP]M)?$/.exec(shown) ?? [];
  if (hour) {
    const hours = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour) % 24;
    return { day: dayInZone(moment, zone), time: `${String(hours).padStart(2, '0')}:${minute}` };
  }
  const standard = addMs(moment, (zoneNamed(zone)?.rawOffsetInMinutes ?? 0) * MINUTE_MS);
  return { day: standard.slice(0, 10), time: standard.slice(11, 16) };
}

export const shiftDay = (day: string, days: number) =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' });

/** `40 min`, `2 h 10 min` or `1 d 3 h`. The unit symbols read the same in every language we ship. */
export function formatMinutes(minutes: number) {
  const parts = [
    [Math.floor(minutes / DAY_MINUTES), 'd'],
    [Math.floor((minutes % DAY_MINUTES) / 60), 'h'],
    [minutes % 60, 'min'],
  ];
  return (
    parts
      .filter(([count]) => count)
      .flat()
      .join(' ') || '0 min'
  );
}
