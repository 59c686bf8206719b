import type { CarColour } from '@keystand/shared';

/** Car paint looks the same in both themes. */
export const carPaints: Record<CarColour, string> = {
  White: '#FFFFFF',
  Black: '#0B0F19',
  Silver: '#C5CBD3',
  Grey: '#6B7280',
  Blue: '#1D4ED8',
  Red: '#DC2626',
  Green: '#15803D',
  Brown: '#7C4A21',
  Beige: '#E3D3B0',
  Yellow: '#FACC15',
  Orange: '#F97316',
};
