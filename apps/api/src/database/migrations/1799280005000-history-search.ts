import type { MigrationInterface, QueryRunner } from 'typeorm';

export class HistorySearch implements MigrationInterface {
  name = 'HistorySearch1799280005000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE FUNCTION week_of(timestamptz) RETURNS integer LANGUAGE sql IMMUTABLE
        AS $$ SELECT floor(date_part('epoch', $1 AT TIME ZONE 'UTC') / 604800)::integer $$;

      -- A stay's payment method and every run of three characters in its texts, each marked with the site and
      -- the field. Spaces stand before a start. Names have few distinct threes, so they give their sixes too.
      CREATE FUNCTION search_fragments(site uuid, method text, token text, plate text, name text) RETURNS text[]
        LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
        BEGIN
          RETURN (left(site::text, 8) || 'm' || method) || ARRAY(
            SELECT mark || substr(padded, generate_series(1, length(padded) - size + 1), size)
            FROM (VALUES
              (left(site::text, 8) || 't', '  ' || token, 3),
              (left(site::text, 8) || 'p', '  ' || plate, 3),
              (left(site::text, 8) || 'n', '  ' || replace(name, ' ', '  '), 3),
              (left(site::text, 8) || 'n', name, 6)
            ) field (mark, padded, size));
        END $$;

      -- Every search reads through the pending list, so it is kept short.
      CREATE INDEX vehicles_search ON vehicles USING gin (
        (ARRAY[week_of("handedOverAt")]), search_fragments("siteId", settlement, token, "plateKey", "nameKey")
      ) WITH (gin_pending_list_limit = 128) WHERE "handedOverAt" IS NOT NULL;

      DROP INDEX vehicles_history_token, vehicles_history_plate, vehicles_history_name;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      CREATE INDEX vehicles_history_token ON vehicles ("siteId", token) WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_plate ON vehicles USING gin ("plateKey" gin_trgm_ops)
        WHERE "handedOverAt" IS NOT NULL;
      CREATE INDEX vehicles_history_name ON vehicles USING gin ("nameKey" gin_trgm_ops)
        WHERE "handedOverAt" IS NOT NULL;
      DROP INDEX vehicles_search;
      DROP FUNCTION search_fragments, week_of;
    `);
  }
}
