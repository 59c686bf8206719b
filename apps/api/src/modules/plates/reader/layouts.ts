import { oddities, regions } from './countries';

/** The odds that text is a plate, against text in a usual layout of the site's country. */
const ODDS = { neighbour: 0.1, rare: 0.05, number: 0.05, oddity: 0.02, noLayout: 0.001 };
/** Part of a plate often fits a layout too, so each character adds to the odds. */
const GAIN_PER_CHARACTER = 1.2;
const LENGTH = { least: 4, usual: 7, most: 12 };

const kindsOf: Record<string, string[]> = { X: ['L', 'D'], l: ['L', ''], d: ['D', ''], x: ['L', 'D', ''] };

/** Every run of L and D that a layout allows. */
const shapesOf = (layout: string) =>
  [...layout].reduce(
    (shapes, mark) => shapes.flatMap((shape) => (kindsOf[mark] ?? [mark]).map((kind) => shape + kind)),
    [''],
  );

function shapeOf(text: string) {
  let shape = '';
  for (const character of text) shape += character <= '9' ? 'D' : 'L';
  return shape;
}

export type Layouts = ReturnType<typeof layoutsIn>;

/** How plate-like text is at a site in a country. Where its plates are not known, all countries count as neighbours. */
export function layoutsIn(country: string | null) {
  const home = regions.find((region) => country && country in region);
  const [whole, begun] = [new Map<string, number>(), new Map<string, number>()];
  for (const [code, tiers] of (home ? [home] : regions).flatMap((region) => Object.entries(region))) {
    for (const [tier, layouts] of tiers.split('; ').entries()) {
      const odds = (code === country ? 1 : ODDS.neighbour) * ODDS.rare ** tier;
      const allow = (shapes: typeof whole, shape: string) =>
        shapes.set(shape, Math.max(odds, shapes.get(shape) ?? 0));
      for (const shape of layouts.split(' ').flatMap(shapesOf)) {
        allow(whole, shape);
        for (let length = 1; length <= shape.length; length++) allow(begun, shape.slice(0, length));
      }
    }
  }

  const oddity = oddities[country ?? ''];
  const oddsAmong = (shapes: typeof whole, text: string) =>
    (shapes.get(shapeOf(text)) ?? ODDS.noLayout) *
    (oddity?.test(text) ? ODDS.oddity : 1) *
    GAIN_PER_CHARACTER ** (text.length - LENGTH.usual);
  return {
    isCountryKnown: home !== undefined,
    ofStart: (text: string) => oddsAmong(begun, text),
    ofPlate(text: string) {
      if (text.length < LENGTH.least || text.length > LENGTH.most) return 0;
      const isNumber = /^[\dOI]+$/.test(text) && whole.get(shapeOf(text)) !== 1;
      return oddsAmong(whole, text) * (isNumber ? ODDS.number : 1);
    },
  };
}
