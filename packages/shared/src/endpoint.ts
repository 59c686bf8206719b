import { z } from 'zod';
import type { Role } from './accounts/records';
import { id } from './fields';

const rolesWithAccess = {
  staff: ['driver', 'supervisor', 'manager'],
  desk: ['supervisor', 'manager'],
  manager: ['manager'],
} satisfies Record<string, Role[]>;

export type Access = 'public' | keyof typeof rolesWithAccess;

export const hasAccess = (role: Role, access: Access) =>
  access === 'public' || rolesWithAccess[access].some((allowed) => allowed === role);

/** One API route. The server, the app's client and the OpenAPI file are all built from these. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: Access;
  summary: string;
  status?: 201;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** `body` comes from a page's form, URL-encoded. */
  form?: true;
  /** The request is multipart: one file in this field, beside the fields of `body`. */
  upload?: { field: string; maxBytes: number };
  /** The route takes the `Idempotency-Key` and `On-Behalf-Of` headers. */
  idempotent?: true;
  /** The reply is of this media type, or of one of a comma-separated few, and has no envelope. */
  media?: string;
  reply: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition;

type Part = 'params' | 'query' | 'body';
/** A query whose every value is optional may be left out. */
type OptionalPart<E extends Endpoint> = object extends z.input<E['query']> ? 'query' : never;
type Inputs<E, Parts> = { [P in Parts & keyof E]: z.input<E[P]> };
export type EndpointInput<E extends Endpoint> = Inputs<E, Exclude<Part, OptionalPart<E>>> &
  Partial<Inputs<E, OptionalPart<E>>>;
export type ParsedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Reply<E extends Endpoint> = z.output<E['reply']>;

export const idParams = z.object({ id });

export const headerNames = {
  commandId: 'Idempotency-Key',
  /** The id of the user whose queued command a supervisor is sending. */
  author: 'On-Behalf-Of',
  /** On every reply: the server's clock, in milliseconds since 1970. */
  serverTime: 'Server-Time',
} as const;

export const endpointPath = ({ path }: Endpoint, params: Record<string, unknown> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
