import { randomUUID } from 'node:crypto';
import {
  type Creation,
  dayInZone,
  Refusal,
  type RemittanceInput,
  sumBy,
  type Translate,
} from '@keystand/shared';
import { type EntityManager, In } from 'typeorm';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { StatementEntity } from '../../database/entities/statements.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { findRemittances, insertRemittance } from './remittances.repository';
import { momentOf } from './statements.repository';
import { findBillingSite } from './statements.service';

/** Changes to one statement's payments take turns. */
async function lockStatement(manager: EntityManager, user: Requester, id: string) {
  const statement = await manager.findOne(StatementEntity, {
    where: { id, siteId: In(user.orgSiteIds) },
    lock: { mode: 'for_no_key_update' },
  });
  if (!statement) throw new Refusal('not_found');
  return { statement, payments: await findRemittances(manager, id) };
}

export const recordPayment = (
  { db, clock }: Context,
  user: Requester,
  statementId: string,
  { requestId, paidOn, paidBeforeMinor, ...input }: Creation<RemittanceInput>,
  t: Translate,
) =>
  db.transaction(async (manager) => {
    const { statement, payments } = await lockStatement(manager, user, statementId);
    const id = newRecordId(user, requestId);
    const earlier = payments.find((payment) => payment.id === id);
    if (earlier?.amountMinor === input.amountMinor && earlier.method === input.method) return earlier;
    const paidMinor = sumBy(payments, ({ amountMinor }) => amountMinor);
    if ((paidBeforeMinor ?? paidMinor) !== paidMinor) throw new Refusal('paid_meanwhile', { paidMinor });
    if (await manager.existsBy(PaymentEntity, { id })) throw new Refusal('key_reused');

    const now = clock.now();
    const { timezone } = await findBillingSite(manager, statement.siteId);
    const today = dayInZone(now, timezone);
    const day = paidOn ?? today;
    if (day > today) throw new Refusal('invalid', { paidOn: t('statements.pay.future') });
    const paidAt = day === today ? now : await momentOf(manager, `${day} 12:00`, timezone);
    const entry = { ...input, id, paidAt, reverses: null, approvedBy: user.id, recordedAt: now };
    return insertRemittance(manager, statement, entry);
  });

/** The reversal counts on its own day. A repeat gets the first. */
export const reversePayment = (
  { db, clock }: Context,
  user: Requester,
  { id, paymentId }: { id: string; paymentId: string },
  note: string,
) =>
  db.transaction(async (manager) => {
    const { statement, payments } = await lockStatement(manager, user, id);
    const wrong = payments.find((payment) => payment.id === paymentId && !payment.reverses);
    if (!wrong) throw new Refusal('not_found');
    const now = clock.now();
    return (
      payments.find(({ reverses }) => reverses === paymentId) ??
      insertRemittance(manager, statement, {
        id: randomUUID(),
        method: wrong.method,
        amountMinor: -wrong.amountMinor,
        note,
        reverses: paymentId,
        approvedBy: user.id,
        paidAt: now,
        recordedAt: now,
      })
    );
  });
