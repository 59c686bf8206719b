import { randomUUID } from 'node:crypto';
import {
  addMs,
  applyClaim,
  applyCommand,
  begin,
  claimInput,
  EMPTY_LEDGER,
  issueCode,
  MINUTE_MS,
  receiptPaper,
  receiptRows,
  receiveTransfer,
  salesHtml,
  stayReference,
} from '@keystand/shared';
import { payees } from '../support/payments';
import { standardTariff } from '../../dev/demo/tariff';

const claimedAt = '2027-03-28T00:40:00.000Z';
const id = randomUUID();

/** A stay that ends after some minutes with these steps, each a command or a function that gives an outcome. */
function stay(minutes, ...steps) {
  const stamp = { byUserId: id, at: addMs(claimedAt, minutes * MINUTE_MS) };
  const claim = {
    id,
    siteId: id,
    serviceId: id,
    token: '12',
    plate: 'AB12 CDE',
    customerType: 'visitor',
    visitorName: '<b>Ann</b> & Co',
  };
  let { vehicle } = applyClaim(
    claimInput.parse(claim),
    { id, ...standardTariff },
    { ...stamp, at: claimedAt },
  );
  const ledger = { lines: [], movements: [] };
  for (const step of [
    { action: 'assign', driverId: id },
    { action: 'park', location: 'B', bay: '14' },
    { action: 'request_release' },
    ...steps,
  ]) {
    const outcome = step.action ? applyCommand(vehicle, step, stamp) : step(vehicle, stamp);
    vehicle = outcome.vehicle;
    ledger.lines.push(...outcome.lines);
    ledger.movements.push(...outcome.movements);
  }
  return {
    vehicle,
    ledger,
    documents: [],
    organisation: { name: 'Harbour Estates', taxId: 'GB 123', currency: 'GBP' },
    site: { name: 'Tower A', timezone: 'Europe/London' },
    language: 'en',
    locale: 'en-GB',
  };
}

const cash = (receivedMinor) => ({ action: 'take_cash', id: randomUUID(), receivedMinor });
const qr = (amountMinor) => (vehicle, stamp) => {
  const code = issueCode(
    vehicle,
    { method: 'qr', vehicleId: id },
    {
      id,
      takenBy: id,
      now: stamp.at,
      reference: 'KS7Q2M',
      payee: payees.link,
      currency: 'GBP',
    },
  );
  return receiveTransfer(begin(vehicle, stamp), code, EMPTY_LEDGER, { amountMinor, providerRef: 'E2E-1' });
};
const skip = { action: 'skip', reason: 'Service failure', note: 'Scratched door', approvedBy: id };
const receiptHtml = (facts) => salesHtml(receiptPaper(facts), facts.language);
const lines = (facts, group) => receiptRows(facts)[group].map(({ label, value }) => `${label}: ${value}`);

test('a cash receipt has the site’s times across a clock change, the breakdown and the change', () => {
  const facts = stay(40, cash(1000));
  expect(lines(facts, 'stay')).toEqual([
    `Stay reference: ${stayReference(id)}`,
    'Token: 12',
    'Plate: AB12 CDE',
    'Visitor: <b>Ann</b> & Co',
    'Zone and bay: B/14',
    expect.stringMatching(/^In: 28 Mar 2027, 0?0:40$/),
    expect.stringMatching(/^Out: 28 Mar 2027, 0?2:20$/),
  ]);
  expect(lines(facts, 'charge')).toEqual([
    'Duration: 40 min',
    'Base fee: £5.00',
    'Tax (10%): £0.50',
    'Total: £5.50',
  ]);
  expect(lines(facts, 'payment')).toEqual([
    'Method: Cash',
    'Paid in cash: £5.50',
    'Cash received: £10.00',
    'Change: £4.50',
  ]);
});

test.each([
  ['QR', stay(130, qr(1210)), ['Method: QR', 'Paid by QR: £12.10', 'Reference: KS7Q2M']],
  ['skipped', stay(130, skip), ['Method: Skipped', 'Waived: £12.10', 'Reason: Service failure']],
  ['free', stay(5, { action: 'hand_over' }), ['Method: Free']],
  [
    'overpaid',
    stay(130, qr(1500)),
    ['Method: QR', 'Paid by QR: £15.00', 'Reference: KS7Q2M', 'Refund due: £2.90'],
  ],
])('a %s stay’s receipt says how it was settled', (_name, facts, expected) => {
  expect(lines(facts, 'payment')).toEqual(expected);
});

test('a phone that never saw an earlier payment still accounts for it', () => {
  const facts = stay(130, qr(1000), cash(210));
  const ledger = { ...facts.ledger, movements: facts.ledger.movements.slice(1) };
  expect(lines({ ...facts, ledger }, 'payment').slice(1, 3)).toEqual([
    'Paid earlier: £10.00',
    'Paid in cash: £2.10',
  ]);
});

test('a receipt shows the stored figures, never recomputed ones', () => {
  const facts = stay(130, cash(1210));
  const vehicle = { ...facts.vehicle, tariff: { ...facts.vehicle.tariff, firstHourMinor: 9000 } };
  expect(lines({ ...facts, vehicle }, 'charge').at(-1)).toBe('Total: £12.10');
});

test.each([
  ['Undercharge: -£6.60', { ...cash(550), quotedMinor: 550, offline: true }, '£5.50', '£0.50'],
  ['Rounding: -£0.10', { ...cash(1200), cashRoundingMinor: 100 }, '£12.00', '£1.10'],
  ['Waiver: -£12.10', skip, '£0.00', '£0.00'],
])('a receipt with “%s” adds up to what was charged', (adjustment, step, charged, tax) => {
  expect(lines(stay(130, step), 'charge').slice(1)).toEqual([
    'Base fee: £11.00',
    'Tax (10%): £1.10',
    'Total: £12.10',
    adjustment,
    `Charged: ${charged}`,
    `Of which tax: ${tax}`,
  ]);
});

test.each([
  ['JPY', '1,210'],
  ['KWD', '1.210'],
  ['IDR', '12.10'],
])('1210 minor units of %s print as %s', (currency, amount) => {
  const facts = stay(130, cash(1210));
  const total = lines({ ...facts, organisation: { ...facts.organisation, currency } }, 'charge').at(-1);
  expect(total.replace(/^\D+/, '')).toBe(amount);
});

test('a payment slip says that it is no invoice, and users’ text stays text', () => {
  const page = receiptHtml({ ...stay(40, cash(550)), site: { name: '<i>Tower</i>', timezone: 'UTC' } });
  for (const text of [
    'Harbour Estates',
    'This is not a tax invoice',
    '&lt;i&gt;Tower',
    '&lt;b&gt;Ann&lt;/b&gt; &amp; Co',
  ])
    expect(page).toContain(text);
  expect(page).not.toMatch(/<[bi]>/);
});

test('the guest’s copy names no person, place or reason', () => {
  expect(receiptHtml({ ...stay(130, skip), forGuest: true })).not.toMatch(
    /Ann|B\/14|Service failure|Scratched/,
  );
});

test('a receipt follows the language and the locale', () => {
  expect(lines({ ...stay(130, cash(1210)), language: 'es', locale: 'es-ES' }, 'charge')[1]).toMatch(
    /^Tarifa base: 11,00\sGBP$/,
  );
});

test('stays’ references differ even for ids that are almost the same', () => {
  const ids = Array.from(
    { length: 5000 },
    (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  );
  expect(new Set(ids.map(stayReference)).size).toBe(ids.length);
});
