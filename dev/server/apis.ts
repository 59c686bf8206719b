import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createApp } from '../../apps/api/src/app';
import { readSettings } from '../../apps/api/src/config/settings';
import { startJobs } from '../../apps/api/src/jobs';
import { openContext } from '../../apps/api/src/shared/context';
import { createLog } from '../../apps/api/src/shared/log';
import { smtpMailer } from '../../apps/api/src/shared/ports/mailer';
import { testBank } from '../bank/test-bank';
import { seedDemo } from '../demo/seed';
import { createMemoryApp } from '../memory-server/app';
import { demoWorld } from '../memory-server/demo-world';
import { prepareDevDatabase } from './dev-database';

const DATA = '.data/dev';
const MAIL_FROM = 'Keystand <desk@keystand.test>';

interface Addresses {
  smtpUrl: string;
  localUrl: string;
  appUrl: string;
  publicUrl: string;
}

/** Made once for this checkout, so that a restart signs nobody out. */
async function checkoutSecret() {
  const path = `${DATA}/jwt-secret`;
  await mkdir(DATA, { recursive: true });
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(path, 'utf8');
}

/** The real API on the seeded dev database, with the test bank that pays into it. */
export async function realApi({ smtpUrl, localUrl, appUrl, publicUrl }: Addresses) {
  const settings = readSettings({
    DATABASE_URL: await prepareDevDatabase(),
    JWT_SECRET: await checkoutSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM,
    PUBLIC_URL: publicUrl,
    CORS_ORIGINS: `${appUrl},${appUrl.replace('localhost', '127.0.0.1')}`,
    PHOTO_DIR: `${DATA}/photos`,
  });
  const context = await openContext(settings, createLog('warn'));
  await seedDemo(context);
  await startJobs(context);
  return { api: createApp(context), bank: testBank(context, localUrl) };
}

export const memoryApi = ({ smtpUrl, publicUrl }: Addresses) => ({
  api: createMemoryApp(demoWorld(), { mailer: smtpMailer(smtpUrl, MAIL_FROM, createLog('warn')), publicUrl }),
  bank: undefined,
});
