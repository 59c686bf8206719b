import {
  type Edit,
  isSameValue,
  mergeEdit,
  parseInput,
  type Payee,
  type PayeeChanges,
  payeeChanges,
  payeeIn,
  payeeSchema,
  type Proof,
  Refusal,
  tidyPixKey,
  type Translate,
  usablePayee,
} from '@keystand/shared';
import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { ActivityEntity } from '../../database/entities/activity.entity';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { SiteEntity, type SiteRow } from '../../database/entities/sites.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { requireOwnProof } from '../users/proof.service';
import { findSite } from './sites.service';

/** A payee that was removed counts, and so does a deleted site's: deleting and adding again is a replacement too. */
async function hasHadPayee(manager: EntityManager, site: SiteRow) {
  const sites = [
    site,
    ...(await manager.findBy(SiteEntity, { orgId: site.orgId, archivedAt: Not(IsNull()) })),
  ];
  if (sites.some(({ payee }) => payee)) return true;
  return manager.existsBy(ActivityEntity, { subject: 'payee', recordId: In(sites.map(({ id }) => id)) });
}

/** A site's first payee needs no proof, nor does a save that changes nothing, so a lost reply can be repeated. */
async function savePayee(
  context: Context,
  user: Requester,
  { siteId, proof, t }: { siteId: string; proof: Proof; t: Translate },
  typed: (before: Partial<Payee>) => object,
) {
  async function decide(manager: EntityManager) {
    const { currency } = await manager.findOneByOrFail(OrganisationEntity, { id: user.orgId });
    const site = await findSite(manager, user.orgId, siteId);
    const input = typed(usablePayee(site.payee, currency) ?? {});
    const payee = payeeSchema.parse(parseInput(payeeIn(currency, site.payee), input, t));
    return { payee, replaces: !isSameValue(payee, site.payee) && (await hasHadPayee(manager, site)) };
  }

  const { replaces: isProven } = await decide(context.db.manager);
  if (isProven) await requireOwnProof(context, user, proof);
  return adminWrite(context, user, { subject: 'payee', verb: 'update' }, async (manager) => {
    const { payee, replaces } = await decide(manager);
    if (replaces && !isProven) throw new Refusal('proof_required');
    await manager.update(SiteEntity, siteId, { payee });
    return payee;
  });
}

export const setPayee = (
  context: Context,
  user: Requester,
  siteId: string,
  input: Payee & Proof,
  t: Translate,
) => savePayee(context, user, { siteId, proof: input, t }, () => input);

export const updatePayee = (
  context: Context,
  user: Requester,
  siteId: string,
  { currentPin, currentCode, ...edit }: Edit<PayeeChanges> & Proof,
  t: Translate,
) =>
  savePayee(context, user, { siteId, proof: { currentPin, currentCode }, t }, (before) => {
    // A key is compared as it would be stored, so that a repeat does not clash with itself, and checked as it was typed.
    const { key } = edit;
    const changes = mergeEdit(payeeChanges, before, { ...edit, ...(key && { key: tidyPixKey(key) }) });
    return { ...before, ...changes, ...(key && { key }) };
  });

export const removePayee = (context: Context, user: Requester, siteId: string) =>
  adminWrite(context, user, { subject: 'payee', verb: 'delete' }, async (manager) => {
    await findSite(manager, user.orgId, siteId);
    await manager.update(SiteEntity, siteId, { payee: null });
    return null;
  });
