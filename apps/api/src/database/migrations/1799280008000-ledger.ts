import { transferKey } from '@keystand/shared';
import type { MigrationInterface, QueryRunner } from 'typeorm';

const NEW_TOTALS = [
  'cashTipMinor',
  'cashRefundMinor',
  'paidOutMinor',
  'earlierCashMinor',
  'cardMinor',
  'expectedCardMinor',
  'tipMinor',
  'refundedMinor',
  'correctedMinor',
];

/** Moves QR codes out of `payments`, and writes the lines and refunds that vehicles and flags stood for. */
export class Ledger implements MigrationInterface {
  name = 'Ledger1799280008000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sites ADD "cardsEnabled" boolean NOT NULL DEFAULT false,
        ADD "tipsEnabled" boolean NOT NULL DEFAULT false, ADD "cashRoundingMinor" bigint NOT NULL DEFAULT 0;

      ALTER TABLE cash_ups DROP CONSTRAINT cash_ups_check, ADD "terminalMinor" bigint,
        ADD "cardCount" integer NOT NULL DEFAULT 0,
        ${NEW_TOTALS.map((name) => `ADD "${name}" bigint NOT NULL DEFAULT 0`).join()};

      CREATE TABLE payment_codes (
        id uuid PRIMARY KEY,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        "siteId" uuid NOT NULL REFERENCES sites,
        status text NOT NULL CHECK (status IN ('pending', 'failed', 'expired')),
        "amountMinor" bigint NOT NULL,
        "tipMinor" bigint NOT NULL,
        "takenBy" uuid NOT NULL REFERENCES users,
        reference text NOT NULL,
        payload text NOT NULL,
        "providerRef" text,
        "startedAt" timestamptz NOT NULL,
        "createdAt" timestamptz NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        CONSTRAINT payment_codes_amounts CHECK ("amountMinor" > 0 AND "tipMinor" >= 0)
      );
      INSERT INTO payment_codes
        SELECT id, "vehicleId", "siteId", CASE status WHEN 'paid' THEN 'expired' ELSE status END, "amountMinor", 0,
          "takenBy", reference, payload, NULL, "startedAt", "createdAt", "expiresAt"
        FROM payments WHERE payload IS NOT NULL;
      CREATE INDEX payment_codes_vehicle ON payment_codes ("vehicleId");
      CREATE UNIQUE INDEX payment_codes_reference ON payment_codes (reference);

      DELETE FROM payments WHERE status <> 'paid';
      DROP INDEX payments_transfer, payments_takings;
      ALTER TABLE payments
        DROP status, DROP payload, DROP "createdAt", DROP "expiresAt",
        DROP CONSTRAINT payments_method_check, DROP CONSTRAINT "payments_amountMinor_check",
        DROP CONSTRAINT payments_check,
        ALTER "vehicleId" DROP NOT NULL, ALTER "takenBy" DROP NOT NULL,
        ALTER "paidAt" SET NOT NULL, ALTER "recordedAt" SET NOT NULL,
        ADD kind text NOT NULL DEFAULT 'payment' CHECK (kind IN ('payment', 'refund', 'payout')),
        ADD "tipMinor" bigint NOT NULL DEFAULT 0,
        ADD "approvedBy" uuid REFERENCES users,
        ADD note text,
        ADD reverses uuid REFERENCES payments,
        ADD replaces uuid REFERENCES payments,
        ADD "transferKey" text,
        ADD CONSTRAINT payments_method_check CHECK (method IN ('cash', 'qr', 'card')),
        ADD CONSTRAINT payments_direction
          CHECK ("amountMinor" = 0 OR ("amountMinor" > 0) = ((kind = 'payment') = (reverses IS NULL))),
        ADD CONSTRAINT payments_received CHECK ("receivedMinor" >= "amountMinor" + "tipMinor"),
        ADD CONSTRAINT payments_stay CHECK (("vehicleId" IS NULL) = (kind = 'payout'));

