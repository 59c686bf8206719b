import { employeeCodeKey, type RosterChanges } from '@keystand/shared';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { draftEmployee } from './draft-employee';
import { byCode, isUpToDate, merged } from './roster-merge';
import { archiveLeavers, findListed, upsertEmployees } from './roster.repository';

export const applyRoster = (context: Context, user: Requester, { people, leavers }: RosterChanges) =>
  adminWrite(context, user, { subject: 'employee', verb: 'import' }, async (manager) => {
    await archiveLeavers(manager, user.orgId, leavers, context.clock.now());
    const known = await findListed(manager, user.orgId, people);
    const rows = people.flatMap((person) => {
      const employee = known.get(employeeCodeKey(person.employeeCode));
      if (!employee) return draftEmployee(user.orgId, person);
      return isUpToDate(employee, person) ? [] : merged(employee, person);
    });
    await upsertEmployees(manager, [...byCode(rows).values()]);
    return null;
  });
