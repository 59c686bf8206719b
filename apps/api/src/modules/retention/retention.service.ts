import { DOCUMENTS_KEPT_MONTHS, STAYS_KEPT_MONTHS } from '@keystand/shared';
import { In, IsNull, LessThan, Not } from 'typeorm';
import { CashUpEntity } from '../../database/entities/cash-ups.entity';
import { EmployeeEntity } from '../../database/entities/employees.entity';
import { FlagEntity } from '../../database/entities/flags.entity';
import { KeyCheckEntity } from '../../database/entities/key-checks.entity';
import { PastSetupEntity } from '../../database/entities/past-setups.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { PhotoEntity } from '../../database/entities/photos.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { TaxDocumentEntity } from '../../database/entities/tax-documents.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Context } from '../../shared/context';
import { purgeActivity } from '../activity/activity.repository';
import { removeFiles } from '../photos/photo-files.service';
import { clearRemittanceNotes } from '../statements/remittances.repository';
import {
  archiveTypedEmployees,
  clearFlagDetails,
  forgetTenantAddresses,
  purgePasses,
} from './retention.repository';

const BATCH = 200;

function monthsAgo({ clock }: Context, months: number) {
  const date = new Date(clock.now());
  date.setUTCMonth(date.getUTCMonth() - months);
  return date.toISOString();
}

/** Files go before the rows that name them, so that a purge which is cut short leaves no photo behind for good. */
async function purgeStays(context: Context, siteId: string, cutOff: string) {
  const { manager } = context.db;
  for (;;) {
    const stays = await manager.find(VehicleEntity, {
      select: { id: true, continuedAs: true },
      where: { siteId, handedOverAt: LessThan(cutOff) },
      order: { handedOverAt: 'ASC' },
      take: BATCH,
    });
    if (stays.length === 0) return;
    const ids = stays.map(({ id }) => id);
    const filesOf = async (vehicleIds: string[]) =>
      new Set((await manager.findBy(PhotoEntity, { vehicleId: In(vehicleIds) })).map(({ fileId }) => fileId));
    // A stay that continues one of these shares its files.
    const shared = await filesOf(
      stays.flatMap(({ continuedAs }) => continuedAs ?? []).filter((id) => !ids.includes(id)),
    );
    for (const fileId of await filesOf(ids)) if (!shared.has(fileId)) await removeFiles(context, fileId);
    await manager.delete(VehicleEntity, ids);
  }
}

/** What hangs on no stay: payouts and key checks go, and cash-ups and flags keep their figures and lose their notes. */
async function purgeNotes({ db: { manager } }: Context, siteId: string, cutOff: string) {
  const old = LessThan(cutOff);
  const payouts = { siteId, kind: 'payout', paidAt: old } as const;
  for (const { id } of await manager.findBy(PaymentEntity, { reversed: payouts }))
    await manager.delete(PaymentEntity, id);
  await manager.delete(PaymentEntity, payouts);
  await manager.delete(KeyCheckEntity, { siteId, finishedAt: old });
  await manager.update(CashUpEntity, { siteId, closedAt: old, note: Not(IsNull()) }, { note: null });
  await manager.update(FlagEntity, { siteId, at: old, closingNote: Not('') }, { closingNote: '' });
  await clearFlagDetails(manager, siteId, cutOff);
  await clearRemittanceNotes(manager, siteId, cutOff);
}

/** Removes stays handed over more than 24 months ago with all that hangs on them, and every name or note as old. */
export async function purgeOldHistory(context: Context) {
  const { manager } = context.db;
  const cutOff = monthsAgo(context, STAYS_KEPT_MONTHS);

  await purgePasses(manager, cutOff);
  // While their stays still say when they were last seen.
  await archiveTypedEmployees(manager, cutOff);
  for (const { id } of await manager.find(SiteEntity, { select: { id: true } })) {
    await purgeStays(context, id, cutOff);
    await purgeNotes(context, id, cutOff);
    await manager.delete(TaxDocumentEntity, {
      siteId: id,
      at: LessThan(monthsAgo(context, DOCUMENTS_KEPT_MONTHS)),
    });
  }
  await forgetTenantAddresses(manager, cutOff);
  await purgeActivity(manager, cutOff);
  await manager.delete(PastSetupEntity, { until: LessThan(cutOff) });
  await manager.update(
    EmployeeEntity,
    { archivedAt: LessThan(cutOff), employeeCode: Not('') },
    { employeeCode: '', name: '', company: '', qrPayload: '' },
  );
}
