import type { EmployeeInput } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';

/** An employee with a roster's details. A blank cell erases nothing, and being listed verifies them. */
export const merged = (known: EmployeeRow, person: EmployeeInput): EmployeeRow => ({
  ...known,
  employeeCode: person.employeeCode,
  name: person.name,
  company: person.company || known.company,
  qrPayload: person.qrPayload ?? known.qrPayload,
  verified: true,
  archivedAt: null,
});

export const isUpToDate = (known: EmployeeRow, person: EmployeeInput) =>
  JSON.stringify(merged(known, person)) === JSON.stringify(known);
