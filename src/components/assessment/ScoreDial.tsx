import type { Band } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { createStyles, useTheme } from '@/theme';
import { Text } from '../kit';
import { BAND_APPEARANCES } from '../meal';

const WIDTH = 180;
const HEIGHT = 140;
const STROKE_WIDTH = 14;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const SWEEP_RADIANS = (4 / 3) * Math.PI;

function getPoint(score: number): string {
  const angle = (score / 100 - 0.5) * SWEEP_RADIANS;
  return `${WIDTH / 2 + RADIUS * Math.sin(angle)} ${WIDTH / 2 - RADIUS * Math.cos(angle)}`;
}

function getArcPath(score: number): string {
  const isLargeArc = (score / 100) * SWEEP_RADIANS > Math.PI;
  return `M ${getPoint(0)} A ${RADIUS} ${RADIUS} 0 ${Number(isLargeArc)} 1 ${getPoint(Math.max(score, 0.1))}`;
}

export function ScoreDial({ score, band }: { score: number; band: Band }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { tone, labelKey } = BAND_APPEARANCES[band];
  return (
    <View accessible role="img" aria-label={t('common.scoreLabel', { score, band: t(labelKey) })} testID="score-dial">
      <Svg width={WIDTH} height={HEIGHT} fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
        <Path d={getArcPath(100)} stroke={colors.surfaceMuted} />
        <Path d={getArcPath(score)} stroke={tones[tone].solid} />
      </Svg>
      <View style={styles.value}>
        <Text variant="score" maxFontSizeMultiplier={1} testID="score">
          {score}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {t('assessment.outOf')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  value: { position: 'absolute', top: 52, left: 0, right: 0, alignItems: 'center' },
}));
