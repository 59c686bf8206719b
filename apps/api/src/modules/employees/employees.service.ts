import {
  type Creation,
  type Edit,
  type Employee,
  type EmployeeChanges,
  employeeChanges,
  type EmployeeInput,
  type EmployeeSearch,
  mergeEdit,
  Refusal,
} from '@keystand/shared';
import { type EntityManager, IsNull } from 'typeorm';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { adminWrite } from '../admin/admin.service';
import { draftEmployee, randomBadge } from './draft-employee';
import { findBadgeHolder, searchEmployees } from './employees.repository';

const toEmployee = ({ archivedAt, ...employee }: EmployeeRow): Employee => employee;

export async function readEmployee(manager: EntityManager, orgId: string, id: string) {
  const found = await manager.findOneBy(EmployeeEntity, { id, orgId, archivedAt: IsNull() });
  if (!found) throw new Refusal('not_found');
  return toEmployee(found);
}

export async function findByBadge({ db }: Context, orgId: string, qrPayload: string) {
  const found = await findBadgeHolder(db.manager, orgId, qrPayload);
  if (!found) throw new Refusal('employee_not_found');
  return toEmployee(found);
}

export async function listEmployees({ db }: Context, orgId: string, search: EmployeeSearch) {
  const { limit } = search;
  const { rows, total } = await searchEmployees(db.manager, orgId, { ...search, limit: limit + 1 });
  const items = rows.slice(0, limit).map(toEmployee);
  return { items, nextCursor: (rows.length > limit && items.at(-1)?.id) || null, total };
}

export const createEmployee = (
  context: Context,
  user: Requester,
  { requestId, ...input }: Creation<EmployeeInput>,
) =>
  adminWrite(context, user, { subject: 'employee', verb: 'create' }, async (manager) => {
    const id = newRecordId(user, requestId);
    if (!(await manager.existsBy(EmployeeEntity, { id }))) {
      await manager.insert(EmployeeEntity, { ...draftEmployee(user.orgId, input), id });
    }
    return readEmployee(manager, user.orgId, id);
  });

export const updateEmployee = (context: Context, user: Requester, id: string, edit: Edit<EmployeeChanges>) =>
  adminWrite(context, user, { subject: 'employee', verb: 'update' }, async (manager) => {
    const before = await readEmployee(manager, user.orgId, id);
    const changes = mergeEdit(employeeChanges, before, edit);
    const employee = { ...before, ...changes, qrPayload: changes.qrPayload ?? before.qrPayload };
    await manager.update(EmployeeEntity, id, employee);
    return readEmployee(manager, user.orgId, id);
  });

export const reissueBadge = (context: Context, user: Requester, id: string) =>
  updateEmployee(context, user, id, { qrPayload: randomBadge() });

export const archiveEmployee = (context: Context, user: Requester, id: string) =>
  adminWrite(context, user, { subject: 'employee', verb: 'delete' }, async (manager) => {
    await readEmployee(manager, user.orgId, id);
    await manager.update(EmployeeEntity, id, { archivedAt: context.clock.now() });
    return null;
  });
