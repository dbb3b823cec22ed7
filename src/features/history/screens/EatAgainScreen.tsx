import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending, PartialHistoryNotice } from '@/components/assessment';
import { Button, Column, EmptyState, ListGroup, Screen, ScreenHeader, SegmentedControl, Text } from '@/components/kit';
import { DisclaimerFooter } from '@/components/meal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useVisibleRecords } from '@/hooks/useVisibleRecords';
import { formatDay } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useAnalysis } from '@/stores/hooks';
import { RepeatRow } from '../components/RepeatRow';
import { findMealSeries, REPEAT_ORDERS, type MealSeries, type RepeatOrder } from '../repeatMeals';

export function EatAgainScreen({ navigation }: ScreenProps<'EatAgain'>): ReactNode {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const meals = useVisibleRecords('meals');
  const isReady = useAnalysis((state) => state.isReady);
  const [order, setOrder] = useState<RepeatOrder>('frequent');
  const allSeries = useMemo(() => findMealSeries(meals, order), [meals, order]);

  function formatHint(series: MealSeries): string {
    const [{ eatenAt, createdAt }] = series;
    return order === 'frequent'
      ? t('history.repeat.count', { count: series.length })
      : formatDay(eatenAt ?? createdAt, currentTimeMs);
  }

  function renderContent(): ReactNode {
    if (!isReady) return <AssessmentPending />;
    if (allSeries.length === 0) {
      return (
        <EmptyState icon={Repeat} title={t('history.repeat.empty.title')} message={t('history.repeat.empty.message')}>
          <Button label={t('history.empty.action')} onPress={() => navigation.replace('TypeMeal')} />
        </EmptyState>
      );
    }
    return (
      <Column>
        <PartialHistoryNotice />
        <SegmentedControl
          accessibilityLabel={t('history.repeat.ordersLabel')}
          options={REPEAT_ORDERS.map((value) => ({ value, label: t(`history.repeat.orders.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
        <Text variant="small" color="muted">
          {t('history.repeat.hint')}
        </Text>
        <ListGroup>
          {allSeries.map((series) => (
            <RepeatRow key={series[0].id} series={series} hint={formatHint(series)} />
          ))}
        </ListGroup>
        <DisclaimerFooter />
      </Column>
    );
  }

  return (
    <Screen testID="eat-again-screen" header={<ScreenHeader title={t('history.repeat.title')} />}>
      {renderContent()}
    </Screen>
  );
}
