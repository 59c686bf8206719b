import { type Language, type Proof, Refusal } from '@keystand/shared';
import { Not } from 'typeorm';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { sendNotice } from '../../shared/notices';
import { adminWrite } from '../admin/admin.service';
import { redeemCode, sendCode } from '../auth/codes.service';
import { userRecord } from '../auth/profile.service';
import { endSessions } from '../auth/sessions.service';
import { atNewAddress, writeToNewAddress } from './invitation.service';
import { requireFirmProof } from './proof.service';
import { findUser } from './users.service';

const purposeOf = ({ sessionId }: Requester, email: string) => `new-address ${sessionId} ${email}`;

export async function proposeEmail(
  context: Context,
  user: Requester,
  { email, ...proof }: Proof & { email: string },
  language: Language,
) {
  const owner = await findUser(context.db.manager, user.orgId, user.id);
  await writeToNewAddress(context, { orgId: user.orgId, email }, async () => {
    await requireFirmProof(context, user, owner, proof);
    await sendCode(context, purposeOf(user, email), { to: email, language, wording: 'newAddress' });
  });
  return null;
}

export async function confirmEmail(context: Context, user: Requester, email: string, code: string) {
  const before = await findUser(context.db.manager, user.orgId, user.id);
  // The reply to the first try may have been lost.
  if (before.email === email) return userRecord(before);
  if (!(await redeemCode(context, purposeOf(user, email), code))) throw new Refusal('wrong_code');
  await adminWrite(context, user, { subject: 'user', verb: 'update' }, async (manager) => {
    await manager.update(UserEntity, user.id, { email, ...atNewAddress(context) });
    await endSessions(context, manager, { userId: user.id, id: Not(user.sessionId) });
  });
  const after = userRecord({ ...before, email });
  await sendNotice(context, 'emailChanged', after, [before.email]);
  return after;
}
