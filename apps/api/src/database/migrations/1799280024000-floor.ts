import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Floor implements MigrationInterface {
  name = 'Floor1799280024000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sites ADD capacities jsonb NOT NULL DEFAULT '[]';
      ALTER TABLE vehicles ADD "setOffAt" timestamptz;
      UPDATE vehicles
        SET "setOffAt" = (SELECT max(at) FROM state_events WHERE "vehicleId" = vehicles.id AND kind = 'start_fetch')
        WHERE ("handedOverAt" IS NULL OR "stillToArrive") AND "fetchStatus" = 'on_its_way';
      CREATE TABLE shown_jobs (
        "driverId" uuid REFERENCES users,
        "vehicleId" uuid REFERENCES vehicles ON DELETE CASCADE,
        "lastEventAt" timestamptz NOT NULL,
        PRIMARY KEY ("driverId", "vehicleId")
      );
      DROP INDEX state_events_assigns;
      CREATE INDEX state_events_parkers ON state_events ("vehicleId", id) INCLUDE ("driverId")
        WHERE kind = 'assign'
          OR kind = 'accept_sighting' AND "driverId" IS NOT NULL AND (detail ? 'bay' OR "to" = 'in_route')`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX state_events_parkers;
      CREATE INDEX state_events_assigns ON state_events ("vehicleId", id) INCLUDE ("driverId") WHERE kind = 'assign';
      DROP TABLE shown_jobs;
      ALTER TABLE vehicles DROP "setOffAt";
      ALTER TABLE sites DROP capacities`);
  }
}
