import { MAX_INGREDIENT_COUNT, type AssessedIngredient, type IngredientInput } from '@gallwise/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, Section } from '../kit';
import { IngredientRow } from './IngredientRow';
import { IngredientSheet } from './IngredientSheet';
import type { AssessmentProps } from './ScoreSummary';

const COLLAPSED_ROW_COUNT = 8;

type IndexedIngredient = AssessedIngredient & { index: number };

/** Personal flags first, then by the fat added. */
function compareFlags(first: AssessedIngredient, second: AssessedIngredient): number {
  return (
    Number(second.flagSource === 'personal') - Number(first.flagSource === 'personal') ||
    (second.fatGrams ?? 0) - (first.fatGrams ?? 0)
  );
}

type IngredientSectionProps = {
  title: string;
  hint?: string;
  ingredients: IndexedIngredient[];
  isCollapsible?: boolean;
  onEdit?: (index: number) => void;
};

function IngredientSection({
  title,
  hint,
  ingredients,
  isCollapsible = false,
  onEdit,
}: IngredientSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const visibleIngredients = isCollapsed ? ingredients.slice(0, COLLAPSED_ROW_COUNT) : ingredients;
  if (ingredients.length === 0) return null;
  return (
    <Section title={title} hint={hint}>
      <ListGroup>
        {visibleIngredients.map((ingredient) => (
          <IngredientRow
            key={ingredient.index}
            ingredient={ingredient}
            onPress={onEdit && (() => onEdit(ingredient.index))}
          />
        ))}
        {visibleIngredients.length < ingredients.length && (
          <Button
            variant="ghost"
            label={t('assessment.ingredients.showAll', { count: ingredients.length })}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function IngredientList({ food, assessment, onFoodChange }: AssessmentProps): ReactNode {
  const { t } = useTranslation();
  // An index past the end adds an ingredient.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const onEdit = onFoodChange && setEditedIndex;
  const ingredients = assessment.ingredients.map((ingredient, index) => ({ ...ingredient, index }));
  const otherIngredients = ingredients.filter(({ flagged, recognized }) => !flagged && recognized);

  function replaceIngredient(index: number, ingredient: IngredientInput | null): void {
    const nextIngredients = [
      ...food.ingredients.slice(0, index),
      ...(ingredient ? [ingredient] : []),
      ...food.ingredients.slice(index + 1),
    ];
    onFoodChange?.({ ...food, ingredients: nextIngredients });
    setEditedIndex(null);
  }

  return (
    <>
      <IngredientSection
        title={t('assessment.ingredients.flagged')}
        ingredients={ingredients.filter(({ flagged }) => flagged).sort(compareFlags)}
        onEdit={onEdit}
      />
      <IngredientSection
        title={t('assessment.ingredients.unrecognized')}
        hint={onEdit && t('assessment.ingredients.unrecognizedHint')}
        ingredients={ingredients.filter(({ flagged, recognized }) => !flagged && !recognized)}
        isCollapsible
        onEdit={onEdit}
      />
      <IngredientSection
        title={t(`assessment.ingredients.${otherIngredients.length === ingredients.length ? 'all' : 'others'}`)}
        ingredients={otherIngredients}
        isCollapsible
        onEdit={onEdit}
      />
      {onEdit && ingredients.length < MAX_INGREDIENT_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('assessment.ingredients.add')}
          onPress={() => onEdit(ingredients.length)}
        />
      )}
      {editedIndex !== null && (
        <IngredientSheet
          ingredient={food.ingredients[editedIndex]}
          onSubmit={(ingredient) => replaceIngredient(editedIndex, ingredient)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
