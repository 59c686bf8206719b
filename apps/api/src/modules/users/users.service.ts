import { isDeepStrictEqual } from 'node:util';
import {
  type Creation,
  type Edit,
  type Language,
  mergeEdit,
  type Proof,
  Refusal,
  type UserInput,
  userInput,
} from '@keystand/shared';
import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import { type Requester, requireSite } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { announceManager, sendNotice } from '../../shared/notices';
import { adminWrite } from '../admin/admin.service';
import { userRecord } from '../auth/profile.service';
import { endSessions } from '../auth/sessions.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';
import { atNewAddress, invite } from './invitation.service';
import { isGuarded, requireFirmProof } from './proof.service';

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

export const insertUser = (
  manager: EntityManager,
  orgId: string,
  input: UserInput & { id?: string },
): Promise<UserRow> =>
  manager.save(UserEntity, { orgId, siteIds: [], onDuty: false, available: true, ...input });

export async function createUser(
  context: Context,
  user: Requester,
  { requestId, ...input }: Creation<UserInput>,
  language: Language,
) {
  const id = newRecordId(user, requestId);
  const isMade = (manager: EntityManager) => manager.existsBy(UserEntity, { id });
  input.siteIds?.forEach((siteId) => requireSite(user, siteId));
  if (!(await isMade(context.db.manager))) await invite(context, { ...input, orgId: user.orgId }, language);
  const created = await adminWrite(context, user, { subject: 'user', verb: 'create' }, async (manager) =>
    (await isMade(manager)) ? null : userRecord(await insertUser(manager, user.orgId, { ...input, id })),
  );
  if (created?.role === 'manager') await announceManager(context, created);
  return created ?? userRecord(await findUser(context.db.manager, user.orgId, id));
}

export async function updateUser(
  context: Context,
  user: Requester,
  id: string,
  { currentPin, currentCode, ...edit }: Edit<Partial<UserInput>> & Proof,
  language: Language,
) {
  const { orgId } = user;
  const known = await findUser(context.db.manager, orgId, id);
  edit.siteIds?.forEach((siteId) => requireSite(user, siteId));
  // Merged here too, so that an edit which clashes sends no invitation.
  const wanted = { ...known, ...mergeEdit(userInput, known, edit) };
  const { email } = wanted;
  const isNewAddress = email !== known.email;
  if (isNewAddress) {
    if (known.id === user.id) throw new Refusal('own_email');
    if (isGuarded(known)) await requireFirmProof(context, user, known, { currentPin, currentCode });
    await invite(context, wanted, language);
  }

  const updated = await adminWrite(context, user, { subject: 'user', verb: 'update' }, async (manager) => {
    const before = await findUser(manager, orgId, id);
    const { email: _email, ...changes } = mergeEdit(userInput, before, edit);
    const isDemoted = before.role === 'manager' && (changes.role ?? before.role) !== 'manager';
    if (isDemoted) await requireAnotherManager(manager, before);
    await manager.save(UserEntity, {
      id,
      ...changes,
      ...(isNewAddress && { email, ...atNewAddress(context) }),
      ...(isDemoted && { demotedAt: context.clock.now() }),
    });

    const after = await findUser(manager, orgId, id);
    // Whoever read the old mailbox may be signed in.
    if (isNewAddress) await endSessions(context, manager, { userId: id });
    if (after.role !== before.role || !isDeepStrictEqual(after.siteIds, before.siteIds)) {
      await publish(manager, { kind: 'access', orgId, userId: id });
    }
    return userRecord(after);
  });
  if (isNewAddress) await sendNotice(context, 'emailChanged', updated, [known.email]);
  if (updated.role === 'manager' && known.role !== 'manager') await announceManager(context, updated);
  return updated;
}

/** Events, payments and approvals hold only the user's id, so blanking this row erases them everywhere. */
export const eraseUser = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'user', verb: 'delete' }, async (manager) => {
    await requireAnotherManager(manager, await findUser(manager, user.orgId, id));
    const record = id === user.id ? 'account' : 'driver';
    await requireNoOpenVehicle(manager, record, { siteId: In(user.orgSiteIds), driverId: id });
    await manager.update(UserEntity, id, {
      name: '',
      email: '',
      phone: null,
      managerPinHash: null,
      siteIds: [],
      onDuty: false,
      deletedAt: context.clock.now(),
    });
    await endSessions(context, manager, { userId: id });
    await publish(manager, { kind: 'access', orgId: user.orgId, userId: id });
    return null;
  });
