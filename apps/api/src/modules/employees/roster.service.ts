import { Refusal, type RosterChanges } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { draftEmployee } from './draft-employee';
import {
  employeeFinder,
  identityOf,
  isExactly,
  isReturning,
  knownBy,
  type Named,
  tenantFinder,
} from './roster-match';
import { isUpToDate, merged } from './roster-merge';
import {
  archiveEmployees,
  findCurrent,
  findFormer,
  findTenantNames,
  upsertEmployees,
} from './roster.repository';

const anyTenant = knownBy(() => true);

/** Whom a program means that sends a code and no `id`. With no company, the code must not be in doubt. */
function meantBy(named: Named, find: ReturnType<typeof employeeFinder>) {
  const { employee } = find.match(named, anyTenant);
  if (!employee && !named.tenantId && find.holders(named).length > 1)
    throw new Refusal('employee_ambiguous', { employeeCode: named.employeeCode });
  return employee;
}

async function removeLeavers(manager: EntityManager, orgId: string, leavers: string[], now: string) {
  const found = await findCurrent(manager, orgId, leavers, leavers);
  const find = employeeFinder(found);
  const shared = leavers.find(
    (employeeCode) => find.holders({ employeeCode, name: '', tenantId: null }).length > 1,
  );
  if (shared) throw new Refusal('employee_ambiguous', { employeeCode: shared });
  await archiveEmployees(manager, found, now);
}

async function savePeople(manager: EntityManager, orgId: string, people: RosterChanges['people']) {
  const codes = people.map(({ employeeCode }) => employeeCode);
  const current = await findCurrent(
    manager,
    orgId,
    codes,
    people.flatMap(({ id }) => id ?? []),
  );
  const former = await findFormer(
    manager,
    orgId,
    codes,
    people.flatMap(({ qrPayload }) => qrPayload ?? []),
  );
  const tenantIds = [...current, ...former].flatMap(({ tenantId }) => tenantId ?? []);
  const tenantOf = tenantFinder(await findTenantNames(manager, orgId, tenantIds));
  const [find, findDeleted] = [employeeFinder(current), employeeFinder(former)];
  const byId = new Map(current.map((employee) => [employee.id, employee]));

  // Of two entries for one person, the later stands.
  const rows = new Map<string, EmployeeRow>();
  for (const { id, ...person } of people) {
    const named = { ...person, tenantId: tenantOf(person.company) };
    const employee =
      (id === undefined
        ? meantBy(named, find)
        : (byId.get(id ?? '') ?? find.match(named, [isExactly]).employee)) ??
      findDeleted.candidates(named).findLast((deleted) => isReturning(named, deleted));
    if (!employee) rows.set(identityOf(named), draftEmployee(orgId, person));
    else if (!isUpToDate(employee, person)) rows.set(employee.id, merged(employee, person));
  }
  await upsertEmployees(manager, [...rows.values()]);
}

export const applyRoster = (context: Context, user: Requester, { people, leavers }: RosterChanges) =>
  adminWrite(context, user, { subject: 'employee', verb: 'import' }, async (manager) => {
    if (leavers.length > 0) await removeLeavers(manager, user.orgId, leavers, context.clock.now());
    if (people.length > 0) await savePeople(manager, user.orgId, people);
    return null;
  });
