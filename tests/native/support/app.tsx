import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as FileSystem from 'expo-file-system';
import React from 'react';
import './camera';
import './documents';
import { openRequests, setSignal, silenceAll, silenceStreams } from './network';
import { endAllTimers, holdPolls } from './timers';

export const { server, createStand } = globalThis.outside;

/** A module as the running app has it, which after a restart is not the one that an import would give. */
export const current = jest.requireActual;

// With an empty cache, the first test also waits minutes for Babel to compile the whole app.
jest.setTimeout(600_000);

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

const startSync = () => current('@/lib/start-sync').startSync({ apiUrl: server.url });

function showApp() {
  const { ExpoRoot } = current('expo-router');
  const routes = current('expo-router/internal/testing').requireContext(
    `${process.cwd()}/apps/mobile/src/app`,
  );
  render(<ExpoRoot context={routes} location="/" />);
}

beforeAll(() => {
  // A live server changes the screen at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return startSync();
});

afterEach(async () => {
  await current('@/lib/session').signOut();
  expect(complaints.flatMap((spy) => spy.mock.calls.splice(0))).toEqual([]);
});

/** Nothing wakes the app after this: no timer, and no reply to what it has sent or was about to. */
async function killApp() {
  setSignal(false, { told: false });
  silenceAll();
  await new Promise(setImmediate);
  silenceAll();
  endAllTimers();
}

afterAll(killApp);

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function pressAll(...names) {
  for (const name of names) await press(name);
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const expectText = (text) => waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

export const expectOnServer = (stand, vehicle, fields) =>
  waitFor(async () => expect(await stand.read(vehicle)).toMatchObject(fields));

/** Opens the whole app, signs in with the mailed code and picks the site. */
export async function openAppAs({ email }, site = 'Tower A') {
  showApp();
  const mail = server.mailbox.next(email);
  await type('E-mail', email);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', (await mail).code);
  await press(`${site} – Valet`);
}

export const goTo = (path) => act(async () => current('expo-router').router.push(path));

const setAppState = (state) =>
  act(async () => current('react-native').DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));

/** Suspends the app while `meanwhile` runs. Its stream dies unnoticed, and no poll runs again in this test. */
export async function inBackground(meanwhile) {
  holdPolls();
  await setAppState('background');
  silenceStreams();
  await waitFor(() => expect(openRequests()).toBe(0));
  await meanwhile();
  await setAppState('active');
}

/** The renderer, and the phone's own storage and radio. */
const outlastingTheApp = {
  react: React,
  'expo-file-system': FileSystem,
  '@react-native-async-storage/async-storage': AsyncStorage,
  '@react-native-community/netinfo': NetInfo,
};

/** Kills the app and starts it again: every module is loaded afresh, and only what was stored is left. */
export async function restartApp() {
  await Promise.all([killApp(), screen.unmount()]);
  jest.resetModules();
  for (const [name, module] of Object.entries(outlastingTheApp)) jest.doMock(name, () => module);

  setSignal(true, { told: false });
  await startSync();
  showApp();
}
