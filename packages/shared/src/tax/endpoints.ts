import { z } from 'zod';
import { exportQuery, exportReply } from '../books/exports';
import { reportEndpoints } from '../books/reports';
import { endpoint, idParams } from '../endpoint';
import { line, optional, optionalParagraphs, requiredText } from '../fields';
import { searchKey } from '../text';
import { problem } from '../validation';
import { type Seller, taxDocumentSchema } from './records';
import { isUnderGst } from './seller';

const buyerInput = z.object({
  name: requiredText(120),
  taxId: optional(line.max(40).toUpperCase()),
  address: optionalParagraphs(200),
});

/** India's rules ask for the address of a buyer who has a GSTIN. */
const gstBuyerInput = buyerInput
  .extend({
    taxId: optional(
      line
        .overwrite(searchKey)
        .refine((typed) => /^(\d\d[A-Z\d]{13})?$/.test(typed), problem('tax.buyer.badGstin')),
    ),
  })
  .refine(({ taxId, address }) => !taxId || address, { path: ['address'], ...problem('invalid.required') });

export const buyerInputFor = (seller: Seller) => (isUnderGst(seller) ? gstBuyerInput : buyerInput);

export const taxEndpoints = {
  nameBuyer: endpoint({
    method: 'put',
    path: '/vehicles/:id/buyer',
    access: 'desk',
    summary: 'Replace a stay’s receipt with one that names a company. The same details again change nothing',
    params: idParams,
    body: buyerInput,
    reply: z.array(taxDocumentSchema),
  }),
  register: endpoint({
    method: 'get',
    path: '/reports/tax-register',
    access: 'manager',
    summary: 'The tax documents of some days, with totals by rate and part',
    query: reportEndpoints.summary.query.safeExtend(exportQuery),
    ...exportReply,
  }),
};
