import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ZoneNames implements MigrationInterface {
  name = 'ZoneNames1799280006000';

  /** PostgreSQL takes these names for fixed offsets, with no summer time. */
  async up(runner: QueryRunner) {
    await runner.query(`
      UPDATE sites SET timezone = city FROM (VALUES
        ('CET', 'Europe/Brussels'), ('MET', 'Europe/Brussels'), ('EET', 'Europe/Athens'), ('WET', 'Europe/Lisbon')
      ) zone (abbreviation, city) WHERE timezone = abbreviation
    `);
  }

  /** The cities are the same zones, so there is nothing to undo. */
  async down() {}
}
