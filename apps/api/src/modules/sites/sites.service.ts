import { Refusal, type Site, type SiteInput, type SiteWithServices } from '@keystand/shared';
import { ArrayContains, type EntityManager, In, IsNull } from 'typeorm';
import type { Requester } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { changeSetup, requireNoOpenVehicle } from '../organisations/change-setup';
import { ServiceEntity } from '../services/services.entity';
import { UserEntity } from '../users/users.entity';
import { SiteEntity, type SiteRow } from './sites.entity';

const siteRecord = ({ archivedAt, ...site }: SiteRow): Site => site;

/** A claim can land in the very moment that its site or service is deleted. That car must stay in reach. */
const isListed = (table: 'site' | 'service') =>
  `(${table}."archivedAt" IS NULL OR EXISTS (
    SELECT FROM vehicles WHERE "siteId" = site.id AND "${table}Id" = ${table}.id AND state <> 'handed_over'))`;

const SITES = `
  SELECT id, "orgId", name, zones, timezone, active, payee, ARRAY(
    SELECT to_jsonb(service) - 'archivedAt' || jsonb_build_object('tariff', to_jsonb(tariff) - 'archivedAt' - 'orgId')
    FROM services service JOIN tariffs tariff ON tariff.id = service."tariffId"
    WHERE service."siteId" = site.id AND ${isListed('service')} ORDER BY service.name) AS services
  FROM sites site WHERE id = ANY($1) AND ${isListed('site')} ORDER BY name`;

export const listSites = ({ db }: Context, user: Requester) =>
  db.query<SiteWithServices[]>(SITES, [user.role === 'manager' ? user.orgSiteIds : user.siteIds]);

export async function findSite(manager: EntityManager, orgId: string, id: string) {
  const site = await manager.findOneBy(SiteEntity, { id, orgId, archivedAt: IsNull() });
  if (!site) throw new Refusal('not_found');
  return site;
}

export const createSite = (context: Context, { orgId }: Requester, input: SiteInput) =>
  changeSetup(context, orgId, ['sites'], async (manager) =>
    siteRecord(await manager.save(SiteEntity, { orgId, active: true, ...input })),
  );

export const updateSite = (context: Context, { orgId }: Requester, id: string, changes: Partial<SiteInput>) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    const before = await findSite(manager, orgId, id);
    const after = { ...before, ...changes };
    const droppedZones = before.zones.filter((zone) => !after.zones.includes(zone));
    await requireNoOpenVehicle(manager, { siteId: id, location: In(droppedZones) });
    await manager.save(SiteEntity, { id, ...changes });
    return siteRecord(after);
  });

/** The row stays for History and the reports. Its services go with it, and its staff lose it at once. */
export const archiveSite = (context: Context, { orgId }: Requester, id: string) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    await findSite(manager, orgId, id);
    await requireNoOpenVehicle(manager, { siteId: id });
    const archivedAt = context.clock.now();
    await manager.update(SiteEntity, id, { archivedAt, active: false });
    await manager.update(ServiceEntity, { siteId: id, archivedAt: IsNull() }, { archivedAt });
    for (const member of await manager.findBy(UserEntity, { orgId, siteIds: ArrayContains([id]) })) {
      await manager.update(UserEntity, member.id, { siteIds: member.siteIds.filter((kept) => kept !== id) });
      await publish(manager, { kind: 'access', orgId, userId: member.id });
    }
    return null;
  });
