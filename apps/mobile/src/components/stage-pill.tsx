import { useTranslation } from 'react-i18next';
import { stageTones } from '@/theme';
import { Pill } from './pill';

export function StagePill({ state }: { state: keyof typeof stageTones }) {
  const { t } = useTranslation();
  return <Pill label={t(`terms.state.${state}`)} tone={stageTones[state]} />;
}
