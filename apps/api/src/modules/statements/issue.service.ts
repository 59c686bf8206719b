import { randomUUID } from 'node:crypto';
import {
  earliest,
  indexBy,
  inSlices,
  invoiceLines,
  type IssueInput,
  lastOfMonth,
  Refusal,
  STATEMENTS_AT_ONCE,
  sumBy,
  sumCharges,
  type Supply,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { StatementEntity } from '../../database/entities/statements.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { logActivity } from '../activity/activity.service';
import { lockOrganisation } from '../admin/admin.repository';
import { issueDocuments } from '../ledger/documents.repository';
import { writePassLines } from '../ledger/pass-lines.service';
import { addressedTo } from './letters.service';
import { type BillingSite, findInvoicesOf, groupUnissuedLines, putOnStatement } from './lines.repository';
import { dueIn, previewSums } from './previews.service';
import { findParties, momentOf } from './statements.repository';
import { findBillingSite, monthAt, statementTurn } from './statements.service';

interface Batch {
  site: BillingSite;
  month: string;
  tenantIds: string[];
}

/**
 * A statement, its lines, its number and its place in the outbox are stored together or not at all. Batches take turns
 * with each other and with Admin, so one that comes second finds no lines left for the month, and no merge is half seen.
 */
async function issueBatch(
  context: Context,
  user: Requester,
  manager: EntityManager,
  { site, month, tenantIds }: Batch,
) {
  const now = context.clock.now();
  const { id: siteId, orgId, timezone } = site;
  await lockOrganisation(manager, orgId);
  await writePassLines(manager, {
    siteId,
    month,
    now,
    tenantId: tenantIds.length > 1 ? undefined : tenantIds[0],
  });
  const taken = await dueIn(manager, siteId, month, await groupUnissuedLines(manager, site, tenantIds));
  if (taken.length === 0) return 0;
  const groupsOf = indexBy(taken, ({ tenantId }) => [tenantId]);
  const credits = taken.filter(({ kind }) => kind === 'goodwill');
  const creditedOf = await findInvoicesOf(
    manager,
    credits.flatMap(({ ids }) => ids),
  );
  const { language } = await manager.findOneByOrFail(OrganisationEntity, { id: orgId });
  const at = earliest(now, await momentOf(manager, `${lastOfMonth(month)} 23:59`, timezone));

  const supplies: Supply[] = [];
  for (const { tenantId, email, buyer } of await findParties(manager, orgId, tenantIds)) {
    const groups = groupsOf(tenantId);
    if (groups.length === 0) continue;
    const id = randomUUID();
    await manager.insert(StatementEntity, {
      ...{ id, siteId, tenantId, month, issuedBy: user.id, issuedAt: now },
      ...sumCharges(groups),
      ...addressedTo(email),
      lineCount: sumBy(groups, ({ lineCount }) => lineCount),
      linkSecret: newLinkSecret(),
    });
    await putOnStatement(
      manager,
      id,
      groups.flatMap(({ ids }) => ids),
    );
    const lines = invoiceLines(groups, { month, language, credited: creditedOf(tenantId) });
    supplies.push({ subjectId: id, at, lines, buyer, onAccount: true });
  }
  const billed = [...new Set(taken.map(({ tenantId }) => tenantId))];
  const after = { siteId, month, tenantIds: billed, amountMinor: sumCharges(taken).totalMinor };
  await logActivity(
    context,
    user,
    { subject: 'statement', verb: 'create', recordId: null, before: null, after },
    manager,
  );
  await issueDocuments(manager, siteId, supplies, now);
  return supplies.length;
}

export async function issueStatements(context: Context, user: Requester, input: IssueInput) {
  const { db, clock } = context;
  const { siteId, month, early } = input;
  requireSite(user, siteId);
  const site = await findBillingSite(db.manager, siteId);
  const currentMonth = monthAt(clock.now(), site);
  if (month > currentMonth || (month === currentMonth && !early)) throw new Refusal('month_not_over');

  const everyone = async () =>
    (await previewSums(db.manager, site, month, clock.now())).map(({ tenantId }) => tenantId);
  const wanted = new Set(input.tenantIds ?? (await statementTurn(user.orgId, everyone)));
  const parties = await findParties(db.manager, user.orgId, [...wanted]);
  if (parties.length < wanted.size) throw new Refusal('not_found');

  let issuedCount = 0;
  for (const tenantIds of inSlices(
    parties.map(({ tenantId }) => tenantId),
    STATEMENTS_AT_ONCE,
  )) {
    issuedCount += await statementTurn(user.orgId, () =>
      db.transaction((manager) => issueBatch(context, user, manager, { site, month, tenantIds })),
    );
  }
  return { issuedCount };
}
