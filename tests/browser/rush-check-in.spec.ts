import { expect, expectAccessible } from '../support/browser';
import { test as base } from '../support/camera';
import { answerCamera, fieldOf, photograph } from '../support/claim';
import { dataOf } from '../support/client';
import { button, stageTab } from '../support/desk';
import { goOffline } from '../support/offline';

const test = base.extend({
  employee: ({ stand }, use) =>
    dataOf(
      stand.manager.post('/employees', {
        employeeCode: 'E-042',
        name: 'Ida Roy',
        company: 'Northwind',
        qrPayload: '00042',
      }),
    ).then(use),
});

/** Counts every tap that the page receives from here on. Typing is not a tap. */
async function countTaps(page) {
  const taps = await page.evaluateHandle(() => {
    const seen = [];
    addEventListener('pointerdown', (tap) => seen.push(tap), true);
    return seen;
  });
  return () => taps.evaluate((seen) => seen.length);
}

async function assignAndSave(page) {
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await page.getByRole('radio', { name: /Dev Patel/, checked: false }).click();
  await button(page, 'Save').click();
  await expect(stageTab(page, 'In-route', '1')).toBeVisible();
}

/** Once the phone holds what it needs for claims. */
async function loseSignal(page) {
  await page.waitForFunction(() =>
    ['directory', 'known-cars', 'drivers', '.wasm'].every((part) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(part)),
    ),
  );
  await goOffline(page);
}

const lastStayOf = (stand, employee) =>
  stand.vehicleIn('handed_over', { plate: 'MH 12 QP 7', customerType: 'employee', employeeId: employee.id });

test('acceptance check 4: scanning an employee’s QR code fills in their name and company', async ({
  stand,
  employee,
  holdUp,
  phoneOf,
}) => {
  await holdUp(`${employee.qrPayload}\n`);
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await button(page, 'Scan QR').click();

  await expect(fieldOf(page, 'Employee id')).toHaveValue('E-042');
  await expect(fieldOf(page, 'Name')).toHaveValue('Ida Roy');
  await expect(fieldOf(page, 'Company')).toHaveValue('Northwind');
});

test('with no signal, a returning employee is claimed by badge, with a driver, in 5 taps', async ({
  stand,
  employee,
  holdUp,
  phoneOf,
}) => {
  await lastStayOf(stand, employee);
  await holdUp(employee.qrPayload);
  const page = await phoneOf(stand.supervisor);
  await loseSignal(page);

  const taps = await countTaps(page);
  await button(page, 'New claim').click();
  await photograph(page);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Scan QR').click();
  await page.getByRole('button', { name: /MH 12 QP 7/ }).click();
  await assignAndSave(page);
  expect(await taps()).toBe(5);

  await page.context().setOffline(false);
  await expect.poll(stand.board).toMatchObject([
    {
      plate: 'MH 12 QP 7',
      make: 'Honda',
      colour: 'Blue',
      employeeId: employee.id,
      driverId: stand.driver.id,
    },
  ]);
  expect((await stand.read((await stand.board())[0])).events[0].detail).toEqual({ badge: 'scanned' });
});

test('with no signal, a returning employee is claimed by plate, with a driver, in 4 taps', async ({
  stand,
  employee,
  phoneOf,
}) => {
  await lastStayOf(stand, employee);
  const page = await phoneOf(stand.supervisor);
  await loseSignal(page);
  const taps = await countTaps(page);
  await button(page, 'New claim').click();
  await photograph(page);
  await expect(fieldOf(page, 'Plate')).toBeFocused();
  await page.keyboard.type('qp7');
  await page.getByRole('button', { name: /MH 12 QP 7/ }).click();
  await assignAndSave(page);
  expect(await taps()).toBe(4);

  await page.context().setOffline(false);
  await expect.poll(stand.board).toMatchObject([{ token: '1', make: 'Honda', employeeName: 'Ida Roy' }]);
});

test('with no signal, a new visitor is claimed, with make, colour and a driver, in 6 taps', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await loseSignal(page);
  const taps = await countTaps(page);
  await button(page, 'New claim').click();
  await photograph(page);
  await expect(fieldOf(page, 'Plate')).toBeFocused();
  await page.keyboard.type('dl 3c 88\n');
  await expect(fieldOf(page, 'Name')).toBeFocused();
  await page.keyboard.type('Bo Chen');
  await fieldOf(page, 'Make').click();
  await page.keyboard.type('hy');
  await button(page, 'Hyundai').click();
  await page.getByRole('radio', { name: 'Silver' }).click();
  await assignAndSave(page);
  expect(await taps()).toBe(6);

  await page.context().setOffline(false);
  await expect
    .poll(stand.board)
    .toMatchObject([{ plate: 'DL 3C 88', make: 'Hyundai', colour: 'Silver', visitorName: 'Bo Chen' }]);
});

test('an unknown badge is "Employee not found" only when the server says so, and manual entry follows', async ({
  stand,
  employee,
  holdUp,
  phoneOf,
}) => {
  await holdUp('42');
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await button(page, 'Scan QR').click();
  await expect(page.getByText('Employee not found')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Scan again').click();
  await expect(page.getByText('The badge could not be checked')).toBeVisible();
  await expect(page.getByText('Employee not found')).toBeHidden();
  await button(page, 'Enter manually').click();
  await expect(fieldOf(page, 'Employee id')).toBeFocused();
  await page.keyboard.type('e-042');
  await expect(fieldOf(page, 'Name')).toHaveValue(employee.name);

  await page.context().setOffline(false);
  await page.keyboard.type('9');
  await fieldOf(page, 'Name').fill('New Joiner');
  await fieldOf(page, 'Plate').fill('GJ 9');
  await answerCamera(page, () => button(page, 'Take photo').click());
  await button(page, 'Save').click();
  await expect.poll(stand.board).toMatchObject([{ employeeName: 'New Joiner', employeeCompany: '' }]);
  expect(await stand.flagsOf((await stand.board())[0])).toMatchObject([{ kind: 'unverified_employee' }]);
});
