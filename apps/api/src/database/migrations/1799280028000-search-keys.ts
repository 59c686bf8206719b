import { asciiDigits } from '@keystand/shared';
import type { MigrationInterface, QueryRunner } from 'typeorm';

const PLATE_KEY = `translate(plain_letters("plateKey"),
  'OОΟIІΙАΑВΒСЕΕНΗЈКΚМΜΝРΡЅТΤХΧУΥΖ', '000111AABBCEEHHJKKMMNPPSTTXXYYZ')`;

const searchIndex = (...plateRuns: string[]) => `
  CREATE OR REPLACE FUNCTION search_fragments(site uuid, methods text[], token text, plate text, name text)
    RETURNS text[] LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
    DECLARE
      at_site text := left(site::text, 8);
    BEGIN
      RETURN ARRAY(
        SELECT at_site || 'm' || unnest(methods)
        UNION ALL
        SELECT at_site || mark || substr(padded, generate_series(1, length(padded) - size + 1), size)
        FROM (VALUES ('t', '  ' || token, 3), ${plateRuns.map((run) => `('p', ${run})`).join()},
          ('n', '  ' || replace(name, ' ', '  '), 3), ('n', name, 6)
        ) field (mark, padded, size));
    END $$;
  CREATE INDEX vehicles_search ON vehicles USING gin (
    (ARRAY[week_of("handedOverAt")]), search_fragments("siteId", "methodKeys", token, "plateKey", "nameKey")
  ) WITH (gin_pending_list_limit = 128) WHERE "handedOverAt" IS NOT NULL`;

const formerKey = (text: string) =>
  asciiDigits(text.normalize('NFKD').toUpperCase())
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '')
    .normalize('NFC');

export class SearchKeys implements MigrationInterface {
  name = 'SearchKeys1799280028000';

  async up(runner: QueryRunner) {
    await runner.query(`
      -- Spells out the letters that have no accent to take off, as searchKey does.
      CREATE FUNCTION plain_letters(text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
        SELECT CASE WHEN octet_length($1) = length($1) THEN $1 ELSE
          replace(replace(replace(replace(replace(replace(replace(replace(
            translate($1, 'ŁłØøĐđÐðĦħŦŧŊŋƏəı', 'LlOoDdDdHhTtNnAai'),
            'Æ', 'AE'), 'æ', 'ae'), 'Œ', 'OE'), 'œ', 'oe'), 'Þ', 'TH'), 'þ', 'th'), 'ẞ', 'SS'), 'ß', 'ss') END $$;

      DROP INDEX vehicles_search;
      UPDATE vehicles SET "plateKey" = ${PLATE_KEY}, "nameKey" = plain_letters("nameKey")
        WHERE "plateKey" <> ${PLATE_KEY} OR "nameKey" <> plain_letters("nameKey");
      ${searchIndex('plate, 3', "' ' || plate, 2")};
      CREATE INDEX vehicles_long_stays ON vehicles ("siteId", "claimedAt", "handedOverAt")
        WHERE "handedOverAt" - "claimedAt" > interval '24 hours';
      ANALYZE vehicles;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP INDEX vehicles_search, vehicles_long_stays; DROP FUNCTION plain_letters');
    const stays: { id: string; plate: string; name: string }[] = await runner.query(`
      SELECT id, plate, name FROM vehicles, coalesce("visitorName", "employeeName", '') name
      WHERE plate ~ '[OI]' OR plate || name ~ '[^ -~]'`);
    await runner.query(
      `UPDATE vehicles SET "plateKey" = former.plate, "nameKey" = former.name
       FROM unnest($1::uuid[], $2::text[], $3::text[]) former (id, plate, name) WHERE former.id = vehicles.id`,
      [
        stays.map(({ id }) => id),
        stays.map(({ plate }) => formerKey(plate)),
        stays.map(({ name }) => `${formerKey(name)} ${formerKey(name.replace(/.* /, ''))}`),
      ],
    );
    await runner.query(searchIndex("'  ' || plate, 3"));
  }
}
