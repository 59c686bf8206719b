import {
  formatMonth,
  inSlices,
  type SiteMonth,
  statementEndpoints,
  STATEMENTS_AT_ONCE,
  type StatementSummary,
  sumCharges,
} from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { reloadStatements } from './queries';

/** A batch waits its turn behind a colleague's. */
const timeoutMs = 60_000;

interface IssueButtonProps extends SiteMonth {
  currentMonth: string;
  previews: StatementSummary[];
}

/** Issues what is on screen, a batch at a time. Where that is cut short, it offers the rest. */
export function IssueButton({ siteId, month, currentMonth, previews }: IssueButtonProps) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();
  const [done, setDone] = useState(0);
  const early = month === currentMonth;
  const count = previews.length;

  const issuing = useMutation({
    async mutationFn(all: SiteMonth & { early: boolean; tenantIds: string[] }) {
      setDone(0);
      for (const tenantIds of inSlices(all.tenantIds, STATEMENTS_AT_ONCE)) {
        await api(statementEndpoints.issue, { body: { ...all, tenantIds } }, { timeoutMs });
        setDone((before) => before + tenantIds.length);
      }
    },
    onSuccess: (_, { tenantIds }) => toast(t('statements.issue.done', { count: tenantIds.length })),
    onSettled: reloadStatements,
  });

  async function ask() {
    const amount = money(sumCharges(previews).totalMinor);
    const isMeant = await confirm({
      title: t('statements.issue.question', { count, month: formatMonth(month, locale) }),
      message: joined([t('statements.issue.hint', { amount }), early && t('statements.issue.notOver')], ' '),
      confirmLabel: t('statements.issue.confirm'),
      danger: early,
    });
    if (isMeant)
      issuing.mutate({ siteId, month, early, tenantIds: previews.map(({ tenantId }) => tenantId) });
  }

  if (issuing.isPending) {
    const progress = { done, total: issuing.variables.tenantIds.length };
    return <ProgressBar label={t('statements.issue.progress', progress)} {...progress} />;
  }
  return (
    <>
      <Notice kind="error" message={issuing.error && errorText(issuing.error)} />
      <Button
        variant={early ? 'secondary' : 'primary'}
        label={early ? t('statements.issue.early') : t('statements.issue.action', { count })}
        onPress={ask}
      />
    </>
  );
}
