import type { Assessment, Meal } from '@gallwise/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '@/components/kit';
import { ScoreBadge } from '@/components/meal';

/** The saved score beside today's. It shows nothing if they are equal, and the saved one alone while `assessment` is null. */
export function ScoreChange({ meal, assessment }: { meal: Meal; assessment: Assessment | null }): ReactNode {
  const { t } = useTranslation();
  const { score = null, band = null } = assessment?.status === 'scored' ? assessment : {};
  if (assessment && score === meal.score) return null;
  return (
    <Card testID="score-change">
      <Row justify="space-between" gap="sm" wrap>
        <Row gap="sm">
          <ScoreBadge score={meal.score} band={meal.band} />
          <Text variant="label">{t('history.meal.savedScore')}</Text>
        </Row>
        {assessment && (
          <>
            <Icon icon={ArrowRight} color="muted" />
            <Row gap="sm">
              <ScoreBadge score={score} band={band} />
              <Text variant="label">{t('history.meal.currentScore')}</Text>
            </Row>
          </>
        )}
      </Row>
      {assessment && (
        <Text variant="small" color="muted">
          {t('history.meal.scoreChanged')}
        </Text>
      )}
    </Card>
  );
}
