import {
  type Creation,
  type Edit,
  mergeEdit,
  Refusal,
  type Service,
  type ServiceInput,
  serviceInput,
} from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import { ServiceEntity, type ServiceRow } from '../../database/entities/services.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { adminWrite } from '../admin/admin.service';
import { findSite } from '../sites/sites.service';
import { findTariff } from '../tariffs/tariffs.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';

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

export const createService = (
  context: Context,
  user: Requester,
  { requestId, ...input }: Creation<ServiceInput>,
) =>
  adminWrite(context, user, { subject: 'service', verb: 'create' }, async (manager) => {
    const id = newRecordId(user, requestId);
    if (!(await manager.existsBy(ServiceEntity, { id }))) {
      await findSite(manager, user.orgId, input.siteId);
      await findTariff(manager, user.orgId, input.tariffId);
      await manager.insert(ServiceEntity, { id, ...input });
    }
    return serviceRecord(await findService(manager, user, id));
  });

export const updateService = (
  context: Context,
  user: Requester,
  id: string,
  edit: Edit<Partial<ServiceInput>>,
) =>
  adminWrite(context, user, { subject: 'service', verb: 'update' }, async (manager) => {
    const service = await findService(manager, user, id);
    const changes = mergeEdit(serviceInput, service, edit);
    if (changes.siteId && changes.siteId !== service.siteId) {
      await findSite(manager, user.orgId, changes.siteId);
      const hasClaims = await manager.existsBy(VehicleEntity, { siteId: service.siteId, serviceId: id });
      if (hasClaims) throw new Refusal('site_fixed');
    }
    if (changes.tariffId) await findTariff(manager, user.orgId, changes.tariffId);
    return serviceRecord(await manager.save(ServiceEntity, { ...service, ...changes }));
  });

export const archiveService = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'service', verb: 'delete' }, async (manager) => {
    const { siteId } = await findService(manager, user, id);
    await requireNoOpenVehicle(manager, 'service', { siteId, serviceId: id });
    await manager.update(ServiceEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
