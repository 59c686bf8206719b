import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { connectBank, flagsOn, handoversOf, owing1210, startQr } from '../support/payments';
import { createStand } from '../support/stand';

const PIN = '73915048';
const server = serverForFile();
let stand, vehicle;

const setPin = (manager, pin) => dataOf(manager.put('/users/me/pin', { pin }));
const skip = (fields = {}, person = stand.supervisor) =>
  person.post(`/vehicles/${vehicle.id}/skip`, {
    reason: 'Management guest',
    pin: PIN,
    expectedVersion: vehicle.version,
    ...fields,
  });
const guess = (times) => Promise.all(Array.from({ length: times }, () => refusalOf(skip({ pin: '0000' }))));
/** The limiter runs on real time. */
const waitMinutes = (minutes) =>
  server.db.query('UPDATE rate_limits SET expire = expire - $1', [minutes * 60_000]);

beforeEach(async () => {
  stand = await createStand(server);
  await setPin(stand.manager, PIN);
  vehicle = await owing1210(stand);
});

test('an approved skip hands over, and logs the approver and the amount waived', async () => {
  expect((await skip({ reason: 'Other', note: ' Lift  was down ' })).status).toBe(200);
  const detail = await stand.read(vehicle);
  expect(detail).toMatchObject({
    settlement: 'skipped',
    totalMinor: 1210,
    payments: [],
    skip: { reason: 'Other', note: 'Lift was down', approvedBy: stand.manager.id, waivedMinor: 1210 },
    people: { [stand.manager.id]: 'Mara Quinn' },
  });
  expect(handoversOf(detail)).toMatchObject([{ kind: 'skip', byUserId: stand.supervisor.id }]);
  expect(await flagsOn(stand, vehicle)).toEqual(['skip 1210']);
});

test.each([
  [{ reason: 'Other', note: '  ' }, 400, 'Note required'],
  [{ reason: 'Friend' }, 400, 'Not a valid value'],
  [{ pin: '0000' }, 403, 'Approval refused'],
  [{ expectedVersion: 1 }, 409, 'Vehicle was updated'],
])('%j is refused and changes nothing', async (fields, status, message) => {
  expect(await skip(fields)).toMatchObject({ status, body: { message } });
  expect(await stand.read(vehicle)).toMatchObject(vehicle);
});

test('a driver cannot skip, and nobody can before the release', async () => {
  expect(await refusalOf(skip({}, stand.driver))).toBe('403 forbidden');
  vehicle = await stand.vehicleIn('parked');
  expect(await refusalOf(skip())).toBe('409 illegal_move');
});

test('a skip whose reply was lost can be repeated, and its PIN is stored nowhere', async () => {
  const send = () => dataOf(skip().set('Idempotency-Key', 'skip-1'));
  expect(await send()).toEqual(await send());
  const [{ stored }] = await server.db.query(
    `SELECT schema_to_xml('public', true, false, '')::text AS stored`,
  );
  expect(stored).toContain('skip-1');
  expect(stored).not.toContain(PIN);
});

test('a skip waives only what a credit left, and money after it is a refund due', async () => {
  const bank = await connectBank(stand);
  const code = await dataOf(startQr(stand, vehicle));
  await bank.pay(code, { amountMinor: 1000 });
  vehicle = await stand.read(vehicle);
  await dataOf(skip());
  await bank.pay(code);
  expect(await flagsOn(stand, vehicle)).toEqual([
    'refund_due 1210',
    'skip 210',
    'wrong_amount 1000 for 1210',
  ]);
});

describe('the approver', () => {
  test('is asked for where several managers have a PIN, and only their own PIN passes', async () => {
    const second = await stand.addPerson('manager', 'Ada Novak');
    await stand.addPerson('manager', 'Pia Lund');
    await setPin(second, '2468');
    expect(await dataOf(stand.supervisor.get('/approvers'))).toEqual([
      { id: second.id, name: 'Ada Novak' },
      { id: stand.manager.id, name: 'Mara Quinn' },
    ]);
    expect(await refusalOf(skip())).toBe('400 approver_required');
    expect(await refusalOf(skip({ approverId: second.id }))).toBe('403 approval_refused');
    expect((await dataOf(skip({ approverId: second.id, pin: '٢٤٦٨' }))).skip.approvedBy).toBe(second.id);
  });

  test('cannot be another organisation’s manager, or someone who no longer is one', async () => {
    const stranger = (await createStand(server)).manager;
    await setPin(stranger, PIN);
    expect(await refusalOf(skip({ approverId: stranger.id }))).toBe('403 approval_refused');

    const successor = await stand.addPerson('manager', 'Ada Novak');
    await dataOf(successor.patch(`/users/${stand.manager.id}`, { role: 'supervisor' }));
    expect(await refusalOf(skip())).toBe('403 approval_refused');
  });
});

describe('five wrong PINs', () => {
  test('lock that requester for 15 minutes from the fifth', async () => {
    await guess(4);
    await waitMinutes(10);
    expect(await guess(1)).toEqual(['403 approval_refused']);
    await waitMinutes(14);
    expect(await refusalOf(skip())).toBe('429 pin_locked');
    await waitMinutes(1);
    expect((await skip()).status).toBe(200);
  });

  test('are all that twenty simultaneous tries get, and lock nobody else', async () => {
    expect((await guess(20)).sort()).toEqual([
      ...Array(5).fill('403 approval_refused'),
      ...Array(15).fill('429 pin_locked'),
    ]);
    expect(await refusalOf(skip().set('On-Behalf-Of', stand.manager.id))).toBe('429 pin_locked');
    expect((await skip({}, stand.manager)).status).toBe(200);
  });

  test('are counted apart from right ones', async () => {
    await guess(4);
    for (let skips = 0; skips < 2; skips++) {
      await dataOf(skip());
      vehicle = await owing1210(stand);
    }
    expect((await guess(2)).sort()).toEqual(['403 approval_refused', '429 pin_locked']);
  });
});
