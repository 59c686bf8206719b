import { z } from 'zod';
import { endpoint } from '../endpoint';
import { day } from '../fields';
import { ticketSecret } from '../vehicles/inputs';

const guestProblem = z.enum(['time', 'called']);
export type GuestProblem = z.output<typeof guestProblem>;

const bookingInput = z.object({
  day,
  time: z.iso.time({ precision: -1 }).describe('`17:45`, by the site’s clocks'),
});
export type BookingInput = z.output<typeof bookingInput>;

// A link that was cut short still gets a page, so the secret's shape is checked by the route itself.
const page = {
  access: 'public',
  method: 'get',
  params: z.object({ secret: z.string() }),
  media: 'text/html',
  reply: z.string(),
} as const;

const ticketPage = {
  ...page,
  query: z.object({ problem: guestProblem.optional().describe('Why the last tap was refused') }),
} as const;

const tap = {
  ...page,
  method: 'post',
  query: z.object({ from: ticketSecret.optional().describe('The standing link to go back to') }),
} as const;

export const guestEndpoints = {
  ticket: endpoint({
    ...ticketPage,
    path: '/t/:secret',
    summary: 'The guest’s ticket page: 404 until its claim has synced, 410 from 7 days after the handover',
  }),
  standing: endpoint({
    ...ticketPage,
    path: '/e/:secret',
    summary: 'The ticket page of an employee’s present car',
  }),
  lobby: endpoint({ ...page, path: '/lobby/:secret', summary: 'A site’s tokens that are coming and ready' }),
  requestCar: endpoint({
    ...tap,
    path: '/t/:secret',
    summary: 'Request the release of a parked car as its guest, then redirect to the ticket page',
  }),
  book: endpoint({
    ...tap,
    path: '/t/:secret/booking',
    summary: 'Book the car for a time today or tomorrow, or change that time, then redirect',
    form: true,
    body: bookingInput,
  }),
  withdraw: endpoint({
    ...tap,
    path: '/t/:secret/withdrawal',
    summary: 'Withdraw the booking, then redirect',
  }),
  pay: endpoint({
    ...tap,
    path: '/t/:secret/payment',
    summary: 'Start a QR payment as the guest, then redirect',
  }),
};
