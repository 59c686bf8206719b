import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Dumps a running server's database. The function that it gives puts that back, and ends all sign-ins but the observer's. */
export async function backUp({ databaseUrl, db }) {
  const { stdout: rows } = await run('pg_dump', ['--data-only', databaseUrl], { maxBuffer: Infinity });
  return async (observer) => {
    const tables = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    const restoring = run('psql', [
      '--no-psqlrc',
      '--single-transaction',
      '--set=ON_ERROR_STOP=1',
      '--file=-',
      databaseUrl,
    ]);
    restoring.child.stdin.end(`
      SET session_replication_role = replica;
      ${tables.map(({ tablename }) => `DELETE FROM ${tablename};`).join('\n')}
      ${rows}
      DELETE FROM public.sessions WHERE "userId" <> '${observer.id}';`);
    await restoring;
  };
}
