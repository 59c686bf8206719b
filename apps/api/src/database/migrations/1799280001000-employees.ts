import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Employees implements MigrationInterface {
  name = 'Employees1799280001000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE employees (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL REFERENCES organisations,
        "employeeCode" text NOT NULL,
        name text NOT NULL,
        company text NOT NULL,
        "qrPayload" text NOT NULL,
        verified boolean NOT NULL,
        "archivedAt" timestamptz
      );
      CREATE UNIQUE INDEX employees_code ON employees ("orgId", upper("employeeCode")) WHERE "archivedAt" IS NULL;
      CREATE UNIQUE INDEX employees_badge ON employees ("orgId", "qrPayload") WHERE "archivedAt" IS NULL;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE employees');
  }
}
