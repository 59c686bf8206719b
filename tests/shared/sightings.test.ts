import { addMs, applyClaim, decideCommand, MINUTE_MS, NO_PAYMENT_OPTIONS } from '@keystand/shared';
import { standardTariff } from '../../dev/demo/tariff';

const minute = (count) => addMs('2027-03-01T09:00:00.000Z', count * MINUTE_MS);
const facts = {
  ...NO_PAYMENT_OPTIONS,
  author: { id: 'sam', role: 'supervisor' },
  now: minute(100),
  zones: ['A'],
  driverAssignable: true,
};
const seenIn = (bay, at) => ({
  action: 'report_sighting',
  sighting: { location: 'A', bay, fetchStatus: null, driverId: 'dev', at: minute(at) },
});

/** A car parked in A/7, after these commands, each with the minute at which it happened. */
function after(...steps) {
  const claim = { id: 'car', customerType: 'visitor', driverId: 'dev' };
  const { vehicle } = applyClaim(claim, standardTariff, { byUserId: 'sam', at: minute(0) });
  return [[1, { action: 'park', location: 'A', bay: '7' }], ...steps].reduce(
    (car, [at, command]) => decideCommand(car, { command, occurredAt: minute(at) }, facts).vehicle,
    vehicle,
  );
}

test('a sighting that was accepted with no signal does not undo a later move', () => {
  const steps = [
    [30, { action: 'move', location: 'A', bay: '4' }],
    [10, seenIn('70', 10)],
  ];
  expect(() => after(...steps, [11, { action: 'accept_sighting' }])).toThrow('stale_version');
  expect(after(...steps, [31, { action: 'accept_sighting' }])).toMatchObject({ bay: '70' });
});

test.each([
  [22, 'on_its_way'],
  [27, null],
])(
  'a bay from minute %i, accepted after "Bring to desk" at minute 25, leaves the fetch %s',
  (at, fetchStatus) => {
    expect(
      after(
        [20, { action: 'request_release', driverId: 'eli' }],
        [25, { action: 'start_fetch' }],
        [30, seenIn('51', at)],
        [31, { action: 'accept_sighting' }],
      ),
    ).toMatchObject({ bay: '51', fetchStatus, driverId: 'eli' });
  },
);

test('offline cash leaves a bay from before a cancelled fetch to be confirmed, and the car a job', () => {
  const cash = { action: 'take_cash', id: 'cash', receivedMinor: 550, offline: true, handedOver: true };
  expect(
    after(
      [20, { action: 'request_release' }],
      [25, { action: 'arrive' }],
      [30, { action: 'cancel_release' }],
      [10, seenIn('51', 10)],
      [28, cash],
    ),
  ).toMatchObject({ state: 'handed_over', stillToArrive: true, bay: null, sighting: { bay: '51' } });
});
