import type { MealIdeaDefinition } from './mealIdea';

export const LUNCH_IDEAS: readonly MealIdeaDefinition[] = [
  {
    title: 'Turkey and cranberry sandwich',
    note: 'The sauce keeps it moist without butter or mayonnaise.',
    grams: { 'whole wheat bread': 75, 'turkey breast': 70, 'cranberry sauce': 20, lettuce: 20 },
  },
  {
    title: 'Baked potato with tuna and corn',
    note: 'Bind the tuna with fat-free yogurt.',
    grams: { 'baked potato': 280, 'tuna in water': 80, corn: 50, 'fat-free Greek yogurt': 40 },
  },
  {
    title: 'Red lentil and carrot soup',
    note: 'Make a big pot. It freezes well.',
    grams: { lentils: 150, carrot: 90, 'vegetable stock': 250, cumin: 1, 'olive oil': 1, bread: 45 },
  },
  {
    title: 'Chicken noodle soup',
    note: 'Poach the chicken in the broth, then shred it.',
    grams: { 'chicken breast': 80, noodles: 90, carrot: 50, celery: 30, 'chicken stock': 300 },
  },
  {
    title: 'Chicken pita with minted yogurt',
    note: 'A good use for leftover chicken breast.',
    grams: { pita: 70, 'chicken breast': 90, 'fat-free Greek yogurt': 40, cucumber: 40, tomato: 40, mint: 1 },
  },
  {
    title: 'Shrimp and mango noodle salad',
    note: 'Dress it with lime and fish sauce, with no oil.',
    grams: { 'rice noodles': 150, shrimp: 100, mango: 70, cucumber: 50, 'lime juice': 15, 'fish sauce': 8 },
  },
  {
    title: 'Chickpea and couscous salad',
    note: 'Plenty of lemon and parsley do the work of a dressing.',
    grams: { couscous: 140, chickpeas: 90, tomato: 70, cucumber: 60, 'lemon juice': 15, parsley: 5 },
  },
  {
    title: 'Black bean and rice bowl',
    note: 'Top it with salsa in place of cheese.',
    grams: { rice: 160, 'black beans': 120, corn: 50, salsa: 60, lettuce: 30 },
  },
  {
    title: 'Minestrone with white beans',
    note: 'Soften the vegetables in stock rather than oil.',
    grams: { 'white beans': 80, pasta: 70, tomato: 120, zucchini: 60, carrot: 50, 'vegetable stock': 250 },
  },
  {
    title: 'Roast beef and mustard roll',
    note: 'Choose thin, lean slices.',
    grams: { 'bread roll': 70, 'lean roast beef': 50, mustard: 8, arugula: 15, tomato: 40 },
  },
  {
    title: 'Sweet potato with cottage cheese',
    note: 'Microwave it for 8 minutes, then split and fill it.',
    grams: { 'sweet potato': 250, 'low-fat cottage cheese': 90, chives: 2, spinach: 30 },
  },
  {
    title: 'Butternut squash soup',
    note: 'Blended squash is creamy by itself.',
    grams: { 'butternut squash': 250, potato: 60, 'vegetable stock': 250, ginger: 2, bread: 45 },
  },
];
