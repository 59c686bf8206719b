import type { BankStatementPreview } from '@keystand/shared';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

const outcomes = [
  ['matches', 'success'],
  ['corrections', 'warning'],
  ['suggestions', 'text'],
  ['review', 'danger'],
  ['known', 'text'],
  ['tooRecent', 'text'],
  ['problems', 'warning'],
] as const;

interface SummaryProps {
  preview: BankStatementPreview;
  suggestions: number;
  review: number;
}

export function Summary({ preview, ...chosen }: SummaryProps) {
  const { t } = useTranslation();
  const { day, locale } = useFormat();
  const { period, sites, matches, corrections, problems } = preview;
  const counts = {
    ...preview.counts,
    ...chosen,
    matches: matches.length,
    corrections: corrections.length,
    problems: problems.length,
  };

  if (!period) return <Notice message={t('bankStatement.pickColumns')} />;
  return (
    <Section title={[...new Set([period.from, period.to])].map(day).join(' – ')}>
      <Card>
        {outcomes
          .filter(([outcome]) => outcome === 'matches' || counts[outcome] > 0)
          .map(([outcome, colour]) => (
            <ValueRow
              key={outcome}
              label={t(`bankStatement.count.${outcome}`)}
              value={counts[outcome].toLocaleString(locale)}
              colour={colour}
            />
          ))}
      </Card>
      {!sites.some(({ isPaidHere }) => isPaidHere) && (
        <Notice kind="warning" message={t('bankStatement.nothingMatches')} />
      )}
    </Section>
  );
}
