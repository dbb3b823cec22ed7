import {
  CAUTION_FAT_GRAMS,
  GENERAL_TRIGGER_WEIGHT,
  HIGH_FAT_PER_100G,
  HIGH_FAT_POINTS,
  MAX_CAUTION_SCORE,
  MAX_RISKY_SCORE,
  MIN_FAT_GRAMS_BY_LEVEL,
  RISKY_FAT_GRAMS,
  STRONG_TRIGGER_WEIGHT,
  TRIGGER_POINTS,
} from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListGroup, Row, Section, Text } from '@/components/kit';
import { formatDecimal, formatGrams, formatWeight } from '@/locales/formatters';
import { createStyles } from '@/theme';

function RuleRow({ title, hint, value }: { title: string; hint: string; value: string }): ReactNode {
  return (
    <Column accessible gap="xxs" style={useStyles().row}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="primary">
          {value}
        </Text>
      </Row>
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Column>
  );
}

export function ScoreRules(): ReactNode {
  const { t } = useTranslation();
  const cautionLimit = t('method.limits.value', { score: MAX_CAUTION_SCORE });
  return (
    <>
      <Section title={t('method.points.title')} hint={t('method.points.hint')}>
        <ListGroup>
          <RuleRow
            title={t('method.points.general.title')}
            hint={t('method.points.general.hint')}
            value={t('method.points.value', { points: TRIGGER_POINTS * GENERAL_TRIGGER_WEIGHT })}
          />
          <RuleRow
            title={t('method.points.personal.title')}
            hint={t('method.points.personal.hint')}
            value={t('method.points.maxValue', { points: TRIGGER_POINTS })}
          />
          <RuleRow
            title={t('method.points.highFat.title')}
            hint={t('method.points.highFat.hint', { grams: formatGrams(MIN_FAT_GRAMS_BY_LEVEL.high) })}
            value={t('method.points.value', { points: HIGH_FAT_POINTS })}
          />
        </ListGroup>
      </Section>
      <Section title={t('method.limits.title')} hint={t('method.limits.hint')}>
        <ListGroup>
          <RuleRow
            title={t('method.limits.portionFat', { grams: formatGrams(CAUTION_FAT_GRAMS) })}
            hint={t('method.limits.cautionHint')}
            value={cautionLimit}
          />
          <RuleRow
            title={t('method.limits.portionFat', { grams: formatGrams(RISKY_FAT_GRAMS) })}
            hint={t('method.limits.riskyHint')}
            value={t('method.limits.value', { score: MAX_RISKY_SCORE })}
          />
          <RuleRow
            title={t('method.limits.product.title')}
            hint={t('method.limits.product.hint', { grams: formatDecimal(HIGH_FAT_PER_100G) })}
            value={cautionLimit}
          />
          <RuleRow
            title={t('method.limits.trigger.title')}
            hint={t('method.limits.trigger.hint', { weight: formatWeight(STRONG_TRIGGER_WEIGHT) })}
            value={cautionLimit}
          />
        </ListGroup>
      </Section>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { paddingVertical: spacing.md } }));
