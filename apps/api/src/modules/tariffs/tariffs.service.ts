import {
  type Creation,
  type Edit,
  mergeEdit,
  Refusal,
  type Tariff,
  type TariffInput,
  tariffInput,
} from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import { ServiceEntity } from '../../database/entities/services.entity';
import { TariffEntity, type TariffRow } from '../../database/entities/tariffs.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { adminWrite } from '../admin/admin.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';

const tariffRecord = ({ orgId, archivedAt, ...tariff }: TariffRow): Tariff => tariff;

export async function listTariffs({ db }: Context, { orgId }: Requester) {
  const tariffs = await db.manager.find(TariffEntity, {
    where: { orgId, archivedAt: IsNull() },
    order: { name: 'ASC' },
  });
  return tariffs.map(tariffRecord);
}

export async function findTariff(manager: EntityManager, orgId: string, id: string) {
  const tariff = await manager.findOneBy(TariffEntity, { id, orgId, archivedAt: IsNull() });
  if (!tariff) throw new Refusal('not_found');
  return tariff;
}

/** No index enforces this, since tariffs from release 0.1.0 may share a name. Admin's changes take turns. */
async function isNameTaken(manager: EntityManager, orgId: string, name: string, exceptId?: string) {
  const tariffs = await manager.findBy(TariffEntity, { orgId, archivedAt: IsNull() });
  return tariffs.some((other) => other.id !== exceptId && other.name.toLowerCase() === name.toLowerCase());
}

async function nextNumber(manager: EntityManager, orgId: string) {
  let number = (await manager.countBy(TariffEntity, { orgId })) + 1;
  while (await isNameTaken(manager, orgId, `#${number}`)) number++;
  return `#${number}`;
}

/** A tariff sent with no name is numbered. */
export const createTariff = (
  context: Context,
  user: Requester,
  { requestId, ...input }: Creation<TariffInput>,
) =>
  adminWrite(context, user, { subject: 'tariff', verb: 'create' }, async (manager) => {
    const id = newRecordId(user, requestId);
    if (!(await manager.existsBy(TariffEntity, { id }))) {
      const name = input.name ?? (await nextNumber(manager, user.orgId));
      if (await isNameTaken(manager, user.orgId, name)) throw new Refusal('tariff_name_in_use');
      await manager.insert(TariffEntity, { ...input, id, orgId: user.orgId, name });
    }
    return tariffRecord(await findTariff(manager, user.orgId, id));
  });

export const updateTariff = (
  context: Context,
  user: Requester,
  id: string,
  edit: Edit<Partial<TariffInput>>,
) =>
  adminWrite(context, user, { subject: 'tariff', verb: 'update' }, async (manager) => {
    const tariff = await findTariff(manager, user.orgId, id);
    const changes = mergeEdit(tariffInput, tariff, edit);
    const { name = tariff.name } = changes;
    if (name !== tariff.name && (await isNameTaken(manager, user.orgId, name, id)))
      throw new Refusal('tariff_name_in_use');
    return tariffRecord(await manager.save(TariffEntity, { ...tariff, ...changes }));
  });

export const archiveTariff = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'tariff', verb: 'delete' }, async (manager) => {
    await findTariff(manager, user.orgId, id);
    const priced = await manager.find(ServiceEntity, {
      where: { tariffId: id, archivedAt: IsNull() },
      relations: { site: true },
    });
    const services = priced.map(({ site, name }) => `${site?.name} – ${name}`).sort();
    const named = services.length > 0 ? { services: services.join(', ') } : undefined;
    await requireNoOpenVehicle(manager, 'tariff', { siteId: In(user.orgSiteIds), tariffId: id }, named);
    if (named) throw new Refusal('tariff_in_use', named);
    await manager.update(TariffEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
