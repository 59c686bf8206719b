import { statementStatus, type StatementSummary } from '@keystand/shared';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/lib/i18n';

const tones = {
  preview: 'neutral',
  owing: 'warning',
  partPaid: 'warning',
  paid: 'success',
  settled: 'success',
  credit: 'indigo',
} as const;

export function StatusPill({ statement }: { statement: StatementSummary }) {
  const { t } = useTranslation();
  const status = statementStatus(statement);
  return <Pill tone={tones[status]} label={t(`statements.status.${status}`)} />;
}
