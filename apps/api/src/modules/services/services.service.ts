import { Refusal, type Service, type ServiceInput } from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { changeSetup, requireNoOpenVehicle } from '../organisations/change-setup';
import { findSite } from '../sites/sites.service';
import { findTariff } from '../tariffs/tariffs.service';
import { ServiceEntity, type ServiceRow } from './services.entity';

const serviceRecord = ({ archivedAt, ...service }: ServiceRow): Service => service;

async function findService(manager: EntityManager, { orgSiteIds }: Requester, id: string) {
  const service = await manager.findOneBy(ServiceEntity, {
    id,
    siteId: In(orgSiteIds),
    archivedAt: IsNull(),
  });
  if (!service) throw new Refusal('not_found');
  return service;
}

export const createService = (context: Context, { orgId }: Requester, input: ServiceInput) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    await findSite(manager, orgId, input.siteId);
    await findTariff(manager, orgId, input.tariffId);
    return serviceRecord(await manager.save(ServiceEntity, input));
  });

export const updateService = (
  context: Context,
  user: Requester,
  id: string,
  changes: Partial<Omit<ServiceInput, 'siteId'>>,
) =>
  changeSetup(context, user.orgId, ['sites'], async (manager) => {
    const service = await findService(manager, user, id);
    if (changes.tariffId) await findTariff(manager, user.orgId, changes.tariffId);
    return serviceRecord(await manager.save(ServiceEntity, { ...service, ...changes }));
  });

export const archiveService = (context: Context, user: Requester, id: string) =>
  changeSetup(context, user.orgId, ['sites'], async (manager) => {
    const { siteId } = await findService(manager, user, id);
    await requireNoOpenVehicle(manager, { siteId, serviceId: id });
    await manager.update(ServiceEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
