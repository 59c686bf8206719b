import type { guestEndpoints } from '@keystand/shared';
import type { Request, Response } from 'express';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { sendPage } from '../../shared/page/frame';
import { readerOf } from '../../shared/page/reader';
import { type Closure, openTicket, requestRelease, type Ticket } from './guest.service';
import { closedPage } from './page/closed-page';
import { ticketPage } from './page/ticket-page';

function sendTicket(req: Request, res: Response, ticket: Ticket | Closure) {
  if (typeof ticket === 'string') sendPage(res, closedPage(ticket, readerOf(req, 'en')));
  else sendPage(res, ticketPage(ticket, readerOf(req, ticket.organisation.language)));
}

export const showTicket: Handler<typeof guestEndpoints.ticket> = async ({ params, req, res }, context) =>
  sendTicket(req, res, await openTicket(context, params.secret, clientAddress(req)));

export const requestCar: Handler<typeof guestEndpoints.requestCar> = async (
  { params, req, res },
  context,
) => {
  const ticket = await openTicket(context, params.secret, clientAddress(req));
  if (typeof ticket === 'string') return sendTicket(req, res, ticket);
  await requestRelease(context, ticket.vehicle.id);
  res.redirect(303, req.path);
};
