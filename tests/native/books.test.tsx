/** @jest-environment <rootDir>/tests/native/support/server-environment.js */
import { screen } from '@testing-library/react-native';
import { createStand, expectText, openAppAs, press, type } from './support/app';

async function openFromHome(place) {
  await press(/^More/);
  await press(place);
}

test('a short drawer is closed, reviewed and reported', async () => {
  const stand = await createStand();
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  await openAppAs(stand.manager);

  await openFromHome(/^Cash-up/);
  await press(/Sam Okafor/);
  await type('Float', '50');
  await type('Cash counted', '60.10');
  await press('Close drawer');
  await press('Yes, close it');
  await expectText('₹2.00 short');
  await press('Back');
  await press('Back');

  await openFromHome(/^Review/);
  await press('Close item');
  await press('Raised with the team');
  await press('Close with note');
  await expectText('Nothing to review');
  await press('Back');

  await openFromHome(/^Reports/);
  expect(await screen.findByRole('img', { name: /^Takings by day.*₹12\.10/ })).toBeOnTheScreen();
});
