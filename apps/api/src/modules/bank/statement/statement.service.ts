import { join } from 'node:path';
import {
  type BankStatementFindings,
  bankStatementLimits,
  type BankStatementTransfer,
  dayInZone,
  idFrom,
  Refusal,
  type StrayDeposit,
  sumBy,
  transferKey,
} from '@keystand/shared';
import { type EntityManager, In } from 'typeorm';
import { BankStatementEntity } from '../../../database/entities/bank-statements.entity';
import { FlagEntity } from '../../../database/entities/flags.entity';
import { PaymentCodeEntity } from '../../../database/entities/payment-codes.entity';
import { PaymentEntity } from '../../../database/entities/payments.entity';
import { SiteEntity } from '../../../database/entities/sites.entity';
import { VehicleEntity } from '../../../database/entities/vehicles.entity';
import { longRead } from '../../../database/long-read';
import type { Requester } from '../../../shared/access';
import type { Context } from '../../../shared/context';
import { readApart } from '../../../shared/tables/read-apart';
import { logActivity } from '../../activity/activity.service';
import type { EntryDraft } from '../../activity/entries';
import { adminWrite } from '../../admin/admin.service';
import { withTransfersLocked } from '../../ledger/transfers.repository';
import { currencyOf } from '../../organisations/organisations.service';
import { closeAnsweredFlags, flagMissing } from '../transfer-flags.repository';
import { applyTransfer } from '../transfers.service';
import { candidateBatches, confirmAgreed, type Sought } from './statement.repository';
import type { StatementUpload } from './statement.worker';

/** What applying a statement would change. Nothing of the file is stored. */
export async function previewStatement(
  context: Context,
  { orgId, orgSiteIds }: Requester,
  file: Pick<StatementUpload, 'bytes' | 'chosen' | 'language'>,
  signal: AbortSignal,
) {
  const { db, clock } = context;
  const now = clock.now();
  const upload: StatementUpload = {
    ...file,
    now,
    lastDay: dayInZone(now, 'Pacific/Kiritimati'),
    currency: await currencyOf(context, orgId),
    sites: await db.manager.find(SiteEntity, { where: { orgId }, order: { name: 'ASC' } }),
    covered: await db.manager.findBy(BankStatementEntity, { siteId: In(orgSiteIds) }),
  };
  return readApart<Sought>({
    worker: join(__dirname, 'statement.worker'),
    limits: bankStatementLimits,
    upload,
    lookUp: (sought, send) =>
      longRead(db, signal, async (manager) => {
        for await (const batch of candidateBatches(manager, orgSiteIds, sought)) await send(batch);
      }),
  });
}

async function findStay(
  manager: EntityManager,
  siteIds: string[],
  { paymentId, reference }: BankStatementTransfer,
) {
  const siteId = In(siteIds);
  const code = reference ? await manager.findOneBy(PaymentCodeEntity, { reference, siteId }) : null;
  const typed = paymentId
    ? await manager.findOneBy(PaymentEntity, { id: paymentId, siteId, method: 'qr' })
    : null;
  const { vehicleId } = (paymentId ? typed : code) ?? {};
  if (!vehicleId || (code && code.vehicleId !== vehicleId)) throw new Refusal('not_found');
  return { vehicleId, code, enteredMinor: typed && typed.amountMinor + typed.tipMinor };
}

/** Nothing proves that a file came from the bank, so what it confirms or changes is logged under the manager's name. */
async function confirmTransfers(context: Context, user: Requester, transfers: BankStatementTransfer[]) {
  const { db, clock } = context;
  const { orgId, orgSiteIds } = user;
  const log = (manager: EntityManager, verb: EntryDraft['verb'], after: EntryDraft['after']) =>
    logActivity(
      context,
      user,
      { subject: 'bankStatement', verb, recordId: null, before: null, after },
      manager,
    );

  const changes = await withTransfersLocked(db, orgId, async (manager) => {
    const { confirmed, others } = await confirmAgreed(manager, orgSiteIds, transfers);
    if (confirmed.length === 0) return others;
    const vehicleIds = confirmed.map(({ vehicleId }) => vehicleId);
    const amountMinor = sumBy(confirmed, (payment) => payment.amountMinor);
    await closeAnsweredFlags(manager, 'vehicleId', vehicleIds, clock.now());
    await log(manager, 'import', { confirmed: confirmed.length, amountMinor });
    return others;
  });
  // Each takes the lock anew, so that a desk waits for one at most.
  for (const transfer of changes) {
    await withTransfersLocked(db, orgId, async (manager) => {
      const { providerRef, amountMinor, day: bookedOn } = transfer;
      const { enteredMinor, ...stay } = await findStay(manager, orgSiteIds, transfer);
      if (!(await applyTransfer(context, manager, orgId, { ...transfer, ...stay }))) return;
      const { token, siteId } = await manager.findOneByOrFail(VehicleEntity, { id: stay.vehicleId });
      await log(manager, 'update', { siteId, token, amountMinor, enteredMinor, bookedOn, providerRef });
    });
  }
}

/** A deposit always gives the same id, so it is flagged once however many statements have it. */
async function flagStrays(
  { db, clock }: Context,
  user: Requester,
  strays: StrayDeposit[],
  accountSiteId?: string,
) {
  const vehicles = await db.manager.find(VehicleEntity, {
    select: { id: true, siteId: true },
    where: { id: In(strays.flatMap(({ vehicleId }) => vehicleId ?? [])), siteId: In(user.orgSiteIds) },
  });
  const flags = strays.map(({ vehicleId, amountMinor, reference, providerRef, day }) => {
    const siteId = vehicleId ? vehicles.find(({ id }) => id === vehicleId)?.siteId : accountSiteId;
    if (!siteId) throw new Refusal('not_found');
    return {
      id: idFrom(`${user.orgId} deposit ${day} ${transferKey(providerRef)}`),
      kind: 'unmatched_deposit' as const,
      siteId,
      vehicleId,
      amountMinor,
      at: clock.now(),
      detail: { providerRef, day, reference: reference ?? undefined },
    };
  });
  await db
    .createQueryBuilder()
    .insert()
    .into(FlagEntity)
    .values(flags)
    .orIgnore()
    .updateEntity(false)
    .execute();
}

export async function applyStatement(context: Context, user: Requester, findings: BankStatementFindings) {
  const { db, clock } = context;
  const { orgId, orgSiteIds } = user;
  const { siteIds, transfers, missing, strays, period } = findings;
  if (siteIds.some((id) => !orgSiteIds.includes(id))) throw new Refusal('not_found');

  if (transfers.length > 0) await confirmTransfers(context, user, transfers);
  if (missing.length > 0)
    await withTransfersLocked(db, orgId, (manager) => flagMissing(manager, orgSiteIds, missing));
  if (strays.length > 0) await flagStrays(context, user, strays, siteIds[0] ?? orgSiteIds[0]);
  if (!period) return null;

  await withTransfersLocked(db, orgId, (manager) =>
    closeAnsweredFlags(manager, 'siteId', siteIds, clock.now()),
  );
  const { from: firstDay, to: lastDay } = period;
  const covered = siteIds.map((siteId) => ({
    id: idFrom(`${siteId} ${firstDay} ${lastDay}`),
    siteId,
    firstDay,
    lastDay,
  }));
  await adminWrite(context, user, { subject: 'bankStatement', verb: 'create' }, (manager) =>
    manager.createQueryBuilder().insert().into(BankStatementEntity).values(covered).orIgnore().execute(),
  );
  return null;
}
