import type { ChangedTopic } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { Requester } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { loggingActivity } from '../activity/activity.service';
import { alertManagers } from '../activity/alerts.service';
import { keepingPastSetups } from '../past-setups/past-setups.repository';
import { lockEmployees, lockOrganisation } from './admin.repository';

/** What Admin changes, each with what phones must then load again. */
const topicsBySubject = {
  organisation: ['profile', 'sites'],
  site: ['sites'],
  service: ['sites'],
  tariff: ['sites'],
  payee: ['sites'],
  tenant: ['sites', 'employees'],
  tenantLink: [],
  pass: ['passes'],
  bankSecret: [],
  bankStatement: [],
  user: ['profile', 'drivers'],
  pin: [],
  session: [],
  duty: [],
  guest: ['erasures', 'passes'],
  employee: ['employees', 'passes'],
  employeeLink: [],
  lobbyLink: [],
} satisfies Record<string, ChangedTopic[]>;

interface AdminAction {
  subject: keyof typeof topicsBySubject;
  verb: 'create' | 'update' | 'delete' | 'import' | 'erase';
}

/**
 * The one way to change what an organisation has set up. It runs the change in a transaction, keeps what it
 * replaced, tells the phones and puts each record that it wrote in the activity log. Changes take turns,
 * so a check such as "another manager remains" still holds at the commit.
 */
export async function adminWrite<T>(
  context: Context,
  user: Requester,
  { subject, verb }: AdminAction,
  change: (manager: EntityManager) => Promise<T>,
) {
  const { db, log, clock } = context;
  const { id: userId, orgId } = user;
  const { result, entries } = await db.transaction(async (manager) => {
    // A roster takes seconds to import, so employees take turns of their own.
    await (subject === 'employee' ? lockEmployees : lockOrganisation)(manager, orgId);
    await publish(
      manager,
      ...topicsBySubject[subject].map((topic) => ({ kind: 'changed' as const, orgId, topic })),
    );
    // Going on and off duty is the day's work, and would bury all else in the log.
    const logged = async () =>
      subject === 'duty'
        ? { result: await change(manager), entries: [] }
        : loggingActivity(context, user, manager, { subject, verb }, () => change(manager));
    // A new currency rewrites the tariffs, whose figures in the old one must not be kept.
    if (subject === 'employee' || subject === 'organisation') return logged();
    return keepingPastSetups(manager, { orgId, now: clock.now() }, logged);
  });
  log.info({ userId, subject, verb }, 'Admin change');
  await alertManagers(context, user, entries);
  return result;
}
