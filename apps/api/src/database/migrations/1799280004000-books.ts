import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Books implements MigrationInterface {
  name = 'Books1799280004000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE flags (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "siteId" uuid NOT NULL REFERENCES sites,
        kind text NOT NULL,
        "vehicleId" uuid REFERENCES vehicles ON DELETE CASCADE,
        "cashUpId" uuid,
        "byUserId" uuid REFERENCES users,
        "amountMinor" bigint,
        "expectedMinor" bigint,
        at timestamptz NOT NULL,
        "closedAt" timestamptz,
        "closedBy" uuid REFERENCES users,
        "closingNote" text
      );
      CREATE INDEX flags_vehicle ON flags ("vehicleId");
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE flags');
  }
}
