import type { EmployeeSearch } from '@keystand/shared';
import { type EntityManager, IsNull } from 'typeorm';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import { selectList } from '../../database/sql';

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

const employeesOf = (manager: EntityManager, orgId: string) =>
  manager.createQueryBuilder(EmployeeEntity, 'employee').where({ orgId, archivedAt: IsNull() });

export const findBadgeHolder = (manager: EntityManager, orgId: string, qrPayload: string) =>
  employeesOf(manager, orgId)
    .andWhere('md5("qrPayload") = md5(:qrPayload) AND "qrPayload" = :qrPayload', { qrPayload })
    .getOne();

const NAME_ORDER = 'left("searchText", 100)';

export async function searchEmployees(
  manager: EntityManager,
  orgId: string,
  { search, unverified, cursor, limit }: EmployeeSearch,
) {
  const matching = employeesOf(manager, orgId);
  if (unverified) matching.andWhere({ verified: false });
  search?.split(' ').forEach((word, index) => {
    matching.andWhere(`strpos(plain_letters("searchText"), plain_letters(folded(:word${index}))) > 0`, {
      [`word${index}`]: word,
    });
  });

  const page = matching.clone().orderBy(NAME_ORDER).addOrderBy('employee.id').limit(limit);
  if (cursor) {
    page.andWhere(
      `(${NAME_ORDER}, id) > (SELECT ${NAME_ORDER}, id FROM employees WHERE id = :cursor AND "orgId" = :orgId)`,
      { cursor, orgId },
    );
  }
  const [rows, counted] = await Promise.all([
    page.getMany(),
    matching.select('count(*)', 'total').getRawOne<{ total: number }>(),
  ]);
  return { rows, total: counted?.total ?? 0 };
}

export async function latestRevision(manager: EntityManager, orgId: string) {
  const [{ revision }] = await manager.query<[{ revision: number }]>(
    'SELECT coalesce(max(revision), 0) AS revision FROM employees WHERE "orgId" = $1',
    [orgId],
  );
  return revision;
}
