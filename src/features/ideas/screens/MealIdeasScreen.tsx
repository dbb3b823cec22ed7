import { getMealOccasion, listMealIdeas, MEAL_OCCASIONS } from '@gallwise/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending, PartialHistoryNotice } from '@/components/assessment';
import { Button, Chip, ListGroup, ListRow, Notice, Row, Screen, ScreenHeader, Section, Text } from '@/components/kit';
import { DisclaimerFooter, ScoreBadge } from '@/components/meal';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { formatGrams } from '@/locales/formatters';
import { useAnalysis } from '@/stores/hooks';
import { useNoPainMeals, type NoPainMeal } from '../hooks/useNoPainMeals';

const COLLAPSED_MEAL_COUNT = 3;

function OwnMeals({ meals }: { meals: readonly NoPainMeal[] }): ReactNode {
  const { t } = useTranslation();
  const openMealResult = useOpenMealResult();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMeals = isExpanded ? meals : meals.slice(0, COLLAPSED_MEAL_COUNT);
  return (
    <Section title={t('ideas.own.title')} hint={t('ideas.own.hint')}>
      <ListGroup>
        {shownMeals.map(({ meal: { id, barcode }, mealCount, food, assessment }) => (
          <ListRow
            key={id}
            title={food.title}
            hint={t('ideas.own.count', { count: mealCount })}
            trailing={<ScoreBadge score={assessment.score} band={assessment.band} />}
            onPress={() => openMealResult(barcode ? { kind: 'barcode', barcode, food } : { kind: 'typed', food })}
            testID="own-meal"
          />
        ))}
      </ListGroup>
      {shownMeals.length < meals.length && (
        <Button variant="ghost" isCompact label={t('ideas.own.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}

function IdeaList(): ReactNode {
  const { t } = useTranslation();
  const openMealResult = useOpenMealResult();
  const triggers = useAnalysis((state) => state.scoringTriggers);
  const [occasion, setOccasion] = useState(() => getMealOccasion(new Date().getHours()));
  const suspects = useAnalysis((state) => state.suspects);
  const { ideas, hiddenCount } = useMemo(() => {
    // An idea with any listed food is hidden, whatever its weight.
    const suspectWeights = suspects.flatMap(({ names }) => names.map((name) => ({ name, weight: 0 })));
    return listMealIdeas(occasion, [...triggers, ...suspectWeights]);
  }, [occasion, suspects, triggers]);
  return (
    <Section title={t('ideas.list.title')} hint={t('ideas.list.hint')}>
      <Row role="radiogroup" aria-label={t('ideas.occasionLabel')} gap="sm" wrap>
        {MEAL_OCCASIONS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`ideas.occasions.${value}`)}
            isSelected={value === occasion}
            onPress={() => setOccasion(value)}
          />
        ))}
      </Row>
      {occasion === 'eatingOut' && <Notice kind="info" message={t('ideas.list.eatingOutNote')} />}
      {ideas.length > 0 && (
        <ListGroup>
          {ideas.map(({ food, note, assessment }) => (
            <ListRow
              key={food.title}
              title={food.title}
              hint={note}
              trailing={<ScoreBadge score={assessment.score} band={assessment.band} />}
              onPress={() => openMealResult({ kind: 'typed', food })}
              testID="idea"
            >
              <Text variant="caption" color="primary">
                {t('assessment.fat.estimated', { grams: formatGrams(Math.ceil(assessment.fatGrams ?? 0)) })}
              </Text>
            </ListRow>
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <Text variant="small" color="muted" testID="hidden-ideas">
          {ideas.length > 0 ? t('ideas.list.hidden', { count: hiddenCount }) : t('ideas.list.empty')}
        </Text>
      )}
    </Section>
  );
}

export function MealIdeasScreen(): ReactNode {
  const { t } = useTranslation();
  const isReady = useAnalysis((state) => state.isReady);
  const ownMeals = useNoPainMeals();
  return (
    <Screen testID="meal-ideas-screen" header={<ScreenHeader title={t('ideas.title')} />}>
      {isReady ? (
        <>
          <PartialHistoryNotice />
          {ownMeals && ownMeals.length > 0 && <OwnMeals meals={ownMeals} />}
          <IdeaList />
          {ownMeals?.length === 0 && (
            <Section title={t('ideas.own.title')} hint={t('ideas.own.empty')}>
              {null}
            </Section>
          )}
          <Notice kind="info" title={t('ideas.guidance.title')} message={t('ideas.guidance.message')} />
          <DisclaimerFooter />
        </>
      ) : (
        <AssessmentPending />
      )}
    </Screen>
  );
}
