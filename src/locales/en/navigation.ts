export const navigation = {
  tabs: { Home: 'Home', History: 'History', Patterns: 'Patterns', Settings: 'Settings' },
  check: 'Check',
  checkFood: 'Check food',
  methods: {
    photo: { title: 'Photo scan', hint: 'Photograph your plate' },
    barcode: { title: 'Barcode scan', hint: 'For packaged food' },
    type: { title: 'Type or paste', hint: 'A dish, a list or a recipe' },
    repeat: { title: 'Eat again', hint: 'Recent and frequent meals' },
  },
} as const;
