import { configuredDatabaseUrl, createDatabaseIfMissing, withClient } from '../databases';
import { DEMO_ORGANISATION_ID } from '../demo/organisation';

// Migrations and the job scheduler leave rows of their own in a database that is otherwise empty.
const DATA_TABLES = `
  SELECT relid::regclass::text AS name FROM pg_stat_user_tables
  WHERE schemaname <> 'pgboss' AND relname <> 'migrations'`;

const holdsOtherData = (url: string) =>
  withClient(url, async (client) => {
    const hasRows = async (source: string) =>
      (await client.query(`SELECT FROM ${source} LIMIT 1`)).rows.length > 0;
    const filled = [];
    for (const { name } of (await client.query<{ name: string }>(DATA_TABLES)).rows) {
      if (await hasRows(name)) filled.push(name);
    }
    const isDemo =
      filled.includes('organisations') &&
      (await hasRows(`organisations WHERE id::text = '${DEMO_ORGANISATION_ID}'`));
    return filled.length > 0 && !isDemo;
  });

/** Creates the dev database if need be. Test logins must never land in a database that holds anything else. */
export async function prepareDevDatabase(url = configuredDatabaseUrl()) {
  await createDatabaseIfMissing(url);
  if (await holdsOtherData(url)) {
    throw new Error(
      `The database "${new URL(url).pathname.slice(1)}" holds data that is not the demo's. Set DATABASE_URL to a new or empty one.`,
    );
  }
  return url;
}
