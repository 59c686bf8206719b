import { z } from 'zod';
import { cursor, pageOf } from '../books/paging';
import { endpoint, idParams } from '../endpoint';
import { id, line } from '../fields';
import { ledgerSchema } from '../ledger/records';
import { taxDocumentSchema } from '../tax/records';
import { passEndingInput, passInput } from './inputs';
import { heldPassSchema, passSchema } from './records';

const passDetailSchema = passSchema.extend({
  ledger: ledgerSchema.describe('Its sale and refunds at the desk. A tenant’s lines are on its statements'),
  documents: z.array(taxDocumentSchema),
});
export type PassDetail = z.output<typeof passDetailSchema>;

const passSearch = z.object({
  siteId: id,
  search: line.max(100).optional().describe('Part of a plate, or of an employee’s or a company’s name'),
  cursor,
});
export type PassSearch = z.output<typeof passSearch>;

export const passEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/passes',
    access: 'desk',
    summary: 'A site’s passes, the newest first',
    query: passSearch,
    reply: pageOf(passSchema),
  }),
  held: endpoint({
    method: 'get',
    path: '/sites/:id/passes',
    access: 'desk',
    summary: 'The passes that a desk phone holds: those that run, are to come or have just lapsed',
    params: idParams,
    reply: z.array(heldPassSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/passes',
    access: 'desk',
    summary:
      'Sell a pass, or bill it to a tenant. A supervisor’s starts today or later and lasts 28 days or more',
    status: 201,
    body: passInput,
    reply: passDetailSchema,
  }),
  read: endpoint({
    method: 'get',
    path: '/passes/:id',
    access: 'desk',
    summary: 'A pass, with its money and its tax documents',
    params: idParams,
    reply: passDetailSchema,
  }),
  end: endpoint({
    method: 'post',
    path: '/passes/:id/ending',
    access: 'desk',
    summary: 'Bring a pass’s last day forward with a manager’s PIN, and refund some of what was paid',
    params: idParams,
    body: passEndingInput,
    reply: passDetailSchema,
  }),
};
