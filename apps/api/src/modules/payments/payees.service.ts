import { type Payee, Refusal } from '@keystand/shared';
import { IsNull } from 'typeorm';
import type { Requester } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { SiteEntity } from '../sites/sites.entity';

export const payeeOf = async ({ db }: Context, siteId: string) =>
  (await db.manager.findOneByOrFail(SiteEntity, { id: siteId })).payee;

export function savePayee({ db }: Context, { orgId }: Requester, siteId: string, payee: Payee | null) {
  return db.transaction(async (manager) => {
    const { affected } = await manager.update(
      SiteEntity,
      { id: siteId, orgId, archivedAt: IsNull() },
      { payee },
    );
    if (!affected) throw new Refusal('not_found');
    await publish(manager, { kind: 'changed', orgId, topic: 'sites' });
  });
}
