import {
  billAt,
  describeCar,
  feeHeldAt,
  formatMinutes,
  formatMoney,
  html,
  isOnBoard,
  liveCode,
  MINUTE_MS,
  msBetween,
  type ReceiptFacts,
  receiptFragment,
  type Translate,
  translator,
  type Vehicle,
} from '@keystand/shared';
import type { Closure, Ticket } from '../guest.service';
import { frame } from './frame';

export type Reader = Pick<ReceiptFacts, 'language' | 'locale'>;

const fetchSteps = ['requested', 'on_its_way', 'at_desk'] as const;
type Stage = 'parking' | 'parked' | (typeof fetchSteps)[number] | 'done';

/** A car that was paid for is not done until it has reached the desk. */
function stageOf(vehicle: Vehicle): Stage {
  if (!isOnBoard(vehicle)) return 'done';
  if (vehicle.releaseRequestedAt) return vehicle.fetchStatus ?? 'requested';
  return vehicle.state === 'parked' ? 'parked' : 'parking';
}

function waitText({ vehicle, usualWaitMs, now }: Ticket, stage: Stage, t: Translate) {
  if (usualWaitMs === null || !['parked', 'requested', 'on_its_way'].includes(stage)) return null;
  const usualMinutes = Math.max(1, Math.round(usualWaitMs / MINUTE_MS));
  if (!vehicle.releaseRequestedAt) return t('guest.usualWait', { wait: formatMinutes(usualMinutes) });
  const minutesLeft = Math.ceil(usualMinutes - msBetween(vehicle.releaseRequestedAt, now) / MINUTE_MS);
  return minutesLeft > 0 ? t('guest.readyIn', { wait: formatMinutes(minutesLeft) }) : t('guest.late');
}

const identityCard = ({ vehicle, site, organisation }: Ticket, t: Translate) =>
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

function progress(stage: Stage) {
  const current = fetchSteps.findIndex((step) => step === stage);
  if (current < 0) return null;
  // The heading names the stage, so the bar is for the eye alone.
  return html`<ol aria-hidden="true">
    ${fetchSteps.map((_, index) => html`<li class="${index <= current && 'reached'}"></li>`)}
  </ol>`;
}

function statusCard(ticket: Ticket, stage: Stage, t: Translate) {
  const wait = waitText(ticket, stage, t);
  const isBeforeRequest = stage === 'parking' || stage === 'parked';
  return html`<div class="card">
    ${progress(stage)}
    <div>
      <h2 class="title ${stage === 'at_desk' && 'good'}">${t(`guest.stages.${stage}`)}</h2>
      <p class="muted">${t(`guest.hints.${ticket.vehicle.stillToArrive ? 'paid' : stage}`)}</p>
    </div>
    ${wait && html`<p class="wait">${wait}</p>`}
    ${isBeforeRequest && html`<form method="post"><button ${stage === 'parking' && 'disabled'}>${t('guest.bring')}</button></form>`}
  </div>`;
}

function feeCard({ vehicle, payments, organisation, now }: Ticket, locale: string, t: Translate) {
  const bill = billAt(vehicle, feeHeldAt(vehicle, payments, now) ?? now);
  const code = liveCode(vehicle, payments, now);
  const codeMinor = code ? code.amountMinor + code.tipMinor : bill.owedMinor;
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const line = (label: string, value: string) =>
    html`<p class="split muted"><span>${label}</span> <span>${value}</span></p>`;
  return html`<div class="card">
    <p class="split"><b>${t('guest.feeSoFar')}</b> <span class="amount">${money(bill.totalMinor)}</span></p>
    <div>
      ${[
        line(t('terms.charge.duration'), formatMinutes(bill.minutes)),
        line(t('terms.charge.fee'), money(bill.feeMinor)),
        line(t('terms.charge.tax'), money(bill.taxMinor)),
        bill.paidMinor > 0 && [
          line(t('terms.charge.paid'), money(bill.paidMinor)),
          line(t('terms.charge.owed'), money(bill.owedMinor)),
        ],
        codeMinor !== bill.owedMinor && line(t('payment.part.onCode'), money(codeMinor)),
      ]}
    </div>
    ${bill.owedMinor > 0 && html`<p class="muted stub">${t('guest.payAtDesk')}</p>`}
  </div>`;
}

/** Anyone may be passed the link, so the page names no person, bay or key hook. */
export function ticketPage(ticket: Ticket, reader: Reader) {
  const t = translator(reader.language);
  const stage = stageOf(ticket.vehicle);
  return frame({
    language: reader.language,
    title: t(`guest.stages.${stage}`),
    live: stage !== 'done',
    identity: identityCard(ticket, t),
    status: statusCard(ticket, stage, t),
    money: ticket.vehicle.handedOverAt
      ? html`<div class="card">${receiptFragment({ ...ticket, ...reader, forGuest: true })}</div>`
      : feeCard(ticket, reader.locale, t),
  });
}

export function closedPage(closure: Closure, { language }: Reader) {
  const t = translator(language);
  const title = t(`guest.closed.${closure}.title`);
  return frame({
    language,
    title,
    live: closure === 'inactive' || closure === 'busy',
    status: html`<div class="card">
      <h1 class="title">${title}</h1>
      <p class="muted">${t(`guest.closed.${closure}.hint`)}</p>
    </div>`,
  });
}
