import { z } from 'zod';
import { creationOf, editOf } from '../edits';
import { endpoint, idParams } from '../endpoint';
import { id, line } from '../fields';
import { badgePayload } from './badges';
import { directoryUpdateSchema } from './directory';
import { employeeChanges, employeeInput } from './inputs';
import { employeeSchema } from './records';

const employeeSearch = z.object({
  search: line.max(100).optional().describe('Words of a name, employee code or company'),
  unverified: z.literal('true').optional(),
  cursor: id.optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
});
export type EmployeeSearch = z.output<typeof employeeSearch>;

export const employeeEndpoints = {
  byBadge: endpoint({
    method: 'get',
    path: '/employees/by-qr',
    access: 'desk',
    summary: 'The employee who holds a badge',
    query: z.object({ payload: badgePayload.min(1) }),
    reply: employeeSchema,
  }),
  directory: endpoint({
    method: 'get',
    path: '/employees/directory',
    access: 'desk',
    summary: 'The directory that desk phones hold, or what has changed in it',
    query: z.object({ since: z.coerce.number<number>().int().min(0).default(0) }),
    reply: directoryUpdateSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/employees',
    access: 'manager',
    summary: 'Employees, by name',
    query: employeeSearch,
    reply: z.object({ items: z.array(employeeSchema), nextCursor: id.nullable(), total: z.int() }),
  }),
  read: endpoint({
    method: 'get',
    path: '/employees/:id',
    access: 'manager',
    summary: 'An employee',
    params: idParams,
    reply: employeeSchema,
  }),
  create: endpoint({
    method: 'post',
    path: '/employees',
    access: 'manager',
    summary: 'Add an employee',
    status: 201,
    body: creationOf(employeeInput),
    reply: employeeSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/employees/:id',
    access: 'manager',
    summary: 'Change or verify an employee',
    params: idParams,
    body: editOf(employeeChanges),
    reply: employeeSchema,
  }),
  reissueBadge: endpoint({
    method: 'post',
    path: '/employees/:id/badge',
    access: 'manager',
    summary: 'Issue a new random badge; the old one stops working',
    params: idParams,
    reply: employeeSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/employees/:id',
    access: 'manager',
    summary: 'Delete an employee; their stays remain in History',
    params: idParams,
    reply: z.null(),
  }),
};
