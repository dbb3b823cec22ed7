import type { Assessment } from '@gallwise/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '@/components/kit';
import { useAnnouncement } from '@/components/kit/useAnnouncement';
import { BAND_APPEARANCES } from '@/components/meal';
import { formatGrams } from '@/locales/formatters';
import { createStyles, useTheme } from '@/theme';

type ScoreTileProps = { caption: string; assessment: Assessment; testID: string };

function ScoreTile({ caption, assessment, testID }: ScoreTileProps): ReactNode {
  const { t } = useTranslation();
  const scored = assessment.status === 'scored' ? assessment : null;
  const { tone, icon, labelKey } = BAND_APPEARANCES[scored?.band ?? 'unscored'];
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <Column accessible fill gap="none" align="center" style={[useStyles().tile, { backgroundColor }]} testID={testID}>
      <Text variant="caption" color={tone} align="center">
        {caption}
      </Text>
      <Row gap="xs">
        <Icon icon={icon} color={tone} />
        {scored && (
          <Text variant="display" color={tone} maxFontSizeMultiplier={1.4} testID={`${testID}-score`}>
            {scored.score}
          </Text>
        )}
      </Row>
      <Text variant="caption" color={tone} align="center">
        {t(labelKey)}
      </Text>
      {scored && (
        <Text variant="label" color={tone} align="center">
          {t('assessment.fat.exact', { grams: formatGrams(scored.fatGrams ?? 0) })}
        </Text>
      )}
    </Column>
  );
}

export function ScoreComparison({ before, after }: { before: Assessment; after: Assessment }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(
    after.status === 'scored'
      ? t('common.scoreLabel', { score: after.score, band: t(BAND_APPEARANCES[after.band].labelKey) })
      : undefined,
  );
  return (
    <Row gap="xs" align="stretch">
      <ScoreTile caption={t('swaps.before')} assessment={before} testID="original" />
      <Column justify="center">
        <Icon icon={ArrowRight} color="muted" />
      </Column>
      <ScoreTile caption={t('swaps.after')} assessment={after} testID="swapped" />
    </Row>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  tile: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, borderRadius: radius.notice },
}));
