import type { Box } from './boxes';
import type { TextModels } from './models';
import { cutOut, type Picture } from './picture';

const LINE_HEIGHT = 48;
const WIDEST = 480;
const LEAST_CHANCE = 1e-4;

/** At one step along a line of text, the chance of each letter and digit. What remains is the chance of neither. */
export type Step = Record<string, number>;

/** One way to cut a line out. The model errs differently on each. */
export interface Framing {
  /** How much wider than life the line is drawn. */
  stretch: number;
  /** What is added to the box's width and height, in heights. */
  wider: number;
  taller: number;
  isUpright?: boolean;
}

export async function readText(models: TextModels, picture: Picture, line: Box, framing: Framing) {
  const { stretch, wider, taller, isUpright } = framing;
  const box = { ...line, width: line.width + wider * line.height, height: line.height * (1 + taller) };
  const natural = 8 * Math.round((stretch * LINE_HEIGHT * box.width) / box.height / 8);
  const width = Math.max(LINE_HEIGHT, Math.min(WIDEST, natural));
  const chances = await models.recognise(
    cutOut(picture, box, { width, height: LINE_HEIGHT, white: 1, isUpright }),
  );

  const { symbols } = models;
  return Array.from({ length: chances.length / symbols.length }, (_, index) => {
    const step: Step = {};
    symbols.forEach((symbol, at) => {
      const chance = chances[index * symbols.length + at] ?? 0;
      if (chance < LEAST_CHANCE || !/^[a-z\d]$/i.test(symbol)) return;
      const character = symbol === 'l' ? 'I' : symbol.toUpperCase();
      step[character] = (step[character] ?? 0) + chance;
    });
    return step;
  });
}
