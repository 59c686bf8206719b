import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { File } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { signOut } from '@/lib/session';
import { startSync } from '@/lib/start-sync';

export const { server, createStand, makePhoto } = globalThis.outside;

jest.mock('expo/fetch', () => ({ fetch: globalThis.outside.fetch }));

/** A phone's network layer reads a form's `{ uri }` parts from its disk. */
function withFiles(form) {
  const body = new globalThis.outside.FormData();
  for (const { fieldName, string, uri, name, type } of form.getParts()) {
    if (uri) body.append(fieldName, new Blob([new File(uri).bytesSync()], { type }), name);
    else body.append(fieldName, string);
  }
  return body;
}

axios.defaults.adapter = async (config) => {
  const isForm = config.data instanceof FormData;
  if (isForm) config.headers.delete('Content-Type');
  const response = await globalThis.outside.fetch(axios.getUri(config), {
    method: config.method.toUpperCase(),
    // The server would drop an idle connection unnoticed while Jest compiles the next screen.
    headers: { ...config.headers.toJSON(), Connection: 'close' },
    body: isForm ? withFiles(config.data) : config.data,
  });
  const data = await (config.responseType === 'arraybuffer' ? response.arrayBuffer() : response.text());
  return { config, data, status: response.status, headers: Object.fromEntries(response.headers) };
};

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeAll(() => {
  // A live server changes the screen at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return startSync({ apiUrl: server.url });
});

afterEach(async () => {
  await signOut();
  expect(complaints.flatMap((spy) => spy.mock.calls.splice(0))).toEqual([]);
});

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const expectText = (text) => waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

/** Opens the whole app, signs in with the mailed code and picks the site. */
export async function openAppAs({ email }) {
  render(<ExpoRoot context={requireContext(`${process.cwd()}/apps/mobile/src/app`)} location="/" />);
  const mail = server.mailbox.next(email);
  await type('E-mail', email);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', (await mail).code);
  await press('Tower A – Valet');
}
