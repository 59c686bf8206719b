import {
  type Cashier,
  cashierFigure,
  type CashierFigure,
  cashierFigures,
  nameOrDeleted,
} from '@keystand/shared';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { useNotation } from './use-notation';

type OpenFigure = (cashier: Cashier, figure: CashierFigure) => void;

const asNumbers = { money: Number, count: Number, share: Number };

/** Columns are laid out one by one, so every row is as tall as two lines. */
function useRowHeight() {
  const { type, space } = useTheme();
  return 2 * type.caption.lineHeight * Math.max(1, useWindowDimensions().fontScale) + space.xs;
}

/** A column for each cashier, which scroll beside the figures' names. */
export function CashierTable({ cashiers, onOpen }: { cashiers: Cashier[]; onOpen: OpenFigure }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useRowHeight();
  const columnWidth = (useWidth().wide ? 3.5 : 2.1) * height;
  const figures = cashierFigures.filter((figure) =>
    cashiers.some((cashier) => cashierFigure(cashier, figure, asNumbers) !== 0),
  );
  return (
    <View style={styles.table}>
      <View style={{ width: columnWidth, paddingTop: height }}>
        {figures.map((figure) => (
          <View key={figure} style={[styles.row, { height }]}>
            <Text variant="caption" colour="muted" numberOfLines={2}>
              {t(`cashiers.figure.${figure}`)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        {cashiers.map((cashier) => (
          <View
            key={cashier.userId}
            role="group"
            aria-label={nameOrDeleted(cashier.name, t)}
            style={styles.fill}
          >
            <View style={[styles.name, { height, width: columnWidth }]}>
              <Text variant="tag" align="right" numberOfLines={2}>
                {nameOrDeleted(cashier.name, t)}
              </Text>
            </View>
            {figures.map((figure) => (
              <View key={figure} style={[styles.row, { height }]}>
                <Figure cashier={cashier} figure={figure} onOpen={onOpen} />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function Figure({
  cashier,
  figure,
  onOpen,
}: {
  cashier: Cashier;
  figure: CashierFigure;
  onOpen: OpenFigure;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = cashierFigure(cashier, figure, useNotation());
  const isOdd = cashier.standsOut.includes(figure);
  const label = joined(
    [nameOrDeleted(cashier.name, t), t(`cashiers.figure.${figure}`), value, isOdd && t('cashiers.standsOut')],
    ', ',
  );
  if (cashierFigure(cashier, figure === 'takings' ? 'stays' : figure, asNumbers) === 0) {
    return (
      <View accessible role="group" aria-label={label} style={styles.figure}>
        <Text variant="secondary" colour="muted">
          {value}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onOpen(cashier, figure)}
      style={[styles.figure, isOdd && styles.odd]}
    >
      {isOdd && <Icon name="warning-outline" tone="warning" size={16} />}
      <Text variant="label" colour="link" tone={isOdd ? 'warning' : undefined}>
        {value}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, space, tints }) => ({
  table: { flexDirection: 'row' },
  fill: { flexGrow: 1 },
  name: { alignSelf: 'flex-end', justifyContent: 'center', paddingHorizontal: space.xs },
  row: { justifyContent: 'center', borderTopWidth: 1, borderColor: colours.divider },
  figure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    outlineOffset: -2,
  },
  odd: { backgroundColor: tints.warning.background },
}));
