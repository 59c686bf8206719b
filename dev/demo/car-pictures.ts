import { type CarColour, carColours } from '@keystand/shared';
import sharp from 'sharp';
import { photoKeys } from '../../apps/api/src/database/entities/photos.entity';
import type { PhotoStore } from '../../apps/api/src/shared/ports/photo-store';

const WIDTH = 960;
const HEIGHT = 720;

const paints: Record<CarColour, number> = {
  White: 0xf8fafc,
  Black: 0x1f2430,
  Silver: 0xc3cad4,
  Grey: 0x6b7280,
  Blue: 0x2453b8,
  Red: 0xc02632,
  Green: 0x1f7a4d,
  Brown: 0x74482a,
  Beige: 0xe3d3b0,
  Yellow: 0xf2c230,
  Orange: 0xea7420,
};

export type Shape = (x: number, y: number) => boolean;
export const box =
  (left: number, top: number, right: number, bottom: number): Shape =>
  (x, y) =>
    x >= left && x < right && y >= top && y < bottom;
export const oval =
  (cx: number, cy: number, rx: number, ry = rx): Shape =>
  (x, y) =>
    ((x - cx) / rx) ** 2 + ((y - cy) / ry) ** 2 <= 1;
export const above =
  (limit: number, shape: Shape): Shape =>
  (x, y) =>
    y < limit && shape(x, y);

/** Earlier layers lie in front; one with no colour takes the car's paint. */
export type Layer = [Shape, number?];

export function painterOf(layers: Layer[]) {
  const scene = Array.from({ length: WIDTH * HEIGHT }, (_, at) => {
    const x = at % WIDTH;
    return layers.find(([covers]) => covers(x, (at - x) / WIDTH))?.[1];
  });
  return (colour: CarColour) => {
    const pixels = Buffer.alloc(scene.length * 3);
    scene.forEach((fixed, at) => pixels.writeUIntBE(fixed ?? paints[colour], at * 3, 3));
    return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
  };
}

export const garage: Layer[] = [
  [box(0, 640, WIDTH, 652), 0xfacc15],
  [box(0, 470, WIDTH, HEIGHT), 0x778395],
  [box(0, 130, WIDTH, 170), 0x7c9cc9],
  [box(0, 0, WIDTH, HEIGHT), 0xaab6c6],
];

const fromTheSide: Layer[] = [
  ...[270, 700].flatMap((x): Layer[] => [
    [oval(x, 500, 14), 0x475569],
    [oval(x, 500, 42), 0xd5dbe3],
    [oval(x, 500, 72), 0x111827],
    [above(505, oval(x, 500, 84)), 0x2b3442],
  ]),
  [box(448, 245, 466, 365)],
  [above(360, oval(455, 400, 232, 150)), 0x2c4560],
  [oval(842, 416, 30, 12), 0xfef3c7],
  [oval(108, 410, 20, 12), 0x991b1b],
  [above(500, oval(450, 410, 275, 182))],
  [above(505, oval(560, 450, 335, 100))],
  [above(505, oval(270, 440, 192, 95))],
  [oval(485, 570, 420, 22), 0x4b5666],
  ...garage,
];

/** Demo cars of one colour share a picture. */
export const pictureIdOf = (colour: string) =>
  `6b657973-7461-4e64-9000-${String(carColours.findIndex((name) => name === colour)).padStart(12, '0')}`;

export async function storeCarPictures(photos: PhotoStore) {
  const paint = painterOf(fromTheSide);
  for (const colour of carColours) {
    const picture = paint(colour);
    const keys = photoKeys(pictureIdOf(colour));
    await photos.put(keys.thumb, await picture.clone().resize(320).jpeg().toBuffer());
    await photos.put(keys.full, await picture.blur(0.8).jpeg().toBuffer());
  }
}
