import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Keys implements MigrationInterface {
  name = 'Keys1799280027000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE key_checks (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        "checkedBy" uuid NOT NULL REFERENCES users,
        "finishedAt" timestamptz NOT NULL,
        found integer NOT NULL,
        missing integer NOT NULL,
        extra integer NOT NULL,
        report jsonb NOT NULL
      );
      CREATE INDEX key_checks_site ON key_checks ("siteId", "finishedAt");
      CREATE TABLE replaced_tickets (
        secret text,
        "vehicleId" uuid REFERENCES vehicles ON DELETE CASCADE,
        version integer,
        PRIMARY KEY (secret, "vehicleId", version)
      );
      CREATE INDEX replaced_tickets_vehicle ON replaced_tickets ("vehicleId")`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE replaced_tickets, key_checks');
  }
}
