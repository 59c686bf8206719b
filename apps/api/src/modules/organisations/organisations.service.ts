import {
  type Edit,
  mergeEdit,
  type OrganisationInput,
  organisationInput,
  Refusal,
  type UserInput,
} from '@keystand/shared';
import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { TaxDocumentEntity } from '../../database/entities/tax-documents.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { insertUser } from '../users/users.service';
import { keepPricesAsTyped } from './stored-prices';

export const currencyOf = async ({ db }: Context, orgId: string) =>
  (await db.manager.findOneByOrFail(OrganisationEntity, { id: orgId })).currency;

export const createOrganisation = (
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  input: OrganisationInput,
  firstManager: Pick<UserInput, 'name' | 'email'>,
) =>
  db.transaction(async (manager) => {
    const organisation = await manager.save(OrganisationEntity, { ...input, createdAt: clock.now() });
    await insertUser(manager, organisation.id, { ...firstManager, phone: null, role: 'manager' });
    return organisation;
  });

/** Open and finished stays are asked for apart, since each kind has its own index. A pass's lines and any document count too. */
async function hasClaims(manager: EntityManager, siteIds: string[]) {
  const exists = (handedOverAt: ReturnType<typeof IsNull>) =>
    manager.existsBy(VehicleEntity, { siteId: In(siteIds), handedOverAt });
  return (
    (await exists(IsNull())) ||
    (await exists(Not(IsNull()))) ||
    (await manager.existsBy(BillLineEntity, { siteId: In(siteIds) })) ||
    manager.existsBy(TaxDocumentEntity, { siteId: In(siteIds) })
  );
}

export const updateOrganisation = (
  context: Context,
  user: Requester,
  edit: Edit<Partial<OrganisationInput>>,
) =>
  adminWrite(context, user, { subject: 'organisation', verb: 'update' }, async (manager) => {
    const organisation = await manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
    const changes = mergeEdit(organisationInput, organisation, edit);
    if (changes.currency && changes.currency !== organisation.currency) {
      if (await hasClaims(manager, user.orgSiteIds)) throw new Refusal('currency_fixed');
      // A payee was chosen for the old currency, and would be wrong for the new one.
      await manager.update(SiteEntity, { orgId: user.orgId }, { payee: null });
      await keepPricesAsTyped(manager, user.orgId, organisation.currency, changes.currency);
    }
    return manager.save(OrganisationEntity, { ...organisation, ...changes });
  });
