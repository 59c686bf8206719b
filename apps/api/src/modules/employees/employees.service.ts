import {
  type Employee,
  type EmployeeChanges,
  type EmployeeInput,
  type EmployeeSearch,
  Refusal,
} from '@keystand/shared';
import { type EntityManager, IsNull } from 'typeorm';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { draftEmployee, randomBadge } from './draft-employee';
import { EmployeeEntity, type EmployeeRow } from './employees.entity';

const toEmployee = ({ archivedAt, ...employee }: EmployeeRow): Employee => employee;

const employeesOf = (manager: EntityManager, orgId: string) =>
  manager.createQueryBuilder(EmployeeEntity, 'employee').where({ orgId, archivedAt: IsNull() });

/** Changes an organisation's employees with nobody else doing so, and tells its phones. */
export const changeEmployees = <T>(
  { db }: Context,
  orgId: string,
  change: (manager: EntityManager) => Promise<T>,
) =>
  db.transaction(async (manager) => {
    await manager.query('SELECT lock_employees($1)', [orgId]);
    await publish(manager, { kind: 'changed', orgId, topic: 'employees' });
    return change(manager);
  });

export async function readEmployee(manager: EntityManager, orgId: string, id: string) {
  const found = await employeesOf(manager, orgId).andWhere({ id }).getOne();
  if (!found) throw new Refusal('not_found');
  return toEmployee(found);
}

export async function findByBadge({ db }: Context, orgId: string, qrPayload: string) {
  const found = await employeesOf(db.manager, orgId)
    .andWhere('md5("qrPayload") = md5(:qrPayload) AND "qrPayload" = :qrPayload', { qrPayload })
    .getOne();
  if (!found) throw new Refusal('employee_not_found');
  return toEmployee(found);
}

const NAME_ORDER = 'left("searchText", 100)';

export async function listEmployees(
  { db }: Context,
  orgId: string,
  { search, unverified, cursor, limit }: EmployeeSearch,
) {
  const matching = employeesOf(db.manager, orgId);
  if (unverified) matching.andWhere({ verified: false });
  search?.split(' ').forEach((word, index) => {
    matching.andWhere(`strpos("searchText", folded(:word${index})) > 0`, { [`word${index}`]: word });
  });

  const page = matching
    .clone()
    .orderBy(NAME_ORDER)
    .addOrderBy('employee.id')
    .limit(limit + 1);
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
  const items = rows.slice(0, limit).map(toEmployee);
  return { items, nextCursor: (rows.length > limit && items.at(-1)?.id) || null, total: counted?.total ?? 0 };
}

export const createEmployee = (context: Context, orgId: string, input: EmployeeInput) =>
  changeEmployees(context, orgId, async (manager) => {
    const employee = draftEmployee(orgId, input);
    await manager.insert(EmployeeEntity, employee);
    return toEmployee(employee);
  });

export const updateEmployee = (context: Context, orgId: string, id: string, changes: EmployeeChanges) =>
  changeEmployees(context, orgId, async (manager) => {
    const before = await readEmployee(manager, orgId, id);
    const employee = { ...before, ...changes, qrPayload: changes.qrPayload ?? before.qrPayload };
    await manager.update(EmployeeEntity, id, employee);
    return employee;
  });

export const reissueBadge = (context: Context, orgId: string, id: string) =>
  updateEmployee(context, orgId, id, { qrPayload: randomBadge() });

export const archiveEmployee = (context: Context, orgId: string, id: string) =>
  changeEmployees(context, orgId, async (manager) => {
    await readEmployee(manager, orgId, id);
    await manager.update(EmployeeEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
