import { billAt, feeHeldAt, html } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

export function payCard({ vehicle, payments, now }: Ticket, { t }: Reader) {
  const { owedMinor } = billAt(vehicle, feeHeldAt(vehicle, payments, now) ?? now);
  return owedMinor > 0 && html`<p class="card muted">${t('guest.payAtDesk')}</p>`;
}
