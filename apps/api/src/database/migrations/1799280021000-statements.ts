import type { MigrationInterface, QueryRunner } from 'typeorm';

const paymentChecks = (checks: Record<string, string>) =>
  Object.entries(checks)
    .map(
      ([name, check]) => `DROP CONSTRAINT payments_${name}, ADD CONSTRAINT payments_${name} CHECK (${check})`,
    )
    .join();

export class Statements implements MigrationInterface {
  name = 'Statements1799280021000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE statements (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites,
        "tenantId" uuid NOT NULL REFERENCES tenants,
        month text NOT NULL,
        "lineCount" integer NOT NULL,
        "feeMinor" bigint NOT NULL,
        "taxMinor" bigint NOT NULL,
        "issuedAt" timestamptz NOT NULL,
        "issuedBy" uuid NOT NULL REFERENCES users,
        "linkSecret" text NOT NULL,
        mail text NOT NULL,
        "mailTo" text,
        "mailAt" timestamptz,
        CONSTRAINT statements_addressed CHECK (("mailTo" IS NULL) = (mail = 'no_address'))
      );
      CREATE UNIQUE INDEX statements_month ON statements ("siteId", month, "tenantId");
      CREATE UNIQUE INDEX statements_link ON statements ("linkSecret");
      CREATE INDEX statements_outbox ON statements ("issuedAt") WHERE mail = 'queued';
      CREATE TRIGGER append_only
        BEFORE UPDATE OF "siteId", "tenantId", month, "lineCount", "feeMinor", "taxMinor", "issuedAt", "issuedBy"
        ON statements EXECUTE FUNCTION refuse_ledger_edit();

      ALTER TABLE bill_lines ADD "statementId" uuid REFERENCES statements;
      CREATE INDEX bill_lines_statement ON bill_lines ("statementId", "siteId", "tenantId") WHERE "tenantId" IS NOT NULL;
      CREATE TRIGGER billed_once AFTER UPDATE OF "statementId" ON bill_lines
        FOR EACH ROW WHEN (OLD."statementId" IS NOT NULL) EXECUTE FUNCTION refuse_ledger_edit();

      ALTER TABLE payments ADD "statementId" uuid REFERENCES statements,
        ADD CONSTRAINT payments_remittance CHECK (("statementId" IS NOT NULL) = (kind = 'remittance')),
        ${paymentChecks({
          kind_check: "kind IN ('payment', 'refund', 'payout', 'remittance')",
          method_check: "method IN ('cash', 'qr', 'card', 'transfer', 'cheque')",
          direction: `"amountMinor" = 0 OR kind = 'remittance' OR ("amountMinor" > 0) = ((kind = 'payment') = (reverses IS NULL))`,
          subject: `num_nonnulls("vehicleId", "passId") = (kind IN ('payment', 'refund'))::int`,
        })};
      CREATE INDEX payments_statement ON payments ("statementId") WHERE "statementId" IS NOT NULL;
    `);
  }

  /** The earlier ledger has no place for tenants' payments. Their invoices remain. */
  async down(runner: QueryRunner) {
    await runner.query(`
      DELETE FROM payments WHERE kind = 'remittance';
      ALTER TABLE payments DROP "statementId", ${paymentChecks({
        kind_check: "kind IN ('payment', 'refund', 'payout')",
        method_check: "method IN ('cash', 'qr', 'card')",
        direction: `"amountMinor" = 0 OR ("amountMinor" > 0) = ((kind = 'payment') = (reverses IS NULL))`,
        subject: `num_nonnulls("vehicleId", "passId") = (kind <> 'payout')::int`,
      })};
      DROP TRIGGER billed_once ON bill_lines;
      ALTER TABLE bill_lines DROP "statementId";
      DROP TABLE statements;
    `);
  }
}
