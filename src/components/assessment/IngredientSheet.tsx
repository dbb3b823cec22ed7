import {
  createIngredientInput,
  editIngredient,
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_SERVING_GRAMS,
  resolveIngredient,
  suggestFoods,
  type IngredientInput,
} from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import { i18n } from '@/locales/i18n';
import { createStyles } from '@/theme';
import { Button, Chip, FormTextField, Row, Sheet } from '../kit';
import { createGramsFieldSchema, formatGramsField } from './gramsField';

const SUGGESTION_COUNT = 6;

const formSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, i18n.t('assessment.editor.nameRequired'))
    .max(MAX_INGREDIENT_NAME_LENGTH, i18n.t('assessment.editor.nameTooLong', { length: MAX_INGREDIENT_NAME_LENGTH })),
  grams: createGramsFieldSchema({ max: MAX_SERVING_GRAMS, isZeroAllowed: true }),
});

type IngredientSheetProps = {
  /** Undefined adds an ingredient. */
  ingredient: IngredientInput | undefined;
  /** Receives null when the user removes `ingredient`. */
  onSubmit: (ingredient: IngredientInput | null) => void;
  onClose: () => void;
};

export function IngredientSheet({ ingredient, onSubmit, onClose }: IngredientSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: ingredient?.name ?? '', grams: formatGramsField(ingredient?.portionGrams) },
    mode: 'onTouched',
  });
  const typedName = useWatch({ control, name: 'name' }).trim().slice(0, MAX_INGREDIENT_NAME_LENGTH);
  const suggestions = suggestFoods(typedName, { kind: 'ingredient', limit: SUGGESTION_COUNT });
  const isUnknown = typedName !== '' && suggestions.length === 0 && !resolveIngredient(typedName);
  const submitForm = handleSubmit(({ name, grams }) =>
    onSubmit(ingredient ? editIngredient(ingredient, name, grams) : createIngredientInput(name, grams)),
  );

  return (
    <Sheet
      title={t(ingredient ? 'assessment.editor.editTitle' : 'assessment.ingredients.add')}
      onClose={onClose}
      testID="ingredient-sheet"
      actions={
        <Row wrap>
          {ingredient && (
            <Button variant="ghostDestructive" label={t('common.remove')} onPress={() => onSubmit(null)} />
          )}
          <Button
            fill
            label={t(ingredient ? 'common.save' : 'common.add')}
            onPress={submitForm}
            testID="ingredient-save"
          />
        </Row>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('assessment.editor.name')}
        hint={isUnknown ? t('assessment.editor.unrecognized') : undefined}
        autoFocus={!ingredient}
        autoCapitalize="none"
        testID="ingredient-name"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestionList}
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map(({ name }) => (
          <Chip
            key={name}
            role="button"
            label={name}
            isSelected={name.toLowerCase() === typedName.toLowerCase()}
            onPress={() => setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </ScrollView>
      {/* The amount of a label's ingredient follows from its share of the serving. */}
      {ingredient?.sharePercent === undefined && (
        <FormTextField
          control={control}
          name="grams"
          label={t('assessment.editor.grams')}
          hint={t('assessment.editor.gramsHint')}
          inputMode="decimal"
          testID="ingredient-grams"
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  suggestionList: { marginHorizontal: -spacing.gutter },
  suggestions: { minHeight: size.touchTarget, gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
