import { MAX_INGREDIENTS_TEXT_LENGTH } from '../schemas';
import { extractIngredientSection } from './ingredientSection';
import { readNutritionPanel, type NutritionReading } from './nutritionPanel';

/** What a label photo showed. A part that it did not show legibly is absent. */
export type LabelReading = NutritionReading & { ingredientsText?: string };

/** Reads a label from its OCR lines or blocks. Returns null when neither ingredients nor fat are legible. */
export function readLabel(textBlocks: readonly string[]): LabelReading | null {
  const labelText = textBlocks.join('\n').slice(0, MAX_INGREDIENTS_TEXT_LENGTH);
  const nutrition = readNutritionPanel(labelText);
  const ingredientsText = extractIngredientSection(labelText);
  if (ingredientsText !== null) return { ...nutrition, ingredientsText };
  return nutrition.fat ? nutrition : null;
}
