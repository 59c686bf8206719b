import { type RosterField, searchKey } from '@keystand/shared';

export const HEADING_SEARCH_ROWS = 50;
const LONGEST_HEADING = 60;

const keys = (list: string) => list.split(',').map(searchKey);

const pairs = (firsts: string, seconds: string) =>
  keys(firsts).flatMap((first) => keys(seconds).map((second) => first + second));

const person = 'employee, emp, worker, staff, personnel, payroll, associate, person';
const persona = 'de empleado, empleado, del empleado, de trabajador, de personal, de nómina';

/** What HR exports call each column, the likeliest first. */
const headings = {
  employeeCode: [
    ...pairs(person, 'code, id, number, no, num, nr, id number'),
    ...pairs('código, cód, id, número, núm, no, n, nro, clave', persona),
    ...keys('legajo, id, code, código, clave, id number, user id, number, número'),
  ],
  fullName: [
    ...pairs(`full, ${person}, display, legal`, 'name'),
    ...pairs('nombre', `completo, y apellidos, y apellido, ${persona}`),
    ...keys('apellidos y nombre, nombres y apellidos'),
  ],
  anyName: keys('name, nombre, nombres, employee, worker, empleado, trabajador'),
  firstName: pairs('first, given, fore, legal first, employee first', 'name, names, '),
  lastName: [
    ...pairs('last, family, sur, legal last, employee last', 'name, '),
    ...keys('apellidos, apellido, primer apellido, apellido paterno'),
  ],
  company: [
    ...pairs('company, tenant, employer, organisation, organization', ', name'),
    ...keys('empresa, compañía, inquilino, razón social, organización'),
  ],
  qrPayload: [
    ...pairs('qr, badge, card, access card', 'payload, , code, id, number, no, text'),
    ...keys('código qr, credencial, gafete, tarjeta'),
  ],
  status: [
    ...pairs(`${person}, employment, `, 'status'),
    ...keys('active, is active, enabled, account enabled, estatus, activo, situación, estado'),
  ],
};

const activeWords = new Set(
  keys(
    ', active, a, current, employed, enabled, on leave, leave, leave of absence, probation, yes, y, true, 1, ' +
      'activo, activa, alta, vigente, sí, s, verdadero',
  ),
);
const inactiveWords = new Set(
  keys(
    'inactive, i, not active, terminated, left, leaver, former, resigned, retired, suspended, disabled, ' +
      'no, n, false, 0, inactivo, inactiva, baja, cesado, jubilado, suspendido, falso',
  ),
);

/** Whether a status says that the person still works there. A blank one does; a strange one is undefined. */
export function isActive(status: string) {
  const word = searchKey(status);
  if (activeWords.has(word)) return true;
  return inactiveWords.has(word) ? false : undefined;
}

export const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '');

export function suggestColumns(cells: string[]): Record<RosterField, number> {
  const found = cells.map((cell) => searchKey(cell.slice(0, LONGEST_HEADING).replace('#', 'no')));
  const column = (names: string[]) => found.indexOf(names.find((name) => found.includes(name)) ?? '?') + 1;

  const fullName = column(headings.fullName);
  const lastName = fullName ? 0 : column(headings.lastName);
  const { firstName, anyName } = headings;
  return {
    employeeCode: column(headings.employeeCode) || column(headings.qrPayload),
    name: fullName || column(lastName ? [...firstName, ...anyName] : [...anyName, ...firstName]),
    lastName,
    company: column(headings.company),
    qrPayload: column(headings.qrPayload),
    status: column(headings.status),
  };
}

/**
 * Where the table starts under any title rows: at the row with the most headings that we know or, with
 * none, the first that is as wide as the table. Such a row with digits in it is taken for a person.
 */
export function findHeadings(rows: string[][]) {
  const start = Math.max(
    0,
    rows.findIndex((cells) => !isBlank(cells)),
  );
  const candidates = rows.slice(start, start + HEADING_SEARCH_ROWS).map((cells, index) => ({
    cells,
    row: start + index + 1,
    known: new Set(Object.values(suggestColumns(cells)).filter(Boolean)).size,
    width: cells.filter((cell) => cell.trim()).length,
  }));
  const widest = Math.max(...candidates.map(({ width }) => width));
  const first =
    candidates.filter(({ known }) => known > 1).sort((a, b) => b.known - a.known)[0] ??
    candidates.find(({ width }) => width > widest / 2);
  const { row = 1, known = 0, cells = [] } = first ?? {};
  return { row, known, isHeadings: known > 1 || !cells.some((cell) => /\d/.test(cell)) };
}
