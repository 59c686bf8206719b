import { bankStatementEndpoints, bankStatementFindings, type BankStatementPreview } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { MultiChoices } from '@/components/choices';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { api, errorText, queryClient } from '@/lib/api';
import { goBack } from '@/lib/go-back';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { Corrections, Remainder, Suggestions } from './finding-lists';
import { Summary } from './summary';

interface FindingsScreenProps {
  preview: BankStatementPreview;
  /** The file is being read again, with other columns. */
  isStale: boolean;
  /** The file and how it is read. */
  children: ReactNode;
}

export function FindingsScreen({ preview, isStale, children }: FindingsScreenProps) {
  const { t } = useTranslation();
  const [siteIds, setSiteIds] = useState<string[]>();
  const [sent, setSent] = useState(0);
  // Read with other columns, a row may suggest another payment, so acceptance holds for one preview.
  const [acceptance, setAcceptance] = useState({ preview, rows: new Set<number>() });
  const accepted = acceptance.preview === preview ? acceptance.rows : new Set<number>();
  const findings = bankStatementFindings(preview, accepted, siteIds);
  const { requests, confirmed, suggestions, missing, strays } = findings;
  const differing = preview.corrections.filter(({ row, payment }) => row.amountMinor !== payment.amountMinor);
  const review = differing.length + missing.length + strays.length;

  const applying = useMutation({
    async mutationFn() {
      for (const [index, body] of requests.entries()) {
        setSent(index);
        await api(bankStatementEndpoints.apply, { body });
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['flags'] }),
  });
  const apply = () =>
    applying.mutate(undefined, {
      onSuccess() {
        haptics.light();
        toast(t('bankStatement.done', { confirmed, review }));
        goBack();
      },
    });

  const footer = applying.isPending ? (
    <ProgressBar label={t('bankStatement.saving')} done={sent} total={requests.length} />
  ) : (
    <>
      <Notice
        kind="error"
        message={applying.error && t('bankStatement.stopped', { cause: errorText(applying.error) })}
      />
      <Button
        label={confirmed > 0 ? t('bankStatement.apply', { count: confirmed }) : t('bankStatement.finish')}
        busy={isStale}
        disabled={!preview.period}
        onPress={apply}
      />
    </>
  );

  return (
    <Screen title={t('bankStatement.title')} footer={footer}>
      {children}
      <Summary preview={preview} suggestions={suggestions.length} review={review} />
      {(preview.sites.length > 1 || preview.sites.some(({ isPaidHere }) => !isPaidHere)) && (
        <MultiChoices
          label={t('bankStatement.sites')}
          hint={t('bankStatement.sitesHint')}
          options={preview.sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={findings.siteIds}
          onChange={setSiteIds}
        />
      )}
      <Corrections preview={preview} />
      <Suggestions
        preview={{ ...preview, suggestions }}
        accepted={accepted}
        onChange={(rows) => setAcceptance({ preview, rows: new Set(rows) })}
      />
      <Remainder preview={{ ...preview, missing, strays }} />
    </Screen>
  );
}
