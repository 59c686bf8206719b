import { formatMinutes, html, MINUTE_MS, msBetween, type Translate } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';
import { fetchSteps, type Stage, stageOf } from './stage';

function waitText({ vehicle, usualWaitMs, now }: Ticket, stage: Stage, t: Translate) {
  if (usualWaitMs === null || !['parked', 'requested', 'on_its_way'].includes(stage)) return null;
  const usualMinutes = Math.max(1, Math.round(usualWaitMs / MINUTE_MS));
  if (!vehicle.releaseRequestedAt) return t('guest.usualWait', { wait: formatMinutes(usualMinutes) });
  const minutesLeft = Math.ceil(usualMinutes - msBetween(vehicle.releaseRequestedAt, now) / MINUTE_MS);
  return minutesLeft > 0 ? t('guest.readyIn', { wait: formatMinutes(minutesLeft) }) : t('guest.late');
}

function progress(stage: Stage) {
  const current = fetchSteps.findIndex((step) => step === stage);
  if (current < 0) return null;
  // The heading names the stage, so the bar is for the eye alone.
  return html`<ol aria-hidden="true">
    ${fetchSteps.map((_, index) => html`<li class="${index <= current && 'reached'}"></li>`)}
  </ol>`;
}

export function statusCard(ticket: Ticket, { t }: Reader) {
  const stage = stageOf(ticket.vehicle);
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
