import { type ComponentType, useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import type { ChosenFile } from './file-card';
import { pickFile } from './pick-file';
import type { TableFile } from './use-table-preview';

interface ChooseFileScreenProps {
  title: string;
  intro: string;
  hint: string;
  /** The screen that takes this one's place once there is a file. */
  preview: ComponentType<ChosenFile>;
}

export function ChooseFileScreen({ title, intro, hint, preview: Preview }: ChooseFileScreenProps) {
  const { t } = useTranslation();
  const [file, setFile] = useState<TableFile>();

  const choose = () =>
    pickFile().then(
      (picked) => picked && setFile(picked),
      (error: unknown) => toast(errorText(error), 'error'),
    );

  if (file) return <Preview key={file.id} file={file} onChooseAnother={choose} />;
  return (
    <Screen
      title={title}
      footer={<Button icon="folder-open-outline" label={t('tableFile.choose')} onPress={choose} />}
    >
      <EmptyState icon="cloud-upload-outline" title={intro} hint={hint} />
    </Screen>
  );
}
