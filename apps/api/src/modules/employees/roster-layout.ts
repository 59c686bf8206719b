import {
  type RosterField,
  type RosterLayout,
  rosterLimits,
  searchKey,
  type Translate,
} from '@keystand/shared';
import { columnFinder, keys, pairs } from '../../shared/tables/headings';
import { readTable, sampleOf } from '../../shared/tables/read-table';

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
  firstName: [
    ...pairs('first, given, fore, legal first, employee first', 'name, names, '),
    ...keys('name (first)'),
  ],
  lastName: [
    ...pairs('last, family, sur, legal last, employee last', 'name, '),
    ...keys('name (last), apellidos, apellido, primer apellido, apellido paterno'),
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

function suggestColumns(cells: string[]): Record<RosterField, number> {
  const column = columnFinder(cells);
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

export function readRoster(bytes: Buffer, chosen: Partial<RosterLayout>, t: Translate) {
  const table = readTable({ limits: rosterLimits, suggestColumns }, bytes, chosen, t);
  // “Status” and “Estado” also head columns of contract types and provinces.
  const statuses = chosen.status ? [] : sampleOf(table.lines, table.layout.status);
  if (statuses.length > 0 && statuses.every((value) => isActive(value) === undefined))
    table.layout.status = 0;
  return table;
}
