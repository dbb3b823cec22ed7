import type { MealIdeaDefinition } from './mealIdea';

export const BREAKFAST_IDEAS: readonly MealIdeaDefinition[] = [
  {
    title: 'Porridge with banana and honey',
    note: 'Simmer the oats in skim milk for 5 minutes.',
    grams: { oats: 45, 'skim milk': 220, banana: 100, honey: 10, cinnamon: 1 },
  },
  {
    title: 'Greek yogurt with berries',
    note: 'Use the fat-free kind, with crisp flakes on top.',
    grams: { 'fat-free Greek yogurt': 180, berries: 100, 'bran flakes': 25, honey: 10 },
  },
  {
    title: 'Beans on toast',
    note: 'The sauce soaks in, so the toast needs no butter.',
    grams: { 'baked beans': 200, 'whole wheat bread': 70 },
  },
  {
    title: 'Egg white omelette with spinach',
    note: 'Cook it slowly in a non-stick pan, and have toast with it.',
    grams: { 'egg whites': 130, spinach: 40, mushrooms: 60, 'cooking spray': 1, bread: 35 },
  },
  {
    title: 'Bagel with smoked salmon',
    note: 'Cottage cheese stands in for cream cheese.',
    grams: { bagel: 90, 'low-fat cottage cheese': 50, 'smoked salmon': 35, cucumber: 30 },
  },
  {
    title: 'Banana oat pancakes',
    note: 'Blend the batter, and cook it in a non-stick pan.',
    grams: { banana: 110, oats: 40, 'egg whites': 65, 'cooking spray': 1, 'maple syrup': 20, blueberries: 50 },
  },
  {
    title: 'Apple and cinnamon overnight oats',
    note: 'Stir it together the night before.',
    grams: { oats: 45, 'fat-free yogurt': 100, 'skim milk': 100, apple: 100, raisins: 15, cinnamon: 1 },
  },
  {
    title: 'Ham and tomato muffin',
    note: 'Warm lean ham in a dry pan while the muffin toasts.',
    grams: { 'English muffin': 60, 'lean ham': 40, tomato: 50, mustard: 5 },
  },
  {
    title: 'Mango and banana smoothie',
    note: 'Frozen fruit makes it thick without ice cream.',
    grams: { mango: 120, banana: 80, 'orange juice': 120, oats: 15 },
  },
  {
    title: 'Mushrooms and tomatoes on toast',
    note: 'Brown them with thyme in a non-stick pan.',
    grams: { mushrooms: 120, 'cherry tomatoes': 80, 'sourdough bread': 70, 'cooking spray': 1, thyme: 1 },
  },
  {
    title: 'Toast with jam and a pear',
    note: 'Plain and gentle, for a morning when you feel unsure.',
    grams: { bread: 70, jam: 25, pear: 150 },
  },
  {
    title: 'Cereal with strawberries',
    note: 'Choose flakes or wheat biscuits rather than granola.',
    grams: { cereal: 45, 'skim milk': 180, strawberries: 80 },
  },
];
