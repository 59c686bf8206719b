import { type RosterAnswers, rosterFields, type RosterLayout, type RosterPreview } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { ToggleRow } from '@/components/toggle-row';
import { ColumnFields } from '@/features/table-file/column-fields';
import { type ChosenFile, FileCard } from '@/features/table-file/file-card';
import { errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useDebounced } from '@/lib/use-debounced';
import { PreviewList } from './preview-list';
import { PreviewSummary } from './preview-summary';
import { StatusFields } from './status-fields';
import { changeCount, useRosterImport } from './use-roster-import';
import { WhoseFile } from './whose-file';

const LEAVERS_NAMED = 5;
/** Each answer sends the file again, so a name that is being typed waits for a pause. */
const TYPING_PAUSE_MS = 500;

export function PreviewScreen({ file, onChooseAnother }: ChosenFile) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<RosterLayout>>({});
  const [answers, setAnswers] = useState<RosterAnswers>({});
  const answer = (given: RosterAnswers) => setAnswers({ ...answers, ...given });
  const companyName = useDebounced(answers.companyName, TYPING_PAUSE_MS);
  const { preview, importing, saved } = useRosterImport(file, { ...chosen, ...answers, companyName });
  const { data } = preview;

  async function start({ changes, counts, affected }: RosterPreview) {
    const leavers = affected.flatMap(({ was, now }) => (now ? [] : was.name));
    const names = leavers.slice(0, LEAVERS_NAMED).join(', ') + (leavers.length > LEAVERS_NAMED ? '…' : '.');
    const question = {
      title: t('roster.removeQuestion', { count: counts.removed }),
      message: `${names} ${t('roster.removeHint')}`,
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

  const { layout, statuses, movable } = data;
  const asksWhose = layout.employeeCode > 0 && layout.name > 0 && !layout.company;
  const isUnanswered = asksWhose && answers.companyName === undefined;
  const hasUnclearStatus = statuses.some(({ suggested }) => suggested === null);
  const statusFields = (
    <StatusFields
      statuses={statuses}
      said={answers.statuses}
      onChange={(said) => answer({ statuses: said })}
    />
  );
  const isChecking = preview.isFetching || companyName !== answers.companyName;
  const action =
    total > 0
      ? t('roster.apply', { count: total })
      : t(isChecking ? 'roster.checking' : 'roster.nothingToApply');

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
            label={isUnanswered ? t('roster.whose.first') : action}
            busy={isChecking}
            disabled={total === 0 || isUnanswered || preview.isPlaceholderData}
            onPress={() => start(data)}
          />
        </>
      }
    >
      <PreviewList preview={isUnanswered ? undefined : data}>
        {fileCard}
        {asksWhose && (
          <WhoseFile company={answers.companyName} onChange={(name) => answer({ companyName: name })} />
        )}
        {hasUnclearStatus && statusFields}
        {movable > 0 && (
          <ToggleRow
            label={t('roster.moves', { count: movable })}
            hint={t('roster.movesHint')}
            value={answers.moves ?? true}
            onChange={(moves) => answer({ moves })}
          />
        )}
        <ColumnFields
          fields={rosterFields.filter(
            (field) => field !== 'secondLastName' || layout.lastName || layout[field],
          )}
          labelOf={(field) =>
            t(field === 'name' && layout.lastName ? 'roster.firstName' : `roster.field.${field}`)
          }
          preview={data}
          chosen={chosen}
          onChange={setChosen}
        />
        {!hasUnclearStatus && statusFields}
        {!isUnanswered && <PreviewSummary preview={data} />}
      </PreviewList>
    </Screen>
  );
}
