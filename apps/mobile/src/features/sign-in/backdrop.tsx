import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/theme';

const RAMP = 'M-60 190C120 250 200 40 470 90';

/** Soft lights, and a garage ramp that sweeps behind the wordmark. */
export function Backdrop() {
  const { chart, colours, gradients } = useTheme();
  const lights = { blue: colours.accent, violet: chart.violet };
  return (
    <LinearGradient aria-hidden colors={gradients.hero} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 800" preserveAspectRatio="xMidYMin slice">
        <Defs>
          {Object.entries(lights).map(([id, colour]) => (
            <RadialGradient key={id} id={id}>
              <Stop offset={0} stopColor={colour} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colour} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Circle cx={20} cy={60} r={260} fill="url(#blue)" />
        <Circle cx={410} cy={430} r={270} fill="url(#violet)" />
        <Path d={RAMP} fill="none" stroke={colours.accent} strokeOpacity={0.09} strokeWidth={64} />
        <Path
          d={RAMP}
          fill="none"
          stroke={colours.accent}
          strokeOpacity={0.3}
          strokeWidth={2.5}
          strokeDasharray="14 16"
          strokeLinecap="round"
        />
      </Svg>
    </LinearGradient>
  );
}
