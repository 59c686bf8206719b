import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

const names = new Map<string, string>();

/**
 * Runs a statement that each connection parses and plans once, for paths where that costs more than running it.
 * Connections keep every text that they are sent, so `text` must be one of a few, and must name its columns.
 * It runs in the manager's transaction, if that has one.
 */
export async function queryPrepared<Row extends QueryResultRow>(
  manager: EntityManager,
  text: string,
  values: unknown[],
) {
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client: PoolClient = await runner.connect();
    return (await client.query<Row>({ name: names.get(text), text, values })).rows;
  } finally {
    if (runner !== manager.queryRunner) await runner.release();
  }
}
