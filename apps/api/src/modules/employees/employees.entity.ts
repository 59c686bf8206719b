import type { Employee } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export interface EmployeeRow extends Employee {
  archivedAt: string | null;
}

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
