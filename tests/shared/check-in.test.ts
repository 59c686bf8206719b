import {
  carsMatching,
  describeCar,
  makeCompleter,
  MAX_KNOWN_CARS,
  mergeKnownCars,
  nextFreeToken,
  searchKey,
  translator,
} from '@keystand/shared';

const car = (plate, minute = 0, fields = {}) => ({
  plate,
  plateKey: searchKey(plate),
  seenAt: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
  ...fields,
});
const plates = (cars) => cars.map(({ plate }) => plate);

test.each([
  [[], '1'],
  [['12'], '13'],
  [['13', '14', '12'], '15'],
  [['A009'], 'A010'],
  [['099'], '100'],
  [['7', 'VIP'], '8'],
  [['1', '99999999'], '2'],
])('after the tokens %j, the next free one is %s', (tokens, next) => {
  expect(nextFreeToken(tokens.map((token) => ({ token })))).toBe(next);
});

test('a plate is found whatever its case, separators or digits, its start or end first', () => {
  const cars = [car('XY 1299'), car('TÜ-AB 12'), car('ZZ 77')];
  expect(plates(carsMatching(cars, 'tüab'))).toEqual(['TÜ-AB 12']);
  expect(plates(carsMatching(cars, '١٢'))).toEqual(['TÜ-AB 12', 'XY 1299']);
  expect(carsMatching(cars, 'z-')).toEqual([]);
});

test('the cache keeps each car’s latest stay, and forgets the oldest cars past its limit', () => {
  const merged = mergeKnownCars(
    [car('AB 1', 5, { colour: 'Red' }), car('CD 2', 3)],
    [car('ab-1', 4), car('CD2', 9)],
  );
  expect(merged).toMatchObject([{ plate: 'CD2' }, { plate: 'AB 1', colour: 'Red' }]);

  const full = Array.from({ length: MAX_KNOWN_CARS }, (_, index) => car(`N ${index}`, index));
  const kept = plates(mergeKnownCars(full, [car('NEW 1', MAX_KNOWN_CARS)]));
  expect([kept.length, kept[0], kept.at(-1)]).toEqual([MAX_KNOWN_CARS, 'NEW 1', 'N 1']);
});

test('makes complete with the site’s commonest first, each in one spelling', () => {
  const complete = makeCompleter(['tata', 'TATA ', 'Togg', '']);
  expect(complete('t')).toEqual(['Tata', 'Togg', 'Toyota']);
  expect(complete('sko')).toEqual(['Škoda']);
  expect(complete('Toyota')).toEqual([]);
  expect(complete('')).toEqual([]);
});

test('a swatch is named in the reader’s language, and any other colour as typed', () => {
  expect(describeCar({ make: 'Kia', colour: 'red' }, translator('es'))).toBe('Kia Rojo');
  expect(describeCar({ make: '', colour: 'Teal' }, translator('en'))).toBe('Teal');
});
