import { getDelayMinutes, getFoodId } from '@gallwise/core';
import { FlashList } from '@shopify/flash-list';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Notice, Pill, Screen, ScreenHeader, Section } from '@/components/kit';
import { DisclaimerFooter } from '@/components/meal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHistoryStartMs } from '@/hooks/usePlan';
import { formatDayAndTime, formatDuration } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { createStyles } from '@/theme';
import { PatternsGate } from '../components/PatternsGate';
import { RescoredMealRow } from '../components/RescoredMealRow';
import { TriggerDetails } from '../components/TriggerDetails';
import { usePatterns } from '../hooks/usePatterns';

function TriggerMeals({ route, navigation }: ScreenProps<'TriggerMeals'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTimeMs = useCurrentTime();
  const historyStartMs = useHistoryStartMs();
  const { index, rows } = usePatterns();
  const { names } = route.params;
  const row = useMemo(() => {
    const foodIds = names.map(getFoodId);
    return rows.find(({ foods }) => foods.some(({ name }) => foodIds.includes(getFoodId(name))));
  }, [rows, names]);
  const visibleMeals = useMemo(
    () => row?.meals.filter(({ eatenAtMs }) => eatenAtMs >= historyStartMs) ?? [],
    [row, historyStartMs],
  );
  if (!row)
    return (
      <EmptyState icon={ChartBar} title={t('patterns.trigger.goneTitle')} message={t('patterns.trigger.goneMessage')} />
    );

  const { meals, ...details } = row;
  const hiddenMealCount = meals.length - visibleMeals.length;
  return (
    <FlashList
      data={visibleMeals}
      keyExtractor={({ record }) => record.id}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="section">
          <TriggerDetails {...details} />
          {meals.length > 0 && (
            <Section title={t('patterns.trigger.mealsTitle')} hint={t('patterns.trigger.mealsHint')}>
              {null}
            </Section>
          )}
        </Column>
      }
      renderItem={({ item: { index: mealIndex, outcome, attacks, eatenAtMs } }) => {
        const meal = index.meals[mealIndex]!.record;
        return (
          <RescoredMealRow meal={meal} hint={formatDayAndTime(meal.eatenAt!, currentTimeMs)}>
            {outcome === 'painful' ? (
              <Pill
                tone="accent"
                label={t('patterns.trigger.painAfter', {
                  delay: formatDuration(getDelayMinutes(eatenAtMs, attacks.at(-1)!.startedAtMs)),
                })}
              />
            ) : (
              <Pill label={t(`patterns.outcomes.${outcome}`)} />
            )}
          </RescoredMealRow>
        );
      }}
      ListFooterComponent={
        <Column gap="section" style={styles.footer}>
          {hiddenMealCount > 0 && (
            <Notice
              kind="info"
              icon={Lock}
              message={t('patterns.trigger.hiddenMeals', { count: hiddenMealCount })}
              testID="hidden-meals"
            >
              <Button
                label={t('patterns.unlock')}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
              />
            </Notice>
          )}
          <DisclaimerFooter />
        </Column>
      }
    />
  );
}

export function TriggerMealsScreen(props: ScreenProps<'TriggerMeals'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('patterns.trigger.title')} />}
      isScrollable={false}
      testID="trigger-meals-screen"
    >
      <PatternsGate>
        <TriggerMeals {...props} />
      </PatternsGate>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  footer: { paddingTop: spacing.lg },
}));
