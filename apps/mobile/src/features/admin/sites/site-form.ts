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

/** A phone may know a zone by an older name, such as Asia/Calcutta. */
const listedName = (zone: string) =>
  ['UTC', ...timeZones.map(({ name }) => name)].find((name) => name === zone) ??
  timeZones.find(({ group }) => group.includes(zone))?.name ??
  '';

export const siteValues = (site?: Site) => ({
  name: site?.name ?? '',
  zones: (site?.zones ?? ['', '']).map((name) => ({ name })),
  timezone: listedName(site?.timezone ?? getCalendars()[0].timeZone ?? ''),
  active: site?.active ?? true,
});
