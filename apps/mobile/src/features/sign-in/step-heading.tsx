import { Text } from '@/components/text';
import { View } from '@/components/view';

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
