import { type Approval, Refusal } from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { IsNull, Not } from 'typeorm';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { rateLimit } from '../../shared/rate-limit';

const pinTries = rateLimit({ name: 'pin', tries: 5, minutes: 15, refusal: 'pin_locked' });

const findApprovers = ({ db }: Context, orgId: string) =>
  db.manager.find(UserEntity, {
    where: { orgId, role: 'manager', managerPinHash: Not(IsNull()), deletedAt: IsNull() },
    order: { name: 'ASC' },
  });

export const listApprovers = async (context: Context, orgId: string) =>
  (await findApprovers(context, orgId)).map(({ id, name }) => ({ id, name }));

/**
 * What `decide` gives, once a manager's PIN has passed. It runs first, so that a request which would be refused anyway
 * costs no try. A try is spent before the PIN is compared, so guesses sent all at once gain nothing.
 */
export async function withApproval<T>(
  context: Context,
  requester: Requester,
  { pin, approverId }: Approval,
  decide: (approvedBy: string) => T,
) {
  const approvers = await findApprovers(context, requester.orgId);
  const approver = approvers.find(({ id }) => !approverId || id === approverId);
  const decision = decide(approver?.id ?? '');
  if (!approverId && approvers.length > 1) throw new Refusal('approver_required');

  const triesLeft = await pinTries.spend(context, requester.id);
  if (approver?.managerPinHash && (await bcrypt.compare(pin, approver.managerPinHash))) {
    await pinTries.refund(context, requester.id);
    return decision;
  }
  if (triesLeft === 0) await pinTries.lock(context, requester.id);
  throw new Refusal('approval_refused');
}
