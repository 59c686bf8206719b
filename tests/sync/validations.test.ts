import { visitorSponsor } from '@keystand/shared';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { flagsOn, owing1210 } from '../support/payments';
import { createStand } from '../support/stand';
import { addTenant, validate } from '../support/tenants';
import { losingFirstReplyTo, startPhone } from './phone';

const server = serverForFile();

async function deskWithCar(terms = {}) {
  const stand = await createStand(server);
  const sponsor = visitorSponsor(await addTenant(stand, terms), 'manager');
  const car = await stand.arrive(await owing1210(stand));
  const phone = await startPhone(server.url, stand, stand.supervisor);
  return { stand, car, phone, sponsor };
}

test('a driver’s queued step is shown and accepted, though the stay was validated meanwhile', async () => {
  const stand = await createStand(server);
  const car = await stand.vehicleIn('in_route');
  const phone = await startPhone(server.url, stand, stand.driver);
  phone.loseSignal();
  await phone.act(car, 'park', { location: 'A', bay: '7' });
  await phone.act(car, 'move', { location: 'B', bay: '8' });
  phone.engine.board.receive(await dataOf(validate(stand.manager, car, await addTenant(stand))));
  expect(phone.shown(car).bay).toBe('8');
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({
    bay: '8',
    sighting: null,
    validation: { tenantName: 'Acme' },
  });
  expect([phone.entries(), phone.told]).toEqual([[], []]);
});

test('past its limit a tenant is refused while the desk waits, and billed with a flag from a phone with no signal', async () => {
  const { stand, car, phone, sponsor } = await deskWithCar({ monthlyLimitMinor: 1000 });
  await expect(phone.act(car, 'validate', { sponsor })).rejects.toMatchObject({
    code: 'tenant_limit_reached',
  });
  await expect(phone.claim({ tenantId: sponsor.tenantId })).resolves.toMatchObject({ pending: false });
  await expect(phone.claim({ tenantId: sponsor.tenantId })).rejects.toMatchObject({
    code: 'tenant_limit_reached',
  });

  phone.loseSignal();
  await phone.act(car, 'validate', { sponsor });
  await phone.act(car, 'hand_over');
  expect(phone.shown(car).settlement).toBe('tenant');
  await phone.restart();
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({ settlement: 'tenant', validation: { billedMinor: 1210 } });
  expect(await flagsOn(stand, car)).toEqual(['tenant_over_limit 1760 for 1000']);
  expect([phone.entries(), phone.told]).toEqual([[], []]);
});

test.each([
  ['lost to a smaller one', {}, true, ['offline_cash_differs 0 for 660']],
  [
    'was not allowed',
    { deskMayValidate: false },
    false,
    ['offline_cash_differs 0 for 1210', 'validation_refused null'],
  ],
])(
  'a car that left on a validation which %s is handed over all the same',
  async (_, terms, hasRival, flags) => {
    const { stand, car, phone, sponsor } = await deskWithCar(terms);
    const rival = await addTenant(stand, {
      name: 'Globex',
      visitorCover: { kind: 'amount', amountMinor: 500 },
    });
    phone.loseSignal();
    if (hasRival) await dataOf(validate(stand.manager, car, rival));
    await phone.act(car, 'validate', { sponsor });
    await phone.act(car, 'hand_over');
    await phone.sync();
    expect(await stand.read(car)).toMatchObject({ state: 'handed_over', chargedMinor: 0 });
    expect(await flagsOn(stand, car)).toEqual(flags);
    expect(phone.entries()).toEqual([]);
  },
);

test('a validation whose reply is lost, and which is then taken off, leaves the guest to pay', async () => {
  const { stand, car, phone, sponsor } = await deskWithCar();
  phone.network = losingFirstReplyTo('/vehicles/:id/validation');
  await phone.act(car, 'validate', { sponsor });
  phone.loseSignal();
  await phone.act(car, 'remove_validation', { tenantId: sponsor.tenantId });
  await phone.takeCash(car);
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({ validation: null, paidMinor: 1210, chargedMinor: 1210 });
  expect([phone.entries(), phone.told, await flagsOn(stand, car)]).toEqual([[], [], []]);
});
