import { countryNames, currencies, type Language, searchKey, timeZones } from '@keystand/shared';
import type { PickerOption } from '@/components/picker-sheet';
import names from './spanish.json';

/** From Unicode's CLDR, by `dev/write-spanish-names.ts`. */
const spanish: {
  countries: Record<string, string>;
  currencies: Record<string, { name: string; countries: string[] }>;
  timeZones: Record<string, { label: string; time: string }>;
} = names;

type Wording = Pick<PickerOption<string>, 'label' | 'subtitle'>;
type Entry = Record<Language, Wording> & { value: string; keywords: string[] };

/** Listed in one language, and found by the words of either. */
const optionsIn = (language: Language, entries: Entry[]) =>
  entries
    .map(({ value, keywords, ...wordings }) => ({
      ...wordings[language],
      value,
      keywords: [...Object.values(wordings).flatMap(Object.values), ...keywords].join(' '),
      order: wordings[language].label.split(/[ /]/).map(searchKey).join(' '),
    }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));

export const countryOptions = (language: Language) =>
  optionsIn(
    language,
    [...countryNames].map(([code, name]) => ({
      value: code,
      en: { label: name },
      es: { label: spanish.countries[code] ?? name },
      keywords: [code],
    })),
  );

export const currencyOptions = (language: Language) =>
  optionsIn(
    language,
    currencies.map(({ code, name, countries }) => {
      const es = spanish.currencies[code] ?? { name, countries: [] };
      return {
        value: code,
        en: { label: `${code} · ${name}` },
        es: { label: `${code} · ${es.name}` },
        keywords: [...countries, ...es.countries.map((country) => spanish.countries[country] ?? '')],
      };
    }),
  );

export const timeZoneOptions = (language: Language) =>
  optionsIn(language, [
    ...timeZones.map(({ name, countryCode, countryName, alternativeName, ...zone }) => {
      const label = name.replaceAll('_', ' ');
      const es = spanish.timeZones[name] ?? { label, time: alternativeName };
      return {
        value: name,
        en: { label, subtitle: `${countryName} · ${alternativeName}` },
        es: { label: es.label, subtitle: `${spanish.countries[countryCode] ?? countryName} · ${es.time}` },
        keywords: [...zone.mainCities, ...zone.group, zone.abbreviation],
      };
    }),
    { value: 'UTC', en: { label: 'UTC' }, es: { label: 'UTC' }, keywords: [] },
  ]);
