import { createTimestamp, getDayKey } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareBanner, useOpenAttack } from '@/components/attack';
import { AttackButton } from '@/components/AttackButton';
import { Button, Card, Column, EmptyState, IconButton, ListGroup, Screen, Section, TabHeader } from '@/components/kit';
import { MealRow } from '@/components/meal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useHistoryStartMs } from '@/hooks/usePlan';
import { useVisibleRecords } from '@/hooks/useVisibleRecords';
import { formatDayAndTime } from '@/locales/formatters';
import { HeroCard } from '../components/HeroCard';
import { OpenAttackCard } from '../components/OpenAttackCard';
import { RetryPhotos } from '../components/RetryPhotos';
import { Shortcuts } from '../components/Shortcuts';
import { SyncNotice } from '../components/SyncNotice';

const RECENT_MEAL_COUNT = 5;
/** Bounds the work of a render on a long diary; far above the meals of one day. */
const SCANNED_MEAL_COUNT = 200;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTimeMs = useCurrentTime();
  const historyStartMs = useHistoryStartMs();
  const openAttack = useOpenAttack();
  // Neither a forgotten attack nor large text may push the way to log a new one off the screen.
  const isAttackButtonFirst = useIsTextLarge() || openAttack?.isStale;
  const attackButton = <AttackButton isAnotherInProgress={openAttack?.isStale === false} />;
  const allMeals = useVisibleRecords('meals');
  const meals = allMeals
    .slice(0, SCANNED_MEAL_COUNT)
    .filter((meal) => Date.parse(meal.eatenAt ?? meal.createdAt) >= historyStartMs);
  const todayKey = getDayKey(createTimestamp(currentTimeMs));
  const todaysMeals = meals.filter(({ eatenAt }) => eatenAt && getDayKey(eatenAt) === todayKey);

  return (
    <Screen
      testID="home-screen"
      banner={openAttack && <CareBanner warningSigns={openAttack.warningSigns} mayHaveEnded={openAttack.isStale} />}
      header={
        <TabHeader
          title={t('common.appName')}
          trailing={
            <IconButton
              icon={LifeBuoy}
              accessibilityLabel={t('common.whenToGetHelp')}
              onPress={() => navigation.navigate('GetHelp')}
            />
          }
        />
      }
    >
      <Column>
        {openAttack && <OpenAttackCard key={openAttack.attack.id} {...openAttack} />}
        {isAttackButtonFirst && attackButton}
        <HeroCard todaysMeals={todaysMeals} />
        {!isAttackButtonFirst && attackButton}
        <SyncNotice />
        <RetryPhotos />
      </Column>
      <Shortcuts canEatAgain={allMeals.some(({ eatenAt }) => eatenAt)} />
      <Section
        title={t('home.recentMeals')}
        action={
          meals.length > 0 && (
            <Button
              variant="ghost"
              isCompact
              label={t('home.seeAll')}
              onPress={() => navigation.navigate('Main', { screen: 'History' })}
            />
          )
        }
      >
        {meals.length === 0 ? (
          <Card>
            <EmptyState icon={Utensils} title={t('home.empty.title')} message={t('home.empty.message')} />
          </Card>
        ) : (
          <ListGroup testID="recent-meals">
            {meals.slice(0, RECENT_MEAL_COUNT).map((meal) => (
              <MealRow
                key={meal.id}
                meal={meal}
                hint={meal.eatenAt ? formatDayAndTime(meal.eatenAt, currentTimeMs) : t('home.savedForLater')}
                onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </Screen>
  );
}
