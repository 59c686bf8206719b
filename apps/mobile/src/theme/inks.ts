import type { Tone } from './colours';
import { makeStyles, type Colour } from './theme';

const styleEach = <Value, Style>(values: Record<string, Value>, style: (value: Value) => Style) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, style(value)]));

const usePlainInks = makeStyles(({ colours }) => styleEach(colours, (color) => ({ color })));
const useTintInks = makeStyles(({ tints }) => styleEach(tints, ({ text }) => ({ color: text })));
const useTints = makeStyles(({ tints }) =>
  styleEach(tints, (tint) => ({ backgroundColor: tint.background })),
);

/** The style that colours words or an icon: the tone's if they sit on its tint. */
export function useInk(colour: Colour, tone: Tone | undefined) {
  const plain = usePlainInks();
  const onTints = useTintInks();
  return tone ? onTints[tone] : plain[colour];
}

/** The style that fills a box with a tone's tint. */
export const useTint = (tone: Tone) => useTints()[tone];
