import { isDeepStrictEqual } from 'node:util';
import { type Language, Refusal, type User, type UserInput } from '@keystand/shared';
import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import { type Requester, requireSite } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { signOutEverywhere } from '../auth/sessions.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';
import { invite } from './invitation.service';

export function userRecord({ managerPinHash, deletedAt, ...user }: UserRow): User {
  return { ...user, hasPin: managerPinHash !== null };
}

export async function findUser(manager: EntityManager, orgId: string, id: string) {
  const user = await manager.findOneBy(UserEntity, { id, orgId, deletedAt: IsNull() });
  if (!user) throw new Refusal('not_found');
  return user;
}

async function requireAnotherManager(manager: EntityManager, { id, orgId, role }: UserRow) {
  if (role !== 'manager') return;
  const remains = await manager.existsBy(UserEntity, { id: Not(id), orgId, role, deletedAt: IsNull() });
  if (!remains) throw new Refusal('last_manager');
}

export async function listUsers({ db }: Context, orgId: string) {
  const users = await db.manager.find(UserEntity, {
    where: { orgId, deletedAt: IsNull() },
    order: { name: 'ASC' },
  });
  return users.map(userRecord);
}

export const insertUser = (manager: EntityManager, orgId: string, input: UserInput): Promise<UserRow> =>
  manager.save(UserEntity, { orgId, siteIds: [], onDuty: false, available: true, ...input });

export async function createUser(context: Context, user: Requester, input: UserInput, language: Language) {
  input.siteIds?.forEach((siteId) => requireSite(user, siteId));
  await invite(context, { ...input, orgId: user.orgId }, language);
  return adminWrite(context, user, { subject: 'user', verb: 'create' }, async (manager) =>
    userRecord(await insertUser(manager, user.orgId, input)),
  );
}

export async function updateUser(
  context: Context,
  user: Requester,
  id: string,
  changes: Partial<UserInput>,
  language: Language,
) {
  const { orgId } = user;
  const known = await findUser(context.db.manager, orgId, id);
  changes.siteIds?.forEach((siteId) => requireSite(user, siteId));
  const isNewAddress = changes.email !== undefined && changes.email !== known.email;
  if (isNewAddress) await invite(context, { ...known, ...changes }, language);

  return adminWrite(context, user, { subject: 'user', verb: 'update' }, async (manager) => {
    const before = await findUser(manager, orgId, id);
    const isDemoted = before.role === 'manager' && (changes.role ?? before.role) !== 'manager';
    if (isDemoted) await requireAnotherManager(manager, before);
    await manager.save(UserEntity, { id, ...changes, ...(isDemoted && { managerPinHash: null }) });

    const after = await findUser(manager, orgId, id);
    // Whoever read the old mailbox may be signed in.
    if (isNewAddress && id !== user.id) await signOutEverywhere(manager, id);
    if (after.role !== before.role || !isDeepStrictEqual(after.siteIds, before.siteIds)) {
      await publish(manager, { kind: 'access', orgId, userId: id });
    }
    return userRecord(after);
  });
}

/** Events, payments and approvals hold only the user's id, so blanking this row erases them everywhere. */
export const eraseUser = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'user', verb: 'delete' }, async (manager) => {
    await requireAnotherManager(manager, await findUser(manager, user.orgId, id));
    await requireNoOpenVehicle(manager, { siteId: In(user.orgSiteIds), driverId: id });
    await manager.update(UserEntity, id, {
      name: '',
      email: '',
      phone: null,
      managerPinHash: null,
      siteIds: [],
      onDuty: false,
      deletedAt: context.clock.now(),
    });
    await signOutEverywhere(manager, id);
    await publish(manager, { kind: 'access', orgId: user.orgId, userId: id });
    return null;
  });
