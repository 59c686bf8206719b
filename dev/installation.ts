import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import manifest from '../package.json' with { type: 'json' };
import { createThrowAwayDatabase } from './databases';
import { listen } from './listen';
import { startMailbox } from './mailbox/mailbox';

const [, ...startArguments] = manifest.scripts.start.split(' ');

async function freeAddress() {
  const { url, close } = await listen();
  await close();
  return url;
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
export type ServerProcess = Awaited<ReturnType<Installation['startProcess']>>;

/** All that an operator would provide, made to be thrown away: a database, a mail server and a photo folder. */
export async function createInstallation(purpose = 'test') {
  const database = await createThrowAwayDatabase(purpose);
  const mailbox = await startMailbox();
  const folder = await mkdtemp(join(tmpdir(), `keystand-${purpose}-`));
  const environment = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Keystand <keystand@example.com>',
    PUBLIC_URL: 'http://127.0.0.1',
    PHOTO_DIR: join(folder, 'photos'),
  };
  const stops: (() => Promise<unknown>)[] = [];

  /** Runs a server as a Node process of its own (as `npm start` does, unless told otherwise) until it answers. */
  async function startProcess(args = startArguments, settings: Record<string, string> = {}) {
    const url = await freeAddress();
    const { port } = new URL(url);
    const logPath = join(folder, `${port}.log`);
    const log = await open(logPath, 'w');
    const child = spawn(process.execPath, args, {
      env: { ...process.env, ...environment, PORT: port, PUBLIC_URL: url, ...settings },
      stdio: ['ignore', log.fd, log.fd],
    });
    const exited = once(child, 'exit');
    await log.close();
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    };
    stops.push(() => stop('SIGKILL'));

    const output = () => readFile(logPath, 'utf8');
    while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
      if (child.exitCode !== null || child.signalCode)
        throw new Error(`The server stopped: ${await output()}`);
      await sleep(50);
    }
    return { url, child, output, stop };
  }

  async function remove() {
    await Promise.all(stops.map((stop) => stop()));
    await Promise.all([mailbox.close(), database.drop(), rm(folder, { recursive: true, force: true })]);
  }

  return { environment, mailbox, startProcess, remove };
}
