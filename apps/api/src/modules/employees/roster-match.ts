import { companyKey, employeeCodeKey, indexBy, type Tenant } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import { isSameName } from './same-name';

export type TenantNames = Pick<Tenant, 'id' | 'name' | 'formerNames'>;

/** Gives a company's tenant: its id or, where it is new, the key of its name. A blank company has none. */
export function tenantFinder(tenants: TenantNames[]) {
  const ids = new Map([
    ...tenants.flatMap(({ id, formerNames }) => formerNames.map((name) => [companyKey(name), id] as const)),
    ...tenants.map(({ id, name }) => [companyKey(name), id] as const),
  ]);
  return (company: string) => {
    const key = companyKey(company);
    return key ? (ids.get(key) ?? key) : null;
  };
}

/** Someone as a roster names them. */
export interface Named {
  employeeCode: string;
  name: string;
  tenantId: string | null;
  /** The number behind an id that a workbook formats, as 123 is behind `0000123`. */
  bareCode?: string;
}

type Rule = (named: Named, employee: EmployeeRow) => boolean;

/** `rank` is lower for a surer match. */
interface Match {
  employee?: EmployeeRow;
  rank: number;
}

const unpadded = (code: string) => employeeCodeKey(code).replace(/^0+/, '');

const hasCode: Rule = (named, { employeeCode }) =>
  employeeCodeKey(named.employeeCode) === employeeCodeKey(employeeCode);
const hasBareCode: Rule = (named, { employeeCode }) => named.bareCode === employeeCode;
const hasTenant: Rule = (named, { tenantId }) => named.tenantId === tenantId;

/** What the database holds unique. */
export const isExactly: Rule = (named, employee) => hasTenant(named, employee) && hasCode(named, employee);

export const identityOf = ({ tenantId, employeeCode }: Named) =>
  `${tenantId ?? ''}\n${employeeCodeKey(employeeCode)}`;

/**
 * The ways in which someone is known, the surest first. With no company and another name, an id means only an
 * employee of a tenant that the roster speaks for.
 */
export const knownBy = (speaksFor: (tenantId: string | null) => boolean): Rule[] => [
  (named, employee) => isExactly(named, employee) && (!!named.tenantId || isSameName(named, employee)),
  (named, employee) => !named.tenantId && hasCode(named, employee) && isSameName(named, employee),
  isExactly,
  (named, employee) =>
    hasTenant(named, employee) && (hasBareCode(named, employee) || isSameName(named, employee)),
  (named, employee) => !(named.tenantId && employee.tenantId) && isSameName(named, employee),
  (named, employee) =>
    !named.tenantId &&
    speaksFor(employee.tenantId) &&
    (hasCode(named, employee) || hasBareCode(named, employee)),
];

/** A deleted employee who is listed again. */
export const isReturning: Rule = (named, employee) =>
  (hasTenant(named, employee) || !(named.tenantId && employee.tenantId)) && isSameName(named, employee);

export function employeeFinder(employees: EmployeeRow[]) {
  const withCode = indexBy(employees, ({ employeeCode }) => [unpadded(employeeCode)]);

  /** Everyone of any tenant whose id is this one, leading zeros aside. */
  const candidates = ({ employeeCode, bareCode = employeeCode }: Named) =>
    [...new Set([unpadded(employeeCode), unpadded(bareCode)])].flatMap(withCode);

  /** The first rule that anyone fits decides, and gives nobody where it fits several. */
  function match(named: Named, rules: Rule[]): Match {
    const alike = candidates(named);
    for (const [rank, rule] of rules.entries()) {
      const [employee, another] = alike.filter((candidate) => rule(named, candidate));
      if (employee) return another ? { rank } : { rank, employee };
    }
    return { rank: rules.length };
  }

  const holders = (named: Named) => candidates(named).filter((employee) => hasCode(named, employee));
  return { candidates, holders, match };
}
