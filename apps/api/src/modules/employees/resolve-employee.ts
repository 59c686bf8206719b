import { Refusal, type ResolvedDetails, type VehicleDetails } from '@keystand/shared';
import { IsNull, Raw } from 'typeorm';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import type { TenantRow } from '../../database/entities/tenants.entity';
import type { Context } from '../../shared/context';
import { draftEmployee } from './draft-employee';

/**
 * Looks up the employee that a claim names. A typed code that nobody has yields a `newEmployee`, unverified,
 * for the caller to store with the claim. Someone has an `employer` only once a manager or a roster has vouched for them.
 */
export async function resolveEmployee(
  { db }: Context,
  orgId: string,
  details: VehicleDetails,
): Promise<{ details: ResolvedDetails; newEmployee?: EmployeeRow; employer?: TenantRow | null }> {
  if (details.customerType !== 'employee') return { details };
  const { employeeId, employee: typed } = details;
  const [found] = await db.manager.find(EmployeeEntity, {
    relations: { tenant: true },
    where: employeeId
      ? { orgId, id: employeeId }
      : {
          orgId,
          archivedAt: IsNull(),
          employeeCode: Raw((column) => `upper(${column}) = upper(:code)`, { code: typed?.employeeCode }),
        },
  });
  const employer = found?.verified ? found.tenant : null;
  if (found) return { details: { ...details, employeeId: found.id, employee: found }, employer };
  if (employeeId || !typed) throw new Refusal('employee_not_found');

  const newEmployee = { ...draftEmployee(orgId, typed), verified: false };
  return { details: { ...details, employeeId: newEmployee.id, newEmployee: true }, newEmployee };
}
