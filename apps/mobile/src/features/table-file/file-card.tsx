import type { UseQueryResult } from '@tanstack/react-query';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { errorText, hasCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { TableFile } from './use-table-preview';

export interface ChosenFile {
  file: TableFile;
  onChooseAnother: () => unknown;
}

/** The file's name and, until it has been read, how that is going. */
export function FileCard({
  file,
  onChooseAnother,
  preview,
}: ChosenFile & { preview: UseQueryResult<object> }) {
  const { t } = useTranslation();
  return (
    <>
      <Card divided>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={t('tableFile.chooseAnother')}
          onPress={onChooseAnother}
        />
      </Card>
      {hasCode(preview.error, 'invalid') ? (
        <Notice kind="error" message={errorText(preview.error)} />
      ) : (
        !preview.data && <QueryView query={preview}>{() => null}</QueryView>
      )}
    </>
  );
}
