import { Refusal, type Tariff, type TariffInput } from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { changeSetup, requireNoOpenVehicle } from '../organisations/change-setup';
import { ServiceEntity } from '../services/services.entity';
import { TariffEntity, type TariffRow } from './tariffs.entity';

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

/** A tariff sent with no name is numbered. */
export const createTariff = (context: Context, { orgId }: Requester, input: TariffInput) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    const name = input.name ?? `#${(await manager.countBy(TariffEntity, { orgId })) + 1}`;
    return tariffRecord(await manager.save(TariffEntity, { ...input, orgId, name }));
  });

export const updateTariff = (
  context: Context,
  { orgId }: Requester,
  id: string,
  changes: Partial<TariffInput>,
) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    const tariff = await findTariff(manager, orgId, id);
    return tariffRecord(await manager.save(TariffEntity, { ...tariff, ...changes }));
  });

export const archiveTariff = (context: Context, { orgId, orgSiteIds }: Requester, id: string) =>
  changeSetup(context, orgId, ['sites'], async (manager) => {
    await findTariff(manager, orgId, id);
    await requireNoOpenVehicle(manager, { siteId: In(orgSiteIds), tariffId: id });
    const isInUse = await manager.existsBy(ServiceEntity, { tariffId: id, archivedAt: IsNull() });
    if (isInUse) throw new Refusal('tariff_in_use');
    await manager.update(TariffEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
