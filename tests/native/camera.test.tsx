/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { Linking, Platform } from 'react-native';
import { aimCameraAt } from './support/camera';
import { createStand, expectText, makePhoto, openAppAs, press, type } from './support/app';

const camera = jest.requireMock('expo-camera');
const picker = jest.requireMock('expo-image-picker');
const permissions = jest.spyOn(camera, 'useCameraPermissions');
const launchCamera = jest.spyOn(picker, 'launchCameraAsync');
const pendingResult = jest.spyOn(picker, 'getPendingResultAsync');
const granted = camera.useCameraPermissions();

let stand;
beforeEach(async () => {
  stand = await createStand();
  permissions.mockReturnValue(granted);
});

test('a photo taken while the system killed the app returns to its claim', async () => {
  aimCameraAt(await makePhoto());
  const taken = await picker.launchCameraAsync();
  launchCamera
    .mockClear()
    .mockResolvedValueOnce({ canceled: true })
    .mockReturnValueOnce(new Promise(() => undefined));
  await openAppAs(stand.supervisor);
  await press('New claim');
  await waitFor(() => expect(launchCamera).toHaveBeenCalledTimes(1));
  await type('Plate', 'GJ 9');
  await type('Name', 'Ann Lee');
  await act(async () => void fireEvent.press(screen.getByLabelText('Take photo')));
  await waitFor(() => expect(launchCamera).toHaveBeenCalledTimes(2));

  screen.unmount();
  pendingResult.mockResolvedValueOnce(taken);
  render(<ExpoRoot context={requireContext(`${process.cwd()}/apps/mobile/src/app`)} location="/" />);
  await screen.findByLabelText('Photo 1 of 1');
  await press('Save');
  await waitFor(async () =>
    expect(await stand.board()).toMatchObject([{ plate: 'GJ 9', photoUrls: [expect.any(String)] }]),
  );
});

test('a kept photo leaves neither its original nor a resized copy in the cache', async () => {
  aimCameraAt(await makePhoto());
  await openAppAs(stand.supervisor);
  await press('New claim');
  await expectText('The plate was not read. Type it in');

  expect(
    Paths.cache
      .list()
      .map(({ name }) => name)
      .filter((name) => name.endsWith('.jpg')),
  ).toEqual([]);
});

test('Android asks again for a permission that may only have lapsed, before it offers the settings', async () => {
  const lapsed = { granted: false, status: 'denied', canAskAgain: true };
  let answer;
  const request = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  permissions.mockReturnValue([lapsed, request, async () => lapsed]);
  await openAppAs(stand.supervisor);
  await press('New claim');
  await waitFor(() => expect(request).toHaveBeenCalled());
  expect(screen.queryAllByLabelText('Open settings')).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  await act(async () => answer(lapsed));
  await screen.findByLabelText('Open settings');
});

test('a denied camera offers the phone’s settings and blocks the claim', async () => {
  const denied = { granted: false, status: 'denied' };
  permissions.mockReturnValue([denied, async () => denied, async () => denied]);
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await openAppAs(stand.supervisor);
  await press('New claim');
  await press('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a badge is read from the scan’s own text, not from Android’s display value', async () => {
  aimCameraAt(await makePhoto());
  const qrPayload = 'MECARD:N:Roy,Ida;;';
  await stand.manager.post('/employees', {
    employeeCode: '42',
    name: 'Ida Roy',
    company: 'Northwind',
    qrPayload,
  });
  await openAppAs(stand.supervisor);
  await press('New claim');
  await press('Scan QR');
  const view = await waitFor(() => screen.UNSAFE_getByType(camera.CameraView));
  await act(async () => fireEvent(view, 'barcodeScanned', { data: 'Ida Roy', raw: qrPayload }));
  await expectText('Ida Roy · Northwind');
});
