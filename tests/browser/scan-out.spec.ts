import { ticketUrl } from '@keystand/shared';
import { expect, expectAccessible } from '../support/browser';
import { test } from '../support/camera';
import { dataOf } from '../support/client';
import { button, cardOf, sheetOf, summaryOf } from '../support/desk';
import { tapAll } from '../support/payment-screen';
import { rushCar, tapsFor } from '../support/rush';

test('a ticket takes a walk-up through in four taps, or says why it has no car here', async ({
  stand,
  server,
  phoneOf,
  holdUp,
}) => {
  const car = await rushCar(stand, server, 12);
  const { site, service } = await stand.addSite('Tower B');
  const claim = stand.claimBody({ token: '9', siteId: site.id, serviceId: service.id });
  const elsewhere = await dataOf(stand.manager.post('/vehicles', claim));
  await holdUp(ticketUrl(server.url, car.ticketSecret));
  const desk = await phoneOf(stand.supervisor);

  const walkUp = () => tapAll(desk, 'Scan out', 'Send Dev and collect', 'Exact cash', 'Car is here');
  expect(await tapsFor(desk, walkUp)).toBe(4);
  await expect.poll(() => stand.read(car)).toMatchObject({ paidMinor: 1210, stillToArrive: false });

  for (const [payload, words] of [
    [ticketUrl(server.url, car.ticketSecret), /This stay is over.*Token 12 was handed over on/],
    [ticketUrl(server.url, elsewhere.ticketSecret), /This ticket is for Tower B.*Token 9/],
    [ticketUrl(server.url, 'x'.repeat(22)), /No car has this ticket/],
    ['https://example.com/menu', /Employee not found.*not a ticket/],
  ]) {
    await holdUp(payload);
    await button(desk, 'Scan out').click();
    await expect(sheetOf(desk, 'Scan out').getByRole('alert')).toHaveText(words);
    await button(desk, 'Close').click();
  }
});

test('with no signal, a badge finds no car, one or two, and a ticket opens Payment', async ({
  stand,
  server,
  phoneOf,
  holdUp,
}) => {
  const owners = { 'Ines Roy': [], 'Omar Reed': [1], 'Mei Chen': [2, 3] };
  for (const [name, tokens] of Object.entries(owners)) {
    const person = { name, employeeCode: name.slice(0, 3), company: 'Acme', qrPayload: `badge ${name}` };
    const employeeId = (await dataOf(stand.manager.post('/employees', person))).id;
    for (const token of tokens) await rushCar(stand, server, token, { customerType: 'employee', employeeId });
  }
  const requested = await rushCar(stand, server, 4, { waited: 1 });
  await holdUp('badge Ines Roy');
  const desk = await phoneOf(stand.supervisor);
  const scan = (payload) => holdUp(payload).then(() => button(desk, 'Scan out').click());

  await button(desk, 'Scan out').click();
  await expect(desk.getByRole('alert')).toContainText('Ines Roy has no car here');
  await expectAccessible(desk);
  await button(desk, 'Search instead').click();
  await expect(desk.getByRole('searchbox')).toBeFocused();
  await desk.context().setOffline(true);

  await scan('badge Omar Reed');
  await expect(summaryOf(desk, '1')).toBeVisible();
  await button(desk, 'Back').click();

  await scan('badge Mei Chen');
  await cardOf(sheetOf(desk, 'Mei Chen has 2 cars here'), '3').click();
  await expect(summaryOf(desk, '3')).toBeVisible();
  await button(desk, 'Back').click();

  await scan(ticketUrl(server.url, 'x'.repeat(22)));
  await expect(desk.getByRole('alert')).toContainText('The server is out of reach');
  await button(desk, 'Close').click();

  await scan(ticketUrl(server.url, requested.ticketSecret));
  await expect(button(desk, 'Exact cash')).toBeVisible();
});
