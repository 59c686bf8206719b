import type { Socket } from 'node:net';
import pg from 'pg';

const QUIET_MS = 2000;
/** With the quiet before it, a check ends inside the app's 10 seconds. */
const CHECK_LIMITS = { connectionTimeoutMillis: 4500, query_timeout: 2500 };

/** A process id alone may be another's after a restart or a failover. */
const BACKEND = `pid || ' ' || extract(epoch FROM backend_start)`;

// Should this server vanish in mid-transaction, PostgreSQL frees its locks after a minute.
const INTRODUCE = `
  SELECT ${BACKEND} AS backend, set_config('idle_in_transaction_session_timeout', '1min', false)
  FROM pg_stat_get_activity(pg_backend_pid())`;

// One that has only just finished may have its answer on the way.
const AT_WORK = `
  SELECT ${BACKEND} AS backend FROM pg_stat_activity
  WHERE wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - interval '1 second'`;

const TERMINATE = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE ${BACKEND} = $1`;

async function onNewConnection(connectionString: string | undefined, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString, application_name: 'keystand-check', ...CHECK_LIMITS });
  // The calls below fail with the same error.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return (await client.query<{ backend: string }>(text, values)).rows;
  } finally {
    void client.end();
  }
}

/** Connections that go quiet together share one check. */
const checks = new Map<string | undefined, ReturnType<typeof onNewConnection>>();

function isAtWork(url: string | undefined, backend: string | undefined) {
  const check = checks.get(url) ?? onNewConnection(url, AT_WORK).finally(() => checks.delete(url));
  checks.set(url, check);
  return check.then(
    (working) => working.some((row) => row.backend === backend),
    // A database that refuses, as a full one does, is still there.
    (error) => error instanceof pg.DatabaseError,
  );
}

/**
 * A connection that fails once it has silently died. A deadline could not tell that from a long migration or report,
 * so when a query goes quiet this asks PostgreSQL, over a new connection, whether it is still working on it.
 */
export class WatchedClient extends pg.Client {
  private readonly url?: string;
  private backend?: string;
  private watch?: NodeJS.Timeout;

  constructor(config: pg.ClientConfig = {}) {
    super(config);
    this.url = config.connectionString;
    const stopWatching = () => {
      clearTimeout(this.watch);
      this.watch = undefined;
    };
    this.on('drain', stopWatching).on('end', stopWatching);
  }

  async identify() {
    this.backend = (await (this as pg.Client).query<{ backend: string }>(INTRODUCE)).rows[0]?.backend;
  }

  /** `never` fits each of pg's overloads. */
  override query(...args: unknown[]) {
    if (!this.watch && !this.connection.stream.destroyed) this.watchForQuiet();
    return Reflect.apply(super.query, this, args) as never;
  }

  /** Fails the query under way at once, and has PostgreSQL stop working on it and free its locks. */
  cutOff() {
    this.connection.stream.destroy();
    return onNewConnection(this.url, TERMINATE, [this.backend]).catch(() => undefined);
  }

  private watchForQuiet() {
    const socket = this.connection.stream as Socket;
    const { bytesRead } = socket;
    const watch = setTimeout(async () => {
      const isAlive = (await isAtWork(this.url, this.backend)) || socket.bytesRead > bytesRead;
      if (this.watch !== watch) return;
      if (isAlive) this.watchForQuiet();
      else await this.cutOff();
    }, QUIET_MS);
    this.watch = watch;
  }
}

/** The options that make a pg pool of such connections. */
export const watchedPool = {
  Client: WatchedClient,
  onConnect: (client: WatchedClient) => client.identify(),
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
