import { type RosterField, type RosterLayout, rosterLimits, type Translate } from '@keystand/shared';
import { columnFinder, keys, pairs } from '../../shared/tables/headings';
import { readTable, sampleOf, type UploadedTable } from '../../shared/tables/read-table';
import { isCode, isContract, plainMeaning } from './roster-statuses';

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
    ...keys('name (last), apellidos, apellido, primer apellido, apellido paterno, apellido 1, 1er apellido'),
    ...keys('paterno, first surname, surname 1, last name 1'),
  ],
  secondLastName: [
    ...pairs('second, 2nd, maternal', 'last name, surname'),
    ...keys(
      'last name 2, surname 2, segundo apellido, apellido materno, apellido 2, 2º apellido, 2do apellido, materno',
    ),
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

function suggestColumns(cells: string[]): Record<RosterField, number> {
  const column = columnFinder(cells);
  const fullName = column(headings.fullName);
  const lastName = fullName ? 0 : column(headings.lastName);
  const { firstName, anyName } = headings;
  return {
    employeeCode: column(headings.employeeCode) || column(headings.qrPayload),
    name: fullName || column(lastName ? [...firstName, ...anyName] : [...anyName, ...firstName]),
    lastName,
    secondLastName: lastName && column(headings.secondLastName),
    company: column(headings.company),
    qrPayload: column(headings.qrPayload),
    status: column(headings.status),
  };
}

/** Of the columns headed like a status, the one whose values say most plainly who has left. */
function statusColumn({ outline, lines }: UploadedTable<RosterField>) {
  const column = columnFinder(outline.columns.map(({ heading }) => heading));
  const candidates = [...new Set(headings.status.map((name) => column([name])))].flatMap((position) => {
    const values = sampleOf(
      lines.filter(({ cells }) => cells[position - 1]),
      position,
    );
    const plain = values.filter((value) => plainMeaning(value) !== null).length / values.length;
    // “Status” also heads kinds of contract, and “Estado” provinces.
    const isOther = values.some(isContract) || (position === column(keys('estado')) && !values.every(isCode));
    return values.length === 0 || (plain === 0 && isOther) ? [] : { position, plain };
  });
  return candidates.sort((a, b) => b.plain - a.plain)[0]?.position ?? 0;
}

export function readRoster(bytes: Buffer, chosen: Partial<RosterLayout>, t: Translate) {
  const table = readTable({ limits: rosterLimits, suggestColumns }, bytes, chosen, t);
  table.layout.status = chosen.status ?? statusColumn(table);
  return table;
}
