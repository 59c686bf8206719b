import { formatMoney, html, priceList } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

/** The prices that this stay was claimed under, which may no longer be those on the wall. */
export function pricesCard({ vehicle, organisation }: Ticket, { t, locale }: Reader) {
  const { rows, smallPrint } = priceList(vehicle.tariff, vehicle.customerType, t, locale);
  const price = (minor: number) =>
    minor > 0 ? formatMoney(minor, organisation.currency, locale) : t('terms.settlement.free');
  return html`<div class="card">
    <h2 class="overline">${t('prices.list.title')}</h2>
    <div>
      ${rows.map(([label, minor]) => html`<p class="split"><span>${label}</span> <b>${price(minor)}</b></p>`)}
    </div>
    ${smallPrint && html`<p class="muted">${smallPrint}</p>`}
  </div>`;
}
