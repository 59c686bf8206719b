import type { MigrationInterface, QueryRunner } from 'typeorm';

/** What the scheduled jobs need to find unfinished uploads, and employees whom no stay ever named. */
export class Leftovers implements MigrationInterface {
  name = 'Leftovers1799280012000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE open_uploads (
        "fileId" uuid PRIMARY KEY,
        "vehicleId" uuid NOT NULL,
        "startedAt" timestamptz NOT NULL DEFAULT now(),
        "writtenIn" oid NOT NULL DEFAULT 'open_uploads'::regclass
      );
      ALTER TABLE employees ADD "createdAt" timestamptz NOT NULL DEFAULT now();
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE open_uploads; ALTER TABLE employees DROP "createdAt"');
  }
}
