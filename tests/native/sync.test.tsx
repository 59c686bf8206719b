/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { screen, waitFor } from '@testing-library/react-native';
import {
  createStand,
  expectOnServer,
  expectText,
  inBackground,
  openAppAs,
  press,
  pressAll,
  type,
} from './support/app';
import { setSignal } from './support/network';

let stand;
beforeEach(async () => {
  stand = await createStand();
});

const findTab = (name) => screen.findByRole('tab', { name });

describe('back from the background, with no poll to help', () => {
  test('Home shows what it missed, and hears the next change on a new stream', async () => {
    await openAppAs(stand.supervisor);
    await expectText('No vehicles on site');
    await inBackground(() => stand.vehicleIn('claimed'));
    await findTab('Claimed, 1');

    await stand.vehicleIn('parked');
    await findTab('Parked, 1');
  });

  test('a bay saved with no signal is sent', async () => {
    const vehicle = await stand.vehicleIn('in_route');
    await openAppAs(stand.driver);
    await press(/^Mark parked/);
    setSignal(false);
    await press('B', 'radio');
    await type('Bay', '14');
    await press('Save bay');
    await expectText('Offline · 1 pending');

    await inBackground(() => setSignal(true, { told: false }));
    await expectOnServer(stand, vehicle, { state: 'parked', location: 'B', bay: '14' });
    await waitFor(() => expect(screen.queryByText(/Offline|pending/)).toBeNull());
  });

  test('History, left open, lists the handover that it missed', async () => {
    await openAppAs(stand.supervisor);
    await press('History');
    await expectText('No handovers yet');
    await inBackground(() => stand.vehicleIn('handed_over', { token: '12', minutesAgo: 130 }));

    expect(await screen.findByLabelText(/^Token 12,.*₹12.10 Cash/)).toBeOnTheScreen();
  });
});

describe('Needs attention', () => {
  test('a claim whose token was taken meanwhile gets another, and keeps its photo', async () => {
    await openAppAs(stand.supervisor);
    await expectText('No vehicles on site');
    setSignal(false);
    await press('New claim');
    await screen.findByLabelText('Photo 1 of 1');
    await type('Token', '12');
    await type('Plate', 'GJ 9');
    await type('Name', 'Bo Chen');
    await press('Save');
    await findTab('Claimed, 1');
    await stand.vehicleIn('claimed', { token: '12' });
    setSignal(true);

    await press('1 needs attention');
    await expectText(/Token already in use/);
    await press('Use another token');
    await type('New token', 'a15');
    await press('Save');
    await expectText('Everything is synced');
    expect(await stand.board()).toContainEqual(
      expect.objectContaining({ token: 'A15', plate: 'GJ 9', photoUrls: [expect.any(String)] }),
    );
  });

  test('a correction that lost a race says who won, and is applied again beside theirs', async () => {
    const vehicle = await stand.vehicleIn('claimed', { token: '5', plate: 'AB 12' });
    await openAppAs(stand.supervisor);
    await pressAll(/^Token 5,/, 'More actions', /^Correct details/);
    await type('Make', 'Tata');
    setSignal(false);
    await stand.manager.patch(`/vehicles/${vehicle.id}/details`, {
      plate: 'AB 21',
      expectedVersion: vehicle.version,
    });
    await press('Save details');
    await expectText('Offline · 1 pending');
    setSignal(true);

    await press('1 needs attention');
    await expectText(/Vehicle was updated/);
    await expectText(/Mara Quinn/);
    await press('Apply again');
    await expectText('Everything is synced');
    expect(await stand.read(vehicle)).toMatchObject({ plate: 'AB 21', make: 'Tata' });
  });
});
