import type { StatementIssue, StatementSummary } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, integer, moment, nullable, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { TenantRow } from './tenants.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('statements');

export interface StatementRow
  extends
    Pick<StatementSummary, 'tenantId' | 'month' | 'lineCount' | 'feeMinor' | 'taxMinor'>,
    Pick<StatementIssue, 'id' | 'mail' | 'mailTo'> {
  siteId: string;
  issuedAt: string;
  issuedBy: string;
  /** The last part of its printable page's address. */
  linkSecret: string;
  /** When a server last began to send it. */
  mailAt: string | null;
  site?: SiteRow;
  tenant?: TenantRow;
  issuer?: UserRow;
}

/** It holds its own totals, so it outlives its lines. A trigger lets only its link and its e-mail's state change. */
export const StatementEntity = new EntitySchema<StatementRow>({
  name: 'Statement',
  tableName: 'statements',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    tenantId: uuid,
    month: text,
    lineCount: integer,
    feeMinor: amount,
    taxMinor: amount,
    issuedAt: moment,
    issuedBy: uuid,
    linkSecret: text,
    mail: text,
    mailTo: nullable(text),
    mailAt: nullable(moment),
  },
  relations: {
    site: belongsTo('Site', 'siteId'),
    tenant: belongsTo('Tenant', 'tenantId'),
    issuer: belongsTo('User', 'issuedBy'),
  },
  indices: [
    { name: 'statements_month', columns: ['siteId', 'month', 'tenantId'], unique: true },
    { name: 'statements_link', columns: ['linkSecret'], unique: true },
    { name: 'statements_outbox', columns: ['issuedAt'], where: "mail = 'queued'" },
  ],
  checks: checks({ statements_addressed: `("mailTo" IS NULL) = (mail = 'no_address')` }),
});
