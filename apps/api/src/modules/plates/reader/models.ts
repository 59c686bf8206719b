import type { Planes } from './picture';

/** PaddleOCR's PP-OCRv4 text models, on whatever runs them. */
export interface TextModels {
  /** For each pixel, the chance that it lies in the core of a line of text. */
  detect(picture: Planes): Promise<Float32Array>;
  /** For each step along a line of text, the chance of each of `symbols`. */
  recognise(line: Planes): Promise<Float32Array>;
  symbols: string[];
}
