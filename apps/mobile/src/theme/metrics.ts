export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = {
  small: 10,
  control: 14,
  card: 16,
  tile: 20,
  header: 22,
  panel: 28,
  round: 999,
} as const;

/** `touch` is the least a thumb can hit; `form` and `wide` cap a screen's content. */
export const size = { touch: 44, control: 56, form: 600, split: 900, wide: 1200 } as const;
