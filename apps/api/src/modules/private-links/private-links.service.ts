import { endpointPath, guestEndpoints, type PrivateLinkKind, receptionEndpoints } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PrivateLinkEntity } from '../../database/entities/private-links.entity';
import { type Requester, requireAnySite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { adminWrite } from '../admin/admin.service';
import { readEmployee } from '../employees/employees.service';
import { findSite } from '../sites/sites.service';
import { findTenant } from '../tenants/tenants.service';

const kinds = {
  employeeLink: { column: 'employeeId', findOwner: readEmployee, page: guestEndpoints.standing },
  lobbyLink: { column: 'siteId', findOwner: findSite, page: guestEndpoints.lobby },
  tenantLink: { column: 'tenantId', findOwner: findTenant, page: receptionEndpoints.show },
};

interface Owner {
  kind: PrivateLinkKind;
  id: string;
}

/** What picks out an owner's link, once the owner is found in the user's organisation. */
async function whereOwned(manager: EntityManager, user: Requester, { kind, id }: Owner) {
  requireAnySite(user);
  await kinds[kind].findOwner(manager, user.orgId, id);
  return { [kinds[kind].column]: id };
}

const describe = ({ settings }: Context, { kind }: Owner, secret: string) => ({
  secret,
  url: settings.PUBLIC_URL + endpointPath(kinds[kind].page, { secret }),
});

export async function readLink(context: Context, user: Requester, owner: Owner) {
  const { manager } = context.db;
  const link = await manager.findOneBy(PrivateLinkEntity, await whereOwned(manager, user, owner));
  return link && describe(context, owner, link.secret);
}

/** Only the link that is named is replaced, so neither a repeat nor a colleague ends one that was just handed out. */
export const issueLink = (context: Context, user: Requester, owner: Owner, replaces?: string) =>
  adminWrite(
    context,
    user,
    { subject: owner.kind, verb: replaces ? 'update' : 'create' },
    async (manager) => {
      const where = await whereOwned(manager, user, owner);
      const link = await manager.findOneBy(PrivateLinkEntity, where);
      if (link && link.secret !== replaces) return describe(context, owner, link.secret);
      const secret = newLinkSecret();
      if (link) await manager.update(PrivateLinkEntity, where, { secret });
      else await manager.insert(PrivateLinkEntity, { ...where, secret });
      return describe(context, owner, secret);
    },
  );

export const endLink = (context: Context, user: Requester, owner: Owner) =>
  adminWrite(context, user, { subject: owner.kind, verb: 'delete' }, async (manager) => {
    await manager.delete(PrivateLinkEntity, await whereOwned(manager, user, owner));
    return null;
  });
