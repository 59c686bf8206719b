/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { dayInZone, exportMedia, rosterLimits, tableUpload } from '@keystand/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStand, expectText, goTo, openAppAs, press, pressAll, server } from './support/app';
import { cachedWith, dialogs, handed, keepOpen } from './support/documents';
import { uploads } from './support/network';

const { payments, sheetsOf, statementOf, workbookOf } = globalThis.outside;

let stand;
beforeEach(async () => {
  stand = await createStand();
});

async function openAsManager(path) {
  await openAppAs(stand.manager);
  await screen.findByRole('button', { name: 'New claim' });
  await goTo(path);
}

async function choose(name, content, button = 'Choose file') {
  dialogs.pick.mockReturnValueOnce({ name, content });
  await press(button);
}

async function signOut() {
  await goTo('/settings');
  await press('Sign out');
  await screen.findByLabelText('E-mail');
}

test('a roster’s workbook is uploaded byte for byte, and imported', async () => {
  const workbook = workbookOf({
    Staff: [
      ['Id', 'Name', 'Company'],
      ['E1', 'José Núñez', 'Acme'],
      ['E2', 'Zoë Li', 'Globex'],
    ],
  });
  await openAsManager('/admin/employees');
  await press('Import roster');
  await choose('Plantilla "2027".xlsx', workbook);
  await expectText('Plantilla "2027".xlsx');
  await press('Import 2 changes');
  await expectText('E1 · Acme');

  expect(uploads.map(({ bytes }) => bytes.equals(workbook))).toEqual([true]);
  expect((await stand.manager.get('/employees')).body.data.items).toMatchObject([
    { employeeCode: 'E1', name: 'José Núñez', company: 'Acme' },
    { employeeCode: 'E2', name: 'Zoë Li', company: 'Globex' },
  ]);
});

test('a second tap and a closed picker are no failure, and a file too large is not sent', async () => {
  await openAsManager('/admin/employees/import');
  const close = keepOpen(dialogs.pick);
  await pressAll('Choose file', 'Choose file');
  await act(async () => close());
  expect(screen.queryByText(/Something went wrong/)).toBeNull();

  await choose('film.csv', new Uint8Array(tableUpload(rosterLimits).maxBytes));
  await expectText(/^This file is too large/);
  expect(uploads).toEqual([]);
});

test('a bank statement is sent again with the column picked, confirms a QR, and goes at sign-out', async () => {
  await payments.connectBank(stand);
  const vehicle = await payments.owing1210(stand);
  const code = (await payments.startQr(stand, vehicle)).body.data;
  await stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef: '716500000000' });
  const day = dayInZone(server.clock.now(), stand.site.timezone);
  const statement = statementOf([[day, 'UPI-ANN LEE-716500000000', 1210]]).replace(
    'Deposit Amt.',
    'Received',
  );
  const awaited = async () => (await stand.flagsOf(vehicle)).filter(({ closedAt }) => closedAt === null);
  expect(await awaited()).toMatchObject([{ kind: 'manual_qr' }]);

  await openAsManager('/admin/bank-statement');
  await choose('statement.csv', statement);
  await press('Deposit or amount: None');
  await press(/Received/, 'radio');
  await press('Confirm 1 payment');
  await expectText('Confirmed: 1. For Review: 0');
  await screen.findByRole('button', { name: 'New claim' });
  expect(await awaited()).toEqual([]);
  expect(uploads.map(({ bytes }) => bytes.toString())).toEqual([statement, statement]);

  expect(cachedWith('UPI-ANN LEE')).toHaveLength(1);
  await signOut();
  await waitFor(() => expect(cachedWith('UPI-ANN LEE')).toEqual([]));
});

test('History’s exports are shared whole, under the site’s name in any script, and go at sign-out', async () => {
  await stand.manager.patch(`/sites/${stand.site.id}`, { name: 'टावर ए/२' });
  await stand.vehicleIn('handed_over', { minutesAgo: 130, plate: 'GJ 9', visitorName: 'Zoë Li' });
  await openAppAs(stand.supervisor, 'टावर ए/२');
  await pressAll('History', 'Export as Excel');
  await waitFor(() => expect(handed.files).toHaveLength(1));
  await pressAll('Export as CSV');
  await waitFor(() => expect(handed.files).toHaveLength(2));

  const [workbook, csv] = handed.files;
  expect(workbook).toMatchObject({
    name: expect.stringMatching(/^History-टावर-ए-२-.*\.xlsx$/),
    mimeType: exportMedia.xlsx,
  });
  expect(sheetsOf(workbook.bytes).History[1]).toEqual(expect.arrayContaining(['GJ 9', 'Zoë Li', 12.1]));
  expect(csv.bytes.toString()).toMatch(/^\uFEFF.*GJ 9.*Zoë Li/s);

  expect(cachedWith('Zoë Li')).not.toEqual([]);
  await signOut();
  await waitFor(() => expect(cachedWith('Zoë Li')).toEqual([]));
});
