import type { Box } from './boxes';

/** Rows of red, green and blue bytes. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** What the models take: a plane each of blue, green and red. */
export interface Planes {
  width: number;
  height: number;
  values: Float32Array;
}

interface Cut {
  width: number;
  height: number;
  /** The value that stands for white. Black is its negative. */
  white: number;
  /** Keeps the box's sides vertical, as they are on a plate seen from one side and above. */
  isUpright?: boolean;
}

/** Cuts a box out of a picture, straightened and at a new size. Beyond its edge, the picture repeats its last pixel. */
export function cutOut(picture: Picture, box: Box, { width, height, white, isUpright }: Cut): Planes {
  const { pixels } = picture;
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const [downX, downY] = isUpright ? [0, 1 / cos] : [-sin, cos];
  // Shrinking averages several samples, or thin strokes would fall between them.
  const samples = Math.max(1, Math.round(box.height / height));
  const gain = (2 * white) / 255 / samples ** 2;
  const values = new Float32Array(3 * width * height).fill(-white);

  for (let row = 0; row < height * samples; row++) {
    const down = ((row + 0.5) / (height * samples) - 0.5) * box.height;
    for (let column = 0; column < width * samples; column++) {
      const along = ((column + 0.5) / (width * samples) - 0.5) * box.width;
      const x = Math.max(0, Math.min(picture.width - 1, box.x + along * cos + down * downX - 0.5));
      const y = Math.max(0, Math.min(picture.height - 1, box.y + along * sin + down * downY - 0.5));
      const [left, top] = [Math.floor(x), Math.floor(y)];
      const toRight = x > left ? 3 : 0;
      const toBelow = y > top ? 3 * picture.width : 0;
      const to = Math.floor(row / samples) * width + Math.floor(column / samples);
      for (let plane = 0; plane < 3; plane++) {
        const from = 3 * (top * picture.width + left) + 2 - plane;
        const upper = blend(x - left, pixels[from], pixels[from + toRight]);
        const lower = blend(x - left, pixels[from + toBelow], pixels[from + toBelow + toRight]);
        const at = plane * width * height + to;
        values[at] = (values[at] ?? 0) + gain * blend(y - top, upper, lower);
      }
    }
  }
  return { width, height, values };
}

const blend = (share: number, from = 0, to = 0) => from + (to - from) * share;
