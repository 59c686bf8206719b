import { html, receiptFragment } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

export const receiptCard = (ticket: Ticket, { language, locale }: Reader) =>
  html`<div class="card">${receiptFragment({ ...ticket, language, locale, forGuest: true })}</div>`;
