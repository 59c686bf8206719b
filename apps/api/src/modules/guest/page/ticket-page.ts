import type { Page } from '../../../shared/page/frame';
import type { Reader } from '../../../shared/page/reader';
import type { Visit } from '../visit.service';
import { bookingCard } from './booking-card';
import { feeCard } from './fee-card';
import { identityCard } from './identity-card';
import { passCard } from './pass-card';
import { payAtDeskNote, payCard } from './pay-card';
import { pricesCard } from './prices-card';
import { privacyNote } from './privacy-note';
import { receiptCard } from './receipt-card';
import { stageOf } from './stage';
import { statusCard } from './status-card';
import { tenantCard } from './tenant-card';
import { ticketCss } from './ticket-css';

/** Anyone may be passed the link, so the page names no person, bay or key hook. */
export async function ticketPage(ticket: Visit, reader: Reader): Promise<Page> {
  const stage = stageOf(ticket);
  return {
    language: reader.language,
    title: `${reader.t(`guest.stages.${stage}`)} · ${ticket.site.name}`,
    live: stage !== 'done' || ticket.standing !== undefined,
    css: ticketCss,
    sections: {
      identity: await identityCard(ticket, reader),
      status: statusCard(ticket, reader),
      booking: bookingCard(ticket, reader),
      pay: await payCard(ticket, reader),
      pass: passCard(ticket, reader),
      tenant: tenantCard(ticket, reader),
      money: ticket.vehicle.handedOverAt ? receiptCard(ticket, reader) : feeCard(ticket, reader),
      desk: payAtDeskNote(ticket, reader),
      prices: !ticket.vehicle.handedOverAt && pricesCard(ticket, reader),
      privacy: privacyNote(ticket, reader),
    },
  };
}
