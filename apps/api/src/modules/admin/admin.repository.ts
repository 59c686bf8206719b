import type { EntityManager } from 'typeorm';

/** Claims refer to the organisation too, and this lock does not hold them up. */
export const lockOrganisation = (manager: EntityManager, orgId: string) =>
  manager.query('SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);

export const lockEmployees = (manager: EntityManager, orgId: string) =>
  manager.query('SELECT lock_employees($1)', [orgId]);
