import { dayInZone, MINUTE_MS } from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles, useTheme } from '@/theme';
import { FilterSheet } from './filter-sheet';
import { quickRanges, type FilterProps } from './filters';

interface FilterBarProps extends FilterProps {
  cashier: string;
  /** Stands at the end of the chips. */
  action: ReactNode;
}

export function FilterBar({ filters, cashier, action, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const { from, to, token, name, receipt, method, cashierId, trait } = filters;
  const ranges = quickRanges(dayInZone(useNow(MINUTE_MS), format.timeZone));
  const range = ranges.find((quick) => quick.from === from && quick.to === to);
  const days = [from, to].map((day) => (day ? format.day(day) : '…')).join(' – ');
  const setInSheet = [
    { label: cashierId && cashier, without: { cashierId: undefined, siteId: undefined } },
    { label: trait && t(`cashiers.figure.${trait}`), without: { trait: undefined } },
    { label: token && `${t('history.token')} ${token}`, without: { token: undefined } },
    { label: name, without: { name: undefined } },
    { label: receipt, without: { receipt: undefined } },
    { label: method && t(`terms.settlement.${method}`), without: { method: undefined } },
    { label: !range && days, without: { from: undefined, to: undefined } },
  ].flatMap(({ label, without }) => (label ? [{ label, without }] : []));

  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t('history.searchPlate')}
          placeholder={cramped ? t('history.plate') : undefined}
          maxLength={30}
          value={filters.plate ?? ''}
          onChangeText={(plate) => onChange({ ...filters, plate })}
          style={styles.field}
        />
        <IconButton
          icon="options-outline"
          label={t('history.filters')}
          count={setInSheet.length}
          onPress={() => setOpen(true)}
          style={styles.more}
        />
      </View>
      <View style={styles.chipRow}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {setInSheet.map(({ label, without }) => (
            <Chip
              key={Object.keys(without)[0]}
              selected
              icon="close"
              label={label}
              aria-label={t('history.removeFilter', { label })}
              onPress={() => onChange({ ...filters, ...without })}
            />
          ))}
          {ranges.map((quick) => (
            <Chip
              key={quick.name}
              role="radio"
              selected={quick === range}
              label={t(`history.ranges.${quick.name}`)}
              onPress={() => onChange({ ...filters, from: quick.from, to: quick.to })}
            />
          ))}
        </ScrollView>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {open && <FilterSheet filters={filters} onChange={onChange} onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  search: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm },
  field: { flex: 1 },
  more: {
    width: 48,
    height: 48,
    borderRadius: radius.control,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chipRow: { flexDirection: 'row', alignItems: 'center' },
  action: { paddingLeft: space.xs, paddingRight: space.md },
  chips: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
}));
