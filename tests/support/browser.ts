import { resolve } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { phoneViewport, pickSite, signIn } from '../../dev/browser';
import { startServer } from './server';
import { createStand } from './stand';

export { expect, pickSite, signIn };

/** Chromium logs every refused or failed request by itself; that is not the app speaking. */
const isBrowserNoise = (text) => text.startsWith('Failed to load resource');

export const test = base.extend({
  readsPlates: [false, { option: true, scope: 'worker' }],

  server: [
    async ({ readsPlates }, use) => {
      const server = await startServer({ webDirectory: resolve('apps/mobile/dist'), readsPlates });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  stand: ({ server }, use) => createStand(server).then(use),

  /** Opens a browser window of its own, as a separate phone. A console error or warning in it fails the test. */
  newPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const problems = [];
    await use(async ({ preferences = undefined, ...options } = {}) => {
      const localStorage = [{ name: 'keystand.preferences', value: JSON.stringify({ state: preferences }) }];
      const context = await browser.newContext({
        storageState: preferences && { cookies: [], origins: [{ origin: server.url, localStorage }] },
        baseURL: server.url,
        viewport: phoneViewport,
        permissions: ['camera'],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => problems.push(String(failure.error())));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !isBrowserNoise(message.text()))
          problems.push(message.text());
      });
      // With a listener, a file chooser stays open until the test answers it.
      return (await context.newPage()).on('filechooser', () => undefined);
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.reset();
    expect(problems).toEqual([]);
  },

  /** A phone on which this person has signed in and picked a site, showing their Home. */
  phoneOf: ({ newPhone, server }, use) =>
    use(async (person, { site = undefined, ...options } = {}) => {
      const page = await newPhone(options);
      await signIn(page, server, person.email);
      await pickSite(page, site);
      return page;
    }),
});

/** Axe finds nothing serious on the screen that is showing, in the light theme and in the dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Polled, since a screen or sheet that is still fading in has too little contrast.
    const findings = async () =>
      (
        await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .setLegacyMode()
          .analyze()
      ).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${colorScheme}: ${id}: ${node.html} ${node.failureSummary}`),
        );
    await expect.poll(findings, { timeout: 30_000 }).toEqual([]);
  }
}
