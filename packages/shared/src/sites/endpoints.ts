import { z } from 'zod';
import { proofInput } from '../accounts/inputs';
import { payeeSchema } from '../collection/payee';
import { creationOf, editOf } from '../edits';
import { endpoint, idParams } from '../endpoint';
import { payeeChanges, serviceInput, siteInput, tariffInput } from './inputs';
import { serviceSchema, siteSchema, siteWithServicesSchema, tariffSchema } from './records';

export const siteEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/sites',
    access: 'staff',
    summary: 'Your sites, with their services and tariffs',
    query: z.object({
      past: z.literal('true').optional().describe('For a manager, also the deleted sites that have records'),
    }),
    reply: z.array(siteWithServicesSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/sites',
    access: 'manager',
    summary: 'Add a site',
    status: 201,
    body: creationOf(siteInput),
    reply: siteSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/sites/:id',
    access: 'manager',
    summary: 'Change a site or its zones',
    params: idParams,
    body: editOf(siteInput.partial()),
    reply: siteSchema,
  }),
  editPayee: endpoint({
    method: 'patch',
    path: '/sites/:id/payee',
    access: 'manager',
    summary: 'Change some details of who a site’s QR payments go to, with your PIN or a code',
    params: idParams,
    body: editOf(payeeChanges).extend(proofInput.shape),
    reply: payeeSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/sites/:id',
    access: 'manager',
    summary: 'Delete a site with no open vehicle',
    params: idParams,
    reply: z.null(),
  }),
};

export const tariffEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/tariffs',
    access: 'manager',
    summary: 'The organisation’s tariffs',
    reply: z.array(tariffSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/tariffs',
    access: 'manager',
    summary: 'Add a tariff',
    status: 201,
    body: creationOf(tariffInput),
    reply: tariffSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/tariffs/:id',
    access: 'manager',
    summary: 'Change a tariff, for vehicles claimed from now on',
    params: idParams,
    body: editOf(tariffInput.partial()),
    reply: tariffSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/tariffs/:id',
    access: 'manager',
    summary: 'Delete a tariff that is not in use',
    params: idParams,
    reply: z.null(),
  }),
};

export const serviceEndpoints = {
  create: endpoint({
    method: 'post',
    path: '/services',
    access: 'manager',
    summary: 'Add a service',
    status: 201,
    body: creationOf(serviceInput),
    reply: serviceSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/services/:id',
    access: 'manager',
    summary: 'Change a service; its site only before its first claim',
    params: idParams,
    body: editOf(serviceInput.partial()),
    reply: serviceSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/services/:id',
    access: 'manager',
    summary: 'Delete a service with no open vehicle',
    params: idParams,
    reply: z.null(),
  }),
};
