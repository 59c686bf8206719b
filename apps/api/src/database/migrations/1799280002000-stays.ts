import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Stays implements MigrationInterface {
  name = 'Stays1799280002000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;

      CREATE TABLE vehicles (
        id uuid PRIMARY KEY,
        "siteId" uuid NOT NULL REFERENCES sites,
        "serviceId" uuid NOT NULL REFERENCES services,
        version integer NOT NULL,
        token text COLLATE "C" NOT NULL,
        plate text NOT NULL,
        make text NOT NULL,
        colour text NOT NULL,
        "keyHook" text,
        "conditionNote" text,
        "customerType" text NOT NULL,
        "visitorName" text,
        "visitorPhone" text,
        "employeeId" uuid REFERENCES employees,
        "employeeCode" text,
        "employeeName" text,
        "employeeCompany" text,
        "photoUrls" jsonb NOT NULL,
        "ticketSecret" text COLLATE "C" NOT NULL UNIQUE,
        state text NOT NULL
          CHECK (state IN ('claimed', 'in_route', 'parked', 'release_requested', 'handed_over')),
        "driverId" uuid REFERENCES users,
        location text,
        bay text,
        "fetchStatus" text,
        "requestedByGuest" boolean NOT NULL,
        "claimedAt" timestamptz NOT NULL,
        "parkedAt" timestamptz,
        "releaseRequestedAt" timestamptz,
        "releaseCancelledAt" timestamptz,
        "atDeskAt" timestamptz,
        "handedOverAt" timestamptz,
        "lastEventAt" timestamptz NOT NULL,
        "tariffId" uuid NOT NULL REFERENCES tariffs,
        tariff jsonb NOT NULL,
        "billedMinutes" integer,
        "feeMinor" bigint,
        "taxMinor" bigint,
        "totalMinor" bigint,
        "paidMinor" bigint NOT NULL,
        settlement text,
        "paymentId" uuid,
        skip jsonb,
        "createdBy" uuid NOT NULL REFERENCES users,
        "plateKey" text NOT NULL,
        "nameKey" text NOT NULL,
        CONSTRAINT vehicles_amounts
          CHECK (least("feeMinor", "taxMinor", "paidMinor") >= 0 AND "feeMinor" + "taxMinor" = "totalMinor"),
        CONSTRAINT vehicles_handover
          CHECK (num_nonnulls("handedOverAt", "totalMinor") = CASE state WHEN 'handed_over' THEN 2 ELSE 0 END)
      );
      CREATE UNIQUE INDEX vehicles_open_token ON vehicles ("siteId", token) WHERE state <> 'handed_over';
      CREATE INDEX vehicles_board ON vehicles ("siteId", "claimedAt")
        WHERE "handedOverAt" IS NULL OR ("driverId" IS NOT NULL AND "atDeskAt" IS NULL);

      -- History's indexes hold finished stays alone, so claims and moves do not pay for them.
      CREATE INDEX vehicles_history ON vehicles ("siteId", "handedOverAt", id) WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_method ON vehicles ("siteId", settlement, "handedOverAt", id)
        WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_token ON vehicles ("siteId", token) WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_plate ON vehicles USING gin ("plateKey" gin_trgm_ops)
        WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_name ON vehicles USING gin ("nameKey" gin_trgm_ops)
        WHERE "handedOverAt" IS NOT NULL;

      CREATE TABLE state_events (
        id bigserial PRIMARY KEY,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        kind text NOT NULL,
        "from" text,
        "to" text NOT NULL,
        "byUserId" uuid REFERENCES users,
        "driverId" uuid REFERENCES users,
        at timestamptz NOT NULL,
        "recordedAt" timestamptz NOT NULL,
        detail jsonb NOT NULL
      );
      CREATE INDEX state_events_vehicle ON state_events ("vehicleId");

      CREATE TABLE commands (
        "authorId" uuid NOT NULL,
        key text COLLATE "C" NOT NULL,
        target text NOT NULL,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        result json NOT NULL,
        PRIMARY KEY ("authorId", key)
      );
      CREATE INDEX commands_vehicle ON commands ("vehicleId");

      CREATE TABLE photos (
        id uuid PRIMARY KEY,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        "fileId" uuid NOT NULL,
        stage text NOT NULL,
        "takenBy" uuid NOT NULL REFERENCES users,
        "takenAt" timestamptz NOT NULL
      );
      CREATE INDEX photos_vehicle ON photos ("vehicleId");
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE photos, commands, state_events, vehicles');
  }
}
