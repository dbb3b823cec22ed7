import {
  type MealTextCompletion,
  type MealTextResult,
  parseMealText,
  prepareSuggestions,
  replaceMisspelling,
  type SpellingCorrection,
  suggestCompletions,
} from '@gallwise/core';
import { useCallback, useEffect, useMemo, useState } from 'react';

/** Long enough that a half-typed word is not reported as unrecognized. */
const PREVIEW_DELAY_MS = 400;
const SCREEN_TRANSITION_MS = 400;
/** A change of more characters than this is a paste, not a keystroke or an autocorrected word. */
const MAX_TYPED_CHANGE_LENGTH = 12;

type MealTextState = {
  text: string;
  /** Completions of the last word, while it is being typed. */
  completions: MealTextCompletion[];
  /** The parse of the text when typing last paused. */
  preview: MealTextResult;
  changeText: (text: string) => void;
  changeServingCount: (servingCount: number) => void;
  applyCorrection: (correction: SpellingCorrection) => void;
  /** Parses the text as it is now, and brings `preview` up to date. */
  parseCurrentText: () => MealTextResult;
};

/** Applies `servingCount` to a recipe only, so that a count left from earlier text never divides a meal for one. */
function parseText(text: string, servingCount: number | undefined): MealTextResult {
  const result = parseMealText(text);
  const isRecipe = result.status === 'parsed' && result.servings !== undefined;
  return isRecipe && servingCount !== undefined ? parseMealText(text, { servingCount }) : result;
}

export function useMealText(): MealTextState {
  const [text, setText] = useState('');
  const [previewText, setPreviewText] = useState('');
  const [completions, setCompletions] = useState<MealTextCompletion[]>([]);
  const [servingCount, setServingCount] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(prepareSuggestions, SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setPreviewText(text), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    text,
    completions,
    preview: useMemo(() => parseText(previewText, servingCount), [previewText, servingCount]),
    changeText(nextText) {
      const isTyped = nextText !== '' && Math.abs(nextText.length - text.length) <= MAX_TYPED_CHANGE_LENGTH;
      const isChangedAtEnd = nextText.startsWith(text) || text.startsWith(nextText);
      setText(nextText);
      setCompletions(isTyped && isChangedAtEnd ? suggestCompletions(nextText) : []);
      if (isTyped) return;
      setPreviewText(nextText);
      setServingCount(undefined);
    },
    changeServingCount: setServingCount,
    applyCorrection: useCallback((correction) => {
      setText((currentText) => replaceMisspelling(currentText, correction));
      setCompletions([]);
    }, []),
    parseCurrentText() {
      setPreviewText(text);
      return parseText(text, servingCount);
    },
  };
}
