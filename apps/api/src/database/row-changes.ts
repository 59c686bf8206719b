import type { DataSource, EntityManager, EntityMetadata } from 'typeorm';

// PostgreSQL itself says what an Admin change did, so no service has to remember to.

type Row = Record<string, unknown>;

export interface RowChange {
  entity: EntityMetadata;
  before: Row | null;
  after: Row | null;
}

const SWITCH = 'keystand.noting_changes';
const UNWATCHED = ['activity', 'past_setups', 'sign_in_codes', 'tax_documents', 'tax_series', 'vehicles'];

/** What hangs on a stay is on its timeline, and may name a guest. */
const isWatched = (entity: EntityMetadata) =>
  !UNWATCHED.includes(entity.tableName) && !entity.hasColumnWithPropertyPath('vehicleId');

const LACKING_TRIGGER = `
  SELECT name FROM unnest($1::text[]) name
  WHERE NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid = name::regclass AND tgname = 'note_change')`;

/** Gives each table that is new its trigger, which does nothing outside `withRowChanges`. */
export async function watchTables(db: DataSource) {
  const tables = db.entityMetadatas.filter(isWatched).map(({ tableName }) => tableName);
  for (const { name } of await db.query<{ name: string }[]>(LACKING_TRIGGER, [tables])) {
    await db.query(`
      CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON ${name}
        FOR EACH ROW WHEN (current_setting('${SWITCH}', true) = 'on') EXECUTE FUNCTION note_row_change()`);
  }
}

/** Runs a change in the manager's transaction, and gives each row that it wrote, as it was and as it is. */
export async function withRowChanges<T>(manager: EntityManager, change: () => Promise<T>) {
  await manager.query(`SET LOCAL ${SWITCH} = on`);
  const result = await change();
  const noted = await manager.query<({ source: string } & Omit<RowChange, 'entity'>)[]>(
    'WITH noted AS (DELETE FROM row_changes RETURNING *) SELECT * FROM noted',
  );
  const rows = noted.map(({ source, ...row }) => ({
    ...row,
    entity: manager.dataSource.getMetadata(source),
  }));
  return { result, rows };
}
