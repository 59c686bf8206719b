import type { Employee } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, moment, nullable, primaryId, text, uuid } from '../../database/columns';

/** A deleted employee is only archived: a phone may still hold a claim that names them. */
export interface EmployeeRow extends Employee {
  archivedAt: string | null;
}

// The database keeps two more columns by itself: `searchText` and `revision`.
export const EmployeeEntity = new EntitySchema<EmployeeRow>({
  name: 'Employee',
  tableName: 'employees',
  columns: {
    id: primaryId,
    orgId: uuid,
    employeeCode: text,
    name: text,
    company: text,
    qrPayload: text,
    verified: boolean,
    archivedAt: nullable(moment),
  },
});
