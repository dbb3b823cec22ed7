import { MAX_TITLE_LENGTH, titleSchema, type SavedRecipe } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField, Sheet } from '@/components/kit';
import { useDiary } from '@/stores/hooks';

const renameFormSchema = z.object({ title: titleSchema });

export function RenameSheet({ recipe, onClose }: { recipe: SavedRecipe; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveRecord = useDiary((state) => state.saveRecord);
  const form = useForm({
    resolver: zodResolver(renameFormSchema, {
      error: ({ code }) =>
        code === 'too_big'
          ? t('swaps.recipes.nameTooLong', { length: MAX_TITLE_LENGTH })
          : t('swaps.recipes.nameRequired'),
    }),
    defaultValues: { title: recipe.food.title },
  });
  const saveTitle = form.handleSubmit(({ title }) =>
    saveRecord('recipes', { ...recipe, food: { ...recipe.food, title } }).then(onClose, () =>
      form.setError('title', { message: t('common.saveFailed') }),
    ),
  );
  return (
    <Sheet
      title={t('swaps.recipes.rename')}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={saveTitle} testID="save-recipe-name" />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('swaps.recipes.name')}
        autoFocus
        onSubmitEditing={() => void saveTitle()}
      />
    </Sheet>
  );
}
