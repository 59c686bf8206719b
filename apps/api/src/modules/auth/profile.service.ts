import type { Profile } from '@keystand/shared';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { userRecord } from '../users/users.service';

export async function readProfile({ db, settings }: Context, userId: string): Promise<Profile> {
  const user = await db.manager.findOneByOrFail(UserEntity, { id: userId });
  const organisation = await db.manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
  return { user: userRecord(user), organisation, publicUrl: settings.PUBLIC_URL };
}
