import { z } from 'zod';
import { codeLine, id, line, personName } from '../fields';
import { asciiDigits, visible } from '../text';

/** What a person types for an employee, at the desk or in Admin. */
export const employeeDetails = z.object({
  employeeCode: codeLine.min(1).max(64).overwrite(asciiDigits),
  name: personName,
  company: line.max(100).default(''),
});
export type EmployeeDetails = z.output<typeof employeeDetails>;

export const employeeSchema = employeeDetails.extend({
  id,
  orgId: id,
  tenantId: id.nullable().describe('The tenant that `company` names'),
  qrPayload: z.string(),
  verified: z.boolean().describe('False for someone first typed in at the desk'),
});
export type Employee = z.output<typeof employeeSchema>;

/** Within a tenant, two codes name one employee when their keys are equal. Leading zeros and separators count. */
export const employeeCodeKey = (code: string) => asciiDigits(visible(code)).trim().toUpperCase();
