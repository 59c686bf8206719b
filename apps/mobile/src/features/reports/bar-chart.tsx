import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme } from '@/theme';

const HEIGHT = 168;
const WIDEST_BAR = 44;
const TICK_WIDTH = 60;

interface Bar {
  label: string;
  /** The label as the axis has room for it. */
  tick: string;
  /** One value for each series, stacked away from zero. */
  values: number[];
}

interface BarChartProps {
  title: string;
  series: { name: string; colour: string }[];
  bars: Bar[];
  format: (value: number) => string;
  formatAxis: (value: number) => string;
}

const totalOf = ({ values }: Bar) => values.reduce((sum, value) => sum + value, 0);

/** How far a stack reaches above zero, for a sign of 1, or below it. */
const reachOf = (values: number[], sign: number) =>
  values.reduce((sum, value) => sum + Math.max(0, sign * value), 0);

/** Where the upper edge of a stack's part is on the axis. */
const edgeOf = (values: number[], index: number) =>
  (values[index] ?? 0) < 0 ? -reachOf(values.slice(0, index), -1) : reachOf(values.slice(0, index + 1), 1);

/** A round number at or above the highest bar, whose half is round too. */
function axisTop(highest: number) {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(highest / 2)));
  const halves = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].map((multiple) => multiple * magnitude);
  return 2 * (halves.find((half) => Number.isInteger(half) && 2 * half >= highest) ?? 10 * magnitude);
}

/** Stacked bars. The figures above them are the highest bar's until another is touched. */
export function BarChart({ title, series, bars, format, formatAxis }: BarChartProps) {
  const { t } = useTranslation();
  const { colours, textScale } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedLabel, setTouchedLabel] = useState<string>();

  const highest = bars.reduce((best, bar) => (totalOf(bar) > totalOf(best) ? bar : best));
  const touched = bars.find(({ label }) => label === touchedLabel);
  const shown = touched ?? highest;
  const furthest = (sign: number) => Math.max(...bars.map(({ values }) => reachOf(values, sign)));
  const top = axisTop(Math.max(furthest(1), furthest(-1)));
  const levels = [top, top / 2, 0, -top / 2, -top].slice(0, 3 + Math.ceil((2 * furthest(-1)) / top));
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.68);
  const tickWidth = TICK_WIDTH * textScale;
  const tickEvery = Math.ceil((tickWidth * 0.9) / slot);
  const heightOf = (value: number) => (value / (top - Math.min(...levels))) * (HEIGHT - 1);
  const touch = ({ nativeEvent }: GestureResponderEvent) => {
    setTouchedLabel(bars[Math.floor(nativeEvent.locationX / slot)]?.label);
  };

  return (
    <>
      <View style={styles.readout}>
        <View>
          <Text variant="caption" colour="muted">
            {touched?.label ?? t('reports.highest', { label: highest.label })}
          </Text>
          <Text variant="strong">{format(totalOf(shown))}</Text>
        </View>
        {series.length > 1 && (
          <View>
            {series.map(({ name, colour }, index) => (
              <View key={name} style={styles.key}>
                <View style={[styles.swatch, { backgroundColor: colour }]} />
                <Text variant="caption">
                  {name} {format(shown.values[index] ?? 0)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('reports.chart', { title, label: highest.label, value: format(totalOf(highest)) })}
        style={styles.chart}
      >
        <View style={styles.axis}>
          {levels.map((level) => (
            <Text key={level} variant="caption" colour="muted" align="right">
              {formatAxis(level)}
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        >
          <Svg width="100%" height={HEIGHT}>
            {touched && (
              <Rect
                x={bars.indexOf(touched) * slot}
                width={slot}
                height={HEIGHT}
                rx={4}
                fill={colours.well}
              />
            )}
            {levels.map((level) => {
              const y = heightOf(top - level) + 0.5;
              return <Line key={level} x1={0} x2={width} y1={y} y2={y} stroke={colours.divider} />;
            })}
            {bars.map(({ label, values }, position) => (
              <G key={label}>
                {values.map((value, index) => (
                  <Rect
                    key={index}
                    x={position * slot + (slot - barWidth) / 2}
                    y={heightOf(top - edgeOf(values, index))}
                    width={barWidth}
                    // A hairline between stacked parts tells them apart without their colours.
                    height={Math.max(0, heightOf(Math.abs(value)) - Math.sign(index) * 1.5)}
                    rx={Math.min(3, barWidth / 4)}
                    fill={series[index]?.colour}
                  />
                ))}
              </G>
            ))}
          </Svg>
          <View style={styles.ticks}>
            {bars.map(({ label, tick }, position) => {
              const left = (position + 0.5) * slot - tickWidth / 2;
              return (
                position % tickEvery === 0 && (
                  <Text
                    key={label}
                    variant="caption"
                    colour="muted"
                    align="center"
                    numberOfLines={1}
                    style={[styles.tick, { left, width: tickWidth }]}
                  >
                    {tick}
                  </Text>
                )
              );
            })}
          </View>
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space, type: { caption } }) => ({
  readout: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  chart: { flexDirection: 'row', gap: space.xs, userSelect: 'none' },
  axis: { height: HEIGHT + caption.lineHeight, justifyContent: 'space-between' },
  plot: { flex: 1, marginTop: caption.lineHeight / 2, pointerEvents: 'box-only' },
  ticks: { height: caption.lineHeight, marginTop: space.xs },
  tick: { position: 'absolute' },
}));
