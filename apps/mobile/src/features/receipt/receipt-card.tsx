import { type ReceiptFacts, receiptRows } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

/** The receipt on screen, line for line as it prints. */
export function ReceiptCard({ facts }: { facts: ReceiptFacts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, taxId } = facts.organisation;
  return (
    <Card divided>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {name}
        </Text>
        <Text variant="secondary" colour="muted" align="center">
          {facts.site.name}
          {taxId && ` · ${t('receipt.taxId', { taxId })}`}
        </Text>
      </View>
      {Object.entries(receiptRows(facts)).map(([group, rows]) => (
        <View key={group} style={styles.group}>
          {rows.map((row, index) => (
            <ValueRow key={index} {...row} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingVertical: space.sm },
  group: { gap: space.xs, paddingVertical: space.sm },
}));
