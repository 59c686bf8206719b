import {
  carsMatching,
  describeCar,
  foldPlate,
  makeCompleter,
  MAX_KNOWN_CARS,
  mergeKnownCars,
  nextFreeToken,
  NO_PLATE,
  platesToOffer,
  plateToFill,
  translator,
  twinOnSite,
  withCarsOnSite,
} from '@keystand/shared';

const car = (plate, minute = 0, fields = {}) => ({
  plate,
  plateKey: foldPlate(plate),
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
  expect(
    nextFreeToken(
      tokens.map((token) => ({ token, serviceId: 'valet' })),
      'valet',
    ),
  ).toBe(next);
});

test('each service follows its own series of tokens, past those that the site has in use', () => {
  const board = [
    { token: '101', serviceId: 'valet' },
    { token: 'S40', serviceId: 'staff' },
  ];
  expect(['valet', 'staff', 'hotel'].map((id) => nextFreeToken(board, id))).toEqual(['102', 'S41', '1']);
  expect(nextFreeToken([...board, { token: '102', serviceId: 'staff' }], 'valet')).toBe('103');
});

test.each([
  ['ABO9XYZ', 'AB09 XYZ'],
  ['BC4821AP', 'ВС 4821 АР'],
  ['вс4821ар', 'BC 4821 AP'],
])('%s is the known car, and the car on site, %s', (typed, plate) => {
  const cars = [car('ZZ 77', 0, { id: 'other' }), car(plate, 0, { id: 'this' })];
  expect(plates(carsMatching(cars, typed))).toEqual([plate]);
  expect(twinOnSite(cars, { plate: typed })).toBe(cars[1]);
  expect(twinOnSite(cars, { id: 'this', plate: typed })).toBeUndefined();
});

test('a car with no plate is neither known nor on site already', () => {
  const board = [{ id: 'a', plate: NO_PLATE, claimedAt: '2027', handedOverAt: null }];
  expect(twinOnSite(board, { plate: 'no plate' })).toBeUndefined();
  expect(withCarsOnSite([], board)).toEqual([]);
});

test('a car on site is known by its plate as corrected, though it was paid for under the typo', () => {
  const held = [car('AB 21', 9), car('CD 2', 3)];
  const board = [{ plate: 'AB 12', handedOverAt: held[0].seenAt }];
  expect(plates(withCarsOnSite(held, board))).toEqual(['AB 12', 'CD 2']);
});

test('a reading fills in a known car or a sure plate, and otherwise offers three as staff spell them', () => {
  const readings = ['AB12CD', 'AB72CD', 'AB12CO'].map((plate) => ({ plate, confidence: 0.3 }));
  const cars = [car('AB 72 CD'), car('AB 12 CD')];
  expect(plateToFill([], { readings, sure: true })).toBe(readings[0]);
  expect(plateToFill([], { readings, sure: false })).toBeUndefined();
  expect(plateToFill([cars[0]], { readings, sure: false })).toBe(cars[0]);
  expect(plateToFill(cars, { readings, sure: false })).toBeUndefined();
  expect(plates(platesToOffer(cars, readings))).toEqual(['AB 12 CD', 'AB 72 CD', 'AB12CO']);
  expect(plates(platesToOffer([cars[0]], readings))).toEqual(['AB 72 CD', 'AB12CD', 'AB12CO']);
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
