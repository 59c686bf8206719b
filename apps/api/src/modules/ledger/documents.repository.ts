import {
  draftDocument,
  type IssueFacts,
  needsDocument,
  type Supply,
  type TaxDocument,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { TaxDocumentEntity } from '../../database/entities/tax-documents.entity';
import { queryPrepared } from '../../database/prepared';
import { insertFromJson, rowJson } from '../../database/sql';

export const findDocuments = (manager: EntityManager, subjectId: string): Promise<TaxDocument[]> =>
  manager.find(TaxDocumentEntity, { where: { subjectId }, order: { position: 'ASC' } });

const ISSUE_FACTS = `
  SELECT to_json(site) AS site, site.ordinal AS "siteOrdinal", to_json(organisation) AS organisation, ARRAY(
    SELECT ${rowJson(TaxDocumentEntity, 'issued')} FROM tax_documents issued WHERE "subjectId" = ANY($2) ORDER BY position
  ) AS earlier
  FROM sites site JOIN organisations organisation ON organisation.id = site."orgId" WHERE site.id = $1`;

/** All that a site's next documents for these subjects are drafted from. */
export async function loadIssueFacts(manager: EntityManager, siteId: string, subjectIds: string[]) {
  const [facts] = await queryPrepared(manager, ISSUE_FACTS, [siteId, subjectIds]);
  return facts as Omit<IssueFacts, 'now'>;
}

/** Drafts for those of a site's supplies that need a document. Each has a different subject. None costs no query. */
export async function draftDocuments(
  manager: EntityManager,
  siteId: string,
  supplies: Supply[],
  now: string,
) {
  const due = supplies.filter(needsDocument);
  if (due.length === 0) return [];
  const facts = await loadIssueFacts(
    manager,
    siteId,
    due.map(({ subjectId }) => subjectId),
  );
  return due.map((supply) => {
    const earlier = facts.earlier.filter(({ subjectId }) => subjectId === supply.subjectId);
    return draftDocument(supply, { ...facts, earlier, now });
  });
}

/** Numbers them in the order given. Their series stay locked until the transaction ends, so call it last. */
export async function issueDocuments(
  manager: EntityManager,
  siteId: string,
  supplies: Supply[],
  now: string,
) {
  const drafts = JSON.stringify(await draftDocuments(manager, siteId, supplies, now));
  return manager.query<TaxDocument[]>(`${insertFromJson(TaxDocumentEntity, {}, '$1')} RETURNING *`, [drafts]);
}
