import { useTranslation } from '@/lib/i18n';
import { stageTones } from '@/theme';
import { Pill } from './pill';

export function StagePill({ state }: { state: keyof typeof stageTones }) {
  const { t } = useTranslation();
  return <Pill label={t(`terms.state.${state}`)} tone={stageTones[state]} />;
}
