import type { EmployeeDetails } from '@keystand/shared';

export const codeAndCompany = ({ employeeCode, company }: EmployeeDetails) =>
  company ? `${employeeCode} · ${company}` : employeeCode;
