import type { Profile } from '@keystand/shared';
import { hash } from 'bcryptjs';
import type { Context } from '../../shared/context';
import { OrganisationEntity } from '../organisations/organisations.entity';
import { UserEntity } from './users.entity';
import { userRecord } from './users.service';

const BCRYPT_ROUNDS = 10;

export async function readProfile({ db, settings }: Context, userId: string): Promise<Profile> {
  const user = await db.manager.findOneByOrFail(UserEntity, { id: userId });
  const organisation = await db.manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
  return { user: userRecord(user), organisation, publicUrl: settings.PUBLIC_URL };
}

export async function storePin({ db }: Context, userId: string, pin: string) {
  await db.manager.update(UserEntity, userId, { managerPinHash: await hash(pin, BCRYPT_ROUNDS) });
  return null;
}
