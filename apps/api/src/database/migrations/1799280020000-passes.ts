import type { MigrationInterface, QueryRunner } from 'typeorm';

const LINE_KINDS = `'parking', 'waiver', 'rounding', 'undercharge', 'goodwill'`;

export class Passes implements MigrationInterface {
  name = 'Passes1799280020000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE passes (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites,
        "employeeId" uuid REFERENCES employees,
        plate text,
        "plateKey" text,
        "tenantId" uuid REFERENCES tenants,
        "firstDay" date NOT NULL,
        "lastDay" date NOT NULL,
        "monthlyMinor" bigint NOT NULL,
        "taxRatePct" numeric NOT NULL,
        "taxInclusive" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL,
        "heldUntil" timestamptz,
        "leftTenantAt" timestamptz,
        "endedBy" uuid REFERENCES users,
        CONSTRAINT passes_holder CHECK (num_nonnulls("employeeId", plate) = 1),
        CONSTRAINT passes_days CHECK ("lastDay" >= "firstDay" - 1)
      );
      CREATE INDEX passes_site ON passes ("siteId", "plateKey");
      CREATE INDEX passes_employee ON passes ("employeeId");

      CREATE FUNCTION note_leaving_tenant() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          UPDATE passes SET "leftTenantAt" = now() WHERE "employeeId" = NEW.id AND "tenantId" = OLD."tenantId";
          RETURN NULL;
        END $$;
      CREATE TRIGGER note_leaving AFTER UPDATE OF company ON employees
        FOR EACH ROW WHEN (OLD."tenantId" IS DISTINCT FROM NEW."tenantId") EXECUTE FUNCTION note_leaving_tenant();

      ALTER TABLE bill_lines ALTER "vehicleId" DROP NOT NULL,
        ADD "passId" uuid REFERENCES passes ON DELETE CASCADE, ADD "passMonth" date, ADD "passDays" integer,
        DROP CONSTRAINT bill_lines_kind_check,
        ADD CONSTRAINT bill_lines_kind_check CHECK (kind IN (${LINE_KINDS}, 'pass')),
        ADD CONSTRAINT bill_lines_subject CHECK (num_nonnulls("vehicleId", "passId") = 1);
      CREATE INDEX bill_lines_pass ON bill_lines ("passId", "passMonth") WHERE "passId" IS NOT NULL;

      ALTER TABLE payments ADD "passId" uuid REFERENCES passes ON DELETE CASCADE, DROP CONSTRAINT payments_stay,
        ADD CONSTRAINT payments_subject CHECK (num_nonnulls("vehicleId", "passId") = (kind <> 'payout')::int);
      CREATE INDEX payments_pass ON payments ("passId") WHERE "passId" IS NOT NULL;

      ALTER TABLE sites ADD "passPrice" jsonb;
      ALTER TABLE vehicles ADD pass jsonb;
      CREATE UNIQUE INDEX vehicles_open_pass ON vehicles ((pass ->> 'id'))
        WHERE "handedOverAt" IS NULL AND pass ->> 'until' IS NOT NULL AND pass ->> 'inUseBy' IS NULL;
      CREATE INDEX vehicles_history_pass ON vehicles ("siteId", "handedOverAt", id) WHERE 'pass' = ANY("methodKeys");
    `);
  }

  /** The earlier ledger has no place for a pass's money. Its tax documents remain. */
  async down(runner: QueryRunner) {
    await runner.query(`
      DROP FUNCTION note_leaving_tenant CASCADE;
      DELETE FROM passes;
      DROP INDEX vehicles_history_pass;
      ALTER TABLE vehicles DROP pass;
      UPDATE vehicles SET settlement = 'free', "methodKeys" = '{free}' WHERE settlement = 'pass';
      ALTER TABLE sites DROP "passPrice";
      ALTER TABLE payments DROP "passId", ADD CONSTRAINT payments_stay CHECK (("vehicleId" IS NULL) = (kind = 'payout'));
      ALTER TABLE bill_lines DROP "passId", DROP "passMonth", DROP "passDays", ALTER "vehicleId" SET NOT NULL,
        DROP CONSTRAINT bill_lines_kind_check, ADD CONSTRAINT bill_lines_kind_check CHECK (kind IN (${LINE_KINDS}));
      DROP TABLE passes;
    `);
  }
}
