/** A rectangle about its centre, in pixels, turned clockwise by `angle` radians. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

export type Point = Pick<Box, 'x' | 'y'>;

const turned = ({ x, y }: Point, angle: number) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** Where a point lies from a box's centre, along the box's own sides. */
const seenFrom = (box: Box, { x, y }: Point) => turned({ x: x - box.x, y: y - box.y }, -box.angle);

/** The reverse of `seenFrom`. */
export function placedIn(box: Box, offset: Point) {
  const { x, y } = turned(offset, box.angle);
  return { x: box.x + x, y: box.y + y };
}

/** The smallest box at this angle that holds the points. */
export function boxAround(points: Point[], angle: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = turned(point, -angle);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const centre = turned({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

const cornersOf = (box: Box) =>
  [-0.5, 0.5].flatMap((x) => [-0.5, 0.5].map((y) => placedIn(box, { x: x * box.width, y: y * box.height })));

export const joined = (boxes: Box[], angle = boxes[0]?.angle ?? 0) =>
  boxAround(boxes.flatMap(cornersOf), angle);

function holds(box: Box, point: Point) {
  const { x, y } = seenFrom(box, point);
  return Math.abs(x) < box.width / 2 && Math.abs(y) < box.height / 2;
}

export const overlap = (a: Box, b: Box) => holds(a, b) || holds(b, a);

const areAlike = (a: Box, b: Box) => Math.min(a.height, b.height) > 0.6 * Math.max(a.height, b.height);

/** Whether `next` carries on the same line of text. */
export function isRightOf(box: Box, next: Box) {
  const { x, y } = seenFrom(box, next);
  const gap = x - (box.width + next.width) / 2;
  return areAlike(box, next) && x > 0 && gap < box.height && Math.abs(y) < box.height / 2;
}

/** Whether `next` is the following line of the same text. */
export function isUnder(box: Box, next: Box) {
  const { x, y } = seenFrom(box, next);
  const height = (box.height + next.height) / 2;
  const isAligned = Math.abs(x) < Math.max(box.width, next.width) / 3;
  return areAlike(box, next) && isAligned && y > height / 2 && y < 1.4 * height;
}
