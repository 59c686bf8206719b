import type { Page } from '../../../shared/page/frame';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';
import { feeCard } from './fee-card';
import { identityCard } from './identity-card';
import { payCard } from './pay-card';
import { pricesCard } from './prices-card';
import { receiptCard } from './receipt-card';
import { stageOf } from './stage';
import { statusCard } from './status-card';
import { ticketCss } from './ticket-css';

/** Anyone may be passed the link, so the page names no person, bay or key hook. */
export function ticketPage(ticket: Ticket, reader: Reader): Page {
  const stage = stageOf(ticket.vehicle);
  return {
    language: reader.language,
    title: `${reader.t(`guest.stages.${stage}`)} · ${ticket.site.name}`,
    live: stage !== 'done',
    css: ticketCss,
    sections: {
      identity: identityCard(ticket, reader),
      status: statusCard(ticket, reader),
      money: ticket.vehicle.handedOverAt ? receiptCard(ticket, reader) : feeCard(ticket, reader),
      pay: payCard(ticket, reader),
      prices: !ticket.vehicle.handedOverAt && pricesCard(ticket, reader),
    },
  };
}
