import { billAt, coverText, feeHeldAt, formatMoney, html } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

/** Who pays what of an open stay. Once it has ended, the receipt says. */
export function tenantCard({ vehicle, payments, organisation, now }: Ticket, { locale, t }: Reader) {
  if (!vehicle.validation || vehicle.handedOverAt) return null;
  const { tenantName, cover } = vehicle.validation;
  const { tenantMinor, guestMinor } = billAt(vehicle, feeHeldAt(vehicle, payments, now) ?? now);
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  return html`<div class="card">
    <div>
      <p class="split good"><b>${t('tenants.pays', { tenantName })}</b> <b>${money(tenantMinor)}</b></p>
      <p class="muted">${coverText(cover, t, money, vehicle.tariff)}</p>
    </div>
    <p class="split stub"><b>${t('tenants.youPay')}</b> <span class="amount">${money(guestMinor)}</span></p>
  </div>`;
}
