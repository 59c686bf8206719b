import type { PoolClient, QueryResultRow } from 'pg';
import type { DataSource } from 'typeorm';

const names = new Map<string, string>();

/**
 * Runs a statement that each connection parses and plans once, for paths where that costs more than running it.
 * Connections keep every text that they are sent, so `text` must be one of a few, and must name its columns.
 */
export async function queryPrepared<Row extends QueryResultRow>(
  db: DataSource,
  text: string,
  values: unknown[],
) {
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  const runner = db.createQueryRunner();
  try {
    const client: PoolClient = await runner.connect();
    return (await client.query<Row>({ name: names.get(text), text, values })).rows;
  } finally {
    await runner.release();
  }
}
