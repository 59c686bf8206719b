import { type ActivityEntry, activityWords, nameOrDeleted } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { makeStyles, type Tone } from '@/theme';

const looks = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'accent' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  import: { icon: 'cloud-upload-outline', tone: 'indigo' },
  export: { icon: 'download-outline', tone: 'indigo' },
  erase: { icon: 'eye-off-outline', tone: 'danger' },
  signOut: { icon: 'log-out-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function EntryCard({ entry }: { entry: ActivityEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { title, record, lines } = activityWords(entry, format, t);
  const heading = joined([title, record], ' · ');
  const verb = entry.subject === 'session' ? 'signOut' : entry.verb;

  return (
    <Card role="group" aria-label={heading} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="strong">{heading}</Text>
          <Text variant="caption" colour="muted">
            {nameOrDeleted(entry.byName, t)} · {format.dateTime(entry.at)}
          </Text>
        </View>
        <Pill {...looks[verb]} label={t(`activity.verb.${verb}`)} />
      </View>
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map(({ label, was, value }, index) => (
            <View key={index} style={styles.spread}>
              <Text variant="secondary" colour="muted" style={styles.shrinking}>
                {label}
              </Text>
              <Text variant="label" style={styles.shrinking}>
                {!!was && (
                  <Text variant="secondary" colour="muted">
                    {`${was} → `}
                  </Text>
                )}
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, radius, space, textScale }) => ({
  card: { marginBottom: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 190 * textScale },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  lines: { gap: space.xs, padding: space.sm, borderRadius: radius.small, backgroundColor: colours.page },
}));
