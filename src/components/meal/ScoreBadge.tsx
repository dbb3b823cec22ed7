import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Band } from '@gallwise/core';
import { createStyles, useTheme } from '@/theme';
import { Column, Icon, Text } from '../kit';
import { BAND_APPEARANCES } from './bands';

/** A score with its band's icon and colour, for list rows. */
export function ScoreBadge({ score, band }: { score: number | null; band: Band | null }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon, labelKey } = BAND_APPEARANCES[band ?? 'unscored'];
  const backgroundColor = useTheme().tones[tone].surface;
  const label = score === null ? t(labelKey) : t('common.scoreLabel', { score, band: t(labelKey) });
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      gap="none"
      align="center"
      justify="center"
      style={[useStyles().badge, { backgroundColor }]}
      testID="score-badge"
    >
      <Icon icon={icon} size={score === null ? 20 : 14} color={tone} />
      {score !== null && (
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.4}>
          {score}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  badge: { minWidth: 46, minHeight: 50, padding: spacing.xs, borderRadius: radius.control },
}));
