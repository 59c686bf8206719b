import { View } from 'react-native';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

interface LargeAmountProps {
  label: string;
  amount: string;
  colour: 'success' | 'warning';
}

/** An amount to count out by hand, readable at arm's length. */
export function LargeAmount({ label, amount, colour }: LargeAmountProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} aria-live="polite" style={styles.row}>
      <Text variant="strong">{label}</Text>
      <Text variant="giant" colour={colour} align="right" style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  amount: { flexGrow: 1 },
}));
