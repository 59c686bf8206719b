export { stageTones, type Tone } from './colours';
export { makeStyles, ThemeProvider, useTheme, type Colour, type Theme } from './theme';
export { typography, type TextVariant } from './typography';
export { useWidth } from './use-width';
