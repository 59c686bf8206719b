import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** `DATABASE_URL`, or a local server that knows you by your login name. */
export const configuredDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/keystand_dev`;

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const sibling = (url: string, name: string) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function withClient<T>(url: string, work: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(url).host} (${cause}). Start it, or set DATABASE_URL.`,
    );
  });
  return work(client).finally(() => client.end());
}

export const createDatabaseIfMissing = (url: string) =>
  withClient(sibling(url, 'postgres'), async (server) => {
    const { rowCount } = await server.query('SELECT FROM pg_database WHERE datname = $1', [nameOf(url)]);
    if (!rowCount) await server.query(`CREATE DATABASE ${pg.escapeIdentifier(nameOf(url))}`);
  });

/** An empty database beside the configured one, for a test or the benchmark. */
export async function createThrowAwayDatabase(purpose = 'test') {
  const name = `keystand_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = sibling(configuredDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const drop = () =>
    withClient(sibling(url, 'postgres'), (server) => server.query(`DROP DATABASE ${name} WITH (FORCE)`));
  return { url, drop };
}
