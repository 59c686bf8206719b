import { randomUUID } from 'node:crypto';
import {
  addMs,
  MINUTE_MS,
  newMovement,
  type ReversalInput,
  type PayoutInput,
  Refusal,
  reversalOf,
} from '@keystand/shared';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { withApproval } from '../approvals/approvals.service';
import { refuseCodeId } from './payments.service';
import { findPayouts, insertPayout } from './payouts.repository';

/** A mistake often shows only at the cash-up, so a counted payout stays listed for a while. */
const LISTED_MS = 7 * 24 * 60 * MINUTE_MS;

async function approveAndInsert(
  context: Context,
  user: Requester,
  input: ReversalInput,
  draft: Parameters<typeof newMovement>[1],
) {
  const approvedBy = await withApproval(context, user, input, (approver) => approver);
  const stamp = { byUserId: user.id, at: context.clock.now() };
  await insertPayout(context.db.manager, newMovement(stamp, { ...draft, note: input.note, approvedBy }));
}

/** Takes cash out of the user's own drawer. */
export async function recordPayout(context: Context, user: Requester, input: PayoutInput) {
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
  await refuseCodeId(context, id);

  if (!(await manager.existsBy(PaymentEntity, { id }))) await approveAndInsert(context, user, input, payout);
  const stored = await manager.findOneBy(PaymentEntity, { ...payout, note });
  if (!stored) throw new Refusal('key_reused');
  return stored;
}

export async function listPayouts({ db, clock }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const rows = await findPayouts(db.manager, { siteId, takenBy: user.id }, addMs(clock.now(), -LISTED_MS));
  return rows.map(({ cashUpId, ...payout }) => ({ ...payout, counted: cashUpId !== null }));
}

export async function reversePayout(context: Context, user: Requester, id: string, input: ReversalInput) {
  const { manager } = context.db;
  const wrong = await manager.findOneBy(PaymentEntity, { id, kind: 'payout' });
  if (!wrong || wrong.reverses) throw new Refusal('not_found');
  requireSite(user, wrong.siteId);
  await approveAndInsert(context, user, input, {
    ...reversalOf(wrong),
    id: randomUUID(),
    siteId: wrong.siteId,
  });
  return manager.findOneByOrFail(PaymentEntity, { reverses: id });
}
