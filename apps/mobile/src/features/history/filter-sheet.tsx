import { earliest, latest, settlements } from '@keystand/shared';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { DateField } from '@/components/date-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { makeStyles } from '@/theme';
import type { FilterProps, Filters } from './filters';

/** Filters apply as they are set, so closing the sheet loses nothing. */
export function FilterSheet({ filters, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const set = (changes: Filters) => onChange({ ...filters, ...changes });
  const { cardsEnabled } = useSite();
  const methods = settlements
    .filter((value) => value !== 'card' || cardsEnabled)
    .map((value) => ({ value, label: t(`terms.settlement.${value}`) }));
  const term = (name: 'token' | 'plate' | 'name' | 'receipt') => ({
    label: t(`history.${name}`),
    value: filters[name] ?? '',
    maxLength: 100,
    onChangeText: (text: string) => set({ [name]: text }),
  });

  return (
    <Sheet
      open
      title={t('history.filters')}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button variant="secondary" label={t('common.clear')} onPress={() => onChange({})} />
          <Button label={t('history.showResults')} onPress={onClose} style={styles.half} />
        </View>
      }
    >
      <View style={styles.row}>
        <DateField
          label={t('history.from')}
          value={filters.from}
          onChange={(from) => set({ from, to: filters.to && latest(from, filters.to) })}
          style={styles.half}
        />
        <DateField
          label={t('history.to')}
          value={filters.to}
          onChange={(to) => set({ to, from: filters.from && earliest(filters.from, to) })}
          style={styles.half}
        />
      </View>
      <View style={styles.row}>
        <TextField {...term('token')} autoCapitalize="characters" style={styles.half} />
        <TextField {...term('plate')} autoCapitalize="characters" style={styles.half} />
      </View>
      <View style={styles.row}>
        <TextField
          {...term('name')}
          autoCapitalize="words"
          placeholder={t('history.nameHint')}
          style={styles.half}
        />
        <TextField {...term('receipt')} autoCapitalize="characters" style={styles.half} />
      </View>
      <Choices
        segmented
        label={t('history.method')}
        options={[{ value: 'any', label: t('history.anyMethod') }, ...methods]}
        value={filters.method ?? 'any'}
        onChange={(method) => set({ method: method === 'any' ? undefined : method })}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space, textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 150 * textScale },
}));
