import { rosterLimits } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { pickRoster, type RosterFile } from './pick-roster';
import { PreviewScreen } from './preview-screen';

export function RosterScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState<RosterFile>();

  const choose = () =>
    pickRoster().then(
      (picked) => picked && setFile(picked),
      (error: unknown) => toast(errorText(error), 'error'),
    );

  if (file) return <PreviewScreen key={file.id} file={file} onChooseAnother={choose} />;
  return (
    <Screen
      title={t('roster.title')}
      footer={<Button icon="folder-open-outline" label={t('roster.choose')} onPress={choose} />}
    >
      <EmptyState
        icon="cloud-upload-outline"
        title={t('roster.intro')}
        hint={t('roster.introHint', rosterLimits)}
      />
    </Screen>
  );
}
