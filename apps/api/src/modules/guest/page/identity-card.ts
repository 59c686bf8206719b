import { describeCar, html } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Visit } from '../visit.service';
import { qrCode } from './qr-code';
import { stageOf } from './stage';

export async function identityCard(visit: Visit, { t }: Reader) {
  const { vehicle, site, url } = visit;
  return html`<header class="venue">
      <h1 class="title" dir="auto">${site.name}</h1>
      ${site.pickupPoint && html`<p>${t('guest.pickup', { place: site.pickupPoint })}</p>`}
    </header>
    <div class="card split">
      <div>
        <h2><span class="overline">${t('guest.token')}</span> <span class="token">${vehicle.token}</span></h2>
        <p class="heading" dir="auto">${vehicle.plate}</p>
        <p class="muted">${describeCar(vehicle, t)}</p>
      </div>
      <div>${stageOf(visit) !== 'done' && (await qrCode(url, t('guest.code')))}</div>
    </div>`;
}
