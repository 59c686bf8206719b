import { z } from 'zod';
import { closeFlagInput } from '../books/review';
import { creationOf, editOf } from '../edits';
import { endpoint, idParams } from '../endpoint';
import { id } from '../fields';
import { timed } from '../vehicles/inputs';
import { vehicleSchema } from '../vehicles/records';
import { tenantInput, validationInput } from './inputs';
import { listedTenantSchema, tenantSchema } from './records';

const ofTenant = { access: 'manager', params: idParams } as const;

export const tenantEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/tenants',
    access: 'manager',
    summary: 'The organisation’s tenants, with every employee’s company',
    reply: z.array(listedTenantSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/tenants',
    access: 'manager',
    summary: 'Add a tenant, or set up the company of that name if it has no site yet',
    status: 201,
    body: creationOf(tenantInput),
    reply: tenantSchema,
  }),
  update: endpoint({
    ...ofTenant,
    method: 'patch',
    path: '/tenants/:id',
    summary: 'Change a tenant, for stays validated from now on',
    body: editOf(tenantInput.partial()),
    reply: tenantSchema,
  }),
  merge: endpoint({
    ...ofTenant,
    method: 'post',
    path: '/tenants/:id/merge',
    summary: 'Give a tenant’s employees and charges to another, whose details and terms stand',
    body: z.object({
      intoId: id,
      joinDuplicates: z
        .boolean()
        .optional()
        .describe('Whoever has the same id and name under both keeps the other’s record and badge'),
    }),
    reply: tenantSchema,
  }),
  remove: endpoint({
    ...ofTenant,
    method: 'delete',
    path: '/tenants/:id',
    summary: 'Delete a tenant that covers no open stay; its employees and charges remain',
    reply: z.null(),
  }),
};

const command = { method: 'post', params: idParams, idempotent: true, reply: vehicleSchema } as const;

export const validationEndpoints = {
  add: endpoint({
    ...command,
    path: '/vehicles/:id/validation',
    access: 'desk',
    summary: 'Have a tenant pay for a visitor’s stay, by its terms. The first validation wins',
    body: validationInput.extend(timed),
  }),
  remove: endpoint({
    ...command,
    path: '/vehicles/:id/validation/removal',
    access: 'desk',
    summary: 'Take this tenant’s validation off before the handover',
    body: validationInput.extend(timed),
  }),
  credit: endpoint({
    ...command,
    path: '/vehicles/:id/validation/credit',
    access: 'manager',
    summary: 'Take a finished stay off its tenant’s bill',
    body: closeFlagInput,
  }),
};
