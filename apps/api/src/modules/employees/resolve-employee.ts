import {
  companyKey,
  type EmployeeDetails,
  Refusal,
  type ResolvedDetails,
  searchKey,
  type VehicleDetails,
} from '@keystand/shared';
import { IsNull, Raw } from 'typeorm';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import type { TenantRow } from '../../database/entities/tenants.entity';
import type { Context } from '../../shared/context';
import { draftEmployee } from './draft-employee';
import { isSameName } from './same-name';

const only = (employees: EmployeeRow[]) => (employees.length === 1 ? employees[0] : undefined);

/** Which of those who have a typed id is meant. Their name makes up for a company that is missing or misspelt. */
function whoIsMeant(typed: EmployeeDetails, holders: EmployeeRow[]) {
  const namesake = only(holders.filter((holder) => isSameName(holder, typed)));
  if (!companyKey(typed.company)) return only(holders) ?? namesake ?? holders.find(({ tenant }) => !tenant);
  const colleagues = holders.filter(
    ({ tenant }) =>
      tenant && [tenant.name, ...tenant.formerNames].map(searchKey).includes(searchKey(typed.company)),
  );
  return only(colleagues) ?? namesake ?? colleagues[0];
}

/**
 * Looks up the employee that a claim names. Someone typed in who is not known yields a `newEmployee`, unverified,
 * for the caller to store with the claim. Someone has an `employer` only once a manager or a roster has vouched for them.
 */
export async function resolveEmployee(
  { db }: Context,
  orgId: string,
  details: VehicleDetails & { occurredAt?: string },
): Promise<{ details: ResolvedDetails; newEmployee?: EmployeeRow; employer?: TenantRow | null }> {
  if (details.customerType !== 'employee') return { details };
  const { employeeId, employee: typed } = details;
  const holders = await db.manager.find(EmployeeEntity, {
    relations: { tenant: true },
    where: employeeId
      ? { orgId, id: employeeId }
      : {
          orgId,
          archivedAt: IsNull(),
          employeeCode: Raw((column) => `upper(${column}) = upper(:code)`, { code: typed?.employeeCode }),
        },
  });
  const found = employeeId || !typed ? holders[0] : whoIsMeant(typed, holders);
  const employer = found?.verified ? found.tenant : null;
  if (found) return { details: { ...details, employeeId: found.id, employee: found }, employer };
  if (employeeId || !typed) throw new Refusal('employee_not_found');
  // A dated claim's guest may be long gone, so it is kept and flagged where another is asked for the company.
  if (holders.length > 1 && !companyKey(typed.company) && !details.occurredAt)
    throw new Refusal('employee_ambiguous', { employeeCode: typed.employeeCode });

  const newEmployee = { ...draftEmployee(orgId, typed), verified: false };
  return { details: { ...details, employeeId: newEmployee.id, newEmployee: true }, newEmployee };
}
