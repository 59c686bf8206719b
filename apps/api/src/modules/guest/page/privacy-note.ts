import { DOCUMENTS_KEPT_MONTHS, html, STAYS_KEPT_MONTHS } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

export function privacyNote({ organisation }: Ticket, { t }: Reader) {
  const facts = {
    organisation: organisation.name,
    months: STAYS_KEPT_MONTHS,
    years: DOCUMENTS_KEPT_MONTHS / 12,
  };
  return html`<p class="muted">
    <small><strong>${t('erasure.kept.title')}.</strong> ${t('erasure.kept.body', facts)}</small>
  </p>`;
}
