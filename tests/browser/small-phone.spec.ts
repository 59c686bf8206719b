import { expect, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { gstDetails } from '../support/tax';
import { addTenant, receptionPath, validate } from '../support/tenants';

/** The least room that the app is made for, and its longest words. */
const smallPhone = {
  viewport: { width: 320, height: 568 },
  preferences: { language: 'es', textSize: 'largest' },
};

/** How many lines these words take, inside the element that holds them. */
const linesOf = (scope, words) =>
  scope.getByText(words).evaluate(async (element, words) => {
    await document.fonts.ready;
    const text = [...element.childNodes].find(({ textContent }) => textContent.includes(words));
    const range = document.createRange();
    range.setStart(text, text.textContent.indexOf(words));
    range.setEnd(text, text.textContent.indexOf(words) + words.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  }, words);

test('a driver sees the job’s button without scrolling, and still has the switches', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('in_route', { token: '1', keyHook: 'H1' });
  await stand.vehicleIn('claimed', { token: '2' });
  const page = await phoneOf(stand.driver, smallPhone);

  await expect(button(page, 'Tomar siguiente')).toBeVisible();
  await expect(button(page, 'Marcar estacionado')).toBeInViewport({ ratio: 1 });
  await page.getByRole('switch', { name: 'Disponible' }).click();
  await expect(page.getByRole('switch', { name: 'Disponible' })).not.toBeChecked();
});

test('the desk sees all four stages, and a receipt has its tax id and its buttons on one line each', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, gstDetails));
  await stand.vehicleIn('release_requested', { token: '1' });
  const { id } = await stand.vehicleIn('handed_over', { token: '2', minutesAgo: 130 });
  const page = await phoneOf(stand.supervisor, smallPhone);

  await expect(page.getByRole('tab')).toHaveCount(4);
  for (const tab of await page.getByRole('tab').all()) await expect(tab).toBeInViewport({ ratio: 1 });

  await page.goto(`/app/vehicle/${id}/receipt`);
  expect(await linesOf(page, `GSTIN ${gstDetails.taxId}`)).toBe(1);
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('Compartir')) - (await topOf('Imprimir'))).toBe(0);
});

test('a manager’s hints take the whole row, and a filter’s buttons share one', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.manager, smallPhone);

  await page.goto(`/app/admin/payment-options/${stand.site.id}`);
  const tips = page.getByRole('switch', { name: 'Propinas' });
  const hint = await tips.getByText('El mostrador puede').boundingBox();
  expect(hint.width).toBeCloseTo((await tips.boundingBox()).width, 0);

  await page.goto('/app/admin/activity');
  await button(page, 'Filtros').click();
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('Ver resultados')) - (await topOf('Borrar'))).toBe(0);
});

test('a reception reads a long surname whole', async ({ stand, newPhone }) => {
  const tenant = await addTenant(stand);
  const visitorName = 'Shresthi Chattopadhyay';
  const car = await stand.vehicleIn('parked', { visitorName, minutesAgo: 3 * 24 * 60 });
  await dataOf(validate(stand.supervisor, car, tenant));
  const page = await newPhone({ viewport: smallPhone.viewport, locale: 'es-MX' });

  await page.goto(await receptionPath(stand, tenant));
  expect(await linesOf(page, 'Chattopadhyay')).toBe(1);
});
