import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { loadEnvironment, readDatabaseUrl } from '../src/config/settings';

/** A site's ordinal names its series of tax documents. The step passes over sites that were added since the backup. */
const START_NEW_SERIES = `
  UPDATE sites SET ordinal = ordinal + (SELECT (max(ordinal) + 5) / 10 * 10 + 10 FROM sites own WHERE own."orgId" = sites."orgId")`;

const environment = loadEnvironment();
const photoDirectory = environment.S3_BUCKET ? undefined : environment.PHOTO_DIR;
const [action = '', folder = '.'] = process.argv.slice(2);
const dump = resolve(folder, 'keystand.dump');
const photos = resolve(folder, 'photos.tar');

/** A failure gives the program's own words, and never its arguments, which hold the database's password. */
async function run(program: string, ...args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(program, args)).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code: string | number; stderr: string };
    // GNU tar's way to say that a photo came or went while it read the folder.
    if (
      program === 'tar' &&
      code === 1 &&
      args.includes('-cf') &&
      (await run('tar', '--version')).includes('GNU')
    )
      return '';
    throw new Error(code === 'ENOENT' ? `${program} is not installed` : stderr.trim(), { cause });
  }
}

const onDatabase = (program: string, ...args: string[]) =>
  run(program, `--dbname=${readDatabaseUrl(environment)}`, ...args);
const query = (sql: string) => onDatabase('psql', '--no-psqlrc', '--tuples-only', `--command=${sql}`);

function requirePhotoStore() {
  if (!photoDirectory && !environment.S3_BUCKET) throw new Error('PHOTO_DIR is missing');
}

/** The database goes first: a photo is stored before the row that names it. A failure leaves the last backup whole. */
async function backUp() {
  requirePhotoStore();
  process.umask(0o077);
  await mkdir(folder, { recursive: true });
  await onDatabase('pg_dump', '--format=custom', '--exclude-schema=pgboss', `--file=${dump}.part`);
  if (photoDirectory) {
    await run('tar', '-C', photoDirectory, '-cf', `${photos}.part`, '.');
    await rename(`${photos}.part`, photos);
  }
  await rename(`${dump}.part`, dump);
  return photoDirectory ? `Wrote ${dump} and ${photos}.` : `Wrote ${dump}. Now copy the bucket.`;
}

/** A dump that cannot be read stops it before any photo is written. */
async function restore() {
  requirePhotoStore();
  await run('pg_restore', '--list', dump);
  if ((await query('SELECT 1 FROM pg_tables WHERE schemaname = current_schema()')).trim())
    throw new Error('DATABASE_URL must name an empty database');
  if (photoDirectory) {
    if (!existsSync(photos)) throw new Error(`${photos} is missing`);
    await mkdir(photoDirectory, { recursive: true });
    await run('tar', '-C', photoDirectory, '-xf', photos);
  }
  await onDatabase('pg_restore', '--no-owner', '--single-transaction', dump);
  return `Restored. ${await afterRestore()}`;
}

/** A sign-in that was ended since the backup must not come back, nor a number that was printed be given again. */
async function afterRestore() {
  await query('TRUNCATE sessions, sign_in_codes');
  // A backup of release 0.1.0 has no series.
  if ((await query("SELECT to_regclass('tax_series')")).trim()) await query(START_NEW_SERIES);
  return 'Everyone must sign in again.';
}

const actions: Record<string, () => Promise<string>> = {
  backup: backUp,
  restore,
  'after-restore': afterRestore,
};

const unknown = () => Promise.reject(new Error(`Name one of: ${Object.keys(actions).join(', ')}`));

(actions[action] ?? unknown)().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
