// Writes the pickers' Spanish names, since Hermes has no Intl.DisplayNames: `npx tsx dev/write-spanish-names.ts`.
import { countryNames, currencies, timeZones } from '@keystand/shared';
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const OUT = 'apps/mobile/src/features/admin/names';

// Intl gives no city's name and no country's currency. The packages that do are too large to keep installed.
const folder = mkdtempSync(join(tmpdir(), 'cldr-'));
execSync('npm install --prefix . --no-audit cldr-core@48.2.0 cldr-dates-full@48.2.0', { cwd: folder });
const read = (file: string) => readFileSync(join(folder, 'node_modules', file), 'utf8');
const { zone: cities } = JSON.parse(read('cldr-dates-full/main/es/timeZoneNames.json')).main.es.dates
  .timeZoneNames;
const tender: Record<string, Record<string, { _to?: string }>[]> = JSON.parse(
  read('cldr-core/supplemental/currencyData.json'),
).supplemental.currencyData.region;
writeFileSync(`${OUT}/spanish.LICENSE.txt`, read('cldr-core/LICENSE'));
rmSync(folder, { recursive: true });

const areas: Record<string, string> = {
  Africa: 'África',
  America: 'América',
  Antarctica: 'Antártida',
  Arctic: 'Ártico',
  Atlantic: 'Atlántico',
  Europe: 'Europa',
  Indian: 'Índico',
  Pacific: 'Pacífico',
};
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const nameOf = (type: 'region' | 'currency', code: string) =>
  new Intl.DisplayNames('es', { type, fallback: 'none' }).of(code);

function currency(code: string, englishName: string) {
  const countries = [...countryNames.keys()].filter((country) =>
    tender[country]?.some((period) => period[code] && !period[code]._to),
  );
  return { name: capitalised(nameOf('currency', code) ?? englishName), countries: countries.sort() };
}

function timeZone(name: string) {
  const format = new Intl.DateTimeFormat('es', { timeZone: name, timeZoneName: 'longGeneric' });
  // CLDR files a zone under its first name, such as Asia/Calcutta.
  const filed = format.resolvedOptions().timeZone.split('/');
  const [area = '', ...place] = name.replaceAll('_', ' ').split('/');
  const city: string | undefined = filed.reduce((level, part) => level?.[part], cities)?.exemplarCity;
  return {
    label: [areas[area] ?? area, ...place.slice(0, -1), city ?? place.at(-1)].join('/'),
    time: capitalised(format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? ''),
  };
}

const names = {
  countries: Object.fromEntries(
    [...countryNames.keys()].sort().map((code) => [code, nameOf('region', code)]),
  ),
  currencies: Object.fromEntries(currencies.map(({ code, name }) => [code, currency(code, name)])),
  timeZones: Object.fromEntries(timeZones.map(({ name }) => [name, timeZone(name)])),
};
writeFileSync(`${OUT}/spanish.json`, JSON.stringify(names));
execSync(`npx prettier --write ${OUT}/spanish.json`);
