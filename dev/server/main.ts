import { parseArgs } from 'node:util';
import express from 'express';
import { listen as listenOnNetwork } from '../../apps/api/src/shared/http/listener';
import { demoLinks } from '../demo/guests';
import { DEMO_PIN, demoLogins } from '../demo/organisation';
import { createFaultSwitch } from '../faults/switch';
import { listen } from '../listen';
import { startMailbox } from '../mailbox/mailbox';
import { mailboxPage } from '../mailbox/page';
import { memoryApi, realApi } from './apis';
import { startBundler } from './bundler';

async function main() {
  const { values } = parseArgs({ options: { memory: { type: 'boolean' } } });
  const apiPort = Number(process.env.PORT || 4000);
  const appPort = Number(process.env.APP_PORT || 8081);
  const localUrl = `http://localhost:${apiPort}`;

  const mailbox = await startMailbox();
  const addresses = {
    smtpUrl: mailbox.smtpUrl,
    localUrl,
    appUrl: `http://localhost:${appPort}`,
    publicUrl: process.env.PUBLIC_URL || localUrl,
  };
  const { api, bank } = values.memory ? memoryApi(addresses) : await realApi(addresses);

  // Phones on the network reach the API. The codes and the bank are for this machine alone.
  await listenOnNetwork(express().use(createFaultSwitch().router, api), apiPort);
  const pages = express().get('/', mailboxPage(mailbox));
  if (bank) pages.use('/bank', bank);
  const tools = await listen(pages, apiPort + 1);
  await startBundler(appPort, apiPort);

  console.log(`
Keystand is running.

  App            ${addresses.appUrl}
  Sign in as     ${demoLogins.supervisor}
                 ${demoLogins.driver}
                 ${demoLogins.manager} (PIN ${DEMO_PIN})
  Read the code  ${tools.url}

  API            ${localUrl}${values.memory ? ' (in memory: only claims, moves, payments, History and Drivers)' : ''}
  Fault switch   ${localUrl}/dev/faults
  ${bank ? `Test bank      ${tools.url}/bank\n  Lobby screen   ${localUrl}/lobby/${demoLinks.lobby}\n  An employee    ${localUrl}/e/${demoLinks.employee}\n` : ''}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}. Free that port, or set PORT.` : error.message,
  );
  process.exit(1);
});
