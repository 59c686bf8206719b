import type { CarColour } from '@keystand/shared';
import { above, box, garage, type Layer, oval, painterOf, type Shape } from './car-pictures';

/** Each character's strokes, as runs of x and y on a grid 4 wide and 8 high, so that no font is needed. */
const strokes: Record<string, string> = {
  0: '103041473818070110',
  1: '123038',
  2: '0110304143070848',
  3: '01103041433424 344547381807',
  4: '38300646',
  5: '400003334447381807',
  6: '4130100107183847453404',
  7: '004018',
  8: '14030110304143341405071838474534',
  9: '0718384741301001031444',
  A: '082048 1636',
  B: '0434434130000838474534',
  C: '4130100107183847',
  D: '00304246380800',
  E: '40000848 0434',
  F: '400008 0434',
  G: '413010010718484424',
  H: '0008 4048 0444',
  I: '2028',
  J: '4047381807',
  K: '0008 4005 1448',
  L: '000848',
  M: '0800254048',
  N: '08004840',
  O: '103041473818070110',
  P: '08003041433404',
  Q: '103041473818070110 2649',
  R: '08003041433404 2448',
  S: '41301001034547381807',
  T: '0040 2028',
  U: '000718384740',
  V: '002840',
  W: '0018233840',
  X: '0048 4008',
  Y: '002440 2428',
  Z: '00400848',
};

const CENTRE = 480;
const TOP = 446;
const UNIT = 4;
const PITCH = 6 * UNIT;
const PEN = 2.2;

/** The pixels that a round pen covers as it writes the plate. */
function inkOf(plate: string): Shape {
  const dots = [...plate].flatMap((character, index) => {
    const left = CENTRE + (index - plate.length / 2) * PITCH + UNIT;
    return [...(strokes[character] ?? '').matchAll(/(\d)(\d)(?=(\d)(\d))/g)].flatMap((line) => {
      const [, x = 0, y = 0, toX = 0, toY = 0] = line.map((at) => Number(at) * UNIT);
      return Array.from({ length: 33 }, (_, step) =>
        oval(left + x + ((toX - x) * step) / 32, TOP + y + ((toY - y) * step) / 32, PEN),
      );
    });
  });
  return (x, y) => dots.some((covers) => covers(x, y));
}

/** A JPEG of a car from behind, with a plate of up to 13 capitals, digits and spaces that the server can read. */
export function platePicture(plate: string, colour: CarColour = 'Blue') {
  const half = (plate.length * PITCH) / 2 + 14;
  const face = box(CENTRE - half, TOP - 12, CENTRE + half, TOP + 44);
  const ink = inkOf(plate);
  const eachSide = (layer: (side: number) => Layer) => [-1, 1].map(layer);
  const paint = painterOf([
    [(x, y) => face(x, y) && ink(x, y), 0x111827],
    [face, 0xf8fafc],
    [box(CENTRE - half - 4, TOP - 16, CENTRE + half + 4, TOP + 48), 0x111827],
    ...eachSide((side) => [oval(CENTRE + side * 205, 385, 52, 20), 0x991b1b]),
    [above(315, oval(CENTRE, 345, 205, 165)), 0x2c4560],
    [box(210, 520, 750, 550), 0x2b3442],
    [above(400, oval(CENTRE, 380, 245, 225))],
    [above(530, oval(CENTRE, 455, 295, 175))],
    ...eachSide((side) => [box(CENTRE + side * 215 - 40, 530, CENTRE + side * 215 + 40, 610), 0x111827]),
    [oval(CENTRE, 608, 330, 20), 0x4b5666],
    ...garage,
  ]);
  return paint(colour).blur(0.8).jpeg().toBuffer();
}
