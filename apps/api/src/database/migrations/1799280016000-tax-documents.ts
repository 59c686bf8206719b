import type { MigrationInterface, QueryRunner } from 'typeorm';

const SITE_DETAILS = `
  ALTER TABLE sites ADD country text, ADD "legalName" text, ADD address text, ADD "taxId" text, ADD "serviceCode" text,
    ADD "taxParts" jsonb NOT NULL DEFAULT '[]', ADD "financialYearStart" integer, ADD ordinal integer,
    ADD "hadTaxDetails" boolean NOT NULL DEFAULT false;
  UPDATE sites SET ordinal = placed.ordinal
  FROM (SELECT id, row_number() OVER (PARTITION BY "orgId" ORDER BY name, id) AS ordinal FROM sites) placed
  WHERE sites.id = placed.id;
  ALTER TABLE sites ALTER ordinal SET NOT NULL;
  CREATE UNIQUE INDEX sites_ordinal ON sites ("orgId", ordinal);

  CREATE FUNCTION number_site() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    PERFORM FROM organisations WHERE id = NEW."orgId" FOR NO KEY UPDATE;
    SELECT coalesce(max(ordinal), 0) + 1 INTO NEW.ordinal FROM sites WHERE "orgId" = NEW."orgId";
    RETURN NEW;
  END $$;
  CREATE TRIGGER numbered BEFORE INSERT ON sites FOR EACH ROW EXECUTE FUNCTION number_site()`;

const DOCUMENTS = `
  CREATE TABLE tax_series (
    "siteId" uuid NOT NULL REFERENCES sites,
    series text NOT NULL,
    count integer NOT NULL,
    PRIMARY KEY ("siteId", series)
  );
  CREATE TABLE tax_documents (
    "subjectId" uuid NOT NULL,
    "siteId" uuid NOT NULL REFERENCES sites,
    at timestamptz NOT NULL,
    "issuedAt" timestamptz NOT NULL,
    "refundedMinor" bigint NOT NULL,
    position integer NOT NULL,
    kind text NOT NULL,
    series text,
    number text COLLATE "C" NOT NULL,
    seller jsonb NOT NULL,
    buyer jsonb,
    original jsonb,
    lines jsonb NOT NULL,
    taxes jsonb NOT NULL,
    PRIMARY KEY ("subjectId", position)
  );

  CREATE FUNCTION number_tax_document() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO tax_series AS counter VALUES (NEW."siteId", NEW.series, 1)
    ON CONFLICT ("siteId", series) DO UPDATE SET count = counter.count + 1
    RETURNING series || '/' || to_char(count, 'FM9999900000') INTO NEW.number;
    RETURN NEW;
  END $$;
  CREATE TRIGGER numbered BEFORE INSERT ON tax_documents FOR EACH ROW WHEN (NEW.number IS NULL)
    EXECUTE FUNCTION number_tax_document();

  CREATE FUNCTION refuse_document_edit() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE 'A tax document is never edited: issue a later one'; END $$;
  CREATE TRIGGER append_only BEFORE UPDATE ON tax_documents EXECUTE FUNCTION refuse_document_edit()`;

/** Each finished stay gets the receipt that it has shown so far, under the same number. */
const EARLIER_RECEIPTS = String.raw`
  INSERT INTO tax_documents ("subjectId", "siteId", at, "issuedAt", "refundedMinor", position, kind, number, seller, lines, taxes)
  SELECT stay.id, site.id, "handedOverAt", "handedOverAt", 0, 0, 'receipt',
    regexp_replace(upper(encode(sha256(convert_to(stay.id::text, 'UTF8')), 'hex')), '(....)(....)(....)(....).*', '\1-\2-\3-\4'),
    jsonb_build_object('name', organisation.name, 'siteName', site.name, 'address', NULL, 'taxId', organisation."taxId",
      'serviceCode', NULL, 'country', NULL, 'timezone', site.timezone, 'currency', organisation.currency),
    charge.lines, charge.taxes
  FROM vehicles stay
  JOIN sites site ON site.id = stay."siteId"
  JOIN organisations organisation ON organisation.id = site."orgId",
  LATERAL (
    SELECT
      jsonb_agg(jsonb_build_object('kind', kind, 'feeMinor', line."feeMinor", 'taxMinor', line."taxMinor",
        'ratePct', CASE WHEN kind <> 'rounding' THEN stay.tariff -> 'taxRatePct' END) ORDER BY line."feeMinor" DESC) AS lines,
      jsonb_build_array(jsonb_build_object('ratePct', stay.tariff -> 'taxRatePct', 'parts', '[]'::jsonb,
        'feeMinor', sum(line."feeMinor") FILTER (WHERE kind <> 'rounding'), 'taxMinor', sum(line."taxMinor"))) AS taxes
    FROM bill_lines line WHERE "vehicleId" = stay.id AND payer = 'guest' HAVING count(*) > 0
  ) charge
  WHERE "handedOverAt" IS NOT NULL`;

export class TaxDocuments implements MigrationInterface {
  name = 'TaxDocuments1799280016000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ${SITE_DETAILS};
      ${DOCUMENTS};
      ${EARLIER_RECEIPTS};
      CREATE UNIQUE INDEX tax_documents_number ON tax_documents ("siteId", number);
      CREATE INDEX tax_documents_register ON tax_documents ("siteId", at)`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP TABLE tax_documents, tax_series;
      DROP FUNCTION number_site, number_tax_document, refuse_document_edit CASCADE;
      ALTER TABLE sites DROP country, DROP "legalName", DROP address, DROP "taxId", DROP "serviceCode",
        DROP "taxParts", DROP "financialYearStart", DROP ordinal, DROP "hadTaxDetails"`);
  }
}
