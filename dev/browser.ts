import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Mailbox } from './mailbox/mailbox';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));

/** The machine's own Chromium: `CHROMIUM_PATH`, or the first one on `PATH`. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path)),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const phoneViewport = { width: 390, height: 844 };

/** Signs in through the screen, with the code that the server really sent. It ends on the Site picker. */
export async function signIn(page: Page, server: { url: string; mailbox: Mailbox }, email: string) {
  await page.goto(`${server.url}/app/sign-in`);
  const message = server.mailbox.next(email);
  await page.getByRole('textbox', { name: /e-mail|correo/i }).fill(email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code|código/i }).fill((await message).code ?? '');
  await page.waitForURL('**/app/sites');
}

export async function pickSite(page: Page, name = 'Tower A – Valet') {
  await page.getByRole('button', { name }).click();
  await page.waitForURL(/\/app\/?$/);
}
