import { addMs, LAPSE_SHOWN_MS, type PassDetail, type PassSearch, Refusal } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import { findDocuments } from '../ledger/documents.repository';
import { writePassLines } from '../ledger/pass-lines.service';
import { findBillingSites, findHeldPasses, findPass, searchPasses } from './passes.repository';

const PAGE_SIZE = 50;

export async function listPasses({ db }: Context, user: Requester, search: PassSearch) {
  requireSite(user, search.siteId);
  return toPage(
    await searchPasses(db.manager, search, PAGE_SIZE + 1),
    PAGE_SIZE,
    ({ createdAt }) => createdAt,
  );
}

export function listHeldPasses({ db, clock }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return findHeldPasses(db.manager, siteId, addMs(clock.now(), -LAPSE_SHOWN_MS));
}

export async function readPass(manager: EntityManager, user: Requester, passId: string): Promise<PassDetail> {
  const pass = await findPass(manager, passId);
  if (!pass) throw new Refusal('not_found');
  requireSite(user, pass.siteId);
  const ledger = {
    lines: await manager.find(BillLineEntity, {
      where: { passId, payer: 'guest' },
      order: { at: 'ASC', kind: 'ASC' },
    }),
    movements: await manager.find(PaymentEntity, {
      where: { passId },
      order: { paidAt: 'ASC', kind: 'ASC' },
    }),
  };
  return { ...pass, ledger, documents: await findDocuments(manager, passId) };
}

/** So that Reports show a month's passes once it is over, whether or not its statements have been issued. */
export async function billFinishedMonths({ db: { manager }, clock }: Context) {
  const now = clock.now();
  for (const site of await findBillingSites(manager, now)) await writePassLines(manager, { ...site, now });
}
