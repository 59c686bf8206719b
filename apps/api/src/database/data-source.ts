import pg from 'pg';
import { DataSource } from 'typeorm';
import { entities } from './entities';
import { migrations } from './migrations';
import { watchTables } from './row-changes';
import { watchedPool } from './watched-client';

const MIGRATION_LOCK = 5_397_826;

// Raw rows come out as the shared records have them: amounts as numbers, moments as ISO 8601, days as text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (moment) => new Date(moment).toISOString());

/** Servers that start together take turns, so each migration runs once. */
export const whileMigrationLocked = (db: DataSource, migrate: () => Promise<unknown>) =>
  db.transaction(async (lockHolder) => {
    await lockHolder.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await migrate();
  });

/** Connects, and applies pending migrations. */
export async function openDatabase(url: string) {
  const db = await new DataSource({
    type: 'postgres',
    driver: pg,
    url,
    applicationName: 'keystand',
    poolSize: 14,
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    extra: { types, ...watchedPool },
    entities,
    migrations,
  }).initialize();
  await whileMigrationLocked(db, async () => {
    await db.runMigrations();
    await watchTables(db);
  });
  return db;
}
