import { expect } from '@playwright/test';
import { signIn } from './browser';
import { fieldOf } from './claim';
import { button } from './desk';

/** A tile, a list's row or a picker, by the words that it starts with. */
export const entry = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });

/** Signs a manager in on a new phone and opens Admin, or one of its sections. */
export async function openAdmin({ newPhone, server }, manager, section = undefined) {
  const page = await newPhone();
  await signIn(page, server, manager.email);
  await button(page, 'Admin').click();
  if (section) await entry(page, section).click();
  return page;
}

export async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields)) await fieldOf(page, name).fill(text);
}

/** Opens a picker, searches it and takes the first match. */
export async function pickBySearch(page, label, search) {
  await entry(page, `${label}:`).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('searchbox').fill(search);
  await sheet.getByRole('radio').first().click();
  await expect(sheet).toBeHidden();
}

export async function chooseFile(page, opener, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Answers a roster that has no company column. */
export async function sayWhose(page, name = 'Several companies, or none') {
  await entry(page, 'Whose employees').click();
  await page.getByRole('radio', { name }).click();
}

/** The standard tariff, as a manager would type it. */
export const typedTariff = {
  'Tariff name': 'Day rate',
  'First hour': '5',
  'Each later hour': '3,00',
  'Daily cap': '30.00',
  'Employee rate': '٢',
  'Grace period': '10',
  'Tax rate': '10 %',
};
