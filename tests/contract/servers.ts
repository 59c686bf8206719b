import bcrypt from 'bcryptjs';
import express from 'express';
import { createApp } from '../../apps/api/src/app';
import { webApp } from '../../apps/api/src/shared/http/web-app';
import { createLog } from '../../apps/api/src/shared/log';
import { smtpMailer } from '../../apps/api/src/shared/ports/mailer';
import { DEMO_PIN } from '../../dev/demo/organisation';
import { createFaultSwitch } from '../../dev/faults/switch';
import { listen } from '../../dev/listen';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { createMemoryApp } from '../../dev/memory-server/app';
import { demoWorld } from '../../dev/memory-server/demo-world';
import { dataOf } from '../support/client';
import { startServer } from '../support/server';
import { createStand } from '../support/stand';

async function behindSwitch(app, { mailbox, users, stop }) {
  const front = await listen(express().use(createFaultSwitch().router, app));
  return { url: front.url, mailbox, users, stop: () => front.close().then(stop) };
}

/** Both servers, set up alike: one site on the standard tariff with a payee, a user of each role and an employee. */
export const servers = {
  async real() {
    const server = await startServer();
    const { manager, supervisor, driver, site } = await createStand(server);
    const { sites, employees } = demoWorld();
    await dataOf(manager.put('/users/me/pin', { pin: DEMO_PIN }));
    await dataOf(manager.put(`/sites/${site.id}/payee`, sites[0].payee));
    await dataOf(manager.post('/employees', employees[0]));
    return behindSwitch(createApp(server.context), { ...server, users: [manager, supervisor, driver] });
  },

  async memory(world = demoWorld(), webDirectory = undefined) {
    const mailbox = await startMailbox();
    const mailer = smtpMailer(mailbox.smtpUrl, 'keystand@example.com', createLog('silent'));
    const app = createMemoryApp(world, { mailer, publicUrl: 'https://valet.example.com' });
    const pages = webDirectory ? [express.Router().use('/app', webApp(webDirectory))] : [];
    return behindSwitch([...pages, app], { mailbox, users: world.users, stop: mailbox.close });
  },
};

/** What the real server has been set up with, ids and all. */
export async function worldOf({ users }) {
  const [manager] = users;
  const profiles = await Promise.all(users.map((user) => dataOf(user.get('/users/me'))));
  const pinHash = await bcrypt.hash(DEMO_PIN, 4);
  return {
    organisation: profiles[0].organisation,
    sites: await dataOf(manager.get('/sites')),
    users: profiles.map(({ user }) => (user.hasPin ? { ...user, pinHash } : user)),
    employees: [await dataOf(manager.get('/employees/by-qr', { payload: 'E1001' }))],
  };
}
