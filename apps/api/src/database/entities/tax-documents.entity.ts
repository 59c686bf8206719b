import type { TaxDocument } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, integer, json, moment, nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';

/**
 * A trigger numbers each new row from its series, and another refuses any change. A row outlives its subject, so it has
 * no foreign key to it.
 */
export const TaxDocumentEntity = new EntitySchema<TaxDocument & { site?: SiteRow }>({
  name: 'TaxDocument',
  tableName: 'tax_documents',
  columns: {
    subjectId: { ...uuid, primary: true },
    position: { ...integer, primary: true },
    siteId: uuid,
    kind: text,
    series: nullable(text),
    number: { ...text, collation: 'C' },
    at: moment,
    issuedAt: moment,
    seller: json,
    buyer: nullable(json),
    original: nullable(json),
    lines: json,
    taxes: json,
    refundedMinor: amount,
  },
  relations: { site: relationsFrom('tax_documents')('Site', 'siteId') },
  indices: [
    { name: 'tax_documents_number', columns: ['siteId', 'number'], unique: true },
    { name: 'tax_documents_register', columns: ['siteId', 'at'] },
  ],
});

interface TaxSeriesRow {
  siteId: string;
  series: string;
  count: number;
  site?: SiteRow;
}

/** How far each series has counted. A count is taken and given back with its document's transaction. */
export const TaxSeriesEntity = new EntitySchema<TaxSeriesRow>({
  name: 'TaxSeries',
  tableName: 'tax_series',
  columns: { siteId: { ...uuid, primary: true }, series: { ...text, primary: true }, count: integer },
  relations: { site: relationsFrom('tax_series')('Site', 'siteId') },
});
