export const result = {
  title: 'Your result',
  photoHint: 'A photo can hide oil and butter. Check the ingredients.',
  ate: 'I ate this',
  makeSafer: 'Make it safer',
  saveForLater: 'Save for later',
  logged: 'Meal logged',
  savedOutsideHistory: 'Meal saved. Entries older than {{dayCount}} days show in History with Premium.',
  savedForLater: 'Saved for later',
  leave: { title: 'Discard this result?', message: "It isn't in your diary yet." },
  scanLabel: "Doesn't match? Scan the label",
  ownLabel: 'From the label you scanned.',
  catalogCredit: 'Catalog data: Open Food Facts contributors (ODbL). Recipes change, so check the package.',
} as const;
