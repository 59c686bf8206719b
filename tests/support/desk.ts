/** The controls of Home, Vehicle detail and their sheets, found as a user finds them. */

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const sheetOf = (page, title) => page.getByRole('dialog', { name: title });

/** A stage tab; with a count, only while it shows that count. */
export const stageTab = (page, stage, count = '\\d+') =>
  page.getByRole('tab', { name: new RegExp(`^${stage}, ${count}\\b`) });

/** The card of one token, or every card. */
export const cardOf = (scope, token = '\\w+') =>
  scope.getByRole('button', { name: new RegExp(`^Token ${token},`) });

export const jobOf = (page, token) => page.getByRole('group', { name: `Token ${token}`, exact: true });

export const summaryOf = (page, token) => page.getByRole('region', { name: `Token ${token}`, exact: true });

export const timelineOf = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

/** Picks one of Vehicle detail's rare actions from their sheet. */
export async function moreAction(page, name) {
  await button(page, 'More actions').click();
  await button(sheetOf(page, 'More actions'), name).click();
}

/** Fills in the open Park sheet and saves it. */
export async function saveBay(page, zone, bay) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: zone, exact: true }).click();
  await sheet.getByRole('textbox', { name: 'Bay' }).fill(bay);
  await button(sheet, 'Save bay').click();
}
