import type { Payee } from '@keystand/shared';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { findSite } from '../sites/sites.service';

export const payeeOf = async ({ db }: Context, siteId: string) =>
  (await db.manager.findOneByOrFail(SiteEntity, { id: siteId })).payee;

export const savePayee = (context: Context, user: Requester, siteId: string, payee: Payee | null) =>
  adminWrite(context, user, { subject: 'payee', verb: payee ? 'update' : 'delete' }, async (manager) => {
    await findSite(manager, user.orgId, siteId);
    await manager.update(SiteEntity, siteId, { payee });
  });
