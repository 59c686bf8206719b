import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useTheme } from '@/theme';

const BRACKETS = 'M1 18V1H18M82 1H99V18M99 82V99H82M18 99H1V82';

/** A dark mask over the camera, with a square window. */
export function Viewfinder() {
  const styles = useStyles();
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const side = Math.round(Math.min(width * 0.7, height * 0.36));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.mask} />
      <View style={styles.row}>
        <View style={styles.mask} />
        <Svg width={side} height={side} viewBox="0 0 100 100">
          <Path
            d={BRACKETS}
            fill="none"
            stroke={colours.sky}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.mask} />
      </View>
      <View style={styles.mask} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mask: { flex: 1, backgroundColor: colours.scrim },
  row: { flexDirection: 'row' },
}));
