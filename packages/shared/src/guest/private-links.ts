import { z } from 'zod';
import { type Access, endpoint, idParams } from '../endpoint';
import { ticketSecret } from '../vehicles/inputs';

const privateLinkSchema = z.object({ secret: z.string(), url: z.string() });

const linkEndpoints = <const Who extends Access>(path: string, access: Who, name: string) => ({
  read: endpoint({
    method: 'get',
    path,
    access,
    summary: `Read ${name}, or null while there is none`,
    params: idParams,
    reply: privateLinkSchema.nullable(),
  }),
  issue: endpoint({
    method: 'post',
    path,
    access,
    summary: `Make ${name} unless there is one. A repeat gets the same link`,
    params: idParams,
    body: z.object({ replaces: ticketSecret.optional().describe('The secret of a link to end first') }),
    reply: privateLinkSchema,
  }),
  end: endpoint({
    method: 'delete',
    path,
    access,
    summary: `End ${name}`,
    params: idParams,
    reply: z.null(),
  }),
});

export const privateLinkEndpoints = {
  employeeLink: linkEndpoints('/employees/:id/link', 'desk', 'an employee’s standing link'),
  lobbyLink: linkEndpoints('/sites/:id/lobby-link', 'manager', 'the link to a site’s lobby screen'),
  tenantLink: linkEndpoints('/tenants/:id/link', 'manager', 'the link of a tenant’s reception'),
};
export type PrivateLinkKind = keyof typeof privateLinkEndpoints;
