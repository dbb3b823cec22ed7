import type { AssessedIngredient, Assessment, Food } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimal, formatGrams } from '@/locales/formatters';
import { createStyles } from '@/theme';
import { Column, EmptyState, ListGroup, Notice, Row, Stepper, Text } from '../kit';
import { BAND_APPEARANCES, BandPill } from '../meal';
import { LabelFigures } from './LabelFigures';
import { ScoreDial } from './ScoreDial';

const PORTION_STEPS = [0.25, 0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };
const MAX_NAMED_INGREDIENT_COUNT = 5;

function formatPortionCount(portionCount: number): string {
  const glyph = FRACTION_GLYPHS[portionCount % 1];
  return glyph ? `${Math.floor(portionCount) || ''}${glyph}` : formatDecimal(portionCount);
}

function InsufficientData({ ingredients }: { ingredients: AssessedIngredient[] }): ReactNode {
  const { t } = useTranslation();
  const names = ingredients
    .filter(({ recognized }) => !recognized)
    .slice(0, MAX_NAMED_INGREDIENT_COUNT)
    .map(({ name }) => name)
    .join(', ');
  return (
    <EmptyState
      icon={BAND_APPEARANCES.unscored.icon}
      tone="neutral"
      title={t('assessment.insufficient.title')}
      testID="insufficient-data"
      message={names ? t('assessment.insufficient.unrecognized', { names }) : t('assessment.insufficient.empty')}
    />
  );
}

export type AssessmentProps = {
  food: Food;
  assessment: Assessment;
  /** Omitted for a read-only view. */ onFoodChange?: (food: Food) => void;
};

export function ScoreSummary({ food, assessment, onFoodChange }: AssessmentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scored = assessment.status === 'scored' ? assessment : null;
  const portionText = formatPortionCount(food.portionCount);
  return (
    <Column>
      <ListGroup>
        {scored ? (
          <Column align="center" gap="sm" style={styles.score}>
            <ScoreDial score={scored.score} band={scored.band} />
            <BandPill band={scored.band} isLarge />
            {scored.fatGrams !== null && (
              <Text color="muted" align="center" testID="fat-grams">
                <Text variant="bodyStrong">
                  {t(`assessment.fat.${scored.isFatEstimated ? 'estimated' : 'exact'}`, {
                    grams: formatGrams(scored.fatGrams),
                  })}
                </Text>
                {` ${t(`assessment.fat.${scored.isFatEstimated ? 'fromIngredients' : 'fromLabel'}`)}`}
              </Text>
            )}
          </Column>
        ) : (
          <InsufficientData ingredients={assessment.ingredients} />
        )}
        <Row justify="space-between" wrap style={styles.portions}>
          <Text variant="bodyStrong">{t('assessment.fat.portions')}</Text>
          {onFoodChange ? (
            <Stepper
              accessibilityLabel={t('assessment.fat.portionsName')}
              steps={PORTION_STEPS}
              value={food.portionCount}
              valueText={portionText}
              onChange={(portionCount) => onFoodChange({ ...food, portionCount })}
              testID="portion-stepper"
            />
          ) : (
            <Text variant="subheading">{portionText}</Text>
          )}
        </Row>
        {food.label && (
          <LabelFigures
            label={food.label}
            assessment={scored}
            onChange={onFoodChange && ((label) => onFoodChange({ ...food, label }))}
          />
        )}
      </ListGroup>
      {scored?.label?.isLabelFatRejected && <Notice kind="warning" message={t('assessment.fat.labelRejected')} />}
    </Column>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  score: { paddingTop: spacing.gutter, paddingBottom: spacing.lg },
  portions: { minHeight: size.control, paddingVertical: spacing.sm },
}));
