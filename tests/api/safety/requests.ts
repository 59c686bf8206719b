import { endpointPath } from '@keystand/shared';
import { startSession } from '../../../apps/api/src/modules/auth/sessions.service';
import { routes } from '../../../apps/api/src/routes';
import { dataOf } from '../../support/client';
import { createStand } from '../../support/stand';
import { routeTable } from './route-table';

export const mountedEndpoints = Object.fromEntries(
  routes.map(({ endpoint }) => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, endpoint]),
);

/** A fresh stand, and the table's request for this route on it. */
export async function prepare(server, name) {
  const stand = await createStand(server);
  const { manager } = stand;
  const request = await routeTable[name][2]({
    ...stand,
    setPinHash: (hash) =>
      server.db.query('UPDATE users SET "managerPinHash" = $1 WHERE id = $2', [hash, manager.id]),
    newSession: async () => ({ refreshToken: (await startSession(server.context, manager.id)).refreshToken }),
    codeSentTo: (email) => server.mailbox.messages.findLast(({ to }) => to === email).code,
    async newCode() {
      await dataOf(manager.post('/auth/code', { email: manager.email }));
      return { email: manager.email, code: server.mailbox.messages.at(-1).code };
    },
  });
  return { stand, request };
}

function encode({ body, file }) {
  if (!file) return body && JSON.stringify(body);
  const [field, content, fileName] = file;
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.set(name, String(value));
  form.set(field, new Blob([content]), fileName);
  return form;
}

/** Sends a request as a person, or signed out. `raw` takes the place of the encoded body. */
export async function send(server, name, request, person = undefined) {
  const endpoint = mountedEndpoints[name];
  const body = request.raw ?? (endpoint.form ? new URLSearchParams(request.body) : encode(request));
  const response = await fetch(
    `${server.url}${endpointPath(endpoint, request.params)}?${new URLSearchParams(request.query)}`,
    {
      method: endpoint.method.toUpperCase(),
      body,
      headers: {
        ...(person && { Authorization: `Bearer ${person.accessToken()}` }),
        ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
        ...request.sign?.(body),
        ...request.headers,
      },
    },
  );
  const isStream = response.headers.get('Content-Type') === 'text/event-stream';
  return {
    status: response.status,
    text: isStream ? await response.body.cancel().then(() => '') : await response.text(),
  };
}

/** The path to each plain value in a request, such as `['body', 'siteIds', '0']`. */
export const leafPaths = (value, path = []) =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, inner]) => leafPaths(inner, [...path, key]))
    : [path];

export const valueAt = (request, path) => path.reduce((value, key) => value?.[key], request);

export const withValueAt = (holder, [key, ...rest], value) =>
  Object.assign(Array.isArray(holder) ? [] : {}, holder, {
    [key]: rest.length > 0 ? withValueAt(holder?.[key], rest, value) : value,
  });
