import { dayInZone, formatMoment, guestEndpoints, html, shiftDay } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Visit } from '../visit.service';
import { tapForm } from './tap-form';

export function bookedText(bringAt: string, { site: { timezone }, now }: Visit, { t, locale }: Reader) {
  const isToday = dayInZone(bringAt, timezone) === dayInZone(now, timezone);
  return t('booking.booked', {
    time: formatMoment(bringAt, timezone, locale, isToday ? 'time' : 'dayAndTime'),
  });
}

/** It holds nothing that changes by the minute, since a refresh would then clear what the guest is typing. */
export function bookingCard(visit: Visit, reader: Reader) {
  const { vehicle, site, now, bringAt, problem } = visit;
  if (vehicle.releaseRequestedAt) return null;
  const { t } = reader;
  const today = dayInZone(now, site.timezone);
  const isForTomorrow = bringAt && dayInZone(bringAt, site.timezone) > today;
  const fields = html`<div class="pair">
      <label>
        ${t('booking.day')}
        <select name="day">
          <option value="${today}">${t('booking.today')}</option>
          <option value="${shiftDay(today, 1)}" ${isForTomorrow && 'selected'}>
            ${t('booking.tomorrow')}
          </option>
        </select>
      </label>
      <label>${t('booking.time')} <input type="time" name="time" required /></label>
    </div>
    ${problem === 'time' && html`<p class="problem" role="alert">${t('booking.problems.time')}</p>`}
    <button class="quiet">${t('booking.book')}</button>`;

  return html`<div class="card">
    ${
      bringAt &&
      html`<div role="status">
        <h2 class="heading">${bookedText(bringAt, visit, reader)}</h2>
        <p class="muted">${t('booking.bookedHint')}</p>
      </div>`
    }
    <details ${problem === 'time' && 'open'}>
      <summary>${t(bringAt ? 'booking.change' : 'booking.open')}</summary>
      ${tapForm(visit, guestEndpoints.book, fields)}
    </details>
    ${bringAt && tapForm(visit, guestEndpoints.withdraw, html`<button class="quiet">${t('booking.withdraw')}</button>`)}
  </div>`;
}
