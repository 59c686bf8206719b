import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';

interface StepRowProps {
  icon: ComponentProps<typeof Icon>;
  title: string;
  at: string;
  note: string;
}

/** Something that was done to a vehicle, on this phone or by someone else. */
export function StepRow({ icon, title, at, note }: StepRowProps) {
  const { time } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon {...icon} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" colour="muted">
          {joined([time(at), note])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  words: { flex: 1 },
}));
