import { makeStyles, useTint, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { View } from './view';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 44 }: IconCircleProps) {
  return (
    <View style={[useStyles().circle, useTint(tone), { width: size, height: size }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
