import { compareRoster } from '../../apps/api/src/modules/employees/roster-preview';

const preview = (file, chosen = {}) =>
  compareRoster([], { bytes: Buffer.from(file), chosen, tenants: [], language: 'en' });
const namesIn = (file, chosen = {}) => preview(file, chosen).changes.people.map(({ name }) => name);
const withStatuses = (statuses) =>
  ['Id,Name,Employment status', ...statuses.map((status, index) => `E${index},P${index},${status}`)].join(
    '\n',
  );

test.each([
  [{ Active: true, 'Voluntarily Terminated': false, 'Active - On leave': true, 'Full-Time': true, '': true }],
  [{ Activa: true, 'Baja voluntaria': false, 'Baja temporal': null, 'No activo': null }],
  [{ 'Not terminated': null, 'To be terminated': null, 'Retired - Active': null, 'In-active': false }],
  [{ A: true, T: null, S: null }],
  [{ 1: true, 0: false }],
  [{ 3: null, 1: null, 0: null }],
  [{ '✓': null, '✗': null }],
  [{ Aktiv: null, Ausgetreten: null }],
])('only what is clear is suggested: %j', (meanings) => {
  const { statuses } = preview(withStatuses(Object.keys(meanings)));
  expect(Object.fromEntries(statuses.map(({ value, suggested }) => [value, suggested]))).toEqual(meanings);
});

test('an unclear status is left out until the manager says, who may also overrule a suggestion', () => {
  const file = withStatuses(['3', '1', 'Suspended', 'SUSPENDED']);
  expect(preview(file)).toMatchObject({
    counts: { added: 0, inactive: 2 },
    problems: [{ row: 2 }, { row: 3 }],
  });
  expect(namesIn(file, { statuses: { 3: true, 1: false, Suspended: true } })).toEqual(['P0', 'P2', 'P3']);
});

test('of two status columns, the one that says who has left decides', () => {
  const file =
    'Employee #,Name,Status,Employment Status\nB1,Asha,Active,Full-Time\nB3,Carl,Inactive,Full-Time';
  expect(namesIn(file)).toEqual(['Asha']);
  expect(namesIn(file, { status: 0 })).toEqual(['Asha', 'Carl']);
  expect(namesIn(withStatuses(['Full-Time', 'Zero hours']))).toEqual(['P0', 'P1']);
});

test.each(['Apellido paterno;Apellido materno', 'Primer apellido;Segundo apellido', 'APELLIDO1;APELLIDO2'])(
  'a second surname is kept: %s',
  (headings) => {
    expect(namesIn(`Clave;Nombre;${headings}\n1;José;Núñez;Gil\n2;Zoë;Li;`)).toEqual([
      'José Núñez Gil',
      'Zoë Li',
    ]);
  },
);
