import type { ReportFilter, TaxDocument } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import { TaxDocumentEntity } from '../../database/entities/tax-documents.entity';
import { onDays } from '../../database/on-days';
import { selectList } from '../../database/sql';

const BATCH = 500;

/** Its times are by the site's clocks. */
export interface RegisterEntry extends TaxDocument {
  dated: string;
  issued: string;
  originalDay: string | null;
}

const local = (moment: string) => `to_char(${moment} AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI')`;

const NEXT_ENTRIES = `
  SELECT ${selectList(TaxDocumentEntity, 'entry')}, ${local('at')} AS dated, ${local('"issuedAt"')} AS issued,
    ((original ->> 'at')::timestamptz AT TIME ZONE $2)::date AS "originalDay"
  FROM (
    SELECT * FROM tax_documents WHERE "siteId" = $1 AND at >= $3 AND (at > $3 OR number > $4)
    ORDER BY at, number LIMIT ${BATCH}
  ) entry ORDER BY at, number`;

/** A site's documents on some days, oldest first, a batch at a time. */
export async function* registerBatches(manager: EntityManager, site: SiteRow, { from, to }: ReportFilter) {
  // No zone's day begins sooner.
  let last: Pick<TaxDocument, 'at' | 'number'> | undefined = { at: `${from}T00:00+14:00`, number: '' };
  while (last) {
    const read: RegisterEntry[] = await manager.query(NEXT_ENTRIES, [
      site.id,
      site.timezone,
      last.at,
      last.number,
    ]);
    const upToTheEnd = read.filter(({ dated }) => dated.slice(0, 10) <= to);
    yield upToTheEnd.filter(({ dated }) => dated >= from);
    last = upToTheEnd[BATCH - 1];
  }
}

const PART_NAMES = `
  SELECT DISTINCT jsonb_path_query(taxes, '$[*].parts[*].name') #>> '{}' AS name
  FROM (${onDays('tax_documents', 'at', ['taxes'])}) entry ORDER BY name`;

export async function findPartNames(manager: EntityManager, siteIds: string[], { from, to }: ReportFilter) {
  const parts = await manager.query<{ name: string }[]>(PART_NAMES, [siteIds, from, to]);
  return parts.map(({ name }) => name);
}
