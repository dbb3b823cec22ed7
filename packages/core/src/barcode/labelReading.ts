import { MAX_INGREDIENTS_TEXT_LENGTH } from '../schemas';
import { assessProduct } from '../scoring';
import { extractIngredientSection } from './ingredientSection';
import { readNutritionPanel, type NutritionReading } from './nutritionPanel';

const MIN_RECOGNIZED_FRACTION = 0.3;

/** What a label photo showed. A part that it did not show legibly is absent. */
export type LabelReading = NutritionReading & { ingredientsText?: string };

/** Reads a label from its OCR lines or blocks. Returns null when neither ingredients nor fat are legible. */
export function readLabel(textBlocks: readonly string[]): LabelReading | null {
  const labelText = textBlocks.join('\n').slice(0, MAX_INGREDIENTS_TEXT_LENGTH);
  const nutrition = readNutritionPanel(labelText);
  const ingredientsText = extractIngredientSection(labelText);
  const { ingredients } = assessProduct({ name: '', ingredientsText }, []);
  const recognizedCount = ingredients.filter(({ recognized }) => recognized).length;
  if (recognizedCount > ingredients.length * MIN_RECOGNIZED_FRACTION) return { ...nutrition, ingredientsText };
  return nutrition.fat ? nutrition : null;
}
