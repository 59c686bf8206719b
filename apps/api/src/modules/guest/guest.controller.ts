import { type guestEndpoints, type Language, languages } from '@keystand/shared';
import type { Request, Response } from 'express';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { type Closure, openTicket, requestRelease, type Ticket } from './guest.service';
import { pageHeaders } from './page/frame';
import { closedPage, type Reader, ticketPage } from './page/ticket-page';

const closureStatus: Record<Closure, number> = { broken: 404, inactive: 404, expired: 410, busy: 429 };

/** The browser's language where we have it, else the organisation's. Dates and money follow its region. */
function readerOf(req: Request, fallback: Language): Reader {
  const language = (req.acceptsLanguages(fallback, ...languages) || fallback) as Language;
  const regional = req
    .acceptsLanguages()
    .find((tag) => tag.startsWith(language) && /^..-[a-z]{2}$/i.test(tag));
  return { language, locale: regional ?? language };
}

function sendPage(req: Request, res: Response, ticket: Ticket | Closure) {
  res.set(pageHeaders);
  if (typeof ticket === 'string')
    res.status(closureStatus[ticket]).send(closedPage(ticket, readerOf(req, 'en')));
  else res.send(ticketPage(ticket, readerOf(req, ticket.organisation.language)));
}

export const showTicket: Handler<typeof guestEndpoints.ticket> = async ({ params, req, res }, context) =>
  sendPage(req, res, await openTicket(context, params.secret, clientAddress(req)));

export const requestCar: Handler<typeof guestEndpoints.requestCar> = async (
  { params, req, res },
  context,
) => {
  const ticket = await openTicket(context, params.secret, clientAddress(req));
  if (typeof ticket === 'string') return sendPage(req, res, ticket);
  await requestRelease(context, ticket.vehicle.id);
  res.redirect(303, req.path);
};
