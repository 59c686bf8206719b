import { addMs, DAY_MS } from '@keystand/shared';
import { logExport } from '../../apps/api/src/modules/activity/activity.service';
import { listTariffs, updateTariff } from '../../apps/api/src/modules/tariffs/tariffs.service';
import type { Context } from '../../apps/api/src/shared/context';
import type { DemoStand } from './organisation';

/** An open day with a longer grace, and an export, made as Admin makes them so that Activity has them. */
export async function addDemoActivity(context: Context, { site, manager, supervisor }: DemoStand) {
  const daysAgo = (days: number) => ({
    ...context,
    clock: { now: () => addMs(context.clock.now(), -days * DAY_MS) },
  });
  const signedIn = { sessionId: '', orgSiteIds: [site.id] };
  const user = { ...manager, ...signedIn };

  for (const { id, graceMinutes } of (await listTariffs(context, user)).slice(0, 1)) {
    await updateTariff(daysAgo(34), user, id, { graceMinutes: 120 });
    await updateTariff(daysAgo(33), user, id, { graceMinutes });
  }
  const query = { siteId: site.id, format: 'xlsx' };
  await logExport(daysAgo(2), { ...supervisor, ...signedIn }, '/vehicles/history/export', { query });
}
