import { type Box, boxAround, placedIn, type Point } from './boxes';
import type { TextModels } from './models';
import { cutOut, type Picture } from './picture';

/** The model takes sides that are multiples of this. */
const GRID = 32;
const WHITE = 2.2;
const TEXT_CHANCE = 0.25;
const FEWEST_PIXELS = 16;
/** The model marks a line's core, which it shrinks by about this many times the core's area over its outline. */
const SHRINKAGE = 1.6;

/** The groups of touching pixels that hold text. */
function blobsOf(chances: Float32Array, width: number) {
  const isLeft = new Uint8Array(chances.length).map((_, at) => Number((chances[at] ?? 0) > TEXT_CHANCE));
  const blobs: Point[][] = [];
  for (let start = isLeft.indexOf(1); start >= 0; start = isLeft.indexOf(1, start)) {
    const blob: Point[] = [];
    const take = (x: number, y: number) => {
      if (x < 0 || x >= width || !isLeft[y * width + x]) return;
      isLeft[y * width + x] = 0;
      blob.push({ x, y });
    };
    take(start % width, Math.floor(start / width));
    for (const { x, y } of blob) {
      take(x - 1, y);
      take(x + 1, y);
      take(x, y - 1);
      take(x, y + 1);
    }
    if (blob.length >= FEWEST_PIXELS) blobs.push(blob);
  }
  return blobs;
}

/** The box along a blob's longest axis. A stubby blob has no such axis, and is taken as level. */
function coreOf(blob: Point[]) {
  const mean = (of: (point: Point) => number) =>
    blob.reduce((sum, point) => sum + of(point), 0) / blob.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  const tilt = mean(({ x, y }) => 2 * (x - centre.x) * (y - centre.y));
  const length = mean(({ x, y }) => (x - centre.x) ** 2 - (y - centre.y) ** 2);
  const core = boxAround(blob, Math.atan2(tilt, length) / 2);
  return core.width > 1.8 * core.height && length > 0 ? core : boxAround(blob, 0);
}

/** The lines of text in one area of a picture, which the model sees at `zoom` times its size. */
export async function findText(
  models: TextModels,
  picture: Picture,
  area: Box,
  zoom: number,
): Promise<Box[]> {
  const onGrid = (side: number) => GRID * Math.ceil(Math.max(1, Math.round(side * zoom)) / GRID);
  const [width, height] = [onGrid(area.width), onGrid(area.height)];
  const seen = { ...area, width: width / zoom, height: height / zoom };
  const chances = await models.detect(cutOut(picture, seen, { width, height, white: WHITE }));

  return blobsOf(chances, width).map((blob) => {
    const core = coreOf(blob);
    const [long, high] = [core.width + 1, core.height + 1];
    const margins = (SHRINKAGE * long * high) / (long + high);
    return {
      ...placedIn(seen, { x: (core.x + 0.5 - width / 2) / zoom, y: (core.y + 0.5 - height / 2) / zoom }),
      width: (long + margins) / zoom,
      height: (high + margins) / zoom,
      angle: area.angle + core.angle,
    };
  });
}
