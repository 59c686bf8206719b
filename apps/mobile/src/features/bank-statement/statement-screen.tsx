import {
  bankStatementEndpoints,
  bankStatementFields,
  type BankStatementLayout,
  bankStatementLimits,
} from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ToggleRow } from '@/components/toggle-row';
import { ChooseFileScreen } from '@/features/table-file/choose-file-screen';
import { ColumnFields } from '@/features/table-file/column-fields';
import { type ChosenFile, FileCard } from '@/features/table-file/file-card';
import { useTablePreview } from '@/features/table-file/use-table-preview';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { FindingsScreen } from './findings-screen';

function PreviewScreen(chosenFile: ChosenFile) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<BankStatementLayout>>({});
  const [picking, setPicking] = useState(false);
  const preview = useTablePreview(chosenFile.file, bankStatementLimits, chosen, (options) =>
    api(bankStatementEndpoints.preview, { body: chosen }, options),
  );
  const { data } = preview;
  const fileCard = <FileCard {...chosenFile} preview={preview} />;
  if (!data) return <Screen title={t('bankStatement.title')}>{fileCard}</Screen>;

  return (
    <FindingsScreen preview={data} isStale={preview.isFetching}>
      {fileCard}
      {picking || !data.period ? (
        <ColumnFields
          fields={bankStatementFields}
          labelOf={(field) => t(`bankStatement.field.${field}`)}
          preview={data}
          chosen={chosen}
          onChange={(columns) => {
            setPicking(true);
            setChosen(columns);
          }}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="options-outline"
          label={t('bankStatement.changeColumns')}
          onPress={() => setPicking(true)}
        />
      )}
      {data.isDateOrderUnclear && (
        <ToggleRow
          label={t('bankStatement.monthFirst')}
          value={(chosen.dateOrder ?? data.layout.dateOrder) === 'mdy'}
          onChange={(monthFirst) => setChosen({ ...chosen, dateOrder: monthFirst ? 'mdy' : 'dmy' })}
        />
      )}
    </FindingsScreen>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  return (
    <ChooseFileScreen
      title={t('bankStatement.title')}
      intro={t('bankStatement.intro')}
      hint={t('bankStatement.introHint', bankStatementLimits)}
      preview={PreviewScreen}
    />
  );
}
