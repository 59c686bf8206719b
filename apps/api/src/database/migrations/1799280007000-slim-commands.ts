import type { MigrationInterface, QueryRunner } from 'typeorm';

const KEYS = `
  ADD PRIMARY KEY ("authorId", key), ADD FOREIGN KEY ("vehicleId") REFERENCES vehicles ON DELETE CASCADE,
  ALTER target SET NOT NULL, ALTER "vehicleId" SET NOT NULL`;

/** A new table, unlike an UPDATE, leaves none of the old rows on disk. */
const rebuildAs = (select: string) => `
  CREATE TABLE rebuilt AS ${select};
  DROP TABLE commands;
  ALTER TABLE rebuilt RENAME TO commands;
  ALTER TABLE commands ${KEYS};
  CREATE INDEX commands_vehicle ON commands ("vehicleId")`;

/** A command kept its whole answer, the customer's details included. It now keeps only the stay's progress. */
export class SlimCommands implements MigrationInterface {
  name = 'SlimCommands1799280007000';

  async up(runner: QueryRunner) {
    await runner.query(
      rebuildAs(`
      SELECT "authorId", key, replace(target, "vehicleId"::text, ':id') AS target, "vehicleId",
        (result #>> '{payment,id}')::uuid AS "madePaymentId", progress.*
      FROM commands, json_to_record(result -> 'vehicle') AS progress (
        version integer, state text, "driverId" uuid, location text, bay text, "fetchStatus" text,
        "requestedByGuest" boolean, "parkedAt" timestamptz, "releaseRequestedAt" timestamptz,
        "releaseCancelledAt" timestamptz, "atDeskAt" timestamptz, "handedOverAt" timestamptz, "lastEventAt" timestamptz,
        "billedMinutes" integer, "feeMinor" bigint, "taxMinor" bigint, "totalMinor" bigint, "paidMinor" bigint,
        settlement text, "paymentId" uuid)`),
    );
    await runner.query(`
      ALTER TABLE commands ALTER version SET NOT NULL, ALTER state SET NOT NULL, ALTER "requestedByGuest" SET NOT NULL,
        ALTER "lastEventAt" SET NOT NULL, ALTER "paidMinor" SET NOT NULL`);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      rebuildAs(`
      SELECT "authorId", key, replace(target, ':id', "vehicleId"::text) AS target, "vehicleId", json_build_object(
        'vehicle', (SELECT to_jsonb(vehicles) FROM vehicles WHERE id = commands."vehicleId") || to_jsonb(commands),
        'payment', (SELECT to_jsonb(payments) FROM payments WHERE id = "madePaymentId")) AS result
      FROM commands`),
    );
  }
}