      -- Closing such a flag meant that the manager had paid the guest. With no taker, it is in no drawer.
      INSERT INTO payments (id, "vehicleId", "siteId", kind, method, "amountMinor", offline, "approvedBy", note,
          "startedAt", "paidAt", "recordedAt")
        SELECT id, "vehicleId", "siteId", 'refund',
          (SELECT method FROM payments WHERE "vehicleId" = flags."vehicleId" AND "amountMinor" > 0
           ORDER BY "paidAt" <= flags.at DESC, "recordedAt" DESC LIMIT 1),
          -"amountMinor", false, "closedBy", "closingNote", "closedAt", "closedAt", "closedAt"
        FROM flags WHERE kind = 'refund_due' AND "closedAt" IS NOT NULL;
      INSERT INTO state_events ("vehicleId", kind, "from", "to", "byUserId", at, "recordedAt", detail)
        SELECT "vehicleId", 'refund', 'handed_over', 'handed_over', "approvedBy", "paidAt", "paidAt",
          jsonb_build_object('method', method, 'amountMinor', -"amountMinor", 'approvedBy', "approvedBy")
        FROM payments WHERE kind = 'refund' ORDER BY "paidAt";

      CREATE TABLE bill_lines (
        id uuid PRIMARY KEY,
        "vehicleId" uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        "siteId" uuid NOT NULL REFERENCES sites,
        "feeMinor" bigint NOT NULL,
        "taxMinor" bigint NOT NULL,
        at timestamptz NOT NULL,
        kind text NOT NULL CHECK (kind IN ('parking', 'waiver', 'rounding', 'undercharge', 'goodwill')),
        payer text NOT NULL CHECK (payer IN ('guest', 'tenant')),
        "enteredBy" uuid REFERENCES users,
        "approvedBy" uuid REFERENCES users,
        reason text,
        "cashUpId" uuid REFERENCES cash_ups
      );
      INSERT INTO bill_lines
        SELECT gen_random_uuid(), vehicles.id, "siteId", "feeMinor", "taxMinor", "handedOverAt", 'parking', 'guest',
          handover."byUserId"
        FROM vehicles LEFT JOIN state_events handover
          ON "vehicleId" = vehicles.id AND "to" = 'handed_over' AND "from" <> "to"
        WHERE "handedOverAt" IS NOT NULL;
      INSERT INTO bill_lines
        SELECT flags.id, vehicles.id, vehicles."siteId", tax - waived, -tax, "handedOverAt", 'waiver', 'guest',
          "byUserId", (skip ->> 'approvedBy')::uuid, skip ->> 'reason', "cashUpId"
        FROM flags JOIN vehicles ON vehicles.id = "vehicleId",
          LATERAL (SELECT (skip ->> 'waivedMinor')::bigint AS waived) whole,
          LATERAL (SELECT coalesce(round("taxMinor"::numeric * waived / nullif("totalMinor", 0)), 0) AS tax) share
        WHERE kind = 'skip';
      CREATE INDEX bill_lines_vehicle ON bill_lines ("vehicleId");
      CREATE INDEX bill_lines_waivers ON bill_lines ("cashUpId", "siteId") WHERE kind = 'waiver';
      CREATE INDEX bill_lines_charges ON bill_lines ("siteId", at) INCLUDE (kind, payer, "feeMinor", "taxMinor");

      DROP INDEX flags_skip;
      ALTER TABLE flags ADD "paymentId" uuid, DROP CONSTRAINT flags_closing,
        ADD CONSTRAINT flags_closing CHECK (num_nonnulls("closedAt", "closingNote") IN (0, 2));
      UPDATE flags SET "paymentId" = (
        SELECT id FROM payments
        WHERE "vehicleId" = flags."vehicleId" AND kind = 'payment' AND method = 'qr' AND "paidAt" <= flags.at
        ORDER BY "paidAt" DESC LIMIT 1)
      WHERE kind = 'manual_qr';
    `);

    await this.fillTransferKeys(runner);

    await runner.query(`
      CREATE INDEX payments_transfer ON payments ("transferKey") WHERE "transferKey" IS NOT NULL;
      CREATE UNIQUE INDEX payments_reversal ON payments (reverses) WHERE reverses IS NOT NULL;
      CREATE UNIQUE INDEX payments_replacement ON payments (replaces) WHERE replaces IS NOT NULL;
      CREATE INDEX payments_uncounted ON payments ("siteId", "takenBy") WHERE "cashUpId" IS NULL;
      CREATE INDEX payments_out ON payments ("siteId", "paidAt") WHERE kind <> 'payment';
      CREATE INDEX payments_takings ON payments ("siteId", "paidAt")
        INCLUDE (kind, method, "amountMinor", "tipMinor", replaces, "approvedBy");

