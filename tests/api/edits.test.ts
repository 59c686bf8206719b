import { randomUUID } from 'node:crypto';
import { standardTariff } from '../../dev/demo/tariff';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { payees } from '../support/payments';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, manager;

beforeEach(async () => {
  stand = await createStand(server);
  manager = stand.manager;
});

const newRecords = {
  sites: () => ({ zones: ['A'], timezone: 'UTC' }),
  tariffs: () => standardTariff,
  services: ({ site, tariff }) => ({ siteId: site.id, tariffId: tariff.id, customerTypes: ['visitor'] }),
  users: () => ({ email: `${randomUUID()}@example.com`, role: 'manager' }),
  employees: () => ({ employeeCode: 'E7' }),
};
const create = (kind, fields, at = stand) =>
  dataOf(at.manager.post(`/${kind}`, { ...newRecords[kind](at), ...fields }));

describe.each(Object.keys(newRecords))('adding %s', (kind) => {
  test('twice with one request id makes one record, and mails nobody again', async () => {
    const body = { ...newRecords[kind](stand), name: randomUUID(), requestId: randomUUID() };
    const first = await create(kind, body);
    const mails = server.mailbox.messages.length;
    expect(await create(kind, body)).toEqual(first);
    expect(await server.db.query(`SELECT id FROM ${kind} WHERE name = $1`, [body.name])).toEqual([
      { id: first.id },
    ]);
    expect(server.mailbox.messages).toHaveLength(mails);

    await dataOf(manager.delete(`/${kind}/${first.id}`));
    expect(await refusalOf(manager.post(`/${kind}`, body))).toBe('404 not_found');
  });

  test('is made once for an Idempotency-Key', async () => {
    const body = { ...newRecords[kind](stand), name: randomUUID() };
    const send = () => dataOf(stand.manager.post(`/${kind}`, body).set('Idempotency-Key', `add-${kind}`));
    expect(await send()).toEqual(await send());
  });

  test('with another organisation’s request id or record id neither shows nor changes its record', async () => {
    const requestId = randomUUID();
    const theirs = await create(kind, { name: 'Theirs', requestId });
    for (const borrowed of [requestId, theirs.id]) {
      const ours = await create(kind, { name: 'Ours', requestId: borrowed }, await createStand(server));
      expect([ours.name, ours.id === theirs.id]).toEqual(['Ours', false]);
    }
    expect(await dataOf(manager.patch(`/${kind}/${theirs.id}`, {}))).toEqual(theirs);
  });
});

test('a repeat that overtakes its first try makes one site', async () => {
  const body = { name: 'Annex', requestId: randomUUID() };
  const [first, second] = await Promise.all([create('sites', body), create('sites', body)]);
  expect(second).toEqual(first);
});

const paths = {
  ...Object.fromEntries(
    Object.keys(newRecords).map((kind) => [
      kind,
      async () => `/${kind}/${(await create(kind, { name: 'New' })).id}`,
    ]),
  ),
  organisation: async () => '/organisation',
  profile: async () => '/users/me',
  async payee() {
    const path = `/sites/${stand.site.id}/payee`;
    await dataOf(manager.put(path, payees.upi));
    return path;
  },
};

test.each(Object.keys(paths))(
  '%s: an edit clashes only where the field has become something else',
  async (kind) => {
    const path = await paths[kind]();
    const proof = kind === 'payee' && (await provenPin(server, manager));
    const rename = (name, was) => manager.patch(path, { name, was: { name: was }, ...proof });
    await dataOf(manager.patch(path, { name: 'Old', ...proof }));
    await dataOf(rename('Theirs', 'Old'));
    await dataOf(rename('Theirs', 'Old'));
    const { status, body } = await rename('Mine', 'Old');
    expect([status, body.code, body.errors]).toEqual([409, 'edit_clash', { name: '"Theirs"' }]);
    expect((await dataOf(rename('Mine', 'Theirs'))).name).toBe('Mine');
  },
);

test('of two edits of one price at once, one is saved and the other is told', async () => {
  const replies = await Promise.all(
    [700, 900].map((firstHourMinor) =>
      manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor, was: { firstHourMinor: 500 } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  [
    ['A', 'B', 'Roof'],
    ['A', 'Yard'],
    ['A', 'Yard', 'Roof'],
  ],
  [['A'], ['A', 'B', 'Yard'], ['A', 'Yard']],
  [['A'], ['B'], 'edit_clash'],
  [['A', 'B', 'Roof'], ['A', 'B', 'roof'], 'edit_clash'],
])('zones A and B, made %j by one manager and %j by another, give %j', async (theirs, mine, result) => {
  const save = (zones) => manager.patch(`/sites/${stand.site.id}`, { zones, was: { zones: ['A', 'B'] } });
  await dataOf(save(theirs));
  const { body } = await save(mine);
  expect(body.data?.zones ?? body.code).toEqual(result);
});

test('a service moves only to a site of its organisation, and only before its first claim', async () => {
  const move = ({ site }) => manager.patch(`/services/${stand.service.id}`, { siteId: site.id });
  const mall = await stand.addSite('Mall');
  expect(await refusalOf(move(await createStand(server)))).toBe('404 not_found');
  expect((await dataOf(move(mall))).siteId).toBe(mall.site.id);
  await dataOf(move(stand));
  await stand.vehicleIn('claimed');
  expect(await refusalOf(move(mall))).toBe('409 site_fixed');
});

test('a tariff that cannot be deleted names the services that use it', async () => {
  await stand.addSite('Mall');
  const { body } = await manager.delete(`/tariffs/${stand.tariff.id}`);
  expect(body.errors).toEqual({ services: 'Mall – Valet, Tower A – Valet' });
});
