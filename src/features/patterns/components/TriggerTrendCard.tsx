import { capitalizeFirstLetter, getTriggerTrend, type Trends } from '@gallwise/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, Chip, Row, Text } from '@/components/kit';
import { usePatterns } from '../hooks/usePatterns';
import { TriggerTrendChart } from './TriggerTrendChart';

export function TriggerTrendCard({ trends }: { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const { rows } = usePatterns();
  const [selectedName, setSelectedName] = useState<string>();
  const { names, activeName, triggerTrend } = useMemo(() => {
    const eatenRows = rows.filter(({ mealCount }) => mealCount > 0);
    const activeRow = eatenRows.find(({ foods }) => foods[0]!.name === selectedName) ?? eatenRows[0];
    return {
      names: eatenRows.map(({ foods }) => foods[0]!.name),
      activeName: activeRow?.foods[0]!.name,
      triggerTrend: activeRow && getTriggerTrend(activeRow.meals, trends),
    };
  }, [rows, selectedName, trends]);
  if (!triggerTrend) return null;
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('patterns.triggerTrend.title')}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('patterns.triggerTrend.title')} gap="sm">
          {names.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={capitalizeFirstLetter(name)}
              isSelected={name === activeName}
              onPress={() => setSelectedName(name)}
            />
          ))}
        </Row>
      </ScrollView>
      <TriggerTrendChart trends={trends} triggerTrend={triggerTrend} />
    </Card>
  );
}
