import { type Proof, Refusal } from '@keystand/shared';
import { hash } from 'bcryptjs';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { sendNotice } from '../../shared/notices';
import { adminWrite } from '../admin/admin.service';
import { requireProof } from './proof.service';
import { findUser } from './users.service';

const BCRYPT_ROUNDS = 10;

export async function storePin(
  context: Context,
  user: Requester,
  { pin, ...proof }: Proof & { pin: string },
) {
  const owner = await findUser(context.db.manager, user.orgId, user.id);
  const isFirst = owner.managerPinHash === null;
  if (!isFirst) await requireProof(context, user, owner, proof);

  const managerPinHash = await hash(pin, BCRYPT_ROUNDS);
  const stillUnproven = proof.currentCode ? null : owner.unprovenPinAt;
  const unprovenPinAt = isFirst ? context.clock.now() : stillUnproven;
  await adminWrite(context, user, { subject: 'pin', verb: 'update' }, async (manager) => {
    const current = await findUser(manager, user.orgId, user.id);
    if (current.managerPinHash !== owner.managerPinHash) throw new Refusal('proof_required');
    await manager.update(UserEntity, user.id, { managerPinHash, unprovenPinAt });
  });
  await sendNotice(context, 'pinSet', owner, [owner.email]);
  return null;
}
