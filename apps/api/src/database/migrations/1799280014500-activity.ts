import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Activity implements MigrationInterface {
  name = 'Activity1799280014500';

  async up(runner: QueryRunner) {
    await runner.query('ALTER TABLE flags ADD detail jsonb');
  }

  async down(runner: QueryRunner) {
    await runner.query('ALTER TABLE flags DROP detail');
  }
}
