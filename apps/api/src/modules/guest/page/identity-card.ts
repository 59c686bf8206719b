import { describeCar, html } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

export const identityCard = ({ vehicle, site, organisation }: Ticket, { t }: Reader) =>
  html`<div class="card">
    <p class="muted">${site.name} · ${organisation.name}</p>
    <div class="split stub">
      <h1><span class="overline">${t('guest.token')}</span> <span class="token">${vehicle.token}</span></h1>
      <div>
        <p class="amount" dir="auto">${vehicle.plate}</p>
        <p class="muted">${describeCar(vehicle, t)}</p>
      </div>
    </div>
  </div>`;
