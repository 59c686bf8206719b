import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 44 }: IconCircleProps) {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tints[tone].background,
      }}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
