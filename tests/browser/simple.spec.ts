import { randomUUID } from 'node:crypto';
import { createOrganisation } from '../../apps/api/src/modules/organisations/organisations.service';
import { entry, openAdmin } from '../support/admin';
import { expect, pickSite, signIn, test } from '../support/browser';
import { fieldOf, photograph } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf } from '../support/desk';
import { exportFrom } from '../support/exports';
import { figure, printedPage, qrOn } from '../support/payment-screen';

/** What each flow took in release 0.1.0: taps and typed fields, and the fields that its screens showed. */
const RELEASED = {
  'set-up': { steps: 22, fields: 22 },
  PIN: { steps: 4, fields: 2 },
  payee: { steps: 3, fields: 3 },
  claim: { steps: 6, fields: 10 },
  assign: { steps: 3, fields: 1 },
  park: { steps: 4, fields: 2 },
  release: { steps: 2, fields: 1 },
  fetch: { steps: 2, fields: 0 },
  cash: { steps: 4, fields: 1 },
  QR: { steps: 5, fields: 1 },
  skip: { steps: 4, fields: 3 },
  'History’s filters': { steps: 2, fields: 6 },
  'cash-up': { steps: 7, fields: 3 },
  Review: { steps: 2, fields: 2 },
  Reports: { steps: 2, fields: 1 },
  Help: { steps: 2, fields: 1 },
  Settings: { steps: 1, fields: 4 },
};

const EXTRAS =
  /\b(tenants?|passes|pass(?! the phone)|cards?|tips?|rounding|tax (parts?|register)|(add|put a) company|[CS]GST)\b/i;

/** "Tenant agreement" is one of the four reasons for a skip at every site. */
const expectPlain = (text) => expect(text.replaceAll('Tenant agreement', '')).not.toMatch(EXTRAS);

