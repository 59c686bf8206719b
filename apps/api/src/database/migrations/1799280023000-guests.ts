import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A roster can bring a deleted employee or tenant back, so their link is removed as they go, however that happens. */
export class Guests implements MigrationInterface {
  name = 'Guests1799280023000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sites ADD "pickupPoint" text;
      ALTER TABLE bank_connections ADD "heardPayees" jsonb NOT NULL DEFAULT '[]';
      ALTER TABLE payment_codes ALTER "takenBy" DROP NOT NULL;
      ALTER TABLE vehicles ADD "requestedFor" timestamptz;
      CREATE INDEX vehicles_of_employee ON vehicles ("employeeId", "claimedAt") WHERE "employeeId" IS NOT NULL;
      CREATE TABLE bookings (
        "vehicleId" uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
        "bringAt" timestamptz NOT NULL
      );
      CREATE TABLE private_links (
        secret text PRIMARY KEY,
        "employeeId" uuid UNIQUE REFERENCES employees ON DELETE CASCADE,
        "siteId" uuid UNIQUE REFERENCES sites ON DELETE CASCADE,
        "tenantId" uuid UNIQUE REFERENCES tenants ON DELETE CASCADE,
        CONSTRAINT private_links_owner CHECK (num_nonnulls("employeeId", "siteId", "tenantId") = 1)
      );
      CREATE FUNCTION end_private_link() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN DELETE FROM private_links WHERE "employeeId" = NEW.id OR "tenantId" = NEW.id; RETURN NULL; END';
      CREATE TRIGGER end_link AFTER UPDATE ON employees
        FOR EACH ROW WHEN (NEW."archivedAt" IS NOT NULL) EXECUTE FUNCTION end_private_link();
      CREATE TRIGGER end_link AFTER UPDATE ON tenants
        FOR EACH ROW WHEN (NEW."archivedAt" IS NOT NULL) EXECUTE FUNCTION end_private_link()`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP FUNCTION end_private_link CASCADE;
      DROP TABLE private_links, bookings;
      DROP INDEX vehicles_of_employee;
      ALTER TABLE vehicles DROP "requestedFor";
      UPDATE payment_codes SET "takenBy" = (SELECT "createdBy" FROM vehicles WHERE id = "vehicleId") WHERE "takenBy" IS NULL;
      ALTER TABLE payment_codes ALTER "takenBy" SET NOT NULL;
      ALTER TABLE bank_connections DROP "heardPayees";
      ALTER TABLE sites DROP "pickupPoint"`);
  }
}
