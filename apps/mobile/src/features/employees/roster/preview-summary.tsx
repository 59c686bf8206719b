import type { RosterPreview } from '@keystand/shared';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';

const outcomes = [
  ['added', 'success'],
  ['updated', 'text'],
  ['unchanged', 'text'],
  ['removed', 'danger'],
  ['inactive', 'text'],
  ['problems', 'warning'],
] as const;

export function PreviewSummary({ preview }: { preview: RosterPreview }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { layout, examples, problems, hiddenRows } = preview;
  const counts = { ...preview.counts, problems: problems.length };

  if (!layout.employeeCode || !layout.name) return <Notice message={t('roster.pickColumns')} />;
  return (
    <>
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
      </Section>
      {examples.length > 0 && (
        <Section title={t('roster.examples')}>
          <Card divided>
            {examples.map((person) => (
              <ListRow
                key={person.employeeCode}
                title={person.name}
                subtitle={joined([person.employeeCode, person.company])}
              />
            ))}
          </Card>
        </Section>
      )}
      {problems.length > 0 && (
        <Section title={t('roster.problems')}>
          <Notice kind="warning" message={t('roster.problemsHint')} />
        </Section>
      )}
    </>
  );
}
