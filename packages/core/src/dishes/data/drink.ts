import type { DishDefinition } from '../dish';

export const DRINK_DISHES: readonly DishDefinition[] = [
  {
    name: 'latte',
    synonyms: ['caffè latte', 'café au lait', 'café con leche', 'iced latte', 'milky coffee'],
    grams: { 'whole milk': 290, espresso: 50 },
  },
  {
    name: 'skinny latte',
    synonyms: ['nonfat latte', 'skinny cappuccino', 'skinny flat white'],
    grams: { 'skim milk': 290, espresso: 50 },
  },
  { name: 'cappuccino', grams: { 'whole milk': 190, espresso: 50 } },
  { name: 'flat white', grams: { 'whole milk': 165, espresso: 55 } },
  { name: 'cortado', synonyms: ['macchiato', 'piccolo'], grams: { 'whole milk': 55, espresso: 50 } },
  {
    name: 'caramel macchiato',
    synonyms: ['vanilla latte', 'caramel latte'],
    grams: { 'whole milk': 275, espresso: 50, syrup: 28 },
  },
  {
    name: 'mocha',
    synonyms: ['caffè mocha', 'white mocha', 'white chocolate mocha'],
    grams: { 'whole milk': 260, espresso: 50, 'chocolate syrup': 32, 'whipped cream': 20 },
  },
  {
    name: 'pumpkin spice latte',
    synonyms: ['gingerbread latte'],
    grams: { 'whole milk': 285, espresso: 50, syrup: 38, 'whipped cream': 22 },
  },
  {
    name: 'frappuccino',
    synonyms: ['frappé', 'blended iced coffee'],
    grams: { 'whole milk': 175, coffee: 85, syrup: 45, 'whipped cream': 35 },
  },
  { name: 'americano', synonyms: ['long black', 'black coffee', 'cold brew', 'filter coffee'], grams: { coffee: 300 } },
  { name: 'white coffee', synonyms: ['iced coffee'], grams: { coffee: 240, 'low-fat milk': 40 } },
  { name: 'bulletproof coffee', synonyms: ['butter coffee'], grams: { coffee: 250, butter: 15, 'coconut oil': 14 } },
  { name: 'Irish coffee', grams: { coffee: 150, whiskey: 40, 'heavy cream': 30, sugar: 8 } },
  { name: 'hot chocolate', synonyms: ['hot cocoa'], grams: { 'whole milk': 280, 'cocoa powder': 9, sugar: 20 } },
  { name: 'chai latte', synonyms: ['masala chai', 'chai'], grams: { 'whole milk': 190, tea: 110, sugar: 18 } },
  { name: 'matcha latte', synonyms: ['turmeric latte'], grams: { 'whole milk': 280, tea: 30, sugar: 12 } },
  { name: 'tea with milk', synonyms: ['cuppa', "builder's tea", 'milky tea'], grams: { tea: 230, 'low-fat milk': 30 } },
  {
    name: 'bubble tea',
    synonyms: ['boba', 'boba tea', 'milk tea', 'Thai iced tea'],
    grams: { tea: 240, 'half and half': 75, tapioca: 45, sugar: 28 },
  },
  {
    name: 'milkshake',
    synonyms: ['milk shake', 'shake', 'thick shake', 'malt shake', 'frosty'],
    grams: { 'ice cream': 200, 'whole milk': 160, syrup: 24 },
  },
  { name: 'smoothie', synonyms: ['fruit smoothie'], grams: { banana: 90, berries: 90, 'orange juice': 120 } },
  { name: 'green smoothie', synonyms: ['green juice'], grams: { spinach: 40, banana: 90, 'apple juice': 170 } },
  {
    name: 'protein shake',
    synonyms: ['protein smoothie', 'whey shake'],
    grams: { 'protein powder': 30, 'low-fat milk': 260 },
  },
  { name: 'lassi', synonyms: ['mango lassi'], grams: { yogurt: 180, mango: 80, sugar: 16 } },
  { name: 'horchata', grams: { 'whole milk': 120, water: 120, rice: 22, sugar: 24 } },
  {
    name: 'root beer float',
    synonyms: ['ice cream float', 'coke float'],
    grams: { 'root beer': 260, 'ice cream': 110 },
  },
  { name: 'piña colada', grams: { pineapple: 110, 'coconut cream': 45, rum: 45 } },
  { name: 'white Russian', synonyms: ['mudslide'], grams: { vodka: 45, liqueur: 22, 'heavy cream': 32 } },
  {
    name: 'margarita',
    synonyms: ['mojito', 'daiquiri', 'cocktail', 'cosmopolitan'],
    grams: { rum: 48, 'lime juice': 26, sugar: 16 },
  },
  { name: 'gin and tonic', synonyms: ['g and t', 'vodka tonic'], grams: { gin: 40, 'tonic water': 160 } },
];
