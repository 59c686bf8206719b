import { type Device, Refusal } from '@keystand/shared';
import { SessionEntity } from '../../database/entities/auth.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { endSessions, liveSessions } from '../auth/sessions.service';
import { findUser } from './users.service';

async function requireSelfOrManager({ db }: Context, user: Requester, userId: string) {
  if (user.role !== 'manager' && user.id !== userId) throw new Refusal('forbidden');
  await findUser(db.manager, user.orgId, userId);
}

export async function listDevices(context: Context, user: Requester, userId: string): Promise<Device[]> {
  await requireSelfOrManager(context, user, userId);
  const sessions = await liveSessions(context, userId);
  return sessions.map(({ id, deviceName, lastSeenAt }) => ({
    id,
    deviceName,
    lastSeenAt,
    isCurrent: id === user.sessionId,
  }));
}

/** Signs one of a user's devices out or, with no `id`, all of them. */
export async function signDevicesOut(
  context: Context,
  user: Requester,
  which: { userId: string; id?: string },
) {
  await requireSelfOrManager(context, user, which.userId);
  if (which.id && !(await context.db.manager.existsBy(SessionEntity, which))) throw new Refusal('not_found');
  await adminWrite(context, user, { subject: 'session', verb: 'delete' }, (manager) =>
    endSessions(context, manager, which),
  );
  return null;
}
