import { EntitySchema } from 'typeorm';
import { uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';

const belongsTo = relationsFrom('bank_statements');

/** The days that an uploaded statement covered for a site. Its rows are not kept. */
export interface CoveredDays {
  id: string;
  siteId: string;
  firstDay: string;
  lastDay: string;
  site?: SiteRow;
}

export const BankStatementEntity = new EntitySchema<CoveredDays>({
  name: 'BankStatement',
  tableName: 'bank_statements',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    firstDay: { type: 'date' },
    lastDay: { type: 'date' },
  },
  relations: { site: belongsTo('Site', 'siteId') },
  indices: [{ name: 'bank_statements_site', columns: ['siteId', 'lastDay'] }],
});
