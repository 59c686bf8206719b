import {
  dayInZone,
  decimalAmount,
  email,
  formatMinutes,
  formatMoment,
  html,
  issueMessages,
  optionalPhone,
  plate,
  requiredText,
  searchKey,
  token,
  translator,
  typedAmount,
} from '@keystand/shared';
import fc from 'fast-check';

const read = (schema, typed) => {
  const { data, error } = schema.safeParse(typed, { error: issueMessages(translator('en')) });
  return error ? error.issues[0].message : data;
};

test.each([
  ['15', 'EUR', 1500],
  ['15.00', 'EUR', 1500],
  ['15,00', 'EUR', 1500],
  ['١٥٫٠٠', 'EUR', 1500],
  [' € 15,5 ', 'EUR', 1550],
  ['.5', 'EUR', 50],
  ['15 eur', 'EUR', 1500],
  ['1,500.25', 'USD', 150025],
  ['1.500,25', 'EUR', 150025],
  ['1 500,25', 'EUR', 150025],
  ['1’500.25', 'CHF', 150025],
  ['₹1,50,000', 'INR', 15000000],
  ['१५', 'INR', 1500],
  ['1,210', 'JPY', 1210],
  ['1.210', 'KWD', 1210],
  ['12.10', 'IDR', 1210],
  ['1.500.000', 'IDR', 150000000],
  ['19.99', 'USD', 1999],
  ['1,500', 'EUR', '“1,500” could mean 1500 or 1.50. Type one of those'],
  ['15.5', 'JPY', 'JPY has 0 decimals'],
  ['0.125', 'EUR', 'EUR has 2 decimals'],
  ['-5', 'EUR', 'Enter an amount, such as 15.00'],
  ['1e3', 'EUR', 'Enter an amount, such as 15.00'],
  ['1,5,0', 'EUR', 'Enter an amount, such as 15.00'],
  ['', 'EUR', 'Required'],
  ['9'.repeat(20), 'EUR', 'That amount is too large'],
])('the amount %j in %s is %j', (typed, currency, expected) => {
  expect(read(typedAmount(currency), typed)).toBe(expected);
});

test('an amount that the app writes into a field reads back the same', () => {
  const roundTrip = (minor, currency) =>
    expect(read(typedAmount(currency), decimalAmount(minor, currency))).toBe(minor);
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(1e6), fc.integer({ min: 0, max: 1e12 })),
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      roundTrip,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [' tü-ab  12 ', 'TÜ-AB 12'],
  ['MH 12 AB 1234', 'MH12AB1234'],
  ['品川 300 あ', '品川 300 あ'],
  ['--', 'A plate is 2–12 characters'],
  ['ABCDEFGHIJKLM', 'A plate takes 12 characters at most. Give its last 12'],
])('the plate %j is %j', (typed, expected) => expect(read(plate, typed)).toBe(expected));

test('other fields are read as people type them', () => {
  expect(read(token, ' a١٢ ')).toBe('A12');
  expect(read(email, '\u200e Ann@Example.COM ')).toBe('ann@example.com');
  expect(read(optionalPhone, '+44 (20) 7946-0000')).toBe('+44 (20) 7946-0000');
  expect(read(optionalPhone, ' ')).toBeNull();
  expect(read(requiredText(9), 'a\0b')).toBe('Contains characters that cannot be stored');
  expect(searchKey('tü-ab ۱۲')).toBe(searchKey('TÜAB12'));
});

test('users’ text stays text in markup', () => {
  const item = (name) => html`<i title="${name}">${name}</i>`;
  expect(html`${['<b>"&'].map(item)}${null}${0}`.markup).toBe(
    '<i title="&lt;b&gt;&quot;&amp;">&lt;b&gt;&quot;&amp;</i>0',
  );
});

test('days and durations', () => {
  expect(dayInZone('2027-01-01T18:30:00Z', 'Asia/Kolkata')).toBe('2027-01-02');
  expect([0, 130, 1500].map(formatMinutes)).toEqual(['0 min', '2 h 10 min', '1 d 1 h']);
});

test('a zone that the phone knows only by an older name still shows local time, and an unknown one says UTC', () => {
  const { DateTimeFormat } = Intl;
  const phone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });
  expect(formatMoment('2027-01-01T10:00:00Z', 'Europe/Kyiv', 'en-GB', 'time')).toBe('12:00');
  expect(formatMoment('2027-01-01T10:00:00Z', 'Mars/Olympus', 'en-GB', 'time')).toBe('10:00 UTC');
  phone.mockRestore();
});
