import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The days that statements have covered, and which payments only a statement has reported. */
export class BankStatements implements MigrationInterface {
  name = 'BankStatements1799280017000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE bank_statements (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites,
        "firstDay" date NOT NULL,
        "lastDay" date NOT NULL
      );
      CREATE INDEX bank_statements_site ON bank_statements ("siteId", "lastDay");
      ALTER TABLE payments ADD "statementDay" date;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DELETE FROM flags WHERE kind = 'unmatched_deposit';
      UPDATE flags SET kind = 'manual_qr' WHERE kind = 'not_on_statement';
      ALTER TABLE payments DROP "statementDay";
      DROP TABLE bank_statements;
    `);
  }
}
