import type { TextStyle } from 'react-native';

const displayFont = 'CalSans_400Regular';

export const textScales = { normal: 1, large: 1.12, largest: 1.25 } as const;

export function typography(scale: number) {
  const sized = (fontSize: number, leading: number) => ({
    fontSize: Math.round(fontSize),
    lineHeight: Math.round(fontSize * leading),
  });
  // Titles and buttons are large already, so they grow half as much and stay on one line.
  const halfScale = (1 + scale) / 2;
  const display = (fontSize: number) => ({
    ...sized(fontSize * halfScale, 1.25),
    fontFamily: displayFont,
    letterSpacing: 0.3,
  });
  const system = (fontSize: number, fontWeight: TextStyle['fontWeight'], growth = scale) => ({
    ...sized(fontSize * growth, 1.35),
    fontWeight,
  });

  return {
    giant: display(44),
    hero: display(28),
    title: display(26),
    heading: display(20),
    button: system(19, '600', halfScale),
    body: system(18, '400'),
    strong: system(18, '600'),
    secondary: system(16, '400'),
    label: system(16, '600'),
    caption: system(14, '400'),
    tag: system(13, '600'),
    overline: { ...system(13, '700'), letterSpacing: 0.8, textTransform: 'uppercase' },
  } satisfies Record<string, TextStyle>;
}

export type TextVariant = keyof ReturnType<typeof typography>;
