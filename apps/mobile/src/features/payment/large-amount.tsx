import { View } from 'react-native';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

/** As many as fit across a small phone at the largest text size. */
const GIANT_CHARACTERS = 9;

interface LargeAmountProps {
  label: string;
  amount: string;
  colour?: 'success' | 'warning';
  /** It is what the screen is about, and so its largest figure. */
  giant?: boolean;
}

/** An amount to count out by hand, readable at arm's length. */
export function LargeAmount({ label, amount, colour, giant }: LargeAmountProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} aria-live="polite" style={styles.row}>
      <Text variant="strong">{label}</Text>
      <Text
        variant={giant && amount.length <= GIANT_CHARACTERS ? 'giant' : 'hero'}
        colour={colour}
        align="right"
        style={styles.amount}
      >
        {amount}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  amount: { flexGrow: 1, flexShrink: 1 },
}));
