import { searchKey } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  /** More words that find this option, never shown. */
  keywords?: string;
}

interface PickerSheetProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const SEARCH_FROM = 8;
const MOST_SHOWN = 40;

function matching<Value>(options: readonly PickerOption<Value>[], search: string) {
  const words = search.split(/\s+/).map(searchKey);
  return options.filter(({ label, subtitle = '', keywords = '' }) => {
    const text = searchKey(label + subtitle + keywords);
    return words.every((word) => text.includes(word));
  });
}

export function PickerSheet<Value extends string>({
  open,
  onClose,
  title,
  options,
  value,
  onChange,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  if (!open) return null;

  const matches = matching(options, search);
  const hidden = matches.length - MOST_SHOWN;
  if (hidden > 0) matches.sort((a, b) => Number(b.value === value) - Number(a.value === value));
  const close = () => {
    setSearch('');
    onClose();
  };

  return (
    <Sheet
      open
      onClose={close}
      title={title}
      header={
        options.length >= SEARCH_FROM && (
          <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
        )
      }
    >
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              close();
            }}
          />
        ))}
      </View>
      {(hidden > 0 || matches.length === 0) && (
        <Text variant="secondary" colour="muted" align="center">
          {hidden > 0 ? t('common.searchForMore', { count: hidden }) : t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