const radio = (page, name) => page.getByRole('radio', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const fieldsIn = (scope) =>
  scope
    .getByRole('textbox')
    .or(scope.getByRole('switch'))
    .or(scope.getByRole('radiogroup'))
    .or(scope.getByRole('group').filter({ has: scope.page().getByRole('checkbox') }))
    .or(scope.getByRole('button', { name: /^(?!Switch site)[\w ]+: / }));

/** The sheet or screen that holds `sign`, once it is seen to name no extra. */
async function plainScreen(sign) {
  await expect(sign).toBeVisible();
  const sheet = sign.page().getByRole('dialog').filter({ has: sign });
  const scope = (await sheet.count()) > 0 ? sheet : sign.page().getByRole('main');
  expectPlain(await scope.ariaSnapshot());
  return scope;
}

/** Runs a flow, counting its steps and the fields of each screen that it looks at. */
const flow = (name, run) =>
  test.step(name, async () => {
    const counted = { steps: 0, fields: 0 };
    const step = async (action) => {
      counted.steps += 1;
      await action;
    };
    await run({
      step,
      async tap(...controls) {
        for (const control of controls) await step(control.click());
      },
      async type(page, values) {
        for (const [label, text] of Object.entries(values)) await step(fieldOf(page, label).fill(text));
      },
      async look(sign) {
        counted.fields += await fieldsIn(await plainScreen(sign)).count();
      },
    });
    expect(counted.fields).toBe(RELEASED[name].fields);
    expect(counted.steps).toBeLessThanOrEqual(RELEASED[name].steps);
  });

async function setUp(office, { driver, supervisor }) {
  await flow('set-up', async ({ tap, type, look }) => {
    const next = button(office, 'Continue');
    const invite = button(office, 'Send invitation');
    await tap(button(office, 'Add your first site'));
    await look(heading(office, 'Add site'));
    await type(office, { 'Site name': 'Tower A', 'Zone 1': 'A', 'Zone 2': 'B' });
    await tap(next);
    await look(heading(office, 'Add tariff'));
    await type(office, { 'Tariff name': 'Day rate', 'First hour': '5', 'Each later hour': '3' });
    await type(office, { 'Daily cap': '30', 'Employee rate': '2', 'Tax rate': '10' });
    await tap(next);
    await look(heading(office, 'Add service'));
    await type(office, { 'Service name': 'Valet' });
    await tap(next);
    await look(heading(office, 'Add user'));
    await type(office, { Name: 'Dev Patel', 'E-mail': driver });
    await tap(invite);
    await expect(office.getByText('Invited: Dev Patel')).toBeVisible();
    await type(office, { Name: 'Sam Lee', 'E-mail': supervisor });
    await tap(radio(office, 'Supervisor'), invite);
    await expect(office.getByText('Invited: Dev Patel, Sam Lee')).toBeVisible();
    await tap(button(office, 'Finish setup'));
    await look(heading(office, 'All set'));
  });
  await flow('PIN', async ({ tap, type, look }) => {
    await tap(entry(office, 'My PIN'));
    await look(fieldOf(office, 'New PIN'));
    await type(office, { 'New PIN': '4821', 'Repeat the PIN': '4821' });
    await tap(button(office, 'Set PIN'));
  });
  await flow('payee', async ({ tap, type, look }) => {
    await tap(entry(office, 'QR payee'));
    await look(fieldOf(office, 'UPI id'));
    await type(office, { 'UPI id': 'quay@okbank' });
    await tap(button(office, 'Save'));
    await look(heading(office, 'All set'));
  });
}

/** From Home, takes a car in and brings it back to the desk, which is left on its detail. Token 1 is free each time. */
async function inAndOut(desk, floor, plate) {
  const job = jobOf(floor, '1');
  await expect(desk.getByText('No vehicles on site')).toBeVisible();
  await flow('claim', async ({ step, tap, type, look }) => {
    await tap(button(desk, 'New claim'));
    await step(photograph(desk));
    await expect(radio(desk, 'Dev Patel')).toBeVisible();
    await look(button(desk, 'Photo 1 of 1'));
    await type(desk, { Plate: plate, Name: 'Ann Lee' });
    await tap(button(desk, 'Save'));
    await look(cardOf(desk, '1'));
  });
  await flow('assign', async ({ tap, look }) => {
    await tap(cardOf(desk, '1'), button(desk, 'Assign driver'));
    await look(radio(desk, 'Dev Patel'));
    await tap(radio(desk, 'Dev Patel'));
  });
  await flow('park', async ({ tap, type, look }) => {
    await tap(button(job, 'Mark parked'));
    await look(button(floor, 'Save bay'));
    await tap(radio(floor, /^B$/));
    await type(floor, { Bay: '14' });
    await tap(button(floor, 'Save bay'));
  });
  await flow('release', async ({ tap, look }) => {
    await look(button(desk, 'Request release'));
    await tap(button(desk, 'Request release'));
    await look(radio(desk, 'Dev Patel'));
    await tap(radio(desk, 'Dev Patel'));
  });
  await flow('fetch', async ({ tap, look }) => {
    await tap(button(job, 'Bring to desk'), button(job, 'At desk'));
    await look(desk.getByText('Arrived at the desk'));
  });
}

async function takeMoney(desk, floor) {
  await inAndOut(desk, floor, 'KA 05 MX 41');
  await flow('cash', async ({ tap, type, look }) => {
    await tap(button(desk, 'Collect payment'));
    await look(button(desk, 'Cash'));
    await tap(button(desk, 'Cash'));
    await type(desk, { 'Amount received': '10' });
    await look(figure(desk, 'Change due'));
    await tap(button(desk, 'Confirm cash'));
    await look(figure(desk, 'Paid in cash'));
  });
  await desk.goto('/app/');

  await inAndOut(desk, floor, 'TN 22 B 7');
  await flow('QR', async ({ tap, type, look }) => {
    await tap(button(desk, 'Collect payment'), button(desk, 'QR'));
    await look(qrOn(desk));
    await tap(button(desk, 'Enter bank reference'));
    await look(button(desk, 'Confirm payment'));
    await type(desk, { 'Bank reference': '123456789012' });
    await tap(button(desk, 'Confirm payment'));
    await look(figure(desk, 'Paid by QR'));
  });
  await desk.goto('/app/');

  await inAndOut(desk, floor, 'DL 3 C 88');
  await flow('skip', async ({ tap, type, look }) => {
    await tap(button(desk, 'Skip payment'));
    await look(fieldOf(desk, 'Manager PIN'));
    await tap(radio(desk, 'Management guest'));
    await type(desk, { 'Manager PIN': '4821' });
    await tap(button(desk, 'Approve skip'));
    await look(figure(desk, 'Waived'));
  });
  await desk.goto('/app/');
}

async function closeTheDay(desk, office) {
  await flow('History’s filters', async ({ tap, look }) => {
    await tap(button(desk, 'History'));
    await look(cardOf(desk).filter({ hasText: 'KA 05 MX 41' }));
    const { text } = await exportFrom(desk);
    expect(text).toContain('KA 05 MX 41');
    expectPlain(text);
    await tap(button(desk, 'Filters'));
    await look(button(desk, 'Show results'));
  });
  await desk.goto('/app/');
  await flow('cash-up', async ({ tap, type, look }) => {
    await tap(button(desk, 'More'));
    await look(entry(desk, 'Cash-up'));
    await tap(entry(desk, 'Cash-up'), button(desk, 'Count drawer'));
    await look(fieldOf(desk, 'Float'));
    await type(desk, { Float: '0', 'Cash counted': '5.50' });
    await tap(button(desk, 'Close drawer'), button(desk, 'Yes, close it'));
    await look(heading(desk, 'Balanced'));
  });

  const places = {
    Review: figure(office, 'Payment skipped'),
    Reports: heading(office, 'Jobs per driver'),
    Help: heading(office, 'Set up a site'),
  };
  for (const [name, sign] of Object.entries(places)) {
    await flow(name, async ({ tap, look }) => {
      await tap(entry(office, 'More'), entry(office, name));
      if (name === 'Review') await expect(radio(office, 'All (2)')).toBeVisible();
      await look(sign);
    });
    if (name === 'Reports') {
      await button(office, 'Print').click();
      await expect(printedPage(office)).toContainText('Jobs per driver');
      expectPlain(await printedPage(office).innerText());
    }
    await office.goto('/app/');
  }
  await flow('Settings', async ({ tap, look }) => {
    await tap(button(office, 'Settings'));
    await look(button(office, 'Sign out'));
  });
  await desk.goto('/app/help');
  await plainScreen(heading(desk, 'Claim a car'));
  await office.goto('/app/admin/activity');
  await plainScreen(figure(office, 'Site · Tower A'));
}

test('a one-desk site’s first day takes no more than in 0.1.0, and names no extra', async ({
  server,
  newPhone,
}) => {
  test.setTimeout(400_000);
  const [manager, supervisor, driver] = [1, 2, 3].map(() => `${randomUUID()}@example.com`);
  const organisation = { name: 'Quay Holdings', currency: 'INR', taxId: null, language: 'en' };
  await createOrganisation(server.context, organisation, { name: 'Mara Quinn', email: manager });
  const phone = () => newPhone({ reducedMotion: 'reduce' });
  const [office, desk, floor] = [await phone(), await phone(), await phone()];

  await signIn(office, server, manager);
  await setUp(office, { driver, supervisor });
  await button(office, 'Choose a site').click();
  await signIn(desk, server, supervisor);
  await signIn(floor, server, driver);
  for (const page of [office, desk, floor]) await pickSite(page);
  await takeMoney(desk, floor);
  await closeTheDay(desk, office);
});

test('a plain site’s guest reads of no extra, before or after paying', async ({ stand, newPhone }) => {
  const car = await stand.vehicleIn('release_requested', { minutesAgo: 130 });
  const guest = await newPhone();
  await guest.goto((await stand.read(car)).ticketUrl);
  await plainScreen(heading(guest, 'Prices'));
  await dataOf(stand.payCash(await stand.arrive(car)));
  await guest.reload();
  await plainScreen(guest.getByRole('article'));
});

test('Extras is Admin’s one door to them, and what is set up there reaches Help and the export', async ({
  server,
  stand,
  newPhone,
}) => {
  const exported = async () =>
    (await stand.manager.get('/vehicles/history/export', { siteId: stand.site.id })).text;
  await stand.addSite('Annexe');
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Eva', company: 'Acme' }));
  expectPlain(await exported());

  const page = await openAdmin({ server, newPhone }, stand.manager);
  await expect(page.getByRole('button', { name: EXTRAS })).toHaveText([/Extras/]);
  await entry(page, 'Extras').click();
  await radio(page, 'Tower A').click();
  await entry(page, 'Cards, tips').click();
  await page.getByRole('switch', { name: /^Cards/ }).click();
  await button(page, 'Save').click();
  await entry(page, 'Passes').click();
  await fieldOf(page, 'Monthly price').fill('30');
  await button(page, 'Save').click();
  await expect(entry(page, 'Passes')).toContainText('₹30.00');

  expect(await exported()).toMatch(/,Card,Refunded,/);
  await page.goto('/app/help');
  await radio(page, 'Supervisor').click();
  await expect(heading(page, 'Sell a pass')).toBeVisible();
  await expect(heading(page, 'Bill a tenant')).toBeHidden();
});
