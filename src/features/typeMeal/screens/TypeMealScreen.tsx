import { MAX_INGREDIENT_COUNT, MAX_MEAL_TEXT_LENGTH, type MealTextRefusalCause } from '@gallwise/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Button, Column, Screen, ScreenHeader, TextField } from '@/components/kit';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { createStyles } from '@/theme';
import { CompletionStrip } from '../components/CompletionStrip';
import { ExampleList } from '../components/ExampleList';
import { MealPreview } from '../components/MealPreview';
import { ServingsRow } from '../components/ServingsRow';
import { useMealText } from '../hooks/useMealText';

/** Text passes through these states while it is typed, so they are errors only once it is submitted. */
const INCOMPLETE_CAUSES: readonly MealTextRefusalCause[] = ['empty', 'noFood'];

export function TypeMealScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMealResult = useOpenMealResult();
  const inputRef = useRef<TextInput>(null);
  const { text, completions, preview, changeText, changeServingCount, applyCorrection, parseCurrentText } =
    useMealText();
  const [submittedText, setSubmittedText] = useState<string>();
  useLeaveGuard(text.trim() !== '');

  function checkMeal(): void {
    const result = parseCurrentText();
    setSubmittedText(text);
    if (result.status === 'refused') return inputRef.current?.focus();
    Keyboard.dismiss();
    openMealResult({ kind: 'typed', food: result.food });
  }

  function acceptCompletion(completedText: string): void {
    changeText(completedText);
    inputRef.current?.focus();
  }

  const isErrorShown =
    preview.status === 'refused' && (submittedText === text || !INCOMPLETE_CAUSES.includes(preview.cause));
  const limits = { maxLength: MAX_MEAL_TEXT_LENGTH.toLocaleString(), maxIngredientCount: MAX_INGREDIENT_COUNT };
  const servings = preview.status === 'parsed' ? preview.servings : undefined;

  return (
    <Screen
      testID="type-meal-screen"
      header={<ScreenHeader title={t('typeMeal.title')} />}
      actions={
        <>
          {/* The count divides every amount, so it stays in view beside the button. */}
          {servings && <ServingsRow servings={servings} onChange={changeServingCount} />}
          <Button label={t('typeMeal.check')} onPress={checkMeal} testID="check-meal" />
        </>
      }
    >
      <Column gap="sm">
        <TextField
          ref={inputRef}
          label={t('typeMeal.fieldLabel')}
          placeholder={t('typeMeal.placeholder')}
          error={isErrorShown ? t(`typeMeal.refusals.${preview.cause}`, limits) : undefined}
          value={text}
          onChangeText={changeText}
          multiline
          autoFocus
          // The keyboard's dictionary would turn unknown dishes into other words.
          autoCorrect={false}
          style={styles.input}
          testID="meal-text"
        />
        {!isErrorShown && <CompletionStrip completions={completions} onSelect={acceptCompletion} />}
      </Column>
      {text === '' && <ExampleList onSelect={changeText} />}
      {preview.status === 'parsed' && (
        <MealPreview parsed={preview} isCompleting={completions.length > 0} onCorrect={applyCorrection} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ input: { maxHeight: 200 } }));
