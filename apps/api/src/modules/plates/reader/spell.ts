import type { Layouts } from './layouts';
import type { Step } from './read-text';

const BEAM_WIDTH = 12;
const LEAST_CHANCE = 0.004;
/** However sure the model is, a character may be its look-alike, or be a bolt or an emblem and no character at all. */
const SLIP = 0.005;
/** The odds for text in which the model saw no digit, since a badge such as HONDA fits a layout once its O is a 0. */
const WORD = 0.003;
/** Most plates draw these pairs alike, so only the layout tells them apart. */
const DRAWN_ALIKE = 'O0 0O I1 1I';

/**
 * Pairs of what the model reads and what the plate may really bear. The second gains a share of the first's chance,
 * which can grow with the chance that the model itself gave it.
 */
const mistakes = Object.entries<(hint: number) => number>({
  [DRAWN_ALIKE]: () => 0.9,
  // Plates squeeze M and W to the width of other letters, and the model learnt from ordinary print.
  'NM HM NW HW': (hint) => SLIP + 3 * Math.sqrt(hint),
  '0D OD 0Q OQ Z2 G6 L4 1L 8B': (hint) => SLIP + Math.sqrt(hint) / 2,
  'D0 DO Q0 0U OU B8 S5 5S 2Z 6G A4 4A T1 1T VY FE MW': () => SLIP,
}).flatMap(([pairs, share]) => pairs.split(' ').map(([read = '', meant = '']) => ({ read, meant, share })));

function withLookAlikes(step: Step) {
  const chances = new Map(Object.entries(step));
  for (const { read, meant, share } of mistakes) {
    if (step[read]) chances.set(meant, (chances.get(meant) ?? 0) + step[read] * share(step[meant] ?? 0));
  }
  return [...chances].filter(([, chance]) => chance > LEAST_CHANCE);
}

/** Text that the steps so far could spell, with the chances that they end after its last character, and still on it. */
interface Start {
  text: string;
  fit: number;
  afterLast: number;
  onLast: number;
}

const chanceOf = ({ afterLast, onLast }: Start) => afterLast + onLast;

function advance(starts: Start[], step: Step, layouts: Layouts) {
  const gap = Math.max(SLIP, 1 - Object.values(step).reduce((sum, chance) => sum + chance, 0));
  const next = new Map(
    starts.map((start) => [start.text, { ...start, afterLast: chanceOf(start) * gap, onLast: 0 }]),
  );
  const add = (text: string, chance: number) => {
    const start = next.get(text) ?? { text, fit: layouts.ofStart(text), afterLast: 0, onLast: 0 };
    start.onLast += chance;
    next.set(text, start);
  };
  for (const [character, chance] of withLookAlikes(step)) {
    for (const { text, afterLast, onLast } of starts) {
      add(text + character, afterLast * chance);
      // One character can span several steps, so it needs a gap before another that is drawn alike.
      if (text.endsWith(character)) add(text, onLast * chance);
      else if (!DRAWN_ALIKE.includes(text.slice(-1) + character)) add(text + character, onLast * chance);
    }
  }
  return [...next.values()].sort((a, b) => chanceOf(b) * b.fit - chanceOf(a) * a.fit).slice(0, BEAM_WIDTH);
}

/** The plates that the steps could spell, likeliest first: a CTC prefix beam search, steered by the layouts. */
export function spell(steps: Step[], layouts: Layouts) {
  const hasDigit = steps.some((step) =>
    Object.entries(step).some(([character, chance]) => character <= '9' && chance > 0.3),
  );
  return steps
    .reduce((starts, step) => advance(starts, step, layouts), [{ text: '', fit: 1, afterLast: 1, onLast: 0 }])
    .map((start) => ({
      plate: start.text,
      odds: chanceOf(start) * layouts.ofPlate(start.text) * (hasDigit ? 1 : WORD),
    }))
    .filter(({ odds }) => odds > 0)
    .sort((a, b) => b.odds - a.odds);
}
