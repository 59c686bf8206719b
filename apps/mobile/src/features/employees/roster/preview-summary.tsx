import type { RosterPreview } from '@keystand/shared';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

const outcomes = [
  ['added', 'success'],
  ['updated', 'text'],
  ['moved', 'text'],
  ['badge', 'warning'],
  ['unchanged', 'text'],
  ['removed', 'danger'],
  ['inactive', 'text'],
  ['problems', 'warning'],
] as const;

export function PreviewSummary({ preview }: { preview: RosterPreview }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { layout, affected, problems, hiddenRows } = preview;
  const moved = affected.filter(({ outcome }) => outcome === 'moved').length;
  const counts = {
    ...preview.counts,
    updated: preview.counts.updated - moved,
    moved,
    badge: affected.filter(({ replacesBadge }) => replacesBadge).length,
    problems: problems.length,
  };

  if (!layout.employeeCode || !layout.name) return <Notice message={t('roster.pickColumns')} />;
  return (
    <Section title={t('roster.preview')}>
      <Card>
        {outcomes
          .filter(([outcome]) => outcome === 'added' || counts[outcome] > 0)
          .map(([outcome, colour]) => (
            <ValueRow
              key={outcome}
              label={t(`roster.count.${outcome}`)}
              value={counts[outcome].toLocaleString(locale)}
              colour={colour}
            />
          ))}
      </Card>
      {hiddenRows > 0 && <Notice message={t('roster.hiddenRows', { count: hiddenRows })} />}
      {problems.length > 0 && <Notice kind="warning" message={t('roster.problemsHint')} />}
    </Section>
  );
}
