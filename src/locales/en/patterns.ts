import { patternsReport } from './patternsReport';

export const patterns = {
  title: 'Patterns',
  loading: 'Looking through your diary…',
  restoring: 'Your diary is still downloading to this phone, so your patterns are incomplete.',
  loadFailed: { title: "Couldn't read your diary", message: 'Nothing has been deleted. Please try again.' },
  empty: {
    title: 'No patterns yet',
    message:
      'Log your meals, including those that go well, and any attacks. Foods that pain keeps following will show here.',
    action: 'Add a meal',
  },
  unlock: 'Unlock with Premium',
  span: '{{from}} to {{to}}',
  painLevel: '{{pain}}/10',
  notRecorded: 'Not recorded',
  attackCount_one: '{{count}} attack',
  attackCount_other: '{{count}} attacks',
  outcomes: { painful: 'Pain followed', safe: 'No pain logged', unknown: 'Too early to tell' },
  ranking: {
    title: 'Your triggers',
    hint: 'From your whole diary, best evidence first.',
    showMore: 'Show more triggers',
    lockedTitle: '{{count}} more in your ranking',
    lockedMessage: 'Premium shows the full list. Your scores already use all of your triggers.',
    dismissed: 'Dismissed until pain follows it again',
    restore: 'Restore',
  },
  counts: {
    noMeals: 'No meals to count',
    painAfter_one: 'Pain after {{painfulMealCount}} of {{count}} meal',
    painAfter_other: 'Pain after {{painfulMealCount}} of {{count}} meals',
  },
  weights: {
    learned: 'Learned trigger, weight {{weight}}',
    declared: 'Added by you, weight {{weight}}',
    declaredInGroup: 'You added {{name}}, weight {{weight}}',
    suspect: 'Suspect, not in your scores',
  },
  grades: { strong: 'Strong evidence', moderate: 'Moderate evidence', weak: 'Weak evidence', none: 'No evidence yet' },
  explanations: {
    strong: 'Pain followed it more often than chance, fat or your other foods can explain.',
    moderate: 'It is the likeliest cause of this pain, but chance or another food could still be behind it.',
  },
  together: {
    summary: "Always logged together, so your diary can't tell them apart.",
    reason: "You have only logged these together, so your diary can't tell them apart. It may be just one of them.",
    nextStep: 'Meals that happen to have one of them without the rest will tell them apart.',
  },
  gaps: {
    noMeals: {
      reason: 'Your diary has no result for it yet.',
      nextStep: 'If it ever turns up in a meal, log that meal. It counts after 24 hours, or as soon as pain follows.',
    },
    noPain: {
      reason: 'No pain has been logged after it so far.',
      nextStep: 'Log every attack, even a mild one, so that this count is right.',
    },
    singleAttack: {
      reason: 'Only one attack has followed it.',
      nextStep: 'One attack can be chance. Keep logging as usual, and a real pattern will repeat.',
    },
    mostlyTolerated: {
      reason: 'Most meals with it went well.',
      nextStep: 'Check that the painful meals below list everything you ate, such as oil, butter or a sauce.',
    },
    rivalFood: {
      reason: 'You also had {{rivalName}} before most of these attacks.',
      nextStep: 'Days when you happen to eat it without {{rivalName}} will show which of them matters.',
    },
    classMember: {
      reason: 'Most of its painful meals had {{rivalName}}. Other kinds may or may not hurt.',
      nextStep: 'When you log it, name the kind, so that your diary can compare them.',
    },
    highFat: {
      reason: 'Most of its painful meals were high in fat, which may be the real cause.',
      nextStep: 'Lighter meals that happen to include it will show whether it is this food or the fat.',
    },
    lateOnset: {
      reason: 'Pain mostly began over 6 hours later, so something else may be the cause.',
      nextStep: 'Log everything you ate before an attack, including snacks. You can add meals afterwards.',
    },
    fewMeals: {
      reason: 'This could still be chance.',
      nextStep: 'Log all of your meals for a few more weeks. Days without pain count as much as days with it.',
    },
  },
  missing: {
    attacks: {
      title: 'No attacks logged',
      message: 'Keep logging meals. If pain comes, log it too, and Gallwise will look at what you ate before it.',
    },
    linkedMeals: {
      title: 'Add what you ate before the pain',
      message:
        'No meal is logged in the 12 hours before any attack. Open an attack in History and tap “Add a missing meal”.',
    },
    secondAttack: {
      title: 'Too early to tell',
      message: 'So far one attack has followed a logged meal, and a pattern takes at least two. Keep logging as usual.',
    },
    painlessMeals: {
      title: 'Log the good meals too',
      message:
        'Pain followed most of the meals in your diary, so every food looks suspect. Meals that go well clear the innocent ones.',
    },
    repeatedFood: {
      title: 'No food stands out yet',
      message:
        'A food is learned once pain has followed it twice, and at least half of the time. Keep logging. Attacks can also come from a fatty meal of any kind, or with no food cause.',
    },
  },
  trigger: {
    title: 'Trigger',
    mealsTitle: 'Meals with it',
    mealsHint: "Each shows today's score.",
    painAfter: 'Pain {{delay}} later',
    hiddenMeals_one: '{{count}} older meal is counted above. The free plan lists the last 30 days.',
    hiddenMeals_other: '{{count}} older meals are counted above. The free plan lists the last 30 days.',
    nextStepTitle: 'What would settle it',
    neverTest: 'Never eat a food just to test it.',
    scoreTitle: 'In your scores',
    effects: {
      learned: 'Meals with it score lower. If you dismiss it, it stays out of your scores until pain follows it again.',
      declared: 'Meals with it score lower. Your diary never changes a weight that you set.',
      both: 'Meals with it score lower. The higher of the two weights counts.',
      suspect: 'It is not one of your triggers. Add it if you want meals with it to score lower.',
    },
    dismiss: 'Dismiss {{name}}',
    declare: 'Add {{name}} to my triggers',
    edit: 'Edit my triggers',
    confirmTitle: 'Dismiss {{name}}?',
    confirmMessage:
      'Your diary suggests that it causes pain. Once it is dismissed, meals with it may show as lower risk.',
    confirmLabel: 'Dismiss',
    dismissed: '{{name}} dismissed',
    counted: '{{name}} now counts in your scores',
    saveFailed: "Couldn't save that. Please try again.",
    goneTitle: 'No longer in your ranking',
    goneMessage: 'Your diary has changed. Go back to see your triggers as they are now.',
  },
  fat: {
    title: 'Your fat tolerance',
    hint: 'Fat per meal, from your whole diary.',
    sentence:
      'Pain followed {{lower.painfulMealCount}} of {{lower.mealCount}} meals under {{lowerLimit}}, and {{upper.painfulMealCount}} of {{upper.mealCount}} over {{upperLimit}}.',
    lower: 'Under {{limit}} of fat',
    upper: 'Over {{limit}} of fat',
    caution: 'This is what has happened so far, not a safe limit. A lighter meal can still bring on an attack.',
    unclearTitle: 'No clear link with fat yet',
    unclearMessage:
      'This shows once pain has clearly followed your fattier meals more than your lighter ones. Until then, fat may still matter. Keep logging meals and their portions.',
  },
  period: { title: 'Over time', rangeLabel: 'Period' },
  ranges: { month: '30 days', quarter: '90 days', year: '1 year', all: 'All', custom: 'Dates' },
  totals: {
    attacks: 'Attacks',
    meals: 'Meals logged',
    pain: 'Median pain',
    duration: 'Median duration',
    inDays_one: 'in {{count}} day',
    inDays_other: 'in {{count}} days',
    beforePain: '{{count}} before pain',
  },
  delay: {
    title: 'From meal to pain',
    basis_one: 'Median delay from the last meal, based on {{count}} attack.',
    basis_other: 'Median delay from the last meal, based on {{count}} attacks.',
    range: 'It ranged from {{range}}.',
    middleRange: 'Half of the delays were {{range}}.',
    missing: 'No attack in this period has a meal logged in the 12 hours before it.',
    axis: 'Hours after the last meal',
  },
  trends: {
    titles: { week: 'Week by week', month: 'Month by month', year: 'Year by year' },
    units: { week: 'One bar per week', month: 'One bar per month', year: 'One bar per year' },
    metricLabel: 'What the chart shows',
    metrics: {
      attackCount: { name: 'Attacks', axis: 'Attacks' },
      maxPain: { name: 'Pain', axis: 'Worst pain, 1 to 10' },
      dailyFatGrams: { name: 'Daily fat', axis: 'Grams of fat logged per day' },
    },
  },
  onset: { title: 'Time of day', axis: 'When the attack began', midnight: 'Midnight', noon: 'Noon' },
  triggerTrend: {
    title: 'How each trigger changed',
    firstHalf: 'First half',
    secondHalf: 'Second half',
    axis: 'Meals with it',
  },
  chart: {
    label: 'Bar chart: {{valueAxisLabel}}. {{categoryAxisLabel}}. The next button lists its figures.',
    showList: 'Show figures',
    hideList: 'Hide figures',
    percent: '{{value}}%',
    ratioAxis: 'Share of meals followed by pain',
  },
  safe: {
    title: 'Safe so far',
    hint: "Eaten in this period and never followed by pain. That is no promise, so each shows today's score.",
    count_one: 'Eaten once',
    count_other: 'Eaten {{count}} times',
    empty: 'A meal shows here 24 hours after you eat it, if no pain has ever followed it.',
    showMore: 'Show more meals',
  },
  lockedTools: {
    title: 'Fat tolerance and trends',
    message:
      'Premium shows how pain relates to the fat in your meals, your attacks by week and time of day, and how each trigger changed.',
  },
  guidance: {
    title: 'Keep eating well',
    message:
      "Don't go fat-free, skip meals or lose weight fast. Diet does not remove gallstones or prevent every attack. Talk to your doctor before you give up whole groups of foods.",
  },
  method: {
    title: 'How patterns work',
    linking: {
      title: 'Meals and attacks',
      text: 'Every meal in the 12 hours before an attack counts as followed by pain. Any other meal counts as "no pain logged" after 24 hours.',
    },
    learning: {
      title: 'Learned triggers',
      text: 'A food is learned when pain has followed at least 2 meals with it, and at least half of them. Its weight is that share: 1.0 means every time. A higher weight lowers a score more.',
    },
    evidence: {
      title: 'Evidence',
      text: 'Innocent foods get eaten before attacks too. So Gallwise weighs each food against the other things you ate, the fat in the meal, the time until the pain, and plain chance. Weak evidence means that it is too early to blame the food.',
    },
    limits: {
      title: 'What it cannot do',
      text: 'It knows only what you log, and it cannot prove a cause. It was checked on simulated diaries, not in a clinical study.',
    },
  },
  report: patternsReport,
} as const;
