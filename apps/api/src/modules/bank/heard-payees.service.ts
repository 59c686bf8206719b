import { isSameValue, type Payee, paymentCode, type PaymentCode, usablePayee } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { BankConnectionEntity } from '../../database/entities/bank.entity';
import { SiteEntity } from '../../database/entities/sites.entity';

const heardPayees = async (manager: EntityManager, orgId: string) =>
  (await manager.findOneBy(BankConnectionEntity, { orgId }))?.heardPayees ?? [];

/** An organisation has one webhook, but its sites may be paid at banks that never call it. */
export const isPayeeHeard = async (manager: EntityManager, orgId: string, payee: Payee) =>
  (await heardPayees(manager, orgId)).some((heard) => isSameValue(heard, payee));

/** A reported payment vouches for its site's payee, unless its code was made out to an earlier one. */
export async function hearPayeeOf(
  manager: EntityManager,
  orgId: string,
  code: PaymentCode,
  currency: string,
) {
  const site = await manager.findOneByOrFail(SiteEntity, { id: code.siteId });
  const payee = usablePayee(site.payee, currency);
  if (!payee || (await isPayeeHeard(manager, orgId, payee))) return;
  const amountMinor = code.amountMinor + code.tipMinor;
  if (paymentCode(payee, { amountMinor, currency, reference: code.reference }) !== code.payload) return;
  await manager.update(BankConnectionEntity, orgId, {
    heardPayees: [...(await heardPayees(manager, orgId)), payee],
  });
}
