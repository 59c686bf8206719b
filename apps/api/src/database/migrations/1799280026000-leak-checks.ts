import type { MigrationInterface, QueryRunner } from 'typeorm';

export class LeakChecks implements MigrationInterface {
  name = 'LeakChecks1799280026000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE cash_ups ADD "carriedFloatMinor" bigint;
      CREATE INDEX vehicles_employee_on_site ON vehicles ("employeeId", coalesce("handedOverAt", 'infinity'))
        WHERE "employeeId" IS NOT NULL;
      CREATE INDEX state_events_handovers ON state_events ("vehicleId") INCLUDE ("byUserId", at, "recordedAt")
        WHERE "to" = 'handed_over' AND "from" <> 'handed_over';
      CREATE INDEX state_events_corrections ON state_events ("vehicleId") WHERE kind IN ('correct', 'change_method');
      CREATE INDEX payments_offline ON payments ("vehicleId") WHERE offline;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DELETE FROM flags WHERE kind IN ('late_handovers', 'second_car', 'another_car', 'float_changed');
      DROP INDEX vehicles_employee_on_site, state_events_handovers, state_events_corrections, payments_offline;
      ALTER TABLE cash_ups DROP "carriedFloatMinor";
    `);
  }
}
