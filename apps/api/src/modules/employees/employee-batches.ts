import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/sql';
import { EmployeeEntity, type EmployeeRow } from './employees.entity';

const BATCH = `
  SELECT ${selectList(EmployeeEntity, 'employee')}, revision FROM employees employee
  WHERE "orgId" = $1 AND revision > $2 AND ($3 OR "archivedAt" IS NULL) ORDER BY revision LIMIT 500`;

/**
 * The employees changed since a revision, or since 0 the current ones, in batches so that memory holds few at once.
 * `snapshot` must see one moment throughout, or an employee who is changed meanwhile comes twice.
 */
export async function* employeeBatches(snapshot: EntityManager, orgId: string, since = 0) {
  for (let after: number | undefined = since; after !== undefined;) {
    const rows: (EmployeeRow & { revision: number })[] = await snapshot.query(BATCH, [
      orgId,
      after,
      since > 0,
    ]);
    yield rows;
    after = rows.at(-1)?.revision;
  }
}
