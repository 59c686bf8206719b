/** Enough to show a scratch, at a few hundred kilobytes. */
export const LONGEST_SIDE = 1600;
export const JPEG_QUALITY = 0.75;
