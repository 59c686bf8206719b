import {
  cashInDrawer,
  type CashUp,
  type CashUpInput,
  drawerTotals,
  judgeCount,
  type Ledger,
  MINUTE_MS,
  msBetween,
  type OpenDrawer,
  Refusal,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { CashUpEntity, type CashUpRow } from '../../database/entities/cash-ups.entity';
import { FlagEntity } from '../../database/entities/flags.entity';
import { UserEntity } from '../../database/entities/users.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { readCashUp, requireDrawer } from './cash-ups.service';
import {
  type Drawer,
  findCarriedFloat,
  findDrawerHolders,
  findLastCashUp,
  markCounted,
  readDrawer,
} from './drawers.repository';

const JUST_CLOSED_MS = 12 * 60 * MINUTE_MS;

type Count = CashUpInput & Pick<CashUp, 'userId' | 'closedBy' | 'closedAt'>;

const alreadyClosed = ({ id }: { id: string }) => new Refusal('already_closed', { cashUpId: id });

/** The counter missed the last cash-up, or has counted its cash again before any more was taken. */
function isRecount(count: Count, previous: CashUpRow, { movements }: Ledger) {
  if (count.previousId !== undefined && count.previousId !== previous.id) return true;
  const isJustClosed = msBetween(previous.closedAt, count.closedAt) < JUST_CLOSED_MS;
  const holdsItsCash = cashInDrawer(previous) > 0 && count.countedMinor > count.floatMinor;
  return isJustClosed && movements.length === 0 && holdsItsCash;
}

/**
 * Puts all that a drawer held at `closedAt` into a new cash-up, and flags a count or a float that differs. The totals
 * are those of the very rows that it marks, so a payment that commits meanwhile waits for the next cash-up.
 */
export async function storeCashUp(manager: EntityManager, count: Count) {
  const { previousId, terminalMinor = null, ...fields } = count;
  const previous = await findLastCashUp(manager, count);
  const drawer = await readDrawer(manager, count, count.closedAt);
  if (previous && isRecount(count, previous, drawer)) throw alreadyClosed(previous);

  const previousClosedAt = previous?.closedAt ?? null;
  const cashUp = {
    ...fields,
    terminalMinor,
    previousClosedAt,
    ...(await findCarriedFloat(manager, count)),
    ...drawerTotals(drawer, previousClosedAt),
  };
  await manager.insert(CashUpEntity, cashUp);
  await markCounted(manager, count.id, drawer);

  const comparisons = [
    {
      kind: 'drawer_difference',
      amountMinor: count.countedMinor,
      expectedMinor: judgeCount(cashUp).expectedMinor,
    },
    { kind: 'terminal_difference', amountMinor: terminalMinor, expectedMinor: cashUp.expectedCardMinor },
    { kind: 'float_changed', amountMinor: count.floatMinor, expectedMinor: cashUp.carriedFloatMinor },
  ] as const;
  for (const flag of comparisons) {
    if (flag.amountMinor === null || flag.expectedMinor === null || flag.amountMinor === flag.expectedMinor)
      continue;
    await manager.insert(FlagEntity, {
      ...flag,
      siteId: count.siteId,
      cashUpId: count.id,
      byUserId: count.userId,
      at: count.closedAt,
    });
  }
}

function requireSameCount(closed: CashUpRow, { terminalMinor = null, ...count }: CashUpInput & Drawer) {
  if (closed.siteId !== count.siteId || closed.userId !== count.userId) throw new Refusal('key_reused');
  const isSame =
    closed.floatMinor === count.floatMinor &&
    closed.countedMinor === count.countedMinor &&
    closed.terminalMinor === terminalMinor;
  if (!isSame) throw alreadyClosed(closed);
}

export async function closeDrawer(context: Context, user: Requester, input: CashUpInput) {
  const { id, siteId, userId = user.id } = input;
  requireDrawer(user, { siteId, userId });
  await context.db.transaction(async (manager) => {
    // Closes of one person's drawers take turns. This lock lets their payments go on meanwhile.
    const holder = await manager.findOne(UserEntity, {
      select: { id: true },
      where: { id: userId, orgId: user.orgId },
      lock: { mode: 'for_no_key_update' },
    });
    if (!holder) throw new Refusal('not_found');
    if (await manager.existsBy(CashUpEntity, { id })) return;
    await storeCashUp(manager, { ...input, userId, closedBy: user.id, closedAt: context.clock.now() });
  });
  const cashUp = await readCashUp(context, user, id);
  requireSameCount(cashUp, { ...input, userId });
  return cashUp;
}

export function readCarriedFloat({ db }: Context, user: Requester, drawer: Drawer) {
  requireDrawer(user, drawer);
  return findCarriedFloat(db.manager, drawer);
}

export async function listOpenDrawers({ db: { manager }, clock }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const drawers: OpenDrawer[] = [];
  for (const holder of await findDrawerHolders(manager, siteId)) {
    const drawer = { siteId, userId: holder.userId };
    const held = holder.userId === user.id ? null : await readDrawer(manager, drawer, clock.now());
    const previous = await findLastCashUp(manager, drawer);
    drawers.push({
      ...holder,
      previousId: previous?.id ?? null,
      cashMinor: held && cashInDrawer(drawerTotals(held, null)),
    });
  }
  return drawers;
}
