import { z } from 'zod';
import { id, instant, minor } from '../fields';
import { billLineSchema } from '../ledger/records';
import { taxPartSchema } from '../sites/tax-details';

const text = z.string().nullable();

const sellerSchema = z.object({
  name: z.string(),
  siteName: z.string(),
  address: text,
  taxId: text,
  serviceCode: text,
  country: text,
  timezone: z.string(),
  currency: z.string(),
});
export type Seller = z.output<typeof sellerSchema>;

const buyerSchema = z.object({ name: z.string(), taxId: text, address: text });
export type Buyer = z.output<typeof buyerSchema>;

const documentLineSchema = billLineSchema.pick({ kind: true, feeMinor: true, taxMinor: true }).extend({
  ratePct: z.number().nullable().describe('Null for what is outside tax, such as rounding'),
  description: z.string().optional().describe('Printed in place of the kind’s name'),
});
export type DocumentLine = z.output<typeof documentLineSchema>;

const taxAtRateSchema = z.object({
  ratePct: z.number(),
  feeMinor: z.int().describe('The taxable value'),
  taxMinor: z.int(),
  parts: z.array(taxPartSchema.extend({ taxMinor: z.int() })).describe('None, or they add up to the tax'),
});
export type TaxAtRate = z.output<typeof taxAtRateSchema>;

/** It never changes, and holds all that it prints. Its amounts are signed as the ledger's are. */
export const taxDocumentSchema = z.object({
  subjectId: id.describe('The stay, or whatever else was sold'),
  position: z.int().describe('Among the documents of its subject, from 0'),
  siteId: id,
  kind: z.enum(['receipt', 'invoice', 'credit_note', 'debit_note', 'refund_voucher']),
  series: text.describe('Null for a receipt of release 0.1.0, whose number is its stay’s reference'),
  number: z.string(),
  at: instant.describe('When the sale or refund happened, which gives its date and its financial year'),
  issuedAt: instant.describe('When the server numbered it'),
  seller: sellerSchema,
  buyer: buyerSchema.nullable(),
  original: z
    .object({ number: z.string(), at: instant })
    .nullable()
    .describe('The receipt or invoice that it corrects or replaces'),
  lines: z.array(documentLineSchema),
  taxes: z.array(taxAtRateSchema),
  refundedMinor: minor,
});
export type TaxDocument = z.output<typeof taxDocumentSchema>;
export type DocumentKind = TaxDocument['kind'];

export const isSale = ({ kind }: TaxDocument) => kind === 'receipt' || kind === 'invoice';

/** Of one subject's documents, the receipt or invoice that no other has replaced. */
export const standingSale = (documents: TaxDocument[]) => documents.filter(isSale).at(-1);

/** The notes and vouchers that have followed it. */
export const standingNotes = (documents: TaxDocument[]) =>
  documents.slice((standingSale(documents)?.position ?? -1) + 1);
