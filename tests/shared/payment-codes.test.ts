import { parseInput, payeeIn, payeeSchema, paymentCode, roundAmounts, translator } from '@keystand/shared';
import fc from 'fast-check';
import { parsePix } from 'pix-utils';
import sepaCode from 'sepa-payment-qr-code';
import { payees } from '../support/payments';

const codeFor = (payee, currency) =>
  paymentCode(payeeIn(currency).parse(payee), { amountMinor: 1210, currency, reference: 'KS7Q2M' });

function errorsOf(payee, currency) {
  try {
    return parseInput(payeeIn(currency), payee, translator('en'));
  } catch ({ errors }) {
    return errors;
  }
}

test('a UPI code keeps the @, and no name can add a parameter', () => {
  expect(codeFor({ ...payees.upi, name: 'Ann & Co&am=1' }, 'INR')).toBe(
    'upi://pay?pa=harbour.valet@okbank&pn=Ann%20%26%20Co%26am%3D1&tr=KS7Q2M&tn=KS7Q2M&am=12.10&cu=INR',
  );
});

test.each([
  [' 0742 ', '&mc=0742'],
  ['७५२३', '&mc=7523'],
  ['', ''],
  [null, ''],
])('a merchant code typed as "%s" adds "%s" to a UPI code', (mc, added) => {
  expect(codeFor({ ...payees.upi, name: 'Ann', mc }, 'INR')).toBe(
    `upi://pay?pa=harbour.valet@okbank&pn=Ann${added}&tr=KS7Q2M&tn=KS7Q2M&am=12.10&cu=INR`,
  );
});

test.each([
  ['119.876.543-74', '11987654374'],
  ['119876543-74', '11987654374'],
  ['119.876.543.74', '11987654374'],
  ['119.876.543/74', '11987654374'],
  ['119.876.543 – 74', '11987654374'],
  ['\u202a+55 11 98765\u20114374\u202c', '+5511987654374'],
  ['+55 11 98765-4374', '+5511987654374'],
  ['11 98765-4374', '+5511987654374'],
  ['12345678909', '12345678909'],
  ['11987654321', '+5511987654321'],
])('the Pix key "%s" is in no doubt, and pays %s', (key, pixKey) => {
  expect(parsePix(codeFor({ ...payees.pix, key }, 'BRL'))).toMatchObject({ pixKey });
});

test.each([
  'CH9300762011623852957',
  'GB29NWBK60161331926819',
  'ME25505000012345678951',
  'RS35260005601001611379',
])('%s is in SEPA, though not in the EU', (iban) =>
  expect(codeFor({ ...payees.sepa, iban }, 'EUR')).toContain(iban),
);

test('a Pix code passes an independent parser', () => {
  expect(parsePix(codeFor(payees.pix, 'BRL'))).toMatchObject({
    pixKey: payees.pix.key,
    merchantName: 'Estacao Valet',
    merchantCity: 'Sao Paulo',
    transactionAmount: 12.1,
    txid: 'KS7Q2M',
  });
});

test('a SEPA code is what an independent generator writes, with no separator after its last line', () => {
  expect(codeFor(payees.sepa, 'EUR')).toBe(
    sepaCode({ ...payees.sepa, amount: 12.1, unstructuredReference: 'KS7Q2M' }).trimEnd(),
  );
});

test.each([
  ['JPY', '1210'],
  ['KWD', '1.210'],
  ['IDR', '12.10'],
])('a link in %s asks for %s', (currency, amount) => {
  const template = 'https://pay.example.com/{ Amount }/{amount_minor}?c={currency}&r={REFERENCE}';
  expect(codeFor({ scheme: 'link', template }, currency)).toBe(
    `https://pay.example.com/${amount}/1210?c=${currency}&r=KS7Q2M`,
  );
});

test.each([
  ['upi', 'address', ' Harbour.Valet@OKBank ', 'harbour.valet@okbank'],
  ['pix', 'key', '123.456.789-09', '12345678909'],
  ['pix', 'key', '(11) 98765-4321', '+5511987654321'],
  ['sepa', 'iban', 'IBAN de71 1102 2033 0123 4567 89', 'DE71110220330123456789'],
])('a %s %s typed as "%s" is tidied', (scheme, field, typed, tidy) => {
  expect(payeeSchema.parse({ ...payees[scheme], [field]: typed })[field]).toBe(tidy);
});

test.each([
  ['upi', 'INR', 'address', 'harbour@okbank&am=1', /UPI id/],
  ['upi', 'EUR', 'scheme', 'upi', /cannot be paid in EUR/],
  ['pix', 'BRL', 'key', '123.456.789-00', /valid CPF/],
  ['pix', 'BRL', 'key', '119.876.543-75', /valid CPF/],
  ['pix', 'BRL', 'key', '119876543-75', /valid CPF/],
  ['pix', 'BRL', 'key', ' ', /Required/],
  ['upi', 'INR', 'mc', '752', /four digits/],
  ['upi', 'INR', 'mc', '7523&am=1', /four digits/],
  ['pix', 'BRL', 'key', ' 11987654374 ', /119\.876\.543-74 for the CPF, or \+55 11 98765-4374 for/],
  ['sepa', 'EUR', 'iban', 'TR33 0006 1005 1978 6457 8413 26', /outside SEPA/],
  ['pix', 'BRL', 'name', '代客泊车', /Latin letters/],
  ['sepa', 'EUR', 'iban', 'DE71110220330123456780', /not a valid IBAN/],
  ['sepa', 'EUR', 'iban', '', /Required/],
  ['link', 'USD', 'template', 'http://pay.example.com/{amount}/{reference}', /https/],
  ['link', 'USD', 'template', 'https://pay.example.com/{amount}', /must contain/],
  ['link', 'USD', 'template', 'https://pay.example.com/{amount}/{reference}/{plate}', /in braces/],
])('a %s payee in %s is refused for the %s "%s"', (scheme, currency, field, typed, message) => {
  expect(errorsOf({ ...payees[scheme], [field]: typed }, currency)).toEqual({
    [field]: expect.stringMatching(message),
  });
});

describe('likely round amounts', () => {
  test.each([
    [1210, 'EUR', [1500, 2000, 5000]],
    [2000, 'EUR', [5000, 10_000, 20_000]],
    [23_600, 'INR', [25_000, 30_000, 50_000]],
    [1210, 'JPY', [1500, 2000, 5000]],
    [1210, 'KWD', [2000, 5000, 10_000]],
  ])('for %i in %s', (owedMinor, currency, amounts) =>
    expect(roundAmounts(owedMinor, currency)).toEqual(amounts),
  );

  test('are always three different amounts that leave change', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e9 }),
        fc.constantFrom('JPY', 'USD', 'KWD'),
        (owedMinor, currency) => {
          expect(new Set(roundAmounts(owedMinor, currency).filter((amount) => amount > owedMinor)).size).toBe(
            3,
          );
        },
      ),
    );
  });
});
