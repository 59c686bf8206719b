import { sellerOf } from '@keystand/shared';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { StatementEntity, type StatementRow } from '../../database/entities/statements.entity';
import type { Context } from '../../shared/context';
import { turnAway } from '../../shared/page/secret-link';
import { findDocuments } from '../ledger/documents.repository';
import { findBillingSite, readStatement } from './statements.service';

/** All that a tenant's page and e-mail show of an issued statement. */
export async function readCopy(context: Context, row: StatementRow) {
  const { manager } = context.db;
  const site = await findBillingSite(manager, row.siteId);
  const organisation = await manager.findOneByOrFail(OrganisationEntity, { id: site.orgId });
  const [document] = await findDocuments(manager, row.id);
  return {
    statement: await readStatement(context, row),
    document,
    seller: document?.seller ?? sellerOf({ site, organisation }),
    language: organisation.language,
  };
}
export type Copy = Awaited<ReturnType<typeof readCopy>>;

/** The statement behind a link, or why there is none. */
export async function openCopy(context: Context, linkSecret: string, address: string) {
  const closure = await turnAway(context, linkSecret, address);
  if (closure) return closure;
  const row = await context.db.manager.findOneBy(StatementEntity, { linkSecret });
  return row ? readCopy(context, row) : 'ended';
}
