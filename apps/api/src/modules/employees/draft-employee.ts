import { randomUUID } from 'node:crypto';
import type { EmployeeDetails } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';

/** Capitals and digits make a QR code with fewer, larger squares, which scans from further away. */
export const randomBadge = () => `KS-${randomUUID().replaceAll('-', '').toUpperCase()}`;

export const draftEmployee = (
  orgId: string,
  { qrPayload, ...details }: EmployeeDetails & { qrPayload?: string | null },
): EmployeeRow => ({
  ...details,
  id: randomUUID(),
  orgId,
  tenantId: null,
  qrPayload: qrPayload ?? randomBadge(),
  verified: true,
  archivedAt: null,
});
