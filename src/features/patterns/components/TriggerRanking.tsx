import { capitalizeFirstLetter, findMissingData } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, ListGroup, ListRow, Notice, Row, Section, Text, Touchable } from '@/components/kit';
import { useTriggerActions } from '@/hooks/useTriggerActions';
import { createStyles } from '@/theme';
import { formatEvidenceGap, formatFoodNames, formatWeights } from '../formatters';
import { usePatterns } from '../hooks/usePatterns';
import { LockedPreview } from './LockedPreview';
import { RatioAxis } from './RatioBar';
import { TriggerEvidence } from './TriggerEvidence';

const PAGE_ROW_COUNT = 6;

function DismissedTriggers(): ReactNode {
  const { t } = useTranslation();
  const { dismissedNames } = usePatterns();
  const { restoreTrigger } = useTriggerActions();
  if (dismissedNames.length === 0) return null;
  return (
    <ListGroup testID="dismissed-triggers">
      {dismissedNames.map((name) => (
        <ListRow
          key={name}
          title={capitalizeFirstLetter(name)}
          hint={t('patterns.ranking.dismissed')}
          trailing={
            <Button
              label={t('patterns.ranking.restore')}
              accessibilityLabel={`${t('patterns.ranking.restore')} ${name}`}
              variant="ghost"
              isCompact
              onPress={() => restoreTrigger(name)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

export function TriggerRanking(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { index, rows, lockedRowCount } = usePatterns();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const missingData = findMissingData(index, rows);

  return (
    <Section title={t('patterns.ranking.title')} hint={t('patterns.ranking.hint')} testID="trigger-ranking">
      {rows.length > 0 && (
        <ListGroup>
          {rows.slice(0, rowLimit).map(({ foods, gap, evidenceGrade, painfulMealCount, mealCount }) => (
            <Touchable
              key={foods[0]!.name}
              role="button"
              onPress={() => navigation.navigate('TriggerMeals', { names: foods.map(({ name }) => name) })}
              style={styles.row}
              testID="trigger-row"
            >
              <Row>
                <Column gap="none" fill>
                  <Text variant="bodyStrong">{formatFoodNames(foods)}</Text>
                  <Text variant="small" color="muted">
                    {formatWeights(foods).join('\n')}
                  </Text>
                </Column>
                <Icon icon={ChevronRight} color="muted" />
              </Row>
              <TriggerEvidence {...{ evidenceGrade, painfulMealCount, mealCount }} />
              {painfulMealCount > 0 && (foods.length > 1 || gap) && (
                <Text variant="small" color="muted">
                  {[foods.length > 1 && t('patterns.together.summary'), gap && formatEvidenceGap(gap, 'reason')]
                    .filter(Boolean)
                    .join(' ')}
                </Text>
              )}
            </Touchable>
          ))}
          <RatioAxis />
        </ListGroup>
      )}
      {rows.length > rowLimit && (
        <Button
          label={t('patterns.ranking.showMore')}
          variant="ghost"
          isCompact
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
      {missingData && (
        <Notice
          kind="info"
          title={t(`patterns.missing.${missingData}.title`)}
          message={t(`patterns.missing.${missingData}.message`)}
          testID="missing-data"
        />
      )}
      {lockedRowCount > 0 && (
        <LockedPreview
          title={t('patterns.ranking.lockedTitle', { count: lockedRowCount })}
          message={t('patterns.ranking.lockedMessage')}
          testID="locked-triggers"
        />
      )}
      <DismissedTriggers />
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { gap: spacing.sm, paddingVertical: spacing.md } }));
