import { formatMinutes, guestEndpoints, html, type Translate, waitText } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Visit } from '../visit.service';
import { bookedText } from './booking-card';
import { fetchSteps, type Stage, stageOf } from './stage';
import { tapForm } from './tap-form';

function waitLines({ wait, nextMinutes }: Visit, stage: Stage, t: Translate) {
  if (stage === 'parked')
    return nextMinutes && html`${t('guest.waitNow', { wait: formatMinutes(nextMinutes) })}`;
  if (!wait || (stage !== 'requested' && stage !== 'on_its_way')) return null;
  const place = stage === 'requested' && wait.ahead > 0 && t('guest.ahead', { count: wait.ahead });
  return html`${waitText(wait, t)} ${place && html`<small>${place}</small>`}`;
}

function progress(stage: Stage) {
  const current = fetchSteps.findIndex((step) => step === stage);
  if (current < 0) return null;
  // The heading names the stage, so the bar is for the eye alone.
  return html`<ol aria-hidden="true">
    ${fetchSteps.map((_, index) => html`<li class="${index <= current && 'reached'}"></li>`)}
  </ol>`;
}

export function statusCard(visit: Visit, reader: Reader) {
  const { t } = reader;
  const { releaseRequestedAt, requestedFor, stillToArrive } = visit.vehicle;
  const stage = stageOf(visit);
  const wait = waitLines(visit, stage, t);
  const isCalled = releaseRequestedAt && stage !== 'done';
  const bring = html`<button ${stage === 'parking' && 'disabled'}>${t('guest.bring')}</button>`;
  return html`<div class="card">
    ${progress(stage)}
    <div>
      <h2 class="title ${stage === 'at_desk' && 'good'}">${t(`guest.stages.${stage}`)}</h2>
      <p class="muted">${t(`guest.hints.${stillToArrive ? 'paid' : stage}`)}</p>
      ${isCalled && requestedFor && html`<p class="muted">${bookedText(requestedFor, visit, reader)}</p>`}
    </div>
    ${wait && html`<p class="wait">${wait}</p>`}
    ${isCalled && visit.problem === 'called' && html`<p class="problem">${t('booking.problems.called')}</p>`}
    ${!releaseRequestedAt && tapForm(visit, guestEndpoints.requestCar, bring)}
  </div>`;
}
