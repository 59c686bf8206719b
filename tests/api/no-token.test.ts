import { randomUUID } from 'node:crypto';
import { billAt, DAY_MINUTES, ticketUrl } from '@keystand/shared';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { everythingStored } from '../support/stored';

const PIN = '73915048';
const server = serverForFile();
let stand, car;

const collect = (fields) =>
  stand.supervisor.post(`/vehicles/${car.id}/collector`, { name: 'Bo Lee', ...fields });
const recorded = async () =>
  (await stand.read(car)).events.filter(({ kind }) => kind === 'name_collector').map(({ detail }) => detail);
const replace = (stay, fields = {}) =>
  stand.supervisor.patch(`/vehicles/${stay.id}/details`, {
    ticketSecret: randomUUID(),
    expectedVersion: stay.version,
    ...fields,
  });
const open = ({ ticketSecret }) => fetch(ticketUrl(server.url, ticketSecret));
const scan = ({ ticketSecret: secret }, desk = stand.supervisor) => desk.post('/tickets/look-up', { secret });

beforeEach(async () => {
  stand = await createStand(server);
  car = await stand.vehicleIn('parked', { visitorPhone: '+91 98450 1-2345', minutesAgo: 130 });
});

describe('collecting without a token', () => {
  test('a proof is recorded by its kind alone, with no flag and no charge', async () => {
    await dataOf(collect({ proof: 'phone', digits: '२३ ४५' }));
    const after = await dataOf(collect({ proof: 'document', note: 'Passport X1234567' }));
    expect(await recorded()).toEqual([
      { collector: 'Bo Lee', proof: 'phone' },
      { collector: 'Bo Lee', proof: 'document' },
    ]);
    expect(await stand.flagsOf(car)).toEqual([]);
    expect(billAt(after, server.clock.now()).totalMinor).toBe(1210);
  });

  test.each(['2346', '345', ''])('the digits "%s" prove nothing', async (digits) => {
    await dataOf(collect({ proof: 'phone', digits }));
    expect(await recorded()).toEqual([{ collector: 'Bo Lee', proof: 'none' }]);
    expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'no_proof' }]);
  });

  test('no proof takes a manager’s PIN', async () => {
    await dataOf(stand.manager.put('/users/me/pin', { pin: PIN }));
    expect(await refusalOf(collect({ proof: 'none' }))).toBe('400 invalid');
    expect(await refusalOf(collect({ proof: 'none', pin: '0000' }))).toBe('403 approval_refused');
    await dataOf(collect({ proof: 'none', pin: PIN }));
    expect(await recorded()).toEqual([{ collector: 'Bo Lee', proof: 'none', approvedBy: stand.manager.id }]);
    expect(await stand.flagsOf(car)).toEqual([]);
  });

  test('or a note and a flag, once, even after another desk’s handover, until the purge', async () => {
    const offline = { name: 'Zeb Quux', proof: 'none', note: 'Known to us', occurredAt: server.clock.now() };
    await dataOf(stand.payCash(await stand.arrive(await dataOf(stand.move(car, 'release_requested')))));
    await Promise.all([1, 2].map(() => dataOf(collect(offline).set('Idempotency-Key', 'lost reply'))));
    expect(await stand.flagsOf(car)).toMatchObject([
      {
        kind: 'no_proof',
        byUserId: stand.supervisor.id,
        detail: { collector: 'Zeb Quux', note: 'Known to us' },
      },
    ]);

    server.clock.advanceMinutes(740 * DAY_MINUTES);
    await purgeOldHistory(server.context);
    expect(await everythingStored(server)).not.toContain('Quux');
  });
});

describe('replacing a ticket', () => {
  test('the old link shows nothing, calls no car and does not scan; the new one does', async () => {
    const [, tap] = /action="([^"]+)"/.exec(await (await open(car)).text());
    const replaced = await dataOf(replace(car, { token: 'NEW77' }));

    for (const page of [await open(car), await fetch(server.url + tap, { method: 'POST' })]) {
      const text = await page.text();
      expect([page.status, text.includes('This ticket was replaced')]).toEqual([410, true]);
      for (const secret of ['NEW77', car.plate, replaced.ticketSecret]) expect(text).not.toContain(secret);
    }
    expect(await refusalOf(scan(car))).toBe('410 ticket_replaced');
    expect(await refusalOf(scan(car, (await createStand(server)).supervisor))).toBe('404 not_found');
    expect(await (await open(replaced)).text()).toContain('NEW77');
    expect(await dataOf(scan(replaced))).toMatchObject({ id: car.id });
    const { state, events } = await stand.read(car);
    expect([state, events.at(-1).detail.changed]).toEqual(['parked', ['token', 'ticketSecret']]);
    expect(await stand.flagsOf(car)).toEqual([]);
  });

  test('of two desks the first wins, and the stay is paid for, replaced again and continued', async () => {
    const replaced = await dataOf(replace(car));
    expect(await refusalOf(replace(car))).toBe('409 stale_version');
    const paid = (await dataOf(stand.payCash(await dataOf(stand.move(replaced, 'release_requested')))))
      .vehicle;
    const last = await dataOf(replace(paid));
    expect(last).toMatchObject({ paidMinor: 1210, chargedMinor: 1210 });
    await dataOf(stand.supervisor.post(`/vehicles/${car.id}/continue`, {}));
    const pages = await Promise.all([car, replaced, last].map(open));
    expect(pages.map(({ status }) => status)).toEqual([410, 410, 200]);
  });

  test('another stay’s link cannot be taken', async () => {
    const { ticketSecret } = await stand.vehicleIn('claimed');
    expect(await refusalOf(replace(car, { ticketSecret }))).toBe('409 already_exists');
    expect((await open(car)).status).toBe(200);
  });
});
