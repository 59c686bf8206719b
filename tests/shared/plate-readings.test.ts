import { foldPlate, returningCar } from '@keystand/shared';

describe('folding a plate', () => {
  test.each([
    ['ABO9XYZ', 'ab09 xyz'],
    ['KA-0I', 'KA 01'],
    ['BC4821AP', 'ВС 4821 АР'],
    ['AI1234OX', 'аі 1234 ох'],
    ['YZN-1234', 'ΥΖΝ 1234'],
    ['MH 12', 'MH १२'],
  ])('%s is %s', (typed, plate) => expect(foldPlate(typed)).toBe(foldPlate(plate)));

  test('keeps apart what only blurs together, and letters with no twin', () => {
    expect(foldPlate('B8 S5 DQ ЖΔ 京')).toBe('B8S5DQЖΔ京');
  });
});

describe('finding a returning car', () => {
  const found = (plates, readings) =>
    returningCar(
      plates.map((plate) => ({ plate })),
      Object.entries(readings).map(([plate, confidence]) => ({ plate, confidence })),
    )?.plate;

  test('whichever way its plate was typed', () => {
    expect(found(['AB12 CDE', 'ABO9 XYZ'], { AB09XYZ: 0.99 })).toBe('ABO9 XYZ');
    expect(found(['ВС 4821 АР'], { BC4821AP: 0.99 })).toBe('ВС 4821 АР');
    expect(found(['AB09 XYZ', 'ABO9XYZ'], { AB09XYZ: 0.99 })).toBe('AB09 XYZ');
  });

  test('from a second reading, or one blurred character, where the reader was in doubt', () => {
    expect(found(['KA05MX1277'], { KA05MY1277: 0.6, KA05MX1277: 0.3 })).toBe('KA05MX1277');
    expect(found(['KA05MX1277'], { KA05HX1277: 0.6 })).toBe('KA05MX1277');
  });

  test('never a car whose plate merely resembles the reading', () => {
    expect(found(['KA05MX1277'], { KA05HX1277: 0.999 })).toBeUndefined();
    expect(found(['KA05MX1274', 'KA05HK1277', 'KA05MX127'], { KA05MX1277: 0.6 })).toBeUndefined();
    expect(found(['KA05MX1277'], {})).toBeUndefined();
  });

  test('neither of two that are about as likely', () => {
    const known = ['KA05MX1277', 'KA05MY1277'];
    expect(found(known, { KA05MY1277: 0.5, KA05MX1277: 0.4 })).toBeUndefined();
    expect(found(known, { KA05MY1277: 0.9, KA05MX1277: 0.05 })).toBe('KA05MY1277');
  });
});
