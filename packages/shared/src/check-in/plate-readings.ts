import { z } from 'zod';
import { searchKey } from '../text';

const share = z.number().min(0).max(1);

export const plateReadingsSchema = z.object({
  readings: z
    .array(z.object({ plate: z.string().describe('Latin capitals and digits'), confidence: share }))
    .describe('Up to three, the best first. Empty where the photo shows no plate'),
  sure: z.boolean().describe('Whether the best reading is sure enough to fill in unasked'),
  box: z
    .object({ left: share, top: share, width: share, height: share })
    .nullable()
    .describe('Where the best reading’s plate is, in shares of the upright photo’s width and height'),
});
export type PlateReadings = z.output<typeof plateReadingsSchema>;

/** Each character, then the Latin, Cyrillic and Greek ones that a plate draws the same. */
const twins = '0OОΟ 1IІΙ AАΑ BВΒ CС EЕΕ HНΗ JЈ KКΚ MМΜ NΝ PРΡ SЅ TТΤ XХΧ YУΥ ZΖ'.split(' ');
const twinOf = new Map(twins.flatMap((group) => [...group].map((twin) => [twin, group.charAt(0)] as const)));

/** What plates are compared by: their search key, with one character for all that look the same. */
export const foldPlate = (plate: string) =>
  searchKey(plate).replace(/\D/g, (letter) => twinOf.get(letter) ?? letter);

/** Folded characters that blur into one another in a photo. */
const blurs = '0DQ 0C 0U 0G 08 1T 1L 17 2Z 38 4A 5S 56 6G 68 8B 89 BR CG EF HM HN MN MW NW KX VY'.split(' ');
/** A plate one blurred character away from a reading counts for this share of the doubt in the best reading. */
const BLURRED = 0.5;
const LEAST_LIKELIHOOD = 0.02;
/** How many times likelier than any other known car the found one must be. */
const LEAD = 2;

function isOneBlurApart(a: string, b: string) {
  if (a.length !== b.length) return false;
  const at = [...a].findIndex((character, index) => character !== b[index]);
  return (
    a.slice(at + 1) === b.slice(at + 1) &&
    blurs.some((group) => group.includes(a.charAt(at)) && group.includes(b.charAt(at)))
  );
}

/**
 * The known car that a photo shows, if the readings point to just one. The surer the reader was, the less a plate may
 * differ from what it read. Of two spellings of one plate, the earlier in `cars` is taken.
 */
export function returningCar<Car extends { plate: string }>(
  cars: readonly Car[],
  readings: PlateReadings['readings'],
) {
  const doubt = 1 - (readings[0]?.confidence ?? 0);
  const read = readings.map(({ plate, confidence }) => ({ key: foldPlate(plate), confidence }));
  const likelihoodOf = (known: string) =>
    read.reduce((sum, { key, confidence }) => {
      if (key === known) return sum + confidence;
      return isOneBlurApart(key, known) ? sum + confidence * doubt * BLURRED : sum;
    }, 0);

  const [best, ...others] = cars
    .map((car) => ({ car, key: foldPlate(car.plate) }))
    .map(({ car, key }) => ({ car, key, likelihood: likelihoodOf(key) }))
    .filter(({ likelihood }) => likelihood >= LEAST_LIKELIHOOD)
    .sort((a, b) => b.likelihood - a.likelihood);
  if (!best) return undefined;
  const hasRival = others.some(
    ({ key, likelihood }) => key !== best.key && likelihood * LEAD > best.likelihood,
  );
  return hasRival ? undefined : best.car;
}
