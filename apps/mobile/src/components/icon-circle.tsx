import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 44 }: IconCircleProps) {
  const { tints } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone].background }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
