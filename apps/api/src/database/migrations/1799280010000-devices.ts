import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Devices implements MigrationInterface {
  name = 'Devices1799280010000';

  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE sessions ADD "deviceName" text, ADD "lastSeenAt" timestamptz, ADD "endedAt" timestamptz;
      UPDATE sessions SET "lastSeenAt" = "expiresAt" - interval '2160 hours';
      ALTER TABLE sessions ALTER "lastSeenAt" SET NOT NULL;

      ALTER TABLE sign_in_codes ADD id uuid NOT NULL DEFAULT gen_random_uuid(), ADD subject text,
        ADD "backupHash" text, ADD "issuedAt" timestamptz NOT NULL DEFAULT clock_timestamp();
      UPDATE sign_in_codes SET subject = encode(sha256(convert_to('sign-in ' || email, 'UTF8')), 'hex')
        FROM users WHERE users.id = "userId";
      ALTER TABLE sign_in_codes DROP "userId", ADD PRIMARY KEY (id), ALTER subject SET NOT NULL;
      CREATE INDEX sign_in_codes_subject ON sign_in_codes (subject);

      ALTER TABLE users ADD "invitedAt" timestamptz NOT NULL DEFAULT now(), ADD chosen boolean DEFAULT true,
        ADD "demotedAt" timestamptz, ADD "unprovenPinAt" timestamptz;
      ALTER TABLE users ALTER chosen DROP DEFAULT;
      DROP INDEX users_email;
      CREATE UNIQUE INDEX users_email ON users (email, "orgId") WHERE "deletedAt" IS NULL;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX users_email;
      CREATE UNIQUE INDEX users_email ON users (email) WHERE "deletedAt" IS NULL;
      ALTER TABLE users DROP "invitedAt", DROP chosen, DROP "demotedAt", DROP "unprovenPinAt";

      DELETE FROM sign_in_codes;
      ALTER TABLE sign_in_codes DROP id, DROP subject, DROP "backupHash", DROP "issuedAt",
        ADD "userId" uuid PRIMARY KEY REFERENCES users;

      DELETE FROM sessions WHERE "endedAt" IS NOT NULL;
      ALTER TABLE sessions DROP "deviceName", DROP "lastSeenAt", DROP "endedAt";
    `);
  }
}
