import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant } from '../fields';
import { ticketSecret } from '../vehicles/inputs';
import { vehicleSchema } from '../vehicles/records';

const siteLoadSchema = z.object({
  siteId: id,
  cars: z.int().describe('On its board'),
  waiting: z.int().describe('Called for, and not at the desk yet'),
  unassigned: z.int().describe('Those of them with no driver'),
  waitingSince: instant.nullable().describe('When the longest wait began'),
  drivers: z.int().describe('On duty and available'),
});
export type SiteLoad = z.output<typeof siteLoadSchema>;

export const checkOutEndpoints = {
  ticket: endpoint({
    method: 'post',
    path: '/tickets/look-up',
    access: 'desk',
    summary: 'Which stay a guest’s ticket is for, at any site of the organisation. It changes nothing',
    body: z.object({ secret: ticketSecret.describe('In the body, which no proxy logs') }),
    reply: vehicleSchema
      .pick({ id: true, siteId: true, token: true, handedOverAt: true, stillToArrive: true })
      .extend({ siteName: z.string() }),
  }),
  loads: endpoint({
    method: 'get',
    path: '/queues',
    access: 'manager',
    summary: 'How busy each site is at this moment',
    reply: z.array(siteLoadSchema),
  }),
};
