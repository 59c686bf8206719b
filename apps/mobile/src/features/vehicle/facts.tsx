import { View } from 'react-native';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

interface Fact {
  label: string;
  value: string | false | null | undefined;
}

/** The few figures that someone walking to a car reads at a glance. Those with no value are left out. */
export function Facts({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <View style={styles.facts}>
      {known.map(({ label, value }) => (
        <View key={label} role="group" aria-label={label} style={styles.fact}>
          <Text variant="tag" colour="muted">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, cramped, radius, space }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: cramped ? space.xxs : space.xs },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: cramped ? 6 : space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colours.page,
  },
}));
