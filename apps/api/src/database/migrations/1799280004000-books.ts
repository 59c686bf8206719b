import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Books implements MigrationInterface {
  name = 'Books1799280004000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE cash_ups (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites,
        "userId" uuid NOT NULL REFERENCES users,
        "closedBy" uuid NOT NULL REFERENCES users,
        "previousClosedAt" timestamptz,
        "closedAt" timestamptz NOT NULL,
        "floatMinor" bigint NOT NULL CHECK ("floatMinor" >= 0),
        "countedMinor" bigint NOT NULL CHECK ("countedMinor" >= 0),
        "cashMinor" bigint NOT NULL,
        "cashCount" integer NOT NULL,
        "lateMinor" bigint NOT NULL CHECK ("lateMinor" BETWEEN 0 AND "cashMinor"),
        "lateCount" integer NOT NULL,
        "qrMinor" bigint NOT NULL,
        "qrCount" integer NOT NULL,
        "waivedMinor" bigint NOT NULL,
        "skipCount" integer NOT NULL,
        note text
      );
      CREATE INDEX cash_ups_site ON cash_ups ("siteId", "closedAt", id);
      CREATE INDEX cash_ups_drawer ON cash_ups ("siteId", "userId", "closedAt", id);

      -- The payment entity leaves this column out, so nothing but a cash-up can write it.
      ALTER TABLE payments ADD "cashUpId" uuid REFERENCES cash_ups;
      CREATE INDEX payments_uncounted ON payments ("siteId", "takenBy")
        WHERE status = 'paid' AND "cashUpId" IS NULL;
      CREATE INDEX payments_cash_up ON payments ("cashUpId", "paidAt", id) WHERE "cashUpId" IS NOT NULL;
      CREATE INDEX payments_takings ON payments ("siteId", "paidAt") INCLUDE (method, "amountMinor")
        WHERE "paidAt" IS NOT NULL;

      CREATE TABLE flags (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "siteId" uuid NOT NULL REFERENCES sites,
        kind text NOT NULL,
        "vehicleId" uuid REFERENCES vehicles ON DELETE CASCADE,
        "cashUpId" uuid REFERENCES cash_ups,
        "byUserId" uuid REFERENCES users,
        "amountMinor" bigint,
        "expectedMinor" bigint,
        at timestamptz NOT NULL,
        "closedAt" timestamptz,
        "closedBy" uuid REFERENCES users,
        "closingNote" text,
        CONSTRAINT flags_closing CHECK (num_nonnulls("closedAt", "closedBy", "closingNote") IN (0, 3))
      );
      CREATE INDEX flags_vehicle ON flags ("vehicleId");
      CREATE INDEX flags_open ON flags ("siteId", at, id) INCLUDE (kind) WHERE "closedAt" IS NULL;
      CREATE INDEX flags_closed ON flags ("siteId", "closedAt", id) WHERE "closedAt" IS NOT NULL;
      CREATE INDEX flags_skip ON flags ("cashUpId", "siteId") WHERE kind = 'skip';
      CREATE UNIQUE INDEX flags_photo_missing ON flags ("vehicleId") WHERE kind = 'photo_missing';

      CREATE INDEX vehicles_arrivals ON vehicles ("siteId", "claimedAt") WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX state_events_claims ON state_events ("recordedAt") WHERE kind = 'claim';
      CREATE INDEX state_events_assigns ON state_events ("vehicleId", id) INCLUDE ("driverId")
        WHERE kind = 'assign';
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX state_events_assigns, state_events_claims, vehicles_arrivals, payments_takings;
      ALTER TABLE payments DROP "cashUpId";
      DROP TABLE flags, cash_ups;
    `);
  }
}
