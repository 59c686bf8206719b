import { z } from 'zod';
import { endpoint } from '../endpoint';

// A link that was cut short still gets a page, so the secret's shape is checked by the route itself.
const page = {
  access: 'public',
  params: z.object({ secret: z.string() }),
  media: 'text/html',
  reply: z.string(),
} as const;

export const guestEndpoints = {
  ticket: endpoint({
    ...page,
    method: 'get',
    path: '/t/:secret',
    summary: 'The guest’s ticket page: 404 until its claim has synced, 410 from 7 days after the handover',
  }),
  requestCar: endpoint({
    ...page,
    method: 'post',
    path: '/t/:secret',
    summary: 'Request the release of a parked car as its guest, then redirect to the ticket page',
  }),
};
