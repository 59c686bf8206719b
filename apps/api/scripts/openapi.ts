import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as shared from '@keystand/shared';
import { stringify } from 'yaml';
import { z } from 'zod';
import { version } from '../package.json';
import { routes } from '../src/routes';

const { errorStatus, hasAccess, headerNames, id, roles } = shared;

// Each record that the shared package exports as `vehicleSchema` is described once, as `Vehicle`.
for (const [name, schema] of Object.entries(shared)) {
  const [, first, rest] = /^(.)(.*)Schema$/.exec(name) ?? [];
  if (first && schema instanceof z.ZodType) z.globalRegistry.add(schema, { id: first.toUpperCase() + rest });
}

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

const failure = z
  .object({
    success: z.literal(false),
    code: z.enum(Object.keys(errorStatus)),
    message: z.string().describe('In the language that Accept-Language asks for'),
    errors: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .describe('A message for each refused field, or the figures behind the refusal'),
  })
  .meta({ id: 'Failure' });

const commandHeaders = z.object({
  [headerNames.commandId]: z.string().optional().describe('A repeat gets the first answer'),
  [headerNames.author]: id.optional().describe('The colleague whose queued command this is'),
});

function contentOf({ body, upload, form }: shared.Endpoint) {
  if (form) return body && { 'application/x-www-form-urlencoded': { schema: body } };
  if (!upload) return body && json(body);
  const fields = body instanceof z.ZodObject ? body.shape : {};
  const file = z.string().meta({ format: 'binary', description: `At most ${upload.maxBytes} bytes` });
  return { 'multipart/form-data': { schema: z.object({ [upload.field]: file, ...fields }) } };
}

function operationOf(endpoint: shared.Endpoint): RouteConfig {
  const { method, path, access, summary, params, query, media, reply, status = 200 } = endpoint;
  const content = contentOf(endpoint);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    tags: path.split('/').slice(1, 2),
    summary,
    ...(access === 'public'
      ? { security: [] }
      : { description: `Roles: ${roles.filter((role) => hasAccess(role, access)).join(', ')}` }),
    request: {
      params,
      query,
      headers: endpoint.idempotent && commandHeaders,
      body: content && { required: true, content },
    },
    responses: {
      [status]: {
        description: 'Success',
        content: media
          ? Object.fromEntries(media.split(',').map((type) => [type, { schema: z.string() }]))
          : json(z.object({ success: z.literal(true), data: reply })),
      },
      default: { description: 'Failure', content: json(failure) },
    },
  };
}

/** The OpenAPI description of every mounted route, as YAML. */
export function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const { endpoint } of routes) registry.registerPath(operationOf(endpoint));
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Keystand API',
      version,
      description: 'Made by `npm run openapi`; docs/api.md introduces it.',
    },
    security: [{ accessToken: [] }],
  });
  return stringify(document, { aliasDuplicateObjects: false, singleQuote: true, lineWidth: 0 });
}
