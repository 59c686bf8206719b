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
