import type { FatLevel } from '@gallwise/core';
import type { MealRecognitionReply } from '../../functions/src/photos/recognizeMeal';
import type { ModelAnswer } from '../controls';

function createSample(title: string, rows: [name: string, grams: number, fatLevel: FatLevel][]): MealRecognitionReply {
  const ingredients = rows.map(([name, grams, fatLevel]) => ({ name, grams, fatLevel }));
  return { isFood: true, title: `${title} (sample)`, ingredients };
}

export const SAMPLE_MEALS: Record<Exclude<ModelAnswer, 'error' | 'slow'>, MealRecognitionReply> = {
  fettuccineAlfredo: createSample('Fettuccine alfredo', [
    ['fettuccine', 220, 'low'],
    ['cream', 80, 'high'],
    ['butter', 25, 'high'],
    ['parmesan', 30, 'high'],
    ['parsley', 2, 'low'],
  ]),
  grilledChicken: createSample('Grilled chicken with rice', [
    ['grilled chicken breast', 120, 'medium'],
    ['white rice', 160, 'low'],
    ['broccoli', 90, 'low'],
  ]),
  shrimpAndRice: createSample('Steamed shrimp with rice', [
    ['shrimp', 120, 'low'],
    ['white rice', 160, 'low'],
    ['green beans', 80, 'low'],
  ]),
  fishAndChips: createSample('Fish and chips', [
    ['fried cod', 180, 'high'],
    ['french fries', 200, 'high'],
    ['tartar sauce', 30, 'high'],
    ['peas', 70, 'low'],
  ]),
  unfamiliarDish: createSample('Unfamiliar dish', [
    ['zorvath', 200, 'low'],
    ['quellim', 80, 'low'],
  ]),
  nonFood: { isFood: false, title: '', ingredients: [] },
};
