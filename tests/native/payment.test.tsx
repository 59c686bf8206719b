/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { act, screen, waitFor, within } from '@testing-library/react-native';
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
import { codedError, dialogs, handed, keepOpen } from './support/documents';
import { setSignal } from './support/network';

const { payments, readQrInSvg } = globalThis.outside;
const { connectBank, flagsOn, moneyIn, owing1210, payees } = payments;

let stand, vehicle;
beforeEach(async () => {
  stand = await createStand();
  await stand.manager.put('/users/me/pin', { pin: '4821' });
  vehicle = await owing1210(stand, { token: '12', plate: 'GJ 9' });
});

async function openVehicle() {
  await openAppAs(stand.supervisor);
  await press(/^Release requested/, 'tab');
  await press(/^Token 12,/);
}

async function openPayment(...steps) {
  await openVehicle();
  await pressAll(/^Collect payment/, ...steps);
}

/** What a camera reads from the path that the native SVG view is given. */
async function readDrawnQr(name) {
  const code = await screen.findByRole('img', { name });
  const { d, strokeWidth } = within(code).UNSAFE_getByType('RNSVGPath').props;
  const path = `<path d="${d}" stroke="black" stroke-width="${strokeWidth}"/>`;
  return readQrInSvg(`<svg viewBox="-30 -30 340 340">${path}</svg>`);
}

const readPrintedQr = ({ html }) => readQrInSvg(/<svg.*<\/svg>/s.exec(html)[0]);

const codeOf = async () => (await stand.read(vehicle)).payments.at(-1);

const roll = { width: 227, margins: { top: 11, right: 11, bottom: 11, left: 11 } };

test('cash shows the change and hands the car over', async () => {
  await openPayment('Cash');
  await type('Amount received', '15');
  await expectText('₹2.90');
  await press('Confirm cash');
  await expectText(/Handed over/);
  await expectOnServer(stand, vehicle, { state: 'handed_over', paidMinor: 1210 });
});

test('a drawn QR names the payee and the amount, and the bank’s word hands the car over', async () => {
  const bank = await connectBank(stand);
  await openPayment('QR');
  const { searchParams } = new URL(await readDrawnQr('Payment QR for ₹12.10'));
  const [pa, am, reference] = ['pa', 'am', 'tr'].map((name) => searchParams.get(name));
  expect([pa, am]).toEqual([payees.upi.address, '12.10']);

  await bank.pay({ reference, amountMinor: 1210 });
  await expectText(/Handed over/);
  await expectText('Paid by QR');
  expect(moneyIn(await stand.read(vehicle))).toEqual(['qr 1210']);
});

test('a QR that failed while the phone was locked is taken down, and the next is confirmed by hand', async () => {
  const bank = await connectBank(stand);
  await openPayment('QR');
  await screen.findByRole('img', { name: 'Payment QR for ₹12.10' });
  await inBackground(async () => bank.fail(await codeOf()));
  await expectText(/^The payment failed/);
  expect(screen.queryByRole('img', { name: /^Payment QR/ })).toBeNull();

  await press('New QR');
  await screen.findByRole('img', { name: 'Payment QR for ₹12.10' });
  await press('Enter bank reference');
  await type('Bank reference', 'UTR 4471');
  await press('Confirm payment');
  await expectText(/Handed over/);
  expect(await flagsOn(stand, vehicle)).toEqual(['manual_qr 1210']);
});

test('a skip needs a note for Other, the right PIN and a signal, and logs who approved', async () => {
  await openPayment();
  await screen.findByRole('button', { name: 'Cash' });
  await press('Skip payment');
  await press('Other', 'radio');
  await type('Manager PIN', '1111');
  await press('Approve skip');
  await expectText('Note required');

  await type('Note', 'Lift was down');
  await press('Approve skip');
  await expectText('Approval refused');
  expect(await stand.read(vehicle)).toMatchObject({ state: 'release_requested', skip: null });

  setSignal(false);
  await expectText(/^Connect to skip payment/);
  await type('Manager PIN', '4821');
  setSignal(true);
  await press('Approve skip');
  await expectText('Waived');
  expect(await stand.read(vehicle)).toMatchObject({
    state: 'handed_over',
    skip: { reason: 'Other', note: 'Lift was down', approvedBy: stand.manager.id },
  });
});

test('a refund is no more than was paid, and the printed receipt shows it', async () => {
  await openPayment('Exact cash', 'Refund');
  await type('Amount', '13');
  await type('Note', 'A long wait');
  await type('Manager PIN', '4821');
  await press('Approve refund');
  await expectText('A refund cannot be more than was paid');

  await type('Amount', '3,30');
  await press('Approve refund');
  await expectText('Refunded in cash');
  expect(await stand.read(vehicle)).toMatchObject({ paidMinor: 880 });

  await press('Print');
  await waitFor(() =>
    expect(handed.printed).toEqual([{ ...roll, html: expect.stringMatching(/Refunded in cash.*₹3\.30/s) }]),
  );
});

test('a receipt is printed and shared once, however often it is tapped, and a failed job is told', async () => {
  await openPayment('Exact cash');
  await expectOnServer(stand, vehicle, { state: 'handed_over' });
  const [{ number }] = (await stand.read(vehicle)).documents;
  await expectText(new RegExp(number));

  const closePrint = keepOpen(dialogs.print);
  await pressAll('Print', 'Print');
  const closeShare = keepOpen(dialogs.share);
  await pressAll('Share', 'Share');
  await act(async () => [closePrint(), closeShare()]);

  expect(screen.queryByText(/could not be/)).toBeNull();
  const receipt = { ...roll, html: expect.stringMatching(new RegExp(`${number}.*GJ 9.*₹12\\.10`, 's')) };
  expect(handed).toMatchObject({
    printed: [receipt],
    pdfs: [receipt],
    files: [{ name: `Receipt-${number.replaceAll('/', '-')}.pdf`, mimeType: 'application/pdf' }],
  });
  expect(handed.files[0].bytes.toString()).toBe(`%PDF ${handed.pdfs[0].html}`);

  dialogs.print.mockRejectedValueOnce(codedError('ERR_PRINTING_JOB_FAILED'));
  await press('Print');
  await expectText('The receipt could not be printed');
});

test('a ticket’s link is the same on the screen, on paper and when shared, and opens the car', async () => {
  await openVehicle();
  await pressAll('More actions', /^Guest ticket/, 'Print', 'Share');
  await waitFor(() => expect(handed).toMatchObject({ printed: [roll], links: [expect.any(String)] }));

  const { ticketUrl } = await stand.read(vehicle);
  const links = [await readDrawnQr(/ticket/i), await readPrintedQr(handed.printed[0]), ...handed.links];
  expect(links).toEqual([ticketUrl, ticketUrl, ticketUrl]);
  expect(await (await globalThis.outside.fetch(ticketUrl)).text()).toContain('GJ 9');
});
