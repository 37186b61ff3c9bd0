import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarChart,
  LineChart,
  type CartesianChartTheme,
  type LineChartSeries,
} from 'react-native-chart-kit/v2';
import { usePalette, type ColorRole, type Palette } from '../../context/PaletteContext';
import { calculateAxisRange } from '../../utils/chartAxis';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { FONT_FAMILIES } from '../base/fonts';

const CHART_HEIGHT = 220;
/** With more points than this, dots would merge into a thick line. */
const MAX_DOT_COUNT = 31;

export type ChartPoint = { label: string; value: number | null; reference?: number };

interface ChartProps {
  title: string;
  points: ChartPoint[];
  color: ColorRole;
  formatValue: (value: number) => string;
  /** A line's axis ends at multiples of `tickStep`. Without it, the chart has bars from zero. */
  tickStep?: number;
}

function createChartTheme(palette: Palette, color: ColorRole): CartesianChartTheme {
  return {
    background: palette.surface,
    plotBackground: palette.surface,
    grid: palette.track,
    axis: palette.track,
    text: palette.text,
    mutedText: palette.secondaryText,
    series: [palette[color]],
    typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 12 },
  };
}

function Chart({
  title,
  points,
  color,
  formatValue,
  tickStep,
  width,
}: ChartProps & { width: number }): ReactElement {
  const palette = usePalette();
  const sharedProps = {
    // Labels can repeat, so each point's index is its category.
    data: points.map((point, index) => ({ ...point, label: String(index) })),
    xKey: 'label' as const,
    width,
    height: CHART_HEIGHT,
    theme: createChartTheme(palette, color),
    legend: false,
    showHorizontalGridLines: true,
    formatXLabel: (index: unknown) => points[Number(index)].label,
    formatYLabel: formatValue,
    accessibilityLabel: title,
  };
  if (tickStep === undefined) return <BarChart {...sharedProps} yKey="value" barRadius={4} />;

  const values = points.flatMap(({ value }) => value ?? []);
  const references = points.flatMap(({ reference }) => reference ?? []);
  const hasDots = values.length <= MAX_DOT_COUNT;
  const series: LineChartSeries<ChartPoint>[] = [
    { yKey: 'value', color: palette[color], strokeWidth: 2, dot: hasDots },
  ];
  if (references.length > 0) {
    series.unshift({
      yKey: 'reference',
      color: palette.secondaryText,
      strokeWidth: 2,
      strokeDasharray: [4, 6],
      dot: false,
    });
  }
  return (
    <LineChart
      {...sharedProps}
      series={series}
      labelStrategy="skip"
      connectNulls={hasDots}
      yDomain={calculateAxisRange([...values, ...references], tickStep)}
    />
  );
}

/** Renders nothing if no point has a value. `caption` is a total or a unit, beside the title. */
export function ChartCard({
  caption,
  ...chartProps
}: ChartProps & { caption: string }): ReactElement | null {
  const [width, setWidth] = useState(0);
  if (chartProps.points.every(({ value }) => value === null)) return null;
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${chartProps.title}: ${caption}`} style={styles.header}>
        <AppText variant="heading">{chartProps.title}</AppText>
        <AppText variant="figure" color="secondaryText">
          {caption}
        </AppText>
      </View>
      <View
        testID="chart"
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Chart {...chartProps} width={width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8, borderRadius: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  chart: { height: CHART_HEIGHT, marginHorizontal: -12 },
});
