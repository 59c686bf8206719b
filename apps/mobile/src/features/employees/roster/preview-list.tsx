import type { RosterPreview } from '@keystand/shared';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/choices';
import { SearchField } from '@/components/search-field';
import { Section } from '@/components/section';
import { SteadyList } from '@/components/steady-list';
import { Text } from '@/components/text';
import { RowCard } from '@/features/admin/records/row-card';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/use-debounced';
import { makeStyles } from '@/theme';
import { filterRows, previewRows, type RowKind, rowKinds, shownRow } from './preview-rows';

const FILTERS_FROM = 8;

/** A preview's people, under whatever leads up to them. */
export function PreviewList({ preview, children }: { preview?: RosterPreview; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picked, setPicked] = useState<RowKind | 'all'>('all');
  const [typed, setTyped] = useState('');
  const rows = useMemo(() => (preview ? previewRows(preview) : []), [preview]);
  const kinds = useMemo(
    () => rowKinds.filter((kind) => rows.some((row) => row.kinds.includes(kind))),
    [rows],
  );
  const kind = kinds.find((present) => present === picked) ?? 'all';
  const search = useDebounced(typed);
  const shown = useMemo(() => filterRows(rows, kind, search), [rows, kind, search]);
  const hasFilters = rows.length >= FILTERS_FROM || typed !== '' || kind !== 'all';

  return (
    <SteadyList
      data={shown}
      keyExtractor={({ place }) => String(place)}
      renderItem={({ item }) => <RowCard id={String(item.place)} {...shownRow(item.row, t)} />}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {rows.length > 0 && (
            <Section title={t('roster.people')}>
              {hasFilters && <SearchField label={t('roster.search')} value={typed} onChangeText={setTyped} />}
              {hasFilters && kinds.length > 1 && (
                <Choices
                  hideLabel
                  label={t('roster.people')}
                  options={(['all', ...kinds] as const).map((value) => ({
                    value,
                    label: t(`roster.kind.${value}`),
                  }))}
                  value={kind}
                  onChange={setPicked}
                />
              )}
              {shown.length === 0 && (
                <Text variant="secondary" colour="muted" align="center">
                  {t('common.noMatches')}
                </Text>
              )}
            </Section>
          )}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.md, padding: space.md, paddingBottom: space.sm },
}));
