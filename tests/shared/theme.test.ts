import { palettes } from '@/theme/colours';
import { textScales, typography } from '@/theme/typography';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG's relative luminance of a colour, which may be see-through, over an opaque one. */
function luminance(colour, under = colour) {
  const [red, green, blue, alpha = 1] = channels(colour);
  const [r, g, b] = [red, green, blue]
    .map((value, index) => value * alpha + channels(under)[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast([text, ground, under]) {
  const [darker, lighter] = [luminance(text), luminance(ground, under)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const below = (ratio, pairs) => pairs.filter((pair) => !(contrast(pair) >= ratio));
const onEach = (texts, grounds) => texts.flatMap((text) => grounds.map((ground) => [text, ground]));

test('the contrast formula gives WCAG’s figures', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_name, { colours, tints, chart, gradients }) => {
  const { text, muted, link, success, warning, danger, page, card } = colours;

  test('text reads at 4.5:1 wherever it is used', () => {
    const pairs = [
      ...onEach([text, muted, link, success, warning, danger], [page, card]),
      ...onEach([text, muted, link], [colours.well, ...gradients.header, ...gradients.hero]),
      ...onEach([colours.onPrimary], [colours.primary, colours.dangerFill]),
      [colours.placeholder, card],
      [colours.onNight, colours.night],
      ...Object.values(tints).flatMap((tint) =>
        [page, card].map((under) => [tint.text, tint.background, under]),
      ),
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('field borders, stripes and chart bars stand out at 3:1', () => {
    const marks = [
      colours.control,
      ...Object.values(chart),
      ...Object.values(tints).map(({ solid }) => solid),
    ];
    expect(below(3, onEach(marks, [page, card]))).toEqual([]);
  });
});

test('no text is smaller than 13', () => {
  const sizes = Object.values(typography(textScales.normal)).map(({ fontSize }) => fontSize);
  expect(Math.min(...sizes)).toBe(13);
});
