import { type CashUp, cashUpEntry, judgeCount, Refusal } from '@keystand/shared';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import { findCashUp, findCashUps, findCountedRows, type NamedCashUp } from './cash-ups.repository';

const PAGE_SIZE = 30;

/** A drawer, and every cash-up of it, is for its holder and the managers alone. */
export function requireDrawer(user: Requester, { siteId, userId }: Pick<CashUp, 'siteId' | 'userId'>) {
  requireSite(user, siteId);
  if (user.role !== 'manager' && user.id !== userId) throw new Refusal('forbidden');
}

const judged = (cashUp: NamedCashUp): CashUp => ({ ...cashUp, ...judgeCount(cashUp) });

export async function readCashUp(context: Context, user: Requester, id: string) {
  const cashUp = await findCashUp(context.db.manager, id);
  if (!cashUp) throw new Refusal('not_found');
  requireDrawer(user, cashUp);
  return judged(cashUp);
}

export async function listCashUps(context: Context, user: Requester, siteId: string, cursor?: string) {
  requireSite(user, siteId);
  const whose = user.role === 'manager' ? { siteId } : { siteId, userId: user.id };
  const rows = await findCashUps(context.db.manager, whose, cursor, PAGE_SIZE + 1);
  return toPage(rows.map(judged), PAGE_SIZE, ({ closedAt }) => closedAt);
}

export async function listEntries({ db }: Context, cashUp: CashUp, cursor?: string) {
  const rows = await findCountedRows(db.manager, cashUp.id, cursor, PAGE_SIZE + 1);
  const entries = rows
    .map((row) => ({
      ...cashUpEntry(row, cashUp.previousClosedAt),
      token: row.vehicle?.token ?? null,
      plate: row.vehicle?.plate ?? null,
      passId: row.passId,
    }))
    .sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
  return toPage(entries, PAGE_SIZE, ({ at }) => at);
}
