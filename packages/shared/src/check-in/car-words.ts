import type { Translate } from '../i18n';
import type { Vehicle } from '../vehicles/records';

/** A swatch is stored under its English name, so that each phone can show it in its own language. */
export const carColours = [
  'White',
  'Black',
  'Silver',
  'Grey',
  'Blue',
  'Red',
  'Green',
  'Brown',
  'Beige',
  'Yellow',
  'Orange',
] as const;
export type CarColour = (typeof carColours)[number];

export const swatchOf = (colour: string) =>
  carColours.find((name) => name.toLowerCase() === colour.toLowerCase());

/** A swatch's name in the reader's language; any other colour as it was typed. */
function colourName(colour: string, t: Translate) {
  const swatch = swatchOf(colour);
  return swatch ? t(`claim.colours.${swatch}`) : colour;
}

/** `White Toyota` or `Toyota Blanco`; empty where neither was noted. */
export const describeCar = ({ make, colour }: Pick<Vehicle, 'make' | 'colour'>, t: Translate) =>
  t('claim.car', { make, colour: colourName(colour, t) }).trim();
