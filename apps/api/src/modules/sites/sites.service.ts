import {
  type Creation,
  type Edit,
  hasTaxDetails,
  mergeEdit,
  Refusal,
  type Site,
  type SiteInput,
  siteInput,
} from '@keystand/shared';
import { ArrayContains, type EntityManager, In, IsNull } from 'typeorm';
import { ServiceEntity } from '../../database/entities/services.entity';
import { SiteEntity, type SiteRow } from '../../database/entities/sites.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { adminWrite } from '../admin/admin.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';
import { findDeletedSites, findSitesWithServices, hasRecords } from './sites.repository';

const siteRecord = ({ archivedAt, ...site }: SiteRow): Site => site;

/** With `withPast`, a manager also learns which sites have only their records left. */
export async function listSites({ db: { manager } }: Context, user: Requester, withPast: boolean) {
  const isManager = user.role === 'manager';
  const sites = await findSitesWithServices(manager, isManager ? user.orgSiteIds : user.siteIds);
  if (user.role === 'driver') return sites.map(({ tenants, ...site }) => site);
  if (!isManager || !withPast) return sites;
  for (const site of sites) {
    if (site.services.length === 0 && (await hasRecords(manager, site.id))) site.past = 'no_services';
  }
  for (const site of await findDeletedSites(manager, user.orgSiteIds)) {
    if (await hasRecords(manager, site.id)) sites.push({ ...site, past: 'deleted' });
  }
  return sites;
}

export async function findSite(manager: EntityManager, orgId: string, id: string) {
  const site = await manager.findOneBy(SiteEntity, { id, orgId, archivedAt: IsNull() });
  if (!site) throw new Refusal('not_found');
  return site;
}

function requireKnownZones(zones: string[], capacities: SiteInput['capacities']) {
  if (capacities?.some(({ zone }) => !zones.includes(zone))) throw new Refusal('unknown_zone');
}

/** A capacity goes with its zone, unless a new name was typed over that zone's and no other zone moved. */
function carryCapacities({ zones: before, capacities = [] }: Site, zones: string[]) {
  const isInPlace =
    zones.length >= before.length &&
    before.every((zone, row) => zones[row] === zone || !zones.includes(zone));
  return capacities.flatMap(({ zone, spaces }) => {
    const name = isInPlace ? zones[before.indexOf(zone)] : zones.find((kept) => kept === zone);
    return name ? { zone: name, spaces } : [];
  });
}

export const createSite = (context: Context, user: Requester, { requestId, ...input }: Creation<SiteInput>) =>
  adminWrite(context, user, { subject: 'site', verb: 'create' }, async (manager) => {
    requireKnownZones(input.zones, input.capacities);
    const id = newRecordId(user, requestId);
    if (!(await manager.existsBy(SiteEntity, { id }))) {
      await manager.insert(SiteEntity, { id, orgId: user.orgId, active: true, ...input });
    }
    return siteRecord(await findSite(manager, user.orgId, id));
  });

export const updateSite = (context: Context, user: Requester, id: string, edit: Edit<Partial<SiteInput>>) =>
  adminWrite(context, user, { subject: 'site', verb: 'update' }, async (manager) => {
    const before = await findSite(manager, user.orgId, id);
    const changes = mergeEdit(siteInput, before, edit);
    const after = { ...before, ...changes };
    const droppedZones = before.zones.filter((zone) => !after.zones.includes(zone));
    await requireNoOpenVehicle(manager, 'zone', { siteId: id, location: In(droppedZones) });
    requireKnownZones(after.zones, changes.capacities);
    const capacities = changes.capacities ?? carryCapacities(before, after.zones);
    await manager.save(SiteEntity, {
      id,
      ...changes,
      capacities,
      ...(hasTaxDetails(before) && { hadTaxDetails: true }),
    });
    return siteRecord({ ...after, capacities });
  });

/** The row stays for History and the reports. Its services go with it, and its staff lose it at once. */
export const archiveSite = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'site', verb: 'delete' }, async (manager) => {
    await findSite(manager, user.orgId, id);
    await requireNoOpenVehicle(manager, 'site', { siteId: id });
    const archivedAt = context.clock.now();
    await manager.update(SiteEntity, id, { archivedAt, active: false });
    await manager.update(ServiceEntity, { siteId: id, archivedAt: IsNull() }, { archivedAt });
    for (const member of await manager.findBy(UserEntity, {
      orgId: user.orgId,
      siteIds: ArrayContains([id]),
    })) {
      await manager.update(UserEntity, member.id, { siteIds: member.siteIds.filter((kept) => kept !== id) });
      await publish(manager, { kind: 'access', orgId: user.orgId, userId: member.id });
    }
    return null;
  });
