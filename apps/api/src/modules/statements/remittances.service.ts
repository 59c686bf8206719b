import { randomUUID } from 'node:crypto';
import {
  type Creation,
  dayInZone,
  Refusal,
  type Remittance,
  type RemittanceInput,
  sumBy,
  type Translate,
} from '@keystand/shared';
import { type EntityManager, In } from 'typeorm';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { StatementEntity, type StatementRow } from '../../database/entities/statements.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { logActivity } from '../activity/activity.service';
import { findRemittances, insertRemittance } from './remittances.repository';
import { momentOf } from './statements.repository';
import { creditOn, findBillingSite } from './statements.service';

/** Changes to one statement's payments take turns. */
async function lockStatement(manager: EntityManager, user: Requester, id: string) {
  const statement = await manager.findOne(StatementEntity, {
    where: { id, siteId: In(user.orgSiteIds) },
    lock: { mode: 'for_no_key_update' },
  });
  if (!statement) throw new Refusal('not_found');
  return { statement, payments: await findRemittances(manager, id) };
}

/** Stores the row with its entry in Activity, which leaves the note out. */
async function enter(
  context: Context,
  user: Requester,
  manager: EntityManager,
  statement: StatementRow,
  entry: Omit<Remittance, 'enteredByName'>,
) {
  const { tenantId: recordId, siteId, month } = statement;
  const after = { siteId, month, amountMinor: entry.amountMinor, method: entry.method };
  const subject = entry.reverses ? 'tenantReversal' : 'tenantPayment';
  await logActivity(context, user, { subject, verb: 'create', recordId, before: null, after }, manager);
  return insertRemittance(manager, statement, {
    ...entry,
    approvedBy: user.id,
    recordedAt: context.clock.now(),
  });
}

export const recordPayment = (
  context: Context,
  user: Requester,
  statementId: string,
  { requestId, paidOn, paidBeforeMinor, payBack, ...input }: Creation<RemittanceInput>,
  t: Translate,
) =>
  context.db.transaction(async (manager) => {
    const { statement, payments } = await lockStatement(manager, user, statementId);
    const id = newRecordId(user, requestId);
    const amountMinor = payBack ? -input.amountMinor : input.amountMinor;
    const earlier = payments.find((payment) => payment.id === id);
    if (earlier?.amountMinor === amountMinor && earlier.method === input.method) return earlier;
    const paidMinor = sumBy(payments, (payment) => payment.amountMinor);
    if ((paidBeforeMinor ?? paidMinor) !== paidMinor) throw new Refusal('paid_meanwhile', { paidMinor });
    if (await manager.existsBy(PaymentEntity, { id })) throw new Refusal('key_reused');
    if (payBack && input.amountMinor > (await creditOn(manager, user.orgId, statement)))
      throw new Refusal('invalid', { amountMinor: t('statements.payBack.tooMuch') });

    const now = context.clock.now();
    const { timezone } = await findBillingSite(manager, statement.siteId);
    const today = dayInZone(now, timezone);
    const day = paidOn ?? today;
    if (day > today) throw new Refusal('invalid', { paidOn: t('statements.pay.future') });
    const paidAt = day === today ? now : await momentOf(manager, `${day} 12:00`, timezone);
    return enter(context, user, manager, statement, { ...input, id, amountMinor, paidAt, reverses: null });
  });

/** The reversal counts on its own day. A repeat gets the first. */
export const reversePayment = (
  context: Context,
  user: Requester,
  { id, paymentId }: { id: string; paymentId: string },
  note: string,
) =>
  context.db.transaction(async (manager) => {
    const { statement, payments } = await lockStatement(manager, user, id);
    const wrong = payments.find((payment) => payment.id === paymentId && !payment.reverses);
    if (!wrong) throw new Refusal('not_found');
    return (
      payments.find(({ reverses }) => reverses === paymentId) ??
      enter(context, user, manager, statement, {
        id: randomUUID(),
        method: wrong.method,
        amountMinor: -wrong.amountMinor,
        note,
        reverses: paymentId,
        paidAt: context.clock.now(),
      })
    );
  });
