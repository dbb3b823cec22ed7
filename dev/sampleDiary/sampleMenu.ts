/** The ingredient that precedes most of a sample diary's attacks. */
export const SAMPLE_TRIGGER_NAME = 'shrimp';

/** Dish names of the catalog. Earlier names in a list are eaten more often. */
export const SAMPLE_MENU = {
  breakfast: [
    'porridge',
    'cereal with milk',
    'yogurt parfait',
    'buttered toast',
    'overnight oats',
    'egg white omelette',
    'açaí bowl',
    'crêpes',
  ],
  lunch: [
    'lentil soup',
    'baked potato',
    'grilled chicken sandwich',
    'minestrone',
    'beans on toast',
    'chicken noodle soup',
    'sushi',
    'bean salad',
    'tomato soup',
    'Caesar salad',
  ],
  snack: ['fruit salad', 'tea with milk', 'smoothie', 'cappuccino', 'rice pudding', 'banana bread', 'bag of crisps'],
  dinner: [
    'pasta with tomato sauce',
    'bean chili',
    'stir-fry',
    'chicken pho',
    'chicken tikka',
    'rice and beans',
    'dal',
    'lasagna',
    'ratatouille',
    'udon',
    'margherita pizza',
    'fish and chips',
    'cheeseburger',
  ],
  fattyDinner: ['fish and chips', 'fettuccine alfredo', 'cheeseburger', 'lasagna'],
  triggerDinner: ['paella', 'tom yum', 'shrimp scampi', 'summer rolls', 'jambalaya', 'prawn cocktail'],
} as const;
