import { endpointPath, guestEndpoints, type GuestProblem, type Language } from '@keystand/shared';
import type { Response } from 'express';
import type { Context } from '../../shared/context';
import { clientAddress } from '../../shared/http/client-address';
import type { ApiRequest, Handler } from '../../shared/http/route';
import { closedPage, type Closure } from '../../shared/page/closed-page';
import { sendPage } from '../../shared/page/frame';
import { readerOf } from '../../shared/page/reader';
import { book, callForCar, withdraw } from '../waits/bookings.service';
import { openTicket, type Ticket } from './guest.service';
import { ticketCss } from './page/ticket-css';
import { ticketPage } from './page/ticket-page';
import { startPayment } from './pay.service';
import { openStandingLink } from './standing.service';
import { type Approach, prepareVisit } from './visit.service';

type Endpoints = typeof guestEndpoints;

// A closed page has the ticket's styles too, since it may turn into the ticket without loading again.
const sendClosed = (res: Response, closure: Closure, language: Language = 'en') =>
  sendPage(res, { ...closedPage(closure, readerOf(res.req, language)), css: ticketCss });

async function sendTicket(context: Context, res: Response, ticket: Ticket, approach: Approach) {
  const visit = await prepareVisit(context, ticket, approach);
  sendPage(res, await ticketPage(visit, readerOf(res.req, ticket.organisation.language)));
}

export const showTicket: Handler<Endpoints['ticket']> = async ({ params, query, req, res }, context) => {
  const ticket = await openTicket(context, params.secret, clientAddress(req));
  return typeof ticket === 'string' ? sendClosed(res, ticket) : sendTicket(context, res, ticket, query);
};

export const showStanding: Handler<Endpoints['standing']> = async ({ params, query, req, res }, context) => {
  const { ticket, language } = await openStandingLink(context, params.secret, clientAddress(req));
  if (typeof ticket === 'string') return sendClosed(res, ticket, language);
  return sendTicket(context, res, ticket, { ...query, standing: params.secret });
};

/** Does what a guest has tapped, and sends them back to their page with the reason if it was refused. */
async function onTap(
  { params, query: { from }, req, res }: ApiRequest<Endpoints['requestCar']>,
  context: Context,
  act: (ticket: Ticket) => Promise<GuestProblem | undefined> | Promise<void>,
) {
  const ticket = await openTicket(context, params.secret, clientAddress(req));
  if (typeof ticket === 'string') return sendClosed(res, ticket);
  const problem = await act(ticket);
  const page = from
    ? endpointPath(guestEndpoints.standing, { secret: from })
    : endpointPath(guestEndpoints.ticket, params);
  res.redirect(303, problem ? `${page}?problem=${problem}` : page);
}

export const requestCar: Handler<Endpoints['requestCar']> = (request, context) =>
  onTap(request, context, ({ vehicle }) => callForCar(context, vehicle.id));

export const bookCar: Handler<Endpoints['book']> = (request, context) =>
  onTap(request, context, async ({ vehicle, site }) => {
    if (vehicle.releaseRequestedAt) return 'called';
    return (await book(context, vehicle, request.body, site.timezone)) ? undefined : 'time';
  });

export const withdrawBooking: Handler<Endpoints['withdraw']> = (request, context) =>
  onTap(request, context, async ({ vehicle }) => ((await withdraw(context, vehicle)) ? undefined : 'called'));

export const pay: Handler<Endpoints['pay']> = (request, context) =>
  onTap(request, context, (ticket) => startPayment(context, ticket));
