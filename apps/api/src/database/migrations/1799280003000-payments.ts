import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Payments implements MigrationInterface {
  name = 'Payments1799280003000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE payments (
        id uuid PRIMARY KEY,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        "siteId" uuid NOT NULL REFERENCES sites,
        method text NOT NULL CHECK (method IN ('cash', 'qr')),
        status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'expired')),
        "amountMinor" bigint NOT NULL CHECK ("amountMinor" >= 0),
        "receivedMinor" bigint CHECK ("receivedMinor" >= "amountMinor"),
        offline boolean NOT NULL,
        "takenBy" uuid NOT NULL REFERENCES users,
        reference text,
        payload text,
        "providerRef" text,
        "reportedRef" text,
        "startedAt" timestamptz NOT NULL,
        "createdAt" timestamptz NOT NULL,
        "expiresAt" timestamptz,
        "paidAt" timestamptz CHECK ((status = 'paid') = ("paidAt" IS NOT NULL)),
        "recordedAt" timestamptz
      );
      CREATE INDEX payments_vehicle ON payments ("vehicleId");
      CREATE UNIQUE INDEX payments_code ON payments (reference) WHERE payload IS NOT NULL;
      CREATE UNIQUE INDEX payments_transfer ON payments (reference, "reportedRef") WHERE "reportedRef" IS NOT NULL;

      CREATE TABLE bank_connections (
        "orgId" uuid PRIMARY KEY REFERENCES organisations,
        secret text NOT NULL,
        "lastNoticeAt" timestamptz
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE bank_connections, payments');
  }
}
