import { hash } from 'bcryptjs';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';

const BCRYPT_ROUNDS = 10;

export async function storePin(context: Context, user: Requester, pin: string) {
  const managerPinHash = await hash(pin, BCRYPT_ROUNDS);
  await adminWrite(context, user, { subject: 'pin', verb: 'update' }, (manager) =>
    manager.update(UserEntity, user.id, { managerPinHash }),
  );
  return null;
}
