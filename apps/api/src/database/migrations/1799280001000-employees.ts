import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Employees implements MigrationInterface {
  name = 'Employees1799280001000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE FUNCTION folded(text) RETURNS text LANGUAGE sql IMMUTABLE
        AS $$ SELECT lower(regexp_replace(normalize($1, NFKD), '[\\u0300-\\u036f''’.-]', '', 'g')) $$;

      CREATE TABLE employees (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL REFERENCES organisations,
        "employeeCode" text NOT NULL,
        name text NOT NULL,
        company text NOT NULL,
        "qrPayload" text NOT NULL,
        verified boolean NOT NULL,
        "archivedAt" timestamptz,
        "searchText" text COLLATE "C" NOT NULL
          GENERATED ALWAYS AS (folded(name || ' ' || "employeeCode" || ' ' || company)) STORED,
        revision bigserial
      );
      CREATE UNIQUE INDEX employees_code ON employees ("orgId", upper("employeeCode")) WHERE "archivedAt" IS NULL;
      CREATE UNIQUE INDEX employees_badge ON employees ("orgId", md5("qrPayload")) WHERE "archivedAt" IS NULL;
      CREATE INDEX employees_by_name ON employees ("orgId", left("searchText", 100), id) WHERE "archivedAt" IS NULL;
      CREATE INDEX employees_revision ON employees ("orgId", revision);

      -- An organisation's employees change one transaction at a time, so revisions commit in order and a
      -- phone that asks for those after its own misses none.
      CREATE FUNCTION lock_employees(uuid) RETURNS void LANGUAGE sql
        AS $$ SELECT pg_advisory_xact_lock(hashtext('employees'), hashtext($1::text)) $$;
      CREATE FUNCTION revise_employee() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          PERFORM lock_employees(NEW."orgId");
          NEW.revision := nextval('employees_revision_seq');
          RETURN NEW;
        END $$;
      CREATE TRIGGER revise BEFORE INSERT OR UPDATE ON employees
        FOR EACH ROW EXECUTE FUNCTION revise_employee();
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE employees; DROP FUNCTION revise_employee, lock_employees, folded');
  }
}
