import { formatMoment, html, passStatus } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

/** It names no other car. */
export function passCard({ vehicle: { pass, handedOverAt }, now }: Ticket, { locale, t }: Reader) {
  if (!pass || handedOverAt) return null;
  const status = passStatus(pass, now);
  const day = formatMoment(pass.lastDay, 'UTC', locale, 'date');
  return html`<div class="card">
    <div>
      <p class="${status === 'covered' && 'good'}"><b>${t(`passes.status.${status}`)}</b></p>
      <p class="muted">${t(`passes.forGuest.${status}`, { day })}</p>
    </div>
  </div>`;
}
