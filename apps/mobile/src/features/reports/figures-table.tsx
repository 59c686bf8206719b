import type { ReportTable } from '@keystand/shared';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme } from '@/theme';

/** About the width of a digit in the system faces, in ems. */
const CHARACTER_WIDTH = 0.6;

/** The exact figures behind a chart, on request. They are also how a screen reader reads it. */
export function FiguresTable({ table }: { table: ReportTable }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t(open ? 'reports.hideFigures' : 'reports.showFigures')}
        onPress={() => setOpen(!open)}
      />
      {open && <Table {...table} />}
    </>
  );
}

function Table({ title, headings, rows }: ReportTable) {
  const styles = useStyles();
  const em = useTheme().type.caption.fontSize * useWindowDimensions().fontScale;
  const lines = [headings, ...rows];
  // Rows are laid out one by one, so each column is told the width of its longest cell.
  const widths = headings.map(
    (_, column) => em * CHARACTER_WIDTH * Math.max(...lines.map((cells) => cells[column]?.length ?? 0)),
  );

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={title} style={styles.fill}>
        {lines.map((cells, line) => (
          <View key={line} role="row" style={styles.row}>
            {cells.map((cell, column) => (
              <Text
                key={column}
                role={line === 0 ? 'columnheader' : 'cell'}
                variant={line === 0 ? 'tag' : 'caption'}
                colour={line === 0 ? 'muted' : 'text'}
                align={column === 0 ? undefined : 'right'}
                style={[styles.cell, { width: widths[column] }]}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
  cell: { flexGrow: 1, fontVariant: ['tabular-nums'] },
}));
