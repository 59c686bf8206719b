import { z } from 'zod';
import { optional } from '../fields';
import { badgePayload } from './badges';
import { employeeDetails } from './records';

export const employeeInput = employeeDetails.extend({
  qrPayload: optional(badgePayload).describe(
    'An existing badge’s text. Without it, a random badge is issued',
  ),
});
export type EmployeeInput = z.output<typeof employeeInput>;

export const employeeChanges = employeeInput
  .extend({ company: employeeDetails.shape.company.unwrap(), verified: z.literal(true) })
  .partial();
export type EmployeeChanges = z.output<typeof employeeChanges>;
