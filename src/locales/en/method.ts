export const method = {
  title: 'How the score works',
  introduction:
    'Fat makes your gallbladder squeeze, and that can hurt when there are stones in it. So the score looks at the fat in your portion, and at the foods that have hurt you before.',
  range: '{{min}} to {{max}}',
  notClinical: {
    title: 'A guide, not a promise',
    message:
      'These numbers are not clinical pain thresholds. No such threshold exists, and an attack can follow any meal, or none.',
  },
  points: {
    title: 'Every food starts at 100',
    hint: 'Each flagged ingredient takes points off, once.',
    value: '−{{points}}',
    maxValue: 'up to −{{points}}',
    general: { title: 'A common trigger', hint: 'Such as fried food, butter, cream, cheese or fatty meat.' },
    personal: {
      title: 'One of your triggers',
      hint: 'One you listed, or one your diary points to. The higher its weight, the more it takes off.',
    },
    highFat: { title: 'High in fat as well', hint: 'It adds {{grams}} of fat or more to your portion.' },
  },
  limits: {
    title: 'Then limits apply',
    hint: 'The lowest number becomes your score.',
    value: 'at most {{score}}',
    portionFat: 'Over {{grams}} of fat',
    cautionHint: 'In a study of healthy adults, this much in a meal made the gallbladder empty as far as it can.',
    riskyHint: 'UK food labels call this much in a portion “high”. The limit keeps falling as the fat rises.',
    product: { title: 'A high-fat package', hint: 'Over {{grams}} g of fat per 100 g, however small the serving.' },
    trigger: { title: 'A strong trigger of yours', hint: 'One with a weight of {{weight}} or more.' },
  },
  uncertainty: {
    title: "When Gallwise isn't sure",
    items: [
      {
        title: 'Estimates lean to caution',
        text: "A label's fat figure comes first, unless its ingredients rule it out. Without one, Gallwise estimates the fat, says so, and adds a safety margin.",
      },
      {
        title: 'Unknown is never 100',
        text: "If too little is recognised, there's no score. If a main ingredient isn't recognised, a food is lower risk only when its label gives the fat and you have no triggers.",
      },
      {
        title: 'You can correct it',
        text: 'A photo can hide oil or butter, and restaurants often use more. Change an ingredient or the portion, and the score follows.',
      },
    ],
  },
  guidance: {
    title: 'Diet and gallstones',
    items: [
      {
        title: 'Less fat helps some people',
        text: "It can make pain less frequent, but not for everyone. Diet doesn't remove stones or prevent every attack.",
      },
      { title: "Don't go fat-free", text: 'Your body needs some fat. Spread small amounts across the day.' },
      {
        title: "Don't skip meals",
        text: 'Your gallbladder empties less when you fast, and that helps new stones to form.',
      },
      {
        title: "Don't lose weight fast",
        text: 'Losing more than 1 kg (2 lb) a week can bring on new stones. Ask your doctor or dietitian before a big change.',
      },
    ],
  },
  notAllergyCheck: {
    title: 'Not an allergy check',
    message:
      'Gallwise skips “may contain” warnings and can miss ingredients. If you have an allergy, read the package.',
  },
  sources: {
    title: 'Sources',
    hint: 'Fat figures for ingredients follow the US Department of Agriculture’s food tables. Package estimates were fitted to Open Food Facts.',
    openFailed: "Couldn't open the page. Try again.",
  },
} as const;
