import { type ReactNode, useState } from 'react';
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
  // A date that is being typed passes through other days, so a span that runs backwards waits here.
  const [backwards, setBackwards] = useState<Days>();
  const { from, to } = backwards ?? days;

  function set(span: Days) {
    const isBackwards = span.from && span.to && span.from > span.to;
    setBackwards(isBackwards ? span : undefined);
    if (!isBackwards) onChange(span);
  }

  function clear() {
    setBackwards(undefined);
    onClear();
  }

  return (
    <Sheet
      open
      title={t('history.filters')}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button variant="secondary" label={t('common.clear')} onPress={clear} />
          <Button
            label={t('history.showResults')}
            disabled={!!backwards}
            onPress={onClose}
            style={styles.rest}
          />
        </View>
      }
    >
      <View style={styles.row}>
        <DateField
          label={t('history.from')}
          value={from}
          onChange={(day) => set({ from: day, to })}
          style={styles.half}
        />
        <DateField
          label={t('history.to')}
          value={to}
          error={backwards && t('invalid.dayOrder')}
          onChange={(day) => set({ from, to: day })}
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
  buttons: { flexDirection: 'row', gap: space.xs },
  rest: { flex: 1 },
  half: { flexGrow: 1, flexBasis: 150 * textScale },
}));
