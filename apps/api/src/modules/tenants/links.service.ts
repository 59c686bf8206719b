import { Refusal } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { TenantEntity } from '../../database/entities/tenants.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { findTenant } from './tenants.service';

const linkOf = ({ settings }: Context, secret?: string | null) => ({
  url: secret ? `${settings.PUBLIC_URL}/r/${secret}` : null,
});

export async function readLink(context: Context, { orgId }: Requester, id: string) {
  const tenant = await context.db.manager.findOne(TenantEntity, {
    select: { id: true, linkSecret: true },
    where: { id, orgId, archivedAt: IsNull() },
  });
  if (!tenant) throw new Refusal('not_found');
  return linkOf(context, tenant.linkSecret);
}

/** Whatever link the reception had stops working. */
export const setLink = (context: Context, user: Requester, id: string, linkSecret: string | null) =>
  adminWrite(
    context,
    user,
    { subject: 'tenantLink', verb: linkSecret ? 'update' : 'delete' },
    async (manager) => {
      await findTenant(manager, user.orgId, id);
      await manager.update(TenantEntity, id, { linkSecret });
      return linkOf(context, linkSecret);
    },
  );
