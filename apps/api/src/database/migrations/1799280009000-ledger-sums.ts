import type { MigrationInterface, QueryRunner } from 'typeorm';
import { HistorySearch } from './1799280005000-history-search';

const METHODS = ['cash', 'qr', 'card', 'skipped', 'free'];

/** Gives each vehicle the running sums of its ledger, and has History find it under every method that paid it. */
export class LedgerSums implements MigrationInterface {
  name = 'LedgerSums1799280009000';

  async up(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX vehicles_search, vehicles_history_method;
      ALTER TABLE vehicles ADD "chargedMinor" bigint NOT NULL DEFAULT 0, ADD "paidBy" jsonb NOT NULL DEFAULT '{}',
        ADD "methodKeys" text[] NOT NULL DEFAULT '{}', DROP CONSTRAINT vehicles_amounts,
        ADD CONSTRAINT vehicles_amounts
          CHECK (least("feeMinor", "taxMinor", "chargedMinor") >= 0 AND "feeMinor" + "taxMinor" = "totalMinor");

      UPDATE vehicles SET
        "chargedMinor" = coalesce("totalMinor", 0) - coalesce((skip ->> 'waivedMinor')::bigint, 0),
        ("paidMinor", "paidBy", "methodKeys") = (
          SELECT coalesce(sum(net), 0), coalesce(jsonb_object_agg(method, taken) FILTER (WHERE taken > 0), '{}'),
            CASE WHEN "handedOverAt" IS NULL THEN '{}'
              ELSE array_agg(method) FILTER (WHERE taken > 0 AND method <> settlement) || settlement END
          FROM (
            SELECT method, sum("amountMinor") AS net, sum("amountMinor") FILTER (WHERE kind = 'payment') AS taken
            FROM payments WHERE "vehicleId" = vehicles.id GROUP BY method
          ) sums);

      ALTER TABLE commands ADD "chargedMinor" bigint NOT NULL DEFAULT 0, ADD "paidBy" jsonb NOT NULL DEFAULT '{}';
      UPDATE commands SET "chargedMinor" = vehicles."chargedMinor", "paidBy" = vehicles."paidBy"
        FROM vehicles WHERE vehicles.id = "vehicleId" AND commands.state = 'handed_over';

      CREATE FUNCTION search_fragments(site uuid, methods text[], token text, plate text, name text) RETURNS text[]
        LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
        BEGIN
          RETURN ARRAY(
            SELECT left(site::text, 8) || 'm' || unnest(methods)
            UNION ALL
            SELECT mark || substr(padded, generate_series(1, length(padded) - size + 1), size)
            FROM (VALUES
              (left(site::text, 8) || 't', '  ' || token, 3),
              (left(site::text, 8) || 'p', '  ' || plate, 3),
              (left(site::text, 8) || 'n', '  ' || replace(name, ' ', '  '), 3),
              (left(site::text, 8) || 'n', name, 6)
            ) field (mark, padded, size));
        END $$;
      DROP FUNCTION search_fragments(uuid, text, text, text, text);
      CREATE INDEX vehicles_search ON vehicles USING gin (
        (ARRAY[week_of("handedOverAt")]), search_fragments("siteId", "methodKeys", token, "plateKey", "nameKey")
      ) WITH (gin_pending_list_limit = 128) WHERE "handedOverAt" IS NOT NULL;
    `);
    for (const method of METHODS) {
      await runner.query(`CREATE INDEX vehicles_history_${method} ON vehicles ("siteId", "handedOverAt", id)
        WHERE '${method}' = ANY("methodKeys")`);
    }
    await runner.query('ANALYZE vehicles, payments, payment_codes, bill_lines');
  }

  async down(runner: QueryRunner) {
    const search = new HistorySearch();
    await search.down(runner);
    await runner.query(`
      ALTER TABLE vehicles DROP "chargedMinor", DROP "paidBy", DROP "methodKeys", ADD CONSTRAINT vehicles_amounts
        CHECK (least("feeMinor", "taxMinor", "paidMinor") >= 0 AND "feeMinor" + "taxMinor" = "totalMinor");
      ALTER TABLE commands DROP "chargedMinor", DROP "paidBy";
      CREATE INDEX vehicles_history_method ON vehicles ("siteId", settlement, "handedOverAt", id)
        WHERE "handedOverAt" IS NOT NULL;
    `);
    await search.up(runner);
  }
}
