export const ideas = {
  title: 'What can I eat?',
  occasionLabel: 'Kind of meal',
  occasions: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snacks', eatingOut: 'Eating out' },
  own: {
    title: 'Your no-pain meals',
    hint: 'Eaten lately and never followed by pain, with today’s score.',
    empty: 'A meal shows here 24 hours after you log it, if no pain has followed.',
    count_one: 'Eaten once',
    count_other: 'Eaten {{count}} times',
    showMore: 'Show more',
  },
  list: {
    title: 'Lower-fat ideas',
    hint: 'Each has under 10 g of fat as described.',
    eatingOutNote: 'Kitchens differ, so ask how a dish is cooked.',
    hidden_one: '{{count}} idea is hidden because of your triggers.',
    hidden_other: '{{count}} ideas are hidden because of your triggers.',
    empty: 'Your triggers rule out all of these. Try another kind of meal, or type one of your own to check it.',
  },
  guidance: {
    title: 'Lower fat, not no fat',
    message: "Don't go fat-free, skip meals or lose weight fast. Diet doesn't remove stones or prevent every attack.",
  },
} as const;
