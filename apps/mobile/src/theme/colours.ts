/** The meanings a tint can carry. The five stages use indigo, accent, success, warning and neutral. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'indigo';

/** `text` reads on `background` at 4.5:1 or better; `solid` is for stripes, dots and bars. */
interface Tint {
  solid: string;
  background: string;
  border: string;
  text: string;
}

const fixed = {
  accent: '#3B82F6',
  primary: '#2563EB',
  dangerFill: '#B91C1C',
  onPrimary: '#FFFFFF',
  /** Behind sheets, and over the camera and photos. */
  scrim: '#020617A6',
  /** Behind the camera and the photo viewer. */
  night: '#020617',
  onNight: '#F8FAFC',
  sky: '#38BDF8',
  /** QR codes are dark on white in both themes, or scanners miss them. */
  paper: '#FFFFFF',
  ink: '#020617',
};

const light = {
  colours: {
    ...fixed,
    page: '#F1F5F9',
    card: '#FFFFFF',
    /** A track or placeholder that sits on a card or on the page. */
    well: '#E2E8F0',
    text: '#0F172A',
    muted: '#475569',
    placeholder: '#64748B',
    border: '#CBD5E1',
    divider: '#E2E8F0',
    control: '#7C8BA1',
    link: '#1D4ED8',
    success: '#047857',
    warning: '#C2410C',
    danger: '#B91C1C',
  },
  tints: {
    neutral: { solid: '#64748B', background: '#E2E8F0', border: '#CBD5E1', text: '#334155' },
    accent: { solid: '#3B82F6', background: '#DBEAFE', border: '#BFDBFE', text: '#1E40AF' },
    success: { solid: '#059669', background: '#D1FAE5', border: '#A7F3D0', text: '#065F46' },
    warning: { solid: '#EA580C', background: '#FFEDD5', border: '#FED7AA', text: '#9A3412' },
    danger: { solid: '#DC2626', background: '#FEE2E2', border: '#FECACA', text: '#991B1B' },
    indigo: { solid: '#6366F1', background: '#E0E7FF', border: '#C7D2FE', text: '#3730A3' },
  } satisfies Record<Tone, Tint>,
  chart: { blue: '#2563EB', green: '#059669', orange: '#EA580C', violet: '#7C3AED', slate: '#64748B' },
  gradients: {
    header: ['#FFFFFF', '#E8EEF7', '#D3DEEE'] as Gradient,
    hero: ['#F0F9FF', '#DBEAFE', '#C7DCFB'] as Gradient,
  },
  shadow: '0 1px 3px #0F172A14',
  raisedShadow: '0 8px 28px #0F172A2E',
};

type Gradient = [string, string, string];
type Palette = typeof light;

const darkTint = (solid: string, text: string): Tint => ({
  solid,
  background: `${solid}33`,
  border: `${solid}59`,
  text,
});

const dark: Palette = {
  colours: {
    ...fixed,
    page: '#0F172A',
    card: '#1E293B',
    well: '#283548',
    text: '#F8FAFC',
    muted: '#94A3B8',
    placeholder: '#8B9AB0',
    border: '#334155',
    divider: '#334155',
    control: '#64748B',
    link: '#7DB4FB',
    success: '#10B981',
    warning: '#F97316',
    danger: '#F87171',
  },
  tints: {
    neutral: darkTint('#94A3B8', '#E2E8F0'),
    accent: darkTint('#3B82F6', '#BFDBFE'),
    success: darkTint('#10B981', '#A7F3D0'),
    warning: darkTint('#F97316', '#FED7AA'),
    danger: darkTint('#F87171', '#FECACA'),
    indigo: darkTint('#818CF8', '#C7D2FE'),
  },
  chart: { blue: '#60A5FA', green: '#34D399', orange: '#FB923C', violet: '#A78BFA', slate: '#94A3B8' },
  gradients: { header: ['#16213A', '#1E293B', '#26344C'], hero: ['#020617', '#0F1D42', '#172554'] },
  shadow: '0 1px 3px #02061752',
  raisedShadow: '0 8px 28px #02061799',
};

export const palettes = { light, dark };

export const stageTones = {
  claimed: 'indigo',
  in_route: 'accent',
  parked: 'success',
  release_requested: 'warning',
  handed_over: 'neutral',
} as const satisfies Record<string, Tone>;
