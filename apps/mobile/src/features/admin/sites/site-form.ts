import { line, problem, type Site, siteInput, timeZones, zoneName } from '@keystand/shared';
import { getCalendars } from 'expo-localization';
import { z } from 'zod';

/** A zone's row that is left blank is no zone. */
export const siteForm = siteInput.extend({
  active: z.boolean(),
  zones: z
    .array(z.object({ name: line.transform((name) => name || undefined).pipe(zoneName.optional()) }))
    .refine((rows) => rows.some(({ name }) => name), problem('admin.sites.zoneRequired'))
    .transform((rows) => rows.flatMap(({ name }) => name ?? []))
    .pipe(siteInput.shape.zones),
});
export type SiteForm = typeof siteForm;

export const timeZoneOptions = [
  ...timeZones.map(({ name, group, countryName, alternativeName, mainCities, abbreviation }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    subtitle: `${countryName} · ${alternativeName}`,
    keywords: [...mainCities, ...group, abbreviation].join(' '),
  })),
  { value: 'UTC', label: 'UTC' },
].sort((a, b) => (a.label < b.label ? -1 : 1));

/** A phone may know a zone by an older name, such as Asia/Calcutta. */
const listedName = (zone: string) =>
  timeZoneOptions.find(({ value }) => value === zone)?.value ??
  timeZones.find(({ group }) => group.includes(zone))?.name ??
  '';

export const siteValues = (site?: Site) => ({
  name: site?.name ?? '',
  zones: (site?.zones ?? ['', '']).map((name) => ({ name })),
  timezone: listedName(site?.timezone ?? getCalendars()[0].timeZone ?? ''),
  active: site?.active ?? true,
});
