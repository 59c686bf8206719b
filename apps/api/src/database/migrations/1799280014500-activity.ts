import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Activity implements MigrationInterface {
  name = 'Activity1799280014500';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE flags ADD detail jsonb;

      CREATE TABLE activity (
        id bigserial PRIMARY KEY,
        "orgId" uuid NOT NULL REFERENCES organisations,
        at timestamptz NOT NULL,
        "byUserId" uuid NOT NULL REFERENCES users,
        subject text NOT NULL,
        verb text NOT NULL,
        "recordId" uuid,
        before jsonb,
        after jsonb,
        "partOf" bigint
      );
      CREATE INDEX activity_organisation ON activity ("orgId", id);
      CREATE INDEX activity_record ON activity ("recordId");
      CREATE INDEX activity_parts ON activity ("partOf") WHERE "partOf" IS NOT NULL;

      CREATE TABLE erasures (
        "vehicleId" uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
        "orgId" uuid NOT NULL REFERENCES organisations,
        at timestamptz NOT NULL,
        "photoIds" uuid[] NOT NULL
      );
      CREATE INDEX erasures_since ON erasures ("orgId", at);

      -- The transaction that fills it empties it, so nobody else ever sees a row.
      CREATE UNLOGGED TABLE row_changes (source text NOT NULL, before jsonb, after jsonb);
      CREATE FUNCTION note_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          INSERT INTO row_changes VALUES (TG_TABLE_NAME, to_jsonb(OLD), to_jsonb(NEW));
          RETURN NULL;
        END $$;

      CREATE FUNCTION without_person(jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
        AS $$ SELECT $1 - '{name,email,phone,deviceName,employeeCode,company}'::text[] $$;

      CREATE FUNCTION guard_activity() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          IF TG_OP = 'DELETE' AND OLD.at < nullif(current_setting('keystand.purge_before', true), '')::timestamptz THEN
            RETURN OLD;
          ELSIF TG_OP = 'UPDATE' THEN
            OLD.before := without_person(OLD.before);
            OLD.after := without_person(OLD.after);
            IF NEW IS NOT DISTINCT FROM OLD AND pg_trigger_depth() > 1 THEN RETURN NEW; END IF;
          END IF;
          RAISE 'The activity log cannot be changed';
        END $$;
      CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON activity FOR EACH ROW EXECUTE FUNCTION guard_activity();
      CREATE TRIGGER kept_whole BEFORE TRUNCATE ON activity EXECUTE FUNCTION guard_activity();

      CREATE FUNCTION forget_in_activity() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          UPDATE activity SET before = without_person(before), after = without_person(after) WHERE "recordId" = NEW.id;
          RETURN NULL;
        END $$`);
    // Deferred to the commit, so that it reaches the entry of the deletion itself.
    for (const table of ['users', 'employees']) {
      await runner.query(`
        CREATE CONSTRAINT TRIGGER forget AFTER UPDATE OF name ON ${table} INITIALLY DEFERRED
          FOR EACH ROW WHEN (NEW.name = '') EXECUTE FUNCTION forget_in_activity()`);
    }
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP TABLE activity, erasures, row_changes;
      DROP FUNCTION note_row_change, forget_in_activity, guard_activity, without_person CASCADE;
      ALTER TABLE flags DROP detail`);
  }
}
