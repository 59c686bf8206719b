import { View } from 'react-native';
import { Text } from '@/components/text';

export function StepHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="hero">
        {title}
      </Text>
      <Text variant="secondary" colour="muted">
        {hint}
      </Text>
    </View>
  );
}
