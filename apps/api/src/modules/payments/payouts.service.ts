import { type Movement, newMovement, type PayoutInput, Refusal } from '@keystand/shared';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { withApproval } from '../approvals/approvals.service';

/** Takes cash out of the user's own drawer. */
export async function recordPayout(context: Context, user: Requester, input: PayoutInput): Promise<Movement> {
  const { manager } = context.db;
  const { id, siteId, note } = input;
  const payout = {
    id,
    siteId,
    kind: 'payout',
    method: 'cash',
    amountMinor: -input.amountMinor,
    takenBy: user.id,
  } as const;
  requireSite(user, siteId);

  if (!(await manager.existsBy(PaymentEntity, { id }))) {
    const approvedBy = await withApproval(context, user, input, (approver) => approver);
    const at = context.clock.now();
    const row = {
      ...newMovement({ byUserId: user.id, at }, { ...payout, note, approvedBy }),
      recordedAt: at,
    };
    await manager.createQueryBuilder().insert().into(PaymentEntity).values(row).orIgnore().execute();
  }
  const stored = await manager.findOneBy(PaymentEntity, payout);
  if (!stored) throw new Refusal('key_reused');
  return stored;
}
