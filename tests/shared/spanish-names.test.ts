import { countryNames, currencies, timeZones } from '@keystand/shared';
import {
  countryOptions,
  currencyOptions,
  timeZoneOptions,
} from '../../apps/mobile/src/features/admin/names/options';
import spanish from '../../apps/mobile/src/features/admin/names/spanish.json';

test('every country, currency and time zone has a Spanish entry; if not, run dev/write-spanish-names.ts', () => {
  expect(Object.keys(spanish.countries).sort()).toEqual([...countryNames.keys()].sort());
  expect(Object.keys(spanish.currencies).sort()).toEqual(currencies.map(({ code }) => code).sort());
  expect(Object.keys(spanish.timeZones).sort()).toEqual(timeZones.map(({ name }) => name).sort());
});

test.each([
  ['DE', countryOptions, 'Germany', 'Alemania'],
  ['USD', currencyOptions, 'USD · US Dollar', 'USD · Dólar estadounidense'],
  ['America/New_York', timeZoneOptions, 'America/New York', 'América/Nueva York'],
  ['Asia/Kolkata', timeZoneOptions, 'Asia/Kolkata', 'Asia/Calcuta'],
])('%s is listed in each language, and has the words of the other', (code, options, en, es) => {
  const optionIn = (language) => options(language).find(({ value }) => value === code);
  expect(optionIn('en')).toMatchObject({ label: en, keywords: expect.stringContaining(es) });
  expect(optionIn('es')).toMatchObject({ label: es, keywords: expect.stringContaining(en) });
});

test('an accent does not move a name down the list', () => {
  const labels = countryOptions('es').map(({ label }) => label);
  expect(labels.filter((label) => ['Bélgica', 'Belice', 'Brasil'].includes(label))).toEqual([
    'Bélgica',
    'Belice',
    'Brasil',
  ]);
});
