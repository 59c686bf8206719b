import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { eventually, startPhone } from './phone';

const server = serverForFile();

/** A queue as format 1 stores it. Every later release must send this, so it is never edited to follow the code. */
function formatOne({ site, service, tariff, supervisor, driver }, photo) {
  const vehicle = { id: '7d1f0c52-6c0e-4b52-9d55-0a8e3f1b2c01', token: '12', plate: 'KA 01 AB 1234' };
  const claim = {
    ...vehicle,
    siteId: site.id,
    serviceId: service.id,
    make: 'Honda',
    colour: 'Blue',
    keyHook: null,
    conditionNote: null,
    customerType: 'visitor',
    visitorName: 'Ann Lee',
    visitorPhone: null,
    driverId: driver.id,
    ticketSecret: '0f6a2c1e9b7d4e3fa1c5d8b2e4f60718',
  };
  const cash = {
    id: '7d1f0c52-6c0e-4b52-9d55-0a8e3f1b2c02',
    receivedMinor: 1500,
    quotedMinor: 1210,
    startedAt: '2026-03-02T11:10:00.000Z',
    offline: true,
  };
  return [
    ['09:00', { action: 'claim', claim, tariff, photos: [photo] }],
    ['09:04', { action: 'park', location: 'B', bay: '14' }],
    ['11:08', { action: 'request_release' }],
    ['11:11', { action: 'take_cash', ...cash }],
  ].map(([time, step], index) => ({
    format: 1,
    key: `step-${index}`,
    order: index + 1,
    after: index === 0 ? null : `step-${index - 1}`,
    commandId: `step-${index}`,
    author: { id: supervisor.id, name: supervisor.name },
    siteId: site.id,
    vehicle,
    expectedVersion: index,
    occurredAt: `2026-03-02T${time}:00.000Z`,
    step,
    preview: { events: [] },
  }));
}

test('a queue in format 1 opens and syncs whole', async () => {
  server.clock.stopAt('2026-03-02T12:00:00Z');
  const stand = await createStand(server);
  const phone = await startPhone(server.url, stand, stand.supervisor);
  const entries = formatOne(stand, await phone.takePhoto());
  entries.forEach((entry) => phone.disk.items.set(`keystand.queue.${entry.key}`, JSON.stringify(entry)));
  await phone.restart();
  await phone.sync();

  expect(await stand.read(entries[0].vehicle)).toMatchObject({
    state: 'handed_over',
    bay: '14',
    totalMinor: 1210,
    handedOverAt: '2026-03-02T11:11:00.000Z',
    photos: [{ stage: 'claim' }],
  });
});

test('entries that this release cannot read are left as they are, and stop nothing', async () => {
  const stand = await createStand(server);
  const items = [
    ['keystand.queue.newer', '{"format":99}'],
    ['keystand.queue.torn', '{"format":1,"ke'],
  ];
  const phone = await startPhone(server.url, stand, stand.supervisor, { items });
  expect(await phone.claim()).toMatchObject({ pending: false });
  await eventually(() => expect([...phone.disk.items]).toEqual(items));
});
