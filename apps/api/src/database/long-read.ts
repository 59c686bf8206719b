import type { DataSource, EntityManager } from 'typeorm';
import type { WatchedClient } from './watched-client';

/** Queries that see the same moment, keep to one of the database's cores, and stop there when `signal` aborts. */
export const longRead = <Result>(
  db: DataSource,
  signal: AbortSignal,
  read: (manager: EntityManager) => Promise<Result>,
) =>
  db.transaction('REPEATABLE READ', async (manager) => {
    const client: WatchedClient = await manager.queryRunner?.connect();
    signal.throwIfAborted();
    let stopped: Promise<unknown> | undefined;
    const stop = () => (stopped = client.cutOff());
    signal.addEventListener('abort', stop);
    try {
      // Compiling such queries takes longer than running them.
      await manager.query('SET LOCAL jit = off; SET LOCAL max_parallel_workers_per_gather = 0');
      return await read(manager);
    } finally {
      signal.removeEventListener('abort', stop);
      await stopped;
      signal.throwIfAborted();
    }
  });
