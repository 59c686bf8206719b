import { takingsMinor, type Report } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useWidth } from '@/theme';
import { useNotation } from './use-notation';

const total = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

export function Headlines({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { medium, wide } = useWidth();
  const { money, count, plural } = useNotation();
  const takings = takingsMinor(report);
  const cashShare = report.cashMinor / (takings || 1);
  const pairs = [
    [
      {
        label: t('reports.takings'),
        icon: 'wallet-outline',
        tone: 'success',
        value: money(takings),
        // Corrections of earlier days can leave a method below zero, which no percentage describes.
        note:
          cashShare >= 0 && cashShare <= 1
            ? t('reports.cashShare', { percent: Math.round(100 * cashShare) })
            : `${t('terms.settlement.cash')} ${money(report.cashMinor)}`,
      },
      {
        label: t('reports.stays'),
        icon: 'car-outline',
        tone: 'accent',
        value: count(report.stays),
        note: t('reports.arrived', plural(total(report.arrivalsByHour))),
      },
    ],
    [
      {
        label: t('reports.parts.tax'),
        icon: 'receipt-outline',
        tone: 'indigo',
        value: money(report.taxMinor),
        note: t('reports.onFees', { amount: money(report.feeMinor) }),
      },
      {
        label: t('reports.waived'),
        icon: 'play-skip-forward-outline',
        tone: 'warning',
        value: money(report.waivedMinor),
        note: t('reports.skipCount', plural(total(report.waivedByReason.map(({ skips }) => skips)))),
      },
    ],
  ] as const;

  return (
    <View style={[styles.pairs, wide && styles.inOneRow]}>
      {pairs.map((pair) => (
        <View key={pair[0].label} style={[styles.pair, wide && styles.half]}>
          {pair.map(({ label, icon, tone, value, note }) => (
            <Card key={label} role="group" aria-label={label} style={styles.tile}>
              <View style={styles.label}>
                <IconCircle name={icon} tone={tone} size={30} />
                <Text variant="label" colour="muted">
                  {label}
                </Text>
              </View>
              <Text variant={medium ? 'hero' : 'heading'}>{value}</Text>
              <Text variant="caption" colour="muted">
                {note}
              </Text>
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pairs: { gap: space.sm },
  inOneRow: { flexDirection: 'row', gap: space.md },
  half: { flex: 1, columnGap: space.md },
  // A tile takes half of the row, or all of it when its amount would not fit on one line.
  pair: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: space.xxs, paddingVertical: space.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
