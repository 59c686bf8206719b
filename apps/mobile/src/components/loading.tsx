import { ActivityIndicator } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/theme';

export function Loading() {
  const { t } = useTranslation();
  const { colours, space } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colours.accent}
      style={{ flexGrow: 1, padding: space.xxl }}
    />
  );
}
