import {
  formatMoney,
  guestEndpoints,
  html,
  liveCode,
  type Payee,
  type Payment,
  type Translate,
} from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import { owedOn } from '../pay.service';
import type { Visit } from '../visit.service';
import { qrCode } from './qr-code';
import { tapForm } from './tap-form';

/** A phone cannot scan its own screen, so each scheme also has a link to open or details to copy. */
function withoutScanning(payee: Payee, { payload, reference }: Payment, t: Translate) {
  const link = html`<a class="button" href="${payload}" target="_blank" rel="noreferrer">
    ${t(payee.scheme === 'upi' ? 'guest.pay.openApp' : 'guest.pay.openPage')}
  </a>`;
  const copy = (name: 'address' | 'name' | 'iban' | 'pix' | 'reference', text: string | null) =>
    html`<div class="copy" role="group" aria-label="${t(`guest.pay.${name}`)}">
      <p><span class="overline">${t(`guest.pay.${name}`)}</span> <code>${text}</code></p>
      <button class="quiet" data-copy="${text}" data-copied="${t('guest.pay.copied')}">
        ${t('guest.pay.copy')}
      </button>
    </div>`;
  switch (payee.scheme) {
    case 'upi':
      return [link, copy('address', payee.address), copy('reference', reference)];
    case 'link':
      return link;
    case 'pix':
      return copy('pix', payload);
    case 'sepa':
      return [copy('name', payee.name), copy('iban', payee.iban), copy('reference', reference)];
  }
}

export async function payCard(visit: Visit, { t, locale }: Reader) {
  const { vehicle, payments, organisation, payee, now } = visit;
  if (!payee) return null;

  const code = liveCode(vehicle, payments, now);
  const amount = formatMoney(
    code ? code.amountMinor + code.tipMinor : owedOn(visit),
    organisation.currency,
    locale,
  );
  if (!code?.payload) {
    return html`<div class="card">
      ${payments.at(-1)?.status === 'failed' && html`<p class="problem">${t('guest.pay.failed')}</p>`}
      ${tapForm(visit, guestEndpoints.pay, html`<button>${t('guest.pay.start', { amount })}</button>`)}
      <p class="muted">${t('guest.pay.orAtDesk')}</p>
    </div>`;
  }
  return html`<div class="card">
    <h2 class="title">${t('guest.pay.title', { amount })}</h2>
    ${withoutScanning(payee, code, t)} ${await qrCode(code.payload, t('guest.pay.code'))}
    <p class="muted">${t('guest.pay.waiting')}</p>
  </div>`;
}

export const payAtDeskNote = (visit: Visit, { t }: Reader) =>
  !visit.payee && owedOn(visit) > 0 && html`<p class="muted">${t('guest.payAtDesk')}</p>`;
