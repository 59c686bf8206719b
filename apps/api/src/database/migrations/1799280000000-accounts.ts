import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts implements MigrationInterface {
  name = 'Accounts1799280000000';

  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE organisations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        currency text NOT NULL,
        "taxId" text,
        language text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );

      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL REFERENCES organisations,
        name text NOT NULL,
        email text NOT NULL,
        phone text,
        role text NOT NULL CHECK (role IN ('supervisor', 'driver', 'manager')),
        "siteIds" uuid[] NOT NULL,
        "managerPinHash" text,
        "onDuty" boolean NOT NULL,
        available boolean NOT NULL,
        "pushToken" text,
        "deletedAt" timestamptz
      );
      CREATE UNIQUE INDEX users_email ON users (email) WHERE "deletedAt" IS NULL;
      CREATE INDEX users_organisation ON users ("orgId");

      CREATE TABLE sign_in_codes (
        "userId" uuid PRIMARY KEY REFERENCES users,
        hash text NOT NULL,
        "triesLeft" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "userId" uuid NOT NULL REFERENCES users,
        generation integer NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX sessions_user ON sessions ("userId");

      -- The columns are those that rate-limiter-flexible expects.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE sites (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL REFERENCES organisations,
        name text NOT NULL,
        zones text[] NOT NULL,
        timezone text NOT NULL,
        active boolean NOT NULL,
        payee jsonb,
        "archivedAt" timestamptz
      );
      CREATE INDEX sites_organisation ON sites ("orgId");

      CREATE TABLE tariffs (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL REFERENCES organisations,
        name text NOT NULL,
        "graceMinutes" integer NOT NULL CHECK ("graceMinutes" >= 0),
        "firstHourMinor" bigint NOT NULL CHECK ("firstHourMinor" >= 0),
        "perHourMinor" bigint NOT NULL CHECK ("perHourMinor" >= 0),
        "dailyCapMinor" bigint NOT NULL CHECK ("dailyCapMinor" >= 0),
        "employeeRateMinor" bigint NOT NULL CHECK ("employeeRateMinor" >= 0),
        "taxRatePct" numeric(5, 3) NOT NULL CHECK ("taxRatePct" BETWEEN 0 AND 30),
        "taxInclusive" boolean NOT NULL,
        "archivedAt" timestamptz
      );
      CREATE INDEX tariffs_organisation ON tariffs ("orgId");

      CREATE TABLE services (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "siteId" uuid NOT NULL REFERENCES sites,
        name text NOT NULL,
        "tariffId" uuid NOT NULL REFERENCES tariffs,
        "customerTypes" text[] NOT NULL,
        "archivedAt" timestamptz
      );
      CREATE INDEX services_site ON services ("siteId");
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      'DROP TABLE services, tariffs, sites, rate_limits, sessions, sign_in_codes, users, organisations',
    );
  }
}
