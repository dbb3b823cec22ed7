import { assessFood, capitalizeFirstLetter, type ParsedMealText, type SpellingCorrection } from '@gallwise/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Notice, Pill, Row, Section, Text } from '@/components/kit';
import { formatGrams } from '@/locales/formatters';

const MAX_ROW_COUNT = 30;
const MAX_CORRECTION_COUNT = 5;

type MealPreviewProps = {
  parsed: ParsedMealText;
  /** True while completions are offered, when a half-typed word is no reason for a spelling warning. */
  isCompleting: boolean;
  onCorrect: (correction: SpellingCorrection) => void;
};

/** Lists the ingredients that the text was read as, unrecognized ones first. */
export const MealPreview = memo(function MealPreview({ parsed, isCompleting, onCorrect }: MealPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { ingredients } = assessFood(parsed.food, []);
  const unrecognized = ingredients.filter(({ recognized }) => !recognized);
  const rows = [...unrecognized, ...ingredients.filter(({ recognized }) => recognized)].slice(0, MAX_ROW_COUNT);
  const suggestedCorrections = parsed.corrections.filter(({ isApplied }) => !isApplied).slice(0, MAX_CORRECTION_COUNT);
  const correctionText = parsed.corrections
    .filter(({ isApplied }) => isApplied)
    .slice(0, MAX_CORRECTION_COUNT)
    .map((correction) => t('typeMeal.preview.correction', correction))
    .join(' ');
  return (
    <Section
      title={t('typeMeal.preview.title')}
      hint={t(parsed.servings ? 'typeMeal.preview.recipeHint' : 'typeMeal.preview.mealHint')}
      testID="meal-preview"
    >
      {correctionText ? <Notice kind="info" message={correctionText} /> : null}
      {unrecognized.length > 0 && (!isCompleting || suggestedCorrections.length > 0) && (
        <Notice kind="warning" message={t('typeMeal.preview.unrecognizedNotice')}>
          {suggestedCorrections.length > 0 && (
            <Row gap="sm" wrap>
              {suggestedCorrections.map((correction) => (
                <Chip
                  key={correction.typed}
                  role="button"
                  label={t('typeMeal.preview.suggestion', correction)}
                  onPress={() => onCorrect(correction)}
                />
              ))}
            </Row>
          )}
        </Notice>
      )}
      <Card gap="sm">
        {rows.map(({ name, recognized, eatenGrams }, index) => (
          <Row key={index} gap="xs" justify="space-between" wrap>
            <Text>{capitalizeFirstLetter(name)}</Text>
            {recognized ? (
              <Text variant="small" color="muted">
                {eatenGrams === null ? '' : formatGrams(eatenGrams)}
              </Text>
            ) : (
              <Pill tone="warning" icon={CircleQuestionMark} label={t('typeMeal.preview.unrecognized')} />
            )}
          </Row>
        ))}
        {ingredients.length > rows.length && (
          <Text variant="small" color="muted">
            {t('typeMeal.preview.more', { count: ingredients.length - rows.length })}
          </Text>
        )}
      </Card>
    </Section>
  );
});
