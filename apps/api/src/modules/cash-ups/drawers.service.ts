import { type CashUpInput, Refusal } from '@keystand/shared';
import { CashUpEntity } from '../../database/entities/cash-ups.entity';
import { UserEntity } from '../../database/entities/users.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { readCashUp, requireDrawer } from './cash-ups.service';
import { findOpenDrawers, storeCashUp } from './drawers.repository';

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
  if (cashUp.siteId !== siteId || cashUp.userId !== userId) throw new Refusal('key_reused');
  return cashUp;
}

export function listOpenDrawers({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return findOpenDrawers(db.manager, siteId, user.id);
}
