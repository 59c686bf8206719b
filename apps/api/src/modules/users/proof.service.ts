import { addMs, DAY_MS, type Language, msBetween, type Proof, Refusal } from '@keystand/shared';
import { JsonContains, MoreThan } from 'typeorm';
import { ActivityEntity } from '../../database/entities/activity.entity';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { withApproval } from '../approvals/approvals.service';
import { redeemCode, sendCode } from '../auth/codes.service';

const purposeOf = ({ id, email }: UserRow) => `proof ${id} ${email}`;

/** A former manager counts, or demoting someone for a minute would get round the proof. */
export const isGuarded = ({ role, demotedAt }: UserRow) => role === 'manager' || demotedAt !== null;

export async function sendProofCode(context: Context, owner: UserRow, language: Language) {
  if (!isGuarded(owner)) throw new Refusal('forbidden');
  await sendCode(context, purposeOf(owner), { to: owner.email, language, wording: 'proof' });
  return null;
}

/** Refuses unless the account's owner agrees. Wrong PINs count with the requester's wrong approvals. */
export async function requireProof(
  context: Context,
  requester: Requester,
  owner: UserRow,
  { currentPin, currentCode }: Proof,
) {
  if (currentCode) {
    if (!(await redeemCode(context, purposeOf(owner), currentCode))) throw new Refusal('wrong_proof');
    return;
  }
  if (!currentPin) throw new Refusal('proof_required');
  try {
    await withApproval(context, requester, { pin: currentPin, approverId: owner.id }, () => null);
  } catch (error) {
    throw error instanceof Refusal && error.code === 'approval_refused' ? new Refusal('wrong_proof') : error;
  }
}

/** Whoever finds a phone can set a first PIN, so that cannot move the address or the money until its owner has had a day to object. */
export async function requireFirmProof(context: Context, requester: Requester, owner: UserRow, proof: Proof) {
  const isPinNew = owner.unprovenPinAt && msBetween(owner.unprovenPinAt, context.clock.now()) < DAY_MS;
  if (isPinNew && proof.currentPin && !proof.currentCode) throw new Refusal('pin_too_new');
  await requireProof(context, requester, owner, proof);
}

const isNewManager = ({ db, clock }: Context, { id }: Requester) =>
  db.manager.existsBy(ActivityEntity, {
    recordId: id,
    after: JsonContains({ role: 'manager' }),
    at: MoreThan(addMs(clock.now(), -DAY_MS)),
  });

/** Whoever finds a phone can also appoint themselves, so a new manager waits while the others have a day to object. */
export async function requireOwnProof(context: Context, user: Requester, proof: Proof) {
  if (await isNewManager(context, user)) throw new Refusal('manager_too_new');
  const owner = await context.db.manager.findOneByOrFail(UserEntity, { id: user.id });
  await requireFirmProof(context, user, owner, proof);
}
