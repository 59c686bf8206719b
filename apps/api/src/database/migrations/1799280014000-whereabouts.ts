import type { MigrationInterface, QueryRunner } from 'typeorm';

const BEING_FETCHED = '("driverId" IS NOT NULL AND "atDeskAt" IS NULL)';

const boardIndex = (stillToArrive: string) => `
  DROP INDEX vehicles_board;
  CREATE INDEX vehicles_board ON vehicles ("siteId", "claimedAt") WHERE "handedOverAt" IS NULL OR ${stillToArrive}`;

/** Of the stays that were handed over before, only those that a driver was fetching are still to arrive. */
export class Whereabouts implements MigrationInterface {
  name = 'Whereabouts1799280014000';

  async up(runner: QueryRunner) {
    for (const table of ['vehicles', 'commands']) {
      await runner.query(`
        ALTER TABLE ${table} ADD sighting jsonb, ADD "stillToArrive" boolean NOT NULL DEFAULT false, ADD "continuedAs" uuid;
        UPDATE ${table} SET "stillToArrive" = true WHERE "handedOverAt" IS NOT NULL AND ${BEING_FETCHED}`);
    }
    await runner.query(`
      ${boardIndex('"stillToArrive"')};
      ANALYZE vehicles ("stillToArrive");
      CREATE TABLE past_setups (
        id bigserial PRIMARY KEY,
        "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
        "subjectId" uuid NOT NULL,
        until timestamptz NOT NULL,
        setup jsonb NOT NULL
      );
      CREATE INDEX past_setups_since ON past_setups ("orgId", until)`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`DROP TABLE past_setups; ${boardIndex(BEING_FETCHED)}`);
    for (const table of ['vehicles', 'commands'])
      await runner.query(`ALTER TABLE ${table} DROP sighting, DROP "stillToArrive", DROP "continuedAs"`);
  }
}
