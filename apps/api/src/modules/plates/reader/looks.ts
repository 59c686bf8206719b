import { type Box, isRightOf, isUnder, joined, overlap } from './boxes';
import { findText } from './find-text';
import type { Layouts } from './layouts';
import type { TextModels } from './models';
import type { Picture } from './picture';
import { type Framing, readText, type Step } from './read-text';
import { spell } from './spell';

const SEARCH_PIXELS = { least: 160_000, most: 520_000 };
/** The whole picture, and then, if that shows no likely plate, its middle enlarged. `y` is a share of its height. */
const searches = [
  { closer: 1, y: 0.5 },
  { closer: 1.6, y: 0.6 },
];
const LIKELY = 0.05;
/** A second place gets a close look if it has this share of the first's odds. */
const RIVAL = 0.02;
const MOST_LINES = 8;
/** In a close look, a line of the plate is this many pixels high. */
const CLOSE_HEIGHT = 40;

const plain: Framing = { stretch: 1.2, wider: 0.1, taller: 0 };
const otherFramings: Framing[] = [
  { stretch: 1.6, wider: 0.5, taller: -0.1, isUpright: true },
  { stretch: 1.1, wider: 0.3, taller: 0.2, isUpright: true },
  { stretch: 1.1, wider: 0.2, taller: -0.25 },
];

interface Line {
  box: Box;
  steps: Step[];
}

/** One reading of one or more lines of text, as if they were the plate. */
export interface Look {
  lines: Line[];
  box: Box;
  spellings: ReturnType<typeof spell>;
  /** How much it reads like a plate. */
  odds: number;
  /** The photographed car's plate is large and near the middle. */
  prominence: number;
}

/** A plate's parts may be found side by side. They are read as one line, because their boxes can share a character. */
function rowsAmong(boxes: Box[]) {
  const rows: Box[][] = [];
  for (const box of boxes.toSorted((a, b) => a.x - b.x)) {
    const row = rows.find((parts) => parts.slice(-1).some((last) => isRightOf(last, box)));
    if (row) row.push(box);
    else rows.push([box]);
  }
  return rows.filter((parts) => parts.length > 1).map((parts) => joined(parts));
}

/** A plate has one line or two. */
const groupsOf = (lines: Line[]) =>
  lines.flatMap((upper) => [
    [upper],
    ...lines.filter(({ box }) => isUnder(upper.box, box)).map((lower) => [upper, lower]),
  ]);

const likeliestFirst = (looks: Look[]) =>
  looks.toSorted((a, b) => b.odds * b.prominence - a.odds * a.prominence);

/** Searches the whole picture, looks closer at the two likeliest places, and reads the best in other framings. */
export async function lookForPlates(models: TextModels, picture: Picture, layouts: Layouts) {
  const { width, height } = picture;
  const prominenceOf = (box: Box) =>
    Math.sqrt(box.height * Math.min(box.width, 5 * box.height)) *
    Math.exp(-3 * ((box.x / width - 0.5) ** 2 + (box.y / height - 0.55) ** 2));

  const lookAt = (lines: Line[]): Look => {
    const box = joined(lines.map((line) => line.box));
    const spellings = spell(
      lines.flatMap(({ steps }) => [...steps, {}]),
      layouts,
    );
    return { lines, box, spellings, odds: spellings[0]?.odds ?? 1e-9, prominence: prominenceOf(box) };
  };
  const read = async (boxes: Box[], framing: Framing) => {
    const lines: Line[] = [];
    for (const box of boxes) lines.push({ box, steps: await readText(models, picture, box, framing) });
    return lines;
  };
  const search = async (area: Box, zoom: number, leastHeight = 0) => {
    const boxes = (await findText(models, picture, area, zoom))
      .filter((box) => box.height > leastHeight && box.width < 9 * box.height)
      .sort((a, b) => prominenceOf(b) - prominenceOf(a))
      .slice(0, MOST_LINES);
    return groupsOf(await read([...boxes, ...rowsAmong(boxes)], plain)).map(lookAt);
  };
  const searchAround = ({ box, lines }: Look) => {
    const lineHeight = Math.max(...lines.map((line) => line.box.height));
    const area = {
      ...box,
      width: Math.max(box.width + 3 * lineHeight, 7 * lineHeight),
      height: 4 * lineHeight,
    };
    return search(area, CLOSE_HEIGHT / lineHeight, lineHeight / 2);
  };

  const pixels = Math.max(SEARCH_PIXELS.least, Math.min(SEARCH_PIXELS.most, width * height));
  const zoom = Math.sqrt(pixels / (width * height));
  const looks: Look[] = [];
  for (const { closer, y } of searches) {
    const area = { x: width / 2, y: height * y, width: width / closer, height: height / closer, angle: 0 };
    const found = likeliestFirst(await search(area, zoom * closer));
    const [first] = found;
    if (!first) continue;
    looks.push(...found, ...(await searchAround(first)));
    const rival = found.find((look) => !overlap(look.box, first.box) && look.odds > RIVAL * first.odds);
    if (rival) looks.push(...(await searchAround(rival)));
    if (looks.some(({ odds }) => odds > LIKELY)) break;
  }
  const [best] = likeliestFirst(looks);
  if (!best) return [];
  const boxes = best.lines.map(({ box }) => box);
  for (const framing of otherFramings) looks.push(lookAt(await read(boxes, framing)));
  return looks;
}