      CREATE FUNCTION refuse_ledger_edit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE 'A ledger row is never edited: reverse it with a later one'; END $$;
      CREATE TRIGGER append_only BEFORE UPDATE OF kind, method, "amountMinor", "tipMinor", "paidAt" ON payments
        EXECUTE FUNCTION refuse_ledger_edit();
      CREATE TRIGGER append_only BEFORE UPDATE OF kind, payer, "feeMinor", "taxMinor", at ON bill_lines
        EXECUTE FUNCTION refuse_ledger_edit();
    `);
  }

  private async fillTransferKeys(runner: QueryRunner) {
    await runner.query(`DECLARE transfers CURSOR FOR
      SELECT id, coalesce("reportedRef", "providerRef") AS reference FROM payments WHERE "providerRef" IS NOT NULL`);
    for (;;) {
      const rows: { id: string; reference: string }[] = await runner.query('FETCH 10000 FROM transfers');
      if (rows.length === 0) break;
      await runner.query(
        `UPDATE payments SET "transferKey" = key FROM unnest($1::uuid[], $2::text[]) keyed (id, key)
         WHERE payments.id = keyed.id`,
        [rows.map(({ id }) => id), rows.map(({ reference }) => transferKey(reference))],
      );
    }
    await runner.query('CLOSE transfers');
  }

  /** The earlier tables have no place for cards, payouts or corrections, so their checks refuse a ledger with any. */
  async down(runner: QueryRunner) {
    await runner.query(`
      DROP FUNCTION refuse_ledger_edit CASCADE;
      DELETE FROM payments WHERE kind = 'refund' AND "takenBy" IS NULL;
      DELETE FROM state_events WHERE kind = 'refund';
      DROP INDEX payments_uncounted;
      ALTER TABLE payments DROP kind, DROP "tipMinor", DROP "approvedBy", DROP note, DROP reverses, DROP replaces,
        DROP "transferKey", DROP CONSTRAINT payments_method_check,
        ALTER "paidAt" DROP NOT NULL, ALTER "recordedAt" DROP NOT NULL,
        ADD status text NOT NULL DEFAULT 'paid', ADD payload text, ADD "createdAt" timestamptz,
        ADD "expiresAt" timestamptz,
        ADD CONSTRAINT payments_method_check CHECK (method IN ('cash', 'qr')), ADD CHECK ("amountMinor" >= 0),
        ADD CHECK ("receivedMinor" >= "amountMinor");
      UPDATE payments SET "createdAt" = "paidAt";
      INSERT INTO payments (id, "vehicleId", "siteId", method, status, "amountMinor", offline, "takenBy", reference,
          payload, "startedAt", "createdAt", "expiresAt")
        SELECT id, "vehicleId", "siteId", 'qr', status, "amountMinor", false, "takenBy", reference,
          payload, "startedAt", "createdAt", "expiresAt"
        FROM payment_codes ON CONFLICT (id) DO UPDATE
        SET payload = excluded.payload, "createdAt" = excluded."createdAt", "expiresAt" = excluded."expiresAt";
      CREATE UNIQUE INDEX payments_code ON payments (reference) WHERE payload IS NOT NULL;
      CREATE UNIQUE INDEX payments_transfer ON payments (reference, "reportedRef") WHERE "reportedRef" IS NOT NULL;
      CREATE INDEX payments_uncounted ON payments ("siteId", "takenBy") WHERE status = 'paid' AND "cashUpId" IS NULL;
      CREATE INDEX payments_takings ON payments ("siteId", "paidAt") INCLUDE (method, "amountMinor");

      UPDATE flags SET "cashUpId" = waiver."cashUpId" FROM bill_lines waiver
        WHERE flags.kind = 'skip' AND waiver.kind = 'waiver' AND waiver."vehicleId" = flags."vehicleId";
      ALTER TABLE flags DROP "paymentId";
      CREATE INDEX flags_skip ON flags ("cashUpId", "siteId") WHERE kind = 'skip';
      DROP TABLE bill_lines, payment_codes;
      ALTER TABLE cash_ups DROP "terminalMinor", DROP "cardCount", ${NEW_TOTALS.map((name) => `DROP "${name}"`).join()},
        ADD CHECK ("lateMinor" BETWEEN 0 AND "cashMinor");
      ALTER TABLE sites DROP "cardsEnabled", DROP "tipsEnabled", DROP "cashRoundingMinor";
    `);
  }
}
