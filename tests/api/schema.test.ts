import { DataSource } from 'typeorm';
import { migrations } from '../../apps/api/src/database/migrations';
import { createThrowAwayDatabase } from '../../dev/databases';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();

const storedColumns = () =>
  server.db.query(
    `SELECT relname || '.' || attname AS name, format_type(atttypid, NULL) AS type, NOT attnotnull AS nullable,
       attnotnull AND NOT atthasdef AS needed
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE relname = ANY($1) AND attnum > 0 AND NOT attisdropped ORDER BY name`,
    [server.db.entityMetadatas.map(({ tableName }) => tableName)],
  );

test('each entity’s columns are as the migrations make them, and it lacks none that an insert needs', async () => {
  const declared = new Map(
    server.db.entityMetadatas.flatMap(({ tableName, columns }) =>
      columns.map((column) => [
        `${tableName}.${column.databaseName}`,
        {
          type: server.db.driver.normalizeType(column) + (column.isArray ? '[]' : ''),
          nullable: column.isNullable,
        },
      ]),
    ),
  );
  const stored = (await storedColumns())
    .filter(({ name, needed }) => needed || declared.has(name))
    .map(({ name, type, nullable }) => [name, { type, nullable }]);
  expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(stored));
});

/** Every key, check and index of the entities' tables, as PostgreSQL words it. */
async function definitionsIn(db) {
  const rows = await db.query(
    `SELECT conname AS name, pg_get_constraintdef(oid) AS definition FROM pg_constraint
     WHERE conrelid = ANY($1::text[]::regclass[]) AND contype IN ('c', 'f')
     UNION ALL
     SELECT indexname, indexdef FROM pg_indexes WHERE tablename = ANY($1) AND indexname !~ '_pkey$|^PK_'`,
    [db.entityMetadatas.map(({ tableName }) => tableName)],
  );
  return Object.fromEntries(rows.map(({ name, definition }) => [name, definition]));
}

test('the entities declare the very relations, indexes and checks that the migrations make', async () => {
  const scratch = await createThrowAwayDatabase();
  const fromEntities = new DataSource({ ...server.db.options, url: scratch.url, synchronize: true });
  try {
    await fromEntities.initialize();
    const onlyNamed = fromEntities.entityMetadatas
      .flatMap(({ indices }) => indices.filter(({ synchronize }) => !synchronize))
      .map(({ givenName }) => [givenName, expect.stringMatching(/INCLUDE|gin|->>|\w"?\(|revision/)]);
    expect(await definitionsIn(server.db)).toEqual({
      ...(await definitionsIn(fromEntities)),
      ...Object.fromEntries(onlyNamed),
    });
  } finally {
    await fromEntities.destroy();
    await scratch.drop();
  }
});

test('a site and a stay stored under the first five migrations are found after the rest', async () => {
  const stand = await createStand(server);
  server.clock.stopAt('2027-07-01T22:30:00Z');
  await stand.vehicleIn('handed_over', { token: 'A1', visitorName: 'Wei Li' });
  for (let left = migrations.length; left > 5; left--) await server.db.undoLastMigration();
  await server.db.query(`UPDATE sites SET timezone = 'CET'`);
  await server.db.runMigrations();
  const filter = { siteId: stand.site.id, from: '2027-07-02', name: 'li' };
  expect((await stand.supervisor.get('/vehicles/history', filter)).body.data.items).toMatchObject([
    { token: 'A1' },
  ]);
});

test('every migration can be undone and applied again', async () => {
  const before = await storedColumns();
  for (let left = migrations.length; left > 0; left--) await server.db.undoLastMigration();
  expect(await storedColumns()).toEqual([]);
  await server.db.runMigrations();
  expect(await storedColumns()).toEqual(before);
});
