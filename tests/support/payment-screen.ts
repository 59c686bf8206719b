import { dataOf } from './client';
import { button, cardOf, stageTab } from './desk';

/** A labelled figure, such as the total or the change. */
export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const noticeOf = (page, text) =>
  page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: text });

/** Goes from Home to the Payment screen of a vehicle whose release is requested. */
export async function openPayment(page, { token }) {
  await stageTab(page, 'Release requested').click();
  await cardOf(page, token).click();
  await button(page, 'Collect payment').click();
}

/** The document that the app last handed to the browser's print dialog. */
export const printedPage = (page) => page.frameLocator('iframe').locator('body');

export const qrOn = (page, amount = '') => page.getByRole('img', { name: `Payment QR for ${amount}` });

export const typeIn = (scope, name, text) => scope.getByRole('textbox', { name }).fill(text);

export async function tapAll(page, ...names) {
  for (const name of names) await button(page, name).click();
}

/** Taps a button, and the same spot again as soon as `next` has appeared. */
export async function doubleTap(page, name, next) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  // The second tap is made in the page, so that a busy machine cannot delay it.
  const tapOnceShown = ([label, ...spot]) => {
    const isShown = document.querySelector(`[aria-label="${label}"]`) !== null;
    if (isShown)
      document.elementFromPoint(spot[0], spot[1]).dispatchEvent(new MouseEvent('click', { bubbles: true }));
    return isShown;
  };
  await Promise.all([
    page.waitForFunction(tapOnceShown, [next, x + width / 2, y + height / 2]),
    button(page, name).click(),
  ]);
}

/** Switches on a site's cards, tips or cash rounding. */
export const switchOn = (stand, options) => dataOf(stand.manager.patch(`/sites/${stand.site.id}`, options));
