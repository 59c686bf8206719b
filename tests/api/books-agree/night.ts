import { SimpleFaker } from '@faker-js/faker';
import { booksOf, sumOf } from '../../support/books';
import { dataOf } from '../../support/client';
import { createStand } from '../../support/stand';
import { gstDetails } from '../../support/tax';
import { deskFor } from './desk';
import { deskPass, setUpPasses } from './passes';
import { FLOAT, placeOf, realMoney } from './real-money';
import { afterwards, stories } from './stories';
import { addTenants, coveredStay } from './tenants';

const STAYS = 6;

/** Late evenings before the clocks change. Santiago skips midnight, and Lord Howe moves by half an hour. */
const evenings = [
  { timezone: 'Europe/London', start: '2027-03-27T21:30Z' },
  { timezone: 'Europe/London', start: '2027-10-30T21:30+01:00' },
  { timezone: 'America/Santiago', start: '2027-09-04T21:30-04:00' },
  { timezone: 'America/Santiago', start: '2027-04-03T21:30-03:00' },
  { timezone: 'Australia/Lord_Howe', start: '2027-04-03T21:30+11:00' },
  { timezone: 'America/Havana', start: '2027-11-06T21:30-04:00' },
];

const DIARY_FIGURES = ['cash', 'qr', 'card', 'tip', 'refunded', 'paidOut', 'corrected', 'waived'];

/** The sums of some figures, named without their `Minor`. */
export const totalsOf = (rows, figures = DIARY_FIGURES) =>
  Object.fromEntries(
    figures.map((name) => [`${name}Minor`, rows.reduce((sum, row) => sum + (row[`${name}Minor`] ?? 0), 0)]),
  );

function randomFrom(seed) {
  const faker = new SimpleFaker({ seed });
  return {
    pick: (...choices) => faker.helpers.arrayElement(choices),
    int: (min, max) => faker.number.int({ min, max }),
  };
}

/** Counts a real drawer and terminal. They may differ only by this shift's wrong entries that are not yet put right. */
async function cashUp({ server, books, money, diary }, person) {
  const [cash, card] = ['cash', 'card'].map((method) => money.heldIn(placeOf(method, person)));
  const count = { floatMinor: FLOAT, countedMinor: FLOAT + cash, terminalMinor: card };
  const closed = await dataOf(books.close({ ...count, previousId: person.lastCashUp?.id ?? null }, person));

  const held = diary.filter(({ userId, counted }) => userId === person.id && !counted);
  const late = held.filter(({ at }) => at < (person.lastCashUp?.closedAt ?? ''));
  expect(closed).toMatchObject({
    ...totalsOf(held),
    lateMinor: totalsOf(late).cashMinor,
    differenceMinor: sumOf([...person.slips], 'cash'),
    expectedCardMinor: card - sumOf([...person.slips], 'card'),
  });

  money.move(cash, placeOf('cash', person), 'safe');
  money.move(card, placeOf('card', person), 'card account');
  for (const line of held) line.counted = true;
  person.slips.clear();
  person.lastCashUp = closed;
  server.clock.advanceMinutes(1);
  return closed;
}

async function payOut({ server, books, money, diary, random }, person) {
  const amountMinor = random.int(1, 900);
  await dataOf(books.payOut({ amountMinor }, person));
  money.move(amountMinor, placeOf('cash', person), 'shop');
  diary.push({ paidOutMinor: amountMinor, userId: person.id, at: server.clock.now() });
}

/** A payout is entered though no cash left the drawer, and is cancelled later, perhaps after a cash-up. */
async function* wrongPayout({ server, books, diary, random }, person) {
  const slip = { cash: random.int(1, 900), card: 0 };
  const write = (paidOutMinor) => diary.push({ paidOutMinor, userId: person.id, at: server.clock.now() });
  const payout = await dataOf(books.payOut({ amountMinor: slip.cash }, person));
  person.slips.add(slip);
  yield write(slip.cash);
  await dataOf(books.cancelPayout(payout));
  person.slips.delete(slip);
  write(-slip.cash);
}

/** Plays one seed's stays, passes, payouts and cash-ups at two desks. Any three seeds in a row tell every story. */
export async function playNight(server, seed) {
  const random = randomFrom(seed);
  const { timezone, start } = random.pick(...evenings);
  server.clock.stopAt(start);
  const stand = await createStand(server, {
    currency: random.pick('GBP', 'JPY', 'KWD'),
    timezone,
    tariff: { taxRatePct: random.pick(0, 8.875, 18), taxInclusive: random.pick(true, false) },
  });
  const books = await booksOf(server, stand);
  const unit = random.pick(0, 5, 50, 100);
  await books.setUp({ cardsEnabled: true, tipsEnabled: true, cashRoundingMinor: unit, ...gstDetails });
  const night = { server, stand, books, random, unit, money: realMoney(), diary: [] };
  const people = [stand.supervisor, stand.manager].map((person) => ({ ...person, slips: new Set() }));

  const [stays, unfinished, cashUps] = [[], [], []];
  async function* tell(story, desk) {
    yield* story(desk.steps, random, desk.colleague);
    yield* afterwards(desk, random);
  }
  const [paysAll, ...payPart] = await addTenants(night);
  const allStories = Object.values(stories);
  for (let index = 0; index < STAYS; index++) {
    const tenant = random.pick(undefined, undefined, ...payPart);
    const vehicle = await books.due({
      minutesAgo: random.int(tenant ? 200 : 11, 2000),
      tenantId: tenant?.id,
    });
    const desk = deskFor(night, vehicle, random.pick(people, people.toReversed()), tenant?.share);
    stays.push(desk.stay);
    unfinished.push(tell(allStories[(seed * STAYS + index) % allStories.length], desk));
  }
  unfinished.push(coveredStay(night, paysAll, people, stays));
  const passes = await setUpPasses(night, random.pick(paysAll, ...payPart));
  unfinished.push(deskPass({ ...night, passes }, people, stays));
  unfinished.push(wrongPayout(night, random.pick(...people)));

  while (unfinished.length > 0) {
    const index = random.int(0, unfinished.length - 1);
    if ((await unfinished[index].next()).done) unfinished.splice(index, 1);
    server.clock.advanceMinutes(random.int(0, 25));
    const chance = random.int(1, 12);
    if (chance === 1) await payOut(night, random.pick(...people));
    if (chance > 10) cashUps.push(await cashUp(night, random.pick(...people)));
  }
  for (const person of people) cashUps.push(await cashUp(night, person));
  return { ...night, stays, passes, cashUps };
}
