import type { Site } from '../sites/records';
import { siteCountry } from '../sites/tax-details';
import { asciiDigits, sha256Hex } from '../text';
import { dayInZone } from '../time';

type Calendar = Pick<Site, 'financialYearStart' | 'country' | 'timezone'>;

/** The month, from 1, in which a site's series start again. */
export const financialYearStartOf = (site: Calendar) =>
  site.financialYearStart ?? (siteCountry(site) === 'IN' ? 4 : 1);

/** `27` for the calendar year 2027, and `2627` for a year that starts later in 2026. */
export function financialYearAt(site: Calendar, at: string) {
  const startMonth = financialYearStartOf(site);
  const day = dayInZone(at, site.timezone);
  const first = Number(day.slice(0, 4)) - Number(Number(day.slice(5, 7)) < startMonth);
  return (startMonth === 1 ? [first] : [first, first + 1]).map((year) => String(year).slice(2)).join('');
}

/** A number as it is printed, from one typed in any case, with spaces or without its zeros. */
export const tidyDocumentNumber = (typed: string) =>
  asciiDigits(typed)
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/\/0*(\d+)$/, (_, count: string) => `/${count.padStart(5, '0')}`);

/** Derived from the stay's random id, so a phone with no signal prints the same one as the server. */
export const stayReference = (vehicleId: string) =>
  sha256Hex(vehicleId)
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');
