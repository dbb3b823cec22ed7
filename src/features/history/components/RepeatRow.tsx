import { createTimestamp } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button, Column, ListRow, Row, Text, useToast } from '@/components/kit';
import { ScoreBadge } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { useAnalysis } from '@/stores/hooks';
import { useLogRepeat } from '../hooks/useLogRepeat';
import { createRepeatDraft, type MealSeries } from '../repeatMeals';

/** The row opens Meal Result; its button logs the meal as eaten now. */
export function RepeatRow({ series, hint }: { series: MealSeries; hint: string }): ReactNode {
  const [meal] = series;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const logRepeat = useLogRepeat();
  const getMealLink = useAnalysis((state) => state.getMealLink);
  const draft = useMemo(() => createRepeatDraft(meal, createUuid()), [meal]);
  const assessment = useAssessment(draft.food);
  const { score = null, band = null } = assessment?.status === 'scored' ? assessment : {};
  const painfulCount = series.filter((eatenMeal) => getMealLink(eatenMeal).outcome === 'painful').length;

  async function logMeal(): Promise<void> {
    // The screen still takes taps while it slides away after a save.
    if (!navigation.isFocused()) return;
    await logRepeat(draft, createTimestamp(Date.now())).catch(() => showToast({ message: t('history.repeat.failed') }));
  }

  return (
    <Row gap="sm" testID="repeat-row">
      <Column fill>
        <ListRow
          leading={<ScoreBadge score={score} band={band} />}
          title={meal.title}
          hint={
            meal.portionCount === 1 ? hint : `${hint} · ${t('history.repeat.portions', { count: meal.portionCount })}`
          }
          trailing={false}
          onPress={() => navigation.navigate('MealResult', { draft })}
        >
          {painfulCount > 0 && (
            <Text variant="small" color="accent">
              {t('history.repeat.painful', { painfulCount, count: series.length })}
            </Text>
          )}
        </ListRow>
      </Column>
      <Button
        variant="secondary"
        isCompact
        label={t('history.repeat.log')}
        accessibilityLabel={t('history.repeat.logLabel', { title: meal.title })}
        onPress={logMeal}
        testID="log-repeat"
      />
    </Row>
  );
}
