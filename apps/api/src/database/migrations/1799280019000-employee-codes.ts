import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A code is unique within a tenant, and among those who have none. */
export class EmployeeCodes implements MigrationInterface {
  name = 'EmployeeCodes1799280019000';

  async up(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX employees_code;
      CREATE UNIQUE INDEX employees_code ON employees ("orgId", upper("employeeCode"), coalesce("tenantId", "orgId"))
        WHERE "archivedAt" IS NULL;
      CREATE INDEX employees_former ON employees ("orgId", ltrim(upper("employeeCode"), '0'))
        WHERE "archivedAt" IS NOT NULL;
    `);
  }

  /** Of those who share a code, all but the first get their company after it. */
  async down(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX employees_code, employees_former;
      UPDATE employees SET "employeeCode" = "employeeCode" || ' ' || company
      FROM (
        SELECT id, row_number() OVER (PARTITION BY "orgId", upper("employeeCode") ORDER BY company <> '', revision) AS place
        FROM employees WHERE "archivedAt" IS NULL
      ) sharer
      WHERE sharer.id = employees.id AND place > 1;
      CREATE UNIQUE INDEX employees_code ON employees ("orgId", upper("employeeCode")) WHERE "archivedAt" IS NULL;
    `);
  }
}
