import {
  type Edit,
  mergeEdit,
  parseInput,
  type PayeeChanges,
  payeeChanges,
  payeeIn,
  type Translate,
  usablePayee,
} from '@keystand/shared';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { findSite } from './sites.service';

export const updatePayee = (
  context: Context,
  user: Requester,
  siteId: string,
  edit: Edit<PayeeChanges>,
  t: Translate,
) =>
  adminWrite(context, user, { subject: 'payee', verb: 'update' }, async (manager) => {
    const { currency } = await manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
    const before = usablePayee((await findSite(manager, user.orgId, siteId)).payee, currency) ?? {};
    const payee = parseInput(payeeIn(currency), { ...before, ...mergeEdit(payeeChanges, before, edit) }, t);
    await manager.update(SiteEntity, siteId, { payee });
    return payee;
  });
