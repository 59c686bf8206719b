import { layoutsIn } from '../../apps/api/src/modules/plates/reader/layouts';
import { spell } from '../../apps/api/src/modules/plates/reader/spell';

/** What the model gives for text that it is sure of: two steps on each character, and then a gap. */
const stepsOf = (text, doubts = {}) =>
  [...text].flatMap((character) => [...Array(2).fill(doubts[character] ?? { [character]: 1 }), {}]);
const best = (text, country, doubts) => spell(stepsOf(text, doubts), layoutsIn(country))[0];

test.each([
  ['GB', 'ABO9XYZ', 'AB09XYZ'],
  ['BR', '0K1I2O0', 'OKI1200'],
  ['IN', 'KAO5MX1277', 'KA05MX1277'],
  ['MN', '1234YHA', '1234YHA'],
  [null, 'AB12CDE', 'AB12CDE'],
])('at a site in %s, %s is spelt %s', (country, text, plate) =>
  expect(best(text, country).plate).toBe(plate),
);

test('a doubtful character is settled by what the country issues', () => {
  expect(best('K?05MX1277', 'IN', { '?': { R: 0.6, A: 0.4 } }).plate).toBe('KA05MX1277');
  expect(best('KA05C?1277', 'IN', { '?': { O: 0.7, Q: 0.3 } }).plate).toBe('KA05CQ1277');
});

test('an emblem that the model half takes for a character is left out', () => {
  expect(best('FB8?R4T', 'US', { '?': { O: 0.5 } }).plate).toBe('FB8R4T');
});

test('a badge, a date and a phone number count for far less than a plate', () => {
  for (const text of ['HONDA', '20270109', '8005551234'])
    expect(best(text, 'GB').odds).toBeLessThan(best('AB12CDE', 'GB').odds / 50);
});
