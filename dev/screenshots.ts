// Takes the README's pictures from the production build, running on the demo data.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { readSettings } from '../apps/api/src/config/settings';
import { closeContext, openContext } from '../apps/api/src/shared/context';
import { createLog } from '../apps/api/src/shared/log';
import { launchOptions, phoneViewport, pickSite, signIn } from './browser';
import { demoLogins } from './demo/organisation';
import { platePicture } from './demo/plate-pictures';
import { seedDemo } from './demo/seed';
import { createInstallation } from './installation';

async function shoot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(2500);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(`docs/screenshots/${name}.webp`);
}

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function main() {
  const installation = await createInstallation('screenshots');
  const browser = await chromium.launch(launchOptions);
  try {
    const context = await openContext(readSettings(installation.environment), createLog('warn'));
    await seedDemo(context);
    await closeContext(context);
    const { url } = await installation.startProcess();
    const homeOf = async (email: string, colorScheme: 'light' | 'dark', viewport = phoneViewport) => {
      const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2, locale: 'en-IN' });
      await signIn(page, { url, mailbox: installation.mailbox }, email);
      await pickSite(page);
      return page;
    };

    const desk = await homeOf(demoLogins.supervisor, 'light');
    await desk.getByRole('tab', { name: /^Parked/ }).click();
    await shoot(desk, 'home');
    await desk.getByRole('tab', { name: /^Release requested/ }).click();
    for (const name of [/^Token/, 'Collect payment', 'Cash']) await tap(desk, name);
    await desk.getByRole('textbox', { name: 'Amount received' }).fill('500');
    await shoot(desk, 'payment');

    const kerb = await homeOf(demoLogins.supervisor, 'dark');
    const [camera] = await Promise.all([kerb.waitForEvent('filechooser'), tap(kerb, 'New claim')]);
    const buffer = await platePicture('KA05MX4217');
    await Promise.all([
      kerb.waitForResponse(/plate-readings/),
      camera.setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer }),
    ]);
    await shoot(kerb, 'claim');

    await shoot(await homeOf(demoLogins.driver, 'dark'), 'driver');

    const office = await homeOf(demoLogins.manager, 'light', { width: 1280, height: 800 });
    await tap(office, 'Reports');
    await shoot(office, 'reports');
  } finally {
    await browser.close();
    await installation.remove();
  }
}

void main();
