import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TaxDocuments implements MigrationInterface {
  name = 'TaxDocuments1799280016000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sites ADD country text, ADD "legalName" text, ADD address text, ADD "taxId" text, ADD "serviceCode" text,
        ADD "taxParts" jsonb NOT NULL DEFAULT '[]', ADD "financialYearStart" integer NOT NULL DEFAULT 1`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sites DROP country, DROP "legalName", DROP address, DROP "taxId", DROP "serviceCode",
        DROP "taxParts", DROP "financialYearStart"`);
  }
}
