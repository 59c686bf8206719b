import { In, LessThan, Not } from 'typeorm';
import { EmployeeEntity } from '../../database/entities/employees.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { PhotoEntity, photoKeys } from '../../database/entities/photos.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Context } from '../../shared/context';

const KEPT_MONTHS = 24;
const BATCH = 200;

/** Files go before the rows that name them, so that a purge which is cut short leaves no photo behind for good. */
async function purgeSite({ db: { manager }, photos }: Context, siteId: string, cutOff: string) {
  for (;;) {
    const stays = await manager.find(VehicleEntity, {
      select: { id: true },
      where: { siteId, handedOverAt: LessThan(cutOff) },
      order: { handedOverAt: 'ASC' },
      take: BATCH,
    });
    if (stays.length === 0) return;
    const ids = stays.map(({ id }) => id);
    for (const { fileId } of await manager.findBy(PhotoEntity, { vehicleId: In(ids) })) {
      await Promise.all(Object.values(photoKeys(fileId)).map((key) => photos.remove(key)));
    }
    await manager.delete(VehicleEntity, ids);
  }
}

/** Removes stays handed over more than 24 months ago with all that hangs on them, and long-deleted employees' details. */
export async function purgeOldHistory(context: Context) {
  const { manager } = context.db;
  const date = new Date(context.clock.now());
  date.setUTCMonth(date.getUTCMonth() - KEPT_MONTHS);
  const cutOff = date.toISOString();

  for (const { id } of await manager.find(SiteEntity, { select: { id: true } })) {
    await purgeSite(context, id, cutOff);
    await manager.delete(PaymentEntity, { siteId: id, kind: 'payout', paidAt: LessThan(cutOff) });
  }
  await manager.update(
    EmployeeEntity,
    { archivedAt: LessThan(cutOff), employeeCode: Not('') },
    { employeeCode: '', name: '', company: '', qrPayload: '' },
  );
}
