import { sumValues } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Button, Column, Row, Text } from '@/components/kit';
import { useTheme, type Tone } from '@/theme';

/** `values` holds one stacked value per tone. `label` and `valueText` form the text equivalent. */
export type Bar = { label: string; values: number[]; valueText: string };

type BarChartProps = {
  bars: Bar[];
  tones: Tone[];
  valueAxisLabel: string;
  categoryAxisLabel: string;
  /** At least two labels, spaced evenly from the left edge of the first bar to the right edge of the last. */
  categoryTicks: string[];
  /** The top of the value axis is at least this value. */
  minAxisValue?: number;
  testID: string;
};

const PLOT_HEIGHT = 112;
const MAX_BAR_WIDTH = 36;
const MAX_TICK_FONT_SCALE = 1.3;

/** Returns a round, even axis maximum of at least `value`, so that the middle tick is a whole number. */
function getAxisMaximum(value: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(value / 6)));
  return Math.ceil(value / step) * step;
}

function Plot({ bars, tones, categoryTicks, minAxisValue = 2, width }: BarChartProps & { width: number }): ReactNode {
  const theme = useTheme();
  const fontSize = theme.typography.caption.fontSize * Math.min(useWindowDimensions().fontScale, MAX_TICK_FONT_SCALE);
  const tickProps = { fontSize, fontFamily: theme.fontFamily.medium, fill: theme.colors.textMuted };
  const maximum = getAxisMaximum(Math.max(minAxisValue, ...bars.map(({ values }) => sumValues(values))));
  const left = (String(maximum).length + 1) * fontSize * 0.65;
  const slotWidth = (width - left) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.72);
  const getY = (value: number): number => fontSize / 2 + PLOT_HEIGHT * (1 - value / maximum);

  return (
    <Svg width={width} height={getY(0) + fontSize * 1.8}>
      {[0, maximum / 2, maximum].map((value) => (
        <G key={value}>
          <Line
            x1={left}
            x2={width}
            y1={getY(value)}
            y2={getY(value)}
            stroke={value === 0 ? theme.colors.borderStrong : theme.colors.border}
          />
          <SvgText {...tickProps} x={left - fontSize / 2} y={getY(value) + fontSize / 3} textAnchor="end">
            {String(value)}
          </SvgText>
        </G>
      ))}
      {bars.flatMap(({ values }, barIndex) =>
        values.map(
          (value, toneIndex) =>
            value > 0 &&
            barWidth > 0 && (
              <Rect
                key={`${barIndex}-${toneIndex}`}
                x={left + slotWidth * (barIndex + 0.5) - barWidth / 2}
                y={getY(sumValues(values.slice(0, toneIndex + 1)))}
                width={barWidth}
                height={getY(0) - getY(value)}
                rx={Math.min(3, barWidth / 3)}
                fill={theme.tones[tones[toneIndex]!].solid}
                stroke={values.length > 1 ? theme.colors.surface : undefined}
              />
            ),
        ),
      )}
      {categoryTicks.map((label, index) => {
        const fraction = index / (categoryTicks.length - 1);
        const textAnchor = fraction === 0 ? 'start' : fraction === 1 ? 'end' : 'middle';
        return (
          <SvgText
            key={index}
            {...tickProps}
            x={left + (width - left) * fraction}
            y={getY(0) + fontSize * 1.45}
            textAnchor={textAnchor}
          >
            {label}
          </SvgText>
        );
      })}
    </Svg>
  );
}

/** Vertical bars with labelled axes, and the same figures as a list on request. */
export function BarChart(props: BarChartProps): ReactNode {
  const { bars, valueAxisLabel, categoryAxisLabel, testID } = props;
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [isListVisible, setIsListVisible] = useState(false);
  const toggleLabel = t(isListVisible ? 'patterns.chart.hideList' : 'patterns.chart.showList');
  return (
    <Column gap="xs" testID={testID}>
      <Column
        accessible
        role="img"
        aria-label={t('patterns.chart.label', { valueAxisLabel, categoryAxisLabel })}
        gap="xs"
      >
        <Text variant="caption" color="muted">
          {valueAxisLabel}
        </Text>
        <View style={{ overflow: 'hidden' }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Plot {...props} width={width} />
        </View>
        <Text variant="caption" color="muted" align="center">
          {categoryAxisLabel}
        </Text>
      </Column>
      <Button
        label={toggleLabel}
        accessibilityLabel={`${toggleLabel}: ${valueAxisLabel}, ${categoryAxisLabel}`}
        variant="ghost"
        isCompact
        onPress={() => setIsListVisible(!isListVisible)}
      />
      {isListVisible &&
        bars.map(({ label, valueText }, index) => (
          <Row key={index} accessible justify="space-between" gap="none" wrap testID="chart-list-row">
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text variant="label">{valueText}</Text>
          </Row>
        ))}
    </Column>
  );
}
