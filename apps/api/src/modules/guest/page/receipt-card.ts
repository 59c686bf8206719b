import { documentPaper, html, receiptPaper, salesFragment, standingNotes } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

/** The receipt, and then any credit note or voucher against it. */
export function receiptCard(ticket: Ticket, reader: Reader) {
  const papers = [
    receiptPaper({ ...ticket, ...reader, forGuest: true }),
    ...standingNotes(ticket.documents).map((note) => documentPaper(note, reader)),
  ];
  return html`${papers.map((paper) => html`<div class="card">${salesFragment(paper, reader.language)}</div>`)}`;
}
