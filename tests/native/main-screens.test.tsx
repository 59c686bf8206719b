/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { createStand, expectOnServer, expectText, openAppAs, press, type } from './support/app';

let stand;
beforeEach(async () => {
  stand = await createStand();
});

test('Home counts each stage and searches the site', async () => {
  await stand.vehicleIn('claimed', { token: '12' });
  await stand.vehicleIn('parked', { token: '13', plate: 'TÜ-AB 12' });
  await openAppAs(stand.supervisor);

  expect(await screen.findByRole('tab', { name: 'Claimed, 1' })).toBeOnTheScreen();
  await type('Search vehicles', 'tüab12');
  expect(await screen.findByLabelText(/^Token 13,/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Token 12,/)).toBeNull();
});

test('Vehicle detail assigns a driver from its sheet', async () => {
  const vehicle = await stand.vehicleIn('claimed', { token: '12' });
  await openAppAs(stand.supervisor);

  await press(/^Token 12,/);
  await press('Assign driver');
  await press(/Dev Patel/, 'radio');
  await expectText('In-route');
  await expectOnServer(stand, vehicle, { state: 'in_route', driverId: stand.driver.id });
});

test('Driver home parks a job', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  await openAppAs(stand.driver);

  await press(/^Mark parked/);
  await press('B', 'radio');
  await type('Bay', '14');
  await press(/^(Mark parked|Save bay)/);
  await expectText('No jobs right now');
  await expectOnServer(stand, vehicle, { state: 'parked', location: 'B', bay: '14' });
});

test('a new job chimes and vibrates on a driver’s phone', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  await openAppAs(stand.driver);
  await expectText('No jobs right now');
  await stand.vehicleIn('in_route', { token: '12' });

  await expectText(/^Park token 12/);
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalledTimes(1));
  expect(vibrate.mock.calls).toEqual([[expect.arrayContaining([0])]]);
});

test('New claim needs a photo, then saves the car and uploads it', async () => {
  await openAppAs(stand.supervisor);

  await press('New claim');
  await press('Remove photo 1');
  await type('Token', '12');
  await type('Plate', 'ka 01 1234');
  await type('Name', 'Ann Lee');
  await press('Save');
  await expectText('Photo required');

  await press('Take photo');
  await waitFor(() => expect(screen.queryByText('Photo required')).toBeNull());
  await press('Save');
  expect(await screen.findByRole('tab', { name: 'Claimed, 1' })).toBeOnTheScreen();
  const [vehicle] = await stand.board();
  await expectOnServer(stand, vehicle, { token: '12', plate: 'KA 01 1234', photoUrls: [expect.any(String)] });
});

test('History lists a handover, and signing out leads back to Sign-in', async () => {
  await stand.vehicleIn('handed_over', { token: '12', minutesAgo: 130 });
  await openAppAs(stand.supervisor);

  await press('History');
  expect(await screen.findByLabelText(/^Token 12,.*₹12.10 Cash/)).toBeOnTheScreen();
  await press('Back');
  await press('Settings');
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
