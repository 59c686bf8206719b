import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/go-back';
import { makeStyles } from '@/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** Sits at the header's end, usually an `IconButton`. */
  action?: ReactNode;
  /** Replaces going back; `null` removes the button. */
  onBack?: (() => unknown) | null;
}

export function ScreenHeader({ title, action, onBack = goBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  header: { borderBottomWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  title: { flex: 1 },
}));
