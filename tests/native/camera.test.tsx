/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { ticketUrl } from '@keystand/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  createStand,
  current,
  expectOnServer,
  expectText,
  inBackground,
  openAppAs,
  press,
  pressAll,
  restartApp,
  server,
  type,
} from './support/app';
import { camera, holdUp, shoot } from './support/camera';
import { setSignal } from './support/network';

const isAndroid = Platform.OS === 'android';

let stand;
beforeEach(async () => {
  stand = await createStand();
});

const expectBoard = (vehicles) => waitFor(async () => expect(await stand.board()).toMatchObject(vehicles));

const badge = 'URLTO:Ida Roy:https://badges.example.com/42';
const badgeAsAndroidShowsIt = 'https://badges.example.com/42';

async function addIda() {
  const ida = { employeeCode: '42', name: 'Ida Roy', company: 'Northwind', qrPayload: badge };
  return (await stand.manager.post('/employees', ida)).body.data;
}

test('a kept photo leaves neither its original nor a resized copy in the cache', async () => {
  await openAppAs(stand.supervisor);
  await press('New claim');
  await expectText('The plate was not read. Type it in');

  expect(Paths.cache.list().filter(({ name }) => name.endsWith('.jpg'))).toEqual([]);
});

test('Android asks again for a permission that may only have lapsed, before it offers the settings', async () => {
  const lapsed = { granted: false, status: 'denied', canAskAgain: true };
  let answer;
  camera.permission.mockResolvedValue(lapsed);
  camera.ask.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await openAppAs(stand.supervisor);
  await press('New claim');
  await waitFor(() => expect(camera.ask).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByLabelText('Open settings')).toHaveLength(isAndroid ? 0 : 1));

  await act(async () => answer(lapsed));
  await screen.findByLabelText('Open settings');
});

test('a denied camera blocks the claim until it has been allowed in the phone’s settings', async () => {
  camera.permission.mockResolvedValue({ granted: false, status: 'denied', canAskAgain: false });
  await openAppAs(stand.supervisor);
  await pressAll('New claim', 'Open settings');
  expect(current('react-native').Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await inBackground(() => camera.permission.mockResolvedValue({ granted: true, status: 'granted' }));
  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(screen.queryByLabelText('Open settings')).toBeNull();
});

test('New claim refuses a stranger’s badge, and reads an employee’s from the code’s own text', async () => {
  const ida = await addIda();
  await openAppAs(stand.supervisor);
  await pressAll('New claim', 'Scan QR');
  await holdUp('BADGE-404');
  await expectText('Employee not found');

  await press('Scan again');
  await holdUp(badge, badgeAsAndroidShowsIt);
  await expectText('Ida Roy · Northwind');
  await screen.findByLabelText('Photo 1 of 1');
  await type('Plate', 'GJ 9');
  await press('Save');
  await expectBoard([{ plate: 'GJ 9', customerType: 'employee', employeeId: ida.id }]);
});

test('Scan out releases the car of a badge, and finds a ticket’s car with no signal', async () => {
  const employeeId = (await addIda()).id;
  const hers = await stand.vehicleIn('parked', { token: '7', customerType: 'employee', employeeId });
  const guests = await stand.vehicleIn('release_requested', { token: '12', minutesAgo: 130 });
  await openAppAs(stand.supervisor);
  await screen.findByRole('tab', { name: 'Parked, 1' });

  await press('Scan out');
  await holdUp(badge, badgeAsAndroidShowsIt);
  await press(/^Send Dev/);
  await expectOnServer(stand, hers, { state: 'release_requested', driverId: stand.driver.id });

  await act(async () => current('expo-router').router.dismissTo('/'));
  setSignal(false);
  await press('Scan out');
  await holdUp(ticketUrl(server.url, guests.ticketSecret));
  await press('Exact cash');
  await expectText(/Handed over/);
  setSignal(true);
  await expectOnServer(stand, guests, { state: 'handed_over', paidMinor: 1210 });
});

describe('an app that is killed with the camera open', () => {
  async function killWhileShooting(button) {
    camera.launch.mockClear().mockReturnValueOnce(new Promise(() => undefined));
    await press(button);
    await waitFor(() => expect(camera.launch).toHaveBeenCalled());
    camera.pendingResult.mockImplementationOnce(async () => shoot());
    await restartApp();
  }

  test('keeps its session and draft, and on Android, whose camera outlives it, the new photo too', async () => {
    await openAppAs(stand.supervisor);
    await press('New claim');
    await screen.findByLabelText('Photo 1 of 1');
    await type('Plate', 'GJ 9');
    await type('Name', 'Ann Lee');
    await killWhileShooting('Add photo');

    if (!isAndroid) await press(/^New claim/);
    const photos = isAndroid ? 2 : 1;
    await screen.findByLabelText(`Photo ${photos} of ${photos}`);
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('GJ 9');
    await press('Save');
    await expectBoard([
      { plate: 'GJ 9', visitorName: 'Ann Lee', photoUrls: Array(photos).fill(expect.any(String)) },
    ]);
  });

  if (isAndroid) {
    test('adds the photo to the car that it was taken of', async () => {
      const vehicle = await stand.vehicleIn('claimed', { token: '12' });
      await openAppAs(stand.supervisor);
      await press(/^Token 12,/);
      await killWhileShooting('Add photo');

      await press(/^Token 12,/);
      await screen.findByLabelText(/^Photo 1 of 1/);
      await expectOnServer(stand, vehicle, { photoUrls: [expect.any(String)] });
    });
  }
});
