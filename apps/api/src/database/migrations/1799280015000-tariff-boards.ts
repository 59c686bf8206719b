import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TariffBoards implements MigrationInterface {
  name = 'TariffBoards1799280015000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE tariffs
        ADD steps jsonb,
        ADD "unitMinutes" integer CHECK ("unitMinutes" > 0),
        ADD "flatMinor" bigint CHECK ("flatMinor" >= 0),
        ADD "otherPrices" jsonb,
        ADD "freeWait" boolean NOT NULL DEFAULT false`);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      'ALTER TABLE tariffs DROP steps, DROP "unitMinutes", DROP "flatMinor", DROP "otherPrices", DROP "freeWait"',
    );
  }
}
