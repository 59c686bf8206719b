import { paysForAnything, settlements, usesPasses } from '@keystand/shared';
import { View } from 'react-native';
import { Choices } from '@/components/choices';
import { DayFilterSheet, usePairStyles } from '@/components/day-filter-sheet';
import { OnRequest } from '@/components/on-request';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import type { FilterProps, Filters } from './filters';

export function FilterSheet({ filters, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = usePairStyles();
  const set = (changes: Filters) => onChange({ ...filters, ...changes });
  const site = useSite();
  const methods = settlements
    .filter((value) => value !== 'card' || site.cardsEnabled)
    .filter((value) => value !== 'tenant' || site.tenants?.some(paysForAnything))
    .filter((value) => value !== 'pass' || usesPasses(site))
    .map((value) => ({ value, label: t(`terms.settlement.${value}`) }));
  const term = (name: 'token' | 'plate' | 'name' | 'receipt') => ({
    label: t(`history.${name}`),
    value: filters[name] ?? '',
    maxLength: 100,
    onChangeText: (text: string) => set({ [name]: text }),
  });

  return (
    <DayFilterSheet days={filters} onChange={set} onClear={() => onChange({})} onClose={onClose}>
      <View style={styles.row}>
        <TextField {...term('token')} autoCapitalize="characters" style={styles.half} />
        <TextField {...term('plate')} autoCapitalize="characters" style={styles.half} />
      </View>
      <TextField {...term('name')} autoCapitalize="words" placeholder={t('history.nameHint')} />
      <Choices
        segmented
        label={t('history.method')}
        options={[{ value: 'any', label: t('history.anyMethod') }, ...methods]}
        value={filters.method ?? 'any'}
        onChange={(method) => set({ method: method === 'any' ? undefined : method })}
      />
      <OnRequest label={t('history.receipt')} isInUse={Boolean(filters.receipt)}>
        {(focus) => <TextField {...term('receipt')} {...focus} autoCapitalize="characters" />}
      </OnRequest>
    </DayFilterSheet>
  );
}
