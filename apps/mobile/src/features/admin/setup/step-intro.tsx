import { View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/theme';

const steps = ['sites', 'tariffs', 'services', 'users'] as const;

export function StepIntro({ step }: { step: (typeof steps)[number] }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const place = { done: steps.indexOf(step) + 1, total: steps.length };
  return (
    <View style={{ gap: space.sm }}>
      <ProgressBar {...place} label={t('admin.setup.step', place)} />
      <Text variant="secondary" colour="muted">
        {t(`admin.${step}.about`)}
      </Text>
    </View>
  );
}
