import { rosterFields, type RosterLayout, type RosterPreview } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { RowList } from '@/features/admin/records/row-list';
import { ColumnFields } from '@/features/table-file/column-fields';
import { type ChosenFile, FileCard } from '@/features/table-file/file-card';
import { errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { PreviewSummary } from './preview-summary';
import { changeCount, useRosterImport } from './use-roster-import';

export function PreviewScreen({ file, onChooseAnother }: ChosenFile) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState<Partial<RosterLayout>>({});
  const { preview, importing, saved } = useRosterImport(file, chosen);
  const { data } = preview;

  async function start({ changes, counts }: RosterPreview) {
    const question = {
      title: t('roster.removeQuestion', { count: counts.removed }),
      message: t('roster.removeHint'),
      confirmLabel: t('roster.removeConfirm'),
      danger: true,
    };
    if (counts.removed > 0 && !(await confirm(question))) return;
    importing.mutate(changes, {
      onSuccess() {
        haptics.light();
        toast(t('roster.done', counts));
        router.dismissTo('/admin/employees');
      },
    });
  }

  const fileCard = <FileCard file={file} onChooseAnother={onChooseAnother} preview={preview} />;
  if (!data) return <Screen title={t('roster.title')}>{fileCard}</Screen>;

  const total = changeCount(data.changes);
  if (importing.isPending) {
    const progress = { done: saved, total };
    return (
      <Screen
        title={t('roster.title')}
        footer={<ProgressBar {...progress} label={t('roster.progress', progress)} />}
      >
        <EmptyState
          icon="cloud-upload-outline"
          title={t('roster.importing')}
          hint={t('roster.importingHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('roster.title')}
      scroll={false}
      footer={
        <>
          <Notice
            kind="error"
            message={importing.error && t('roster.stopped', { cause: errorText(importing.error) })}
          />
          <Button
            label={total > 0 ? t('roster.apply', { count: total }) : t('roster.nothingToApply')}
            busy={preview.isFetching}
            disabled={total === 0}
            onPress={() => start(data)}
          />
        </>
      }
    >
      <RowList
        data={data.problems}
        toRow={({ row, who, cause }) => ({
          id: String(row),
          title: joined([t('tableFile.rowNumber', { row }), who]),
          subtitle: cause,
        })}
        ListHeaderComponent={
          <View style={styles.header}>
            {fileCard}
            <ColumnFields
              fields={rosterFields}
              labelOf={(field) =>
                t(field === 'name' && data.layout.lastName ? 'roster.firstName' : `roster.field.${field}`)
              }
              preview={data}
              chosen={chosen}
              onChange={setChosen}
            />
            <PreviewSummary preview={data} />
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
}));
