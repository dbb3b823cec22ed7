import { createTimestamp } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Column, IconButton, ListRow, Row, Text, useToast } from '@/components/kit';
import { ScoreBadge } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { useAnalysis } from '@/stores/hooks';
import { useLogRepeat } from '../hooks/useLogRepeat';
import { createRepeatDraft, type MealSeries } from '../repeatMeals';

/** An attack is linked to every meal of its 12 hours, so a lower ratio is mostly chance and would only worry the user. */
const MIN_PAINFUL_RATIO = 0.5;

/** The row opens Meal Result; its button logs the meal as eaten now. */
export function RepeatRow({ series, hint }: { series: MealSeries; hint: string }): ReactNode {
  const [meal] = series;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const logRepeat = useLogRepeat();
  const openMealResult = useOpenMealResult();
  const getMealLink = useAnalysis((state) => state.getMealLink);
  // The id is fixed, so a double tap saves one meal.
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
    <Row testID="repeat-row">
      <Column fill>
        <ListRow
          title={meal.title}
          hint={
            meal.portionCount === 1 ? hint : `${hint} · ${t('history.repeat.portions', { count: meal.portionCount })}`
          }
          trailing={<ScoreBadge score={score} band={band} />}
          onPress={() => openMealResult(draft)}
        >
          {painfulCount / series.length >= MIN_PAINFUL_RATIO && (
            <Text variant="small" color="accent">
              {t('history.repeat.painful', { painfulCount, count: series.length })}
            </Text>
          )}
        </ListRow>
      </Column>
      <IconButton
        icon={Plus}
        accessibilityLabel={t('history.repeat.logLabel', { title: meal.title })}
        onPress={() => void logMeal()}
        testID="log-repeat"
      />
    </Row>
  );
}
