import { earliest, latest } from '@keystand/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { Button } from './button';
import { DateField } from './date-field';
import { Sheet } from './sheet';

type Days = { from?: string; to?: string };

interface DayFilterSheetProps {
  days: Days;
  onChange: (days: Days) => void;
  onClear: () => void;
  onClose: () => void;
  /** The list's other filters. */
  children: ReactNode;
}

/** A list's filters, led by a span of days. They apply as they are set, so closing the sheet loses nothing. */
export function DayFilterSheet({ days, onChange, onClear, onClose, children }: DayFilterSheetProps) {
  const { t } = useTranslation();
  const styles = usePairStyles();
  return (
    <Sheet
      open
      title={t('history.filters')}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button variant="secondary" label={t('common.clear')} onPress={onClear} />
          <Button label={t('history.showResults')} onPress={onClose} style={styles.half} />
        </View>
      }
    >
      <View style={styles.row}>
        <DateField
          label={t('history.from')}
          value={days.from}
          onChange={(from) => onChange({ from, to: days.to && latest(from, days.to) })}
          style={styles.half}
        />
        <DateField
          label={t('history.to')}
          value={days.to}
          onChange={(to) => onChange({ to, from: days.from && earliest(days.from, to) })}
          style={styles.half}
        />
      </View>
      {children}
    </Sheet>
  );
}

/** For two fields side by side, or one above the other where they do not fit. */
export const usePairStyles = makeStyles(({ space, textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 150 * textScale },
}));
