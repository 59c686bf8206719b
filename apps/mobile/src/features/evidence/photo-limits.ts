export interface JpegLimits {
  longestSide: number;
  quality: number;
}

/** Enough to show a scratch, at a few hundred kilobytes. */
export const EVIDENCE: JpegLimits = { longestSide: 1600, quality: 0.75 };

/** About 65 kB. At any less, the reader is sure of far fewer plates. */
export const SMALL_COPY: JpegLimits = { longestSide: 1024, quality: 0.6 };
