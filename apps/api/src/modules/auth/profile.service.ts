import type { Profile, User } from '@keystand/shared';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';

export function userRecord({
  managerPinHash,
  unprovenPinAt,
  demotedAt,
  chosen,
  deletedAt,
  ...user
}: UserRow): User {
  return { ...user, hasPin: user.role === 'manager' && managerPinHash !== null };
}

export async function readProfile({ db, settings }: Context, userId: string): Promise<Profile> {
  const user = await db.manager.findOneByOrFail(UserEntity, { id: userId });
  const organisation = await db.manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
  return { user: userRecord(user), organisation, publicUrl: settings.PUBLIC_URL };
}
