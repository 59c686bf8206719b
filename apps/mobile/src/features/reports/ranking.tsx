import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme, type Theme } from '@/theme';
import { Panel } from './panel';

const SHOWN_AT_FIRST = 6;

interface RankingProps {
  title: string;
  colour: keyof Theme['chart'];
  /** `size` orders the rows and sets the length of each bar. */
  rows: { name: string; size: number; value: string; detail: string }[];
}

export function Ranking({ title, colour, rows }: RankingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().chart[colour];
  const [all, setAll] = useState(false);
  const ranked = [...rows].sort((a, b) => b.size - a.size);
  const largest = Math.max(1, ranked[0]?.size ?? 0);

  return (
    <Panel title={title} hint={rows.length === 0 ? t('reports.none') : undefined}>
      {ranked.slice(0, all ? undefined : SHOWN_AT_FIRST).map(({ name, size, value, detail }, rank) => (
        <View key={rank} role="group" aria-label={name} style={styles.row}>
          <View style={styles.figures}>
            <Text variant="secondary" style={styles.name}>
              {name}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * Math.max(0, size)) / largest}%`, backgroundColor }]}
            />
          </View>
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        </View>
      ))}
      {rows.length > SHOWN_AT_FIRST && (
        <Button
          compact
          variant="quiet"
          label={all ? t('reports.showFewer') : t('reports.showAll', { number: rows.length })}
          onPress={() => setAll(!all)}
        />
      )}
    </Panel>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  row: { gap: space.xxs },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  name: { flex: 1 },
  track: { borderRadius: radius.round, backgroundColor: colours.well },
  bar: { height: 6, borderRadius: radius.round },
}));
