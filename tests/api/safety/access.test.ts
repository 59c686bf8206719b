import { serverForFile } from '../../support/jest-server';
import { leafPaths, mountedEndpoints, prepare, send, valueAt, withValueAt } from './requests';
import { routeTable } from './route-table';

const server = serverForFile();
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const ranks = ['anyone', 'driver', 'supervisor', 'manager'];

const colleague = (role) => ({ role, from: 'site', find: (stand) => stand[role] });
const neighbour = (role) => ({
  role,
  from: 'another site',
  find: async (stand) =>
    stand.addPerson(role, 'Neighbour', { siteIds: [(await stand.addSite('Annex')).site.id] }),
});
const stranger = (role) => ({ role, from: 'another organisation', find: (_stand, foreign) => foreign[role] });
const callers = [
  { role: 'anyone', from: 'outside', find: () => undefined },
  ...[colleague, neighbour, stranger].flatMap((kind) => ranks.slice(1).map(kind)),
];

function expectedAnswer([lowestRole, subject], { role, from }) {
  if (ranks.indexOf(role) < ranks.indexOf(lowestRole)) return role === 'anyone' ? 401 : 403;
  if (from === 'another organisation' && subject !== 'own') return 404;
  return from === 'another site' && subject === 'site' && role !== 'manager' ? 403 : 'allowed';
}

/** Differs after any row has been added, changed or removed. */
async function fingerprint() {
  const tables = server.db.entityMetadatas.map(({ tableName }) => tableName);
  return server.db.query(
    tables
      .map((table) => `SELECT '${table}', count(*), sum(xmin::text::bigint) FROM ${table}`)
      .join(' UNION ALL '),
  );
}

test('the table holds every mounted route, and no other', () => {
  expect(Object.keys(routeTable).sort()).toEqual(Object.keys(mountedEndpoints).sort());
});

describe.each(Object.entries(routeTable))('%s', (name, rule) => {
  const isPublic = rule[0] === 'anyone';

  test('answers each caller as the table says, and a refusal changes nothing', async () => {
    const [answers, expected] = [{}, {}];
    let ours, theirs;
    for (const caller of isPublic ? callers.slice(0, 1) : callers) {
      ours ??= await prepare(server, name);
      theirs ??= await prepare(server, name);
      const person = await caller.find(ours.stand, theirs.stand);
      const own = caller.role === rule[0] && (await ours.request.forCaller?.(person));
      const before = await fingerprint();
      const { status } = await send(server, name, own || ours.request, person);

      const who = `${caller.role} from ${caller.from}`;
      answers[who] = status < 300 ? 'allowed' : status;
      expected[who] = expectedAnswer(rule, caller);
      if (status >= 300) expect(await fingerprint()).toEqual(before);
      else if (!name.startsWith('GET')) ours = theirs = undefined;
    }
    expect(answers).toEqual(expected);
  });

  test('replies with what its endpoint declares, and nothing more', async () => {
    const { media, reply } = mountedEndpoints[name];
    const { stand, request } = await prepare(server, name);
    const { text } = await send(server, name, request, stand.manager);
    const data = media ? text : JSON.parse(text).data;
    expect(data).toEqual(reply.parse(data));
  });

  test('shows no other organisation’s record, and takes none of its ids', async () => {
    const theirs = await prepare(server, name);
    const theirReply = await send(server, name, theirs.request, theirs.stand.manager);
    const theirIds = new Set(`${JSON.stringify(theirs)} ${theirReply.text}`.match(UUID));
    const ours = await prepare(server, name);
    const { params, query, body, headers } = ours.request;

    for (const path of isPublic ? [] : leafPaths({ params, query, body, headers })) {
      const foreignId = valueAt(theirs.request, path);
      if (!theirIds.has(foreignId)) continue;
      const { status } = await send(
        server,
        name,
        withValueAt(ours.request, path, foreignId),
        ours.stand.manager,
      );
      expect(`${path.join('.')}: ${status}`).toMatch(/: 40[349]$/);
    }
    const { status, text } = await send(server, name, ours.request, ours.stand.manager);
    expect(status).toBeLessThan(300);
    expect((text.match(UUID) ?? []).filter((id) => theirIds.has(id))).toEqual([]);
  });
});
