import type { MealIdeaDefinition } from './mealIdea';

export const SNACK_IDEAS: readonly MealIdeaDefinition[] = [
  { title: 'Pretzels and grapes', note: 'Salty and sweet, and easy to carry.', grams: { pretzels: 30, grapes: 100 } },
  {
    title: 'Air-popped popcorn',
    note: 'Pop plain kernels in a covered bowl in the microwave.',
    grams: { 'air-popped popcorn': 25, salt: 0.5 },
  },
  {
    title: 'Rice cakes with banana',
    note: 'Add a drizzle of honey.',
    grams: { 'rice cakes': 18, banana: 90, honey: 7 },
  },
  {
    title: 'Crunchy vegetables with herb dip',
    note: 'Stir dill and salt into fat-free Greek yogurt.',
    grams: { carrot: 80, cucumber: 80, 'fat-free Greek yogurt': 70, dill: 1 },
  },
  {
    title: 'Meringue with berries and yogurt',
    note: 'Meringue has no fat at all.',
    grams: { meringue: 15, raspberries: 80, 'fat-free Greek yogurt': 60 },
  },
  { title: 'Fruit sorbet', note: 'For when everyone else has ice cream.', grams: { sorbet: 110, strawberries: 50 } },
  {
    title: 'Baked apple with raisins',
    note: 'Core it, fill it and microwave it for 4 minutes.',
    grams: { apple: 170, raisins: 20, 'brown sugar': 8, cinnamon: 1 },
  },
  {
    title: 'Crispbread with cottage cheese',
    note: 'Use the low-fat kind, and top it with sliced tomato.',
    grams: { crispbread: 25, 'low-fat cottage cheese': 70, tomato: 50 },
  },
  {
    title: 'Angel food cake with peaches',
    note: 'A cake made without butter or yolks.',
    grams: { 'angel food cake': 50, peaches: 110 },
  },
  {
    title: 'Hot cocoa',
    note: 'Make it with skim milk and cocoa powder.',
    grams: { 'skim milk': 240, 'cocoa powder': 7, sugar: 10 },
  },
];
