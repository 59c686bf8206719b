import type { SalesPaper } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { joined } from '@/lib/joined';
import { makeStyles } from '@/theme';

/** A receipt or another document on screen, line for line as it prints. */
export function ReceiptCard({ paper }: { paper: SalesPaper }) {
  const styles = useStyles();
  const groups = paper.groups.filter((rows) => rows.length > 0);
  return (
    <Card divided>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {paper.seller}
        </Text>
        <Text variant="caption" colour="muted" align="center">
          {joined(paper.details, '\n')}
        </Text>
        {!!paper.title && (
          <Text variant="overline" align="center" style={styles.title}>
            {paper.title}
          </Text>
        )}
      </View>
      {groups.map((rows, group) => (
        <View key={group} style={styles.group}>
          {rows.map((row, index) => (
            <ValueRow key={index} {...row} />
          ))}
        </View>
      ))}
      {!!paper.note && (
        <Text variant="caption" colour="muted" align="center" style={styles.group}>
          {paper.note}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingVertical: space.sm },
  title: { marginTop: space.xs },
  group: { gap: space.xs, paddingVertical: space.sm },
}));
