import { rosterLimits } from '@keystand/shared';
import { ChooseFileScreen } from '@/features/table-file/choose-file-screen';
import { useTranslation } from '@/lib/i18n';
import { PreviewScreen } from './preview-screen';

export function RosterScreen() {
  const { t } = useTranslation();
  return (
    <ChooseFileScreen
      title={t('roster.title')}
      intro={t('roster.intro')}
      hint={t('roster.introHint', rosterLimits)}
      preview={PreviewScreen}
    />
  );
}
