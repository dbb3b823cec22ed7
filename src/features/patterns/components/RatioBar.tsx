import { getPainfulRatio, type MealCounts } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row, Text } from '@/components/kit';
import { useTheme, type Tone } from '@/theme';

const BAR_HEIGHT = 12;

/** A horizontal bar for the share of painful meals. The counts beside it are its text equivalent. */
export function RatioBar({ painfulMealCount, mealCount, tone }: MealCounts & { tone: Tone }): ReactNode {
  const { colors, tones } = useTheme();
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 3 };
  return (
    <View aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...barProps} width="100%" fill={colors.surfaceMuted} />
        <Rect
          {...barProps}
          width={`${100 * getPainfulRatio({ painfulMealCount, mealCount })}%`}
          fill={tones[tone].solid}
        />
      </Svg>
    </View>
  );
}

export function RatioAxis(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column aria-hidden gap="none" style={{ paddingVertical: useTheme().spacing.sm }}>
      <Row gap="none">
        {([undefined, 'center', 'right'] as const).map((align, index) => (
          <Text key={index} variant="caption" color="muted" align={align} style={{ flex: 1 }}>
            {t('patterns.chart.percent', { value: index * 50 })}
          </Text>
        ))}
      </Row>
      <Text variant="caption" color="muted" align="center">
        {t('patterns.chart.ratioAxis')}
      </Text>
    </Column>
  );
}
