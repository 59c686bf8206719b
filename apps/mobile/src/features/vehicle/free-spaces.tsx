import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { keyboardScrollable } from '@/components/keyboard-scrollable';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { usePlaces } from './use-places';

/** One line with each zone that has a capacity, or nothing. */
export function FreeSpaces({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spaces } = usePlaces();
  if (spaces.length === 0) return null;
  return (
    <View role="group" aria-label={t('floor.freeSpaces')} style={style}>
      <ScrollView
        {...keyboardScrollable}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.zones}
      >
        {spaces.map(({ zone, label, isFull }) => (
          <Pill key={zone} label={label} tone={isFull ? 'warning' : 'neutral'} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ zones: { gap: space.xxs, paddingHorizontal: space.md } }));
