import { analyzeDiary, createRandom, type DiaryAnalysis } from '@gallwise/core';
import { DIARY_VARIANTS, type DiaryVariant, type Scenario, type SimulatedDiary } from './patterns/diaryVariants';
import { importTool } from './support/dataFiles';
import { formatTrueShare } from './support/formatShare';

type Simulator = (options: { seed: number; dayCount: number; scenario: Scenario }) => SimulatedDiary;

/** What a method tells one user. */
type Findings = { namedFoods: string[]; rankedFoods: string[]; hasStrongFood: boolean; hasFatTolerance: boolean };
type Sample = { analysis: DiaryAnalysis; triggers: string[] };
type Samples = Record<'none' | 'ingredient' | 'fat', Sample[]>;

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const DIARY_COUNT = Number(process.env.DIARY_COUNT ?? 300);
const VARIANT_DIARY_COUNT = Number(process.env.VARIANT_DIARY_COUNT ?? 100);
const DAY_COUNT = 90;

function getRuleFindings({ learnedTriggers }: DiaryAnalysis): Findings {
  const namedFoods = learnedTriggers.map(({ name }) => name);
  return { namedFoods, rankedFoods: namedFoods, hasStrongFood: namedFoods.length > 0, hasFatTolerance: false };
}

function getEvidenceFindings({ triggerRanking, fatTolerance }: DiaryAnalysis): Findings {
  return {
    namedFoods: triggerRanking.filter(({ evidenceGrade }) => evidenceGrade !== 'weak').map(({ name }) => name),
    rankedFoods: triggerRanking.map(({ name }) => name),
    hasStrongFood: triggerRanking.some(({ evidenceGrade }) => evidenceGrade === 'strong'),
    hasFatTolerance: fatTolerance !== null,
  };
}

function collectSamples(simulateDiary: Simulator, variant: DiaryVariant, diaryCount: number): Samples {
  const collectScenario = (scenario: Scenario): Sample[] =>
    Array.from({ length: diaryCount }, (_, index) => {
      const seed = FIRST_SEED + index;
      const diary = variant({
        scenario,
        simulate: (simulatedScenario, dayCount = DAY_COUNT) =>
          simulateDiary({ seed, dayCount, scenario: simulatedScenario }),
        getRandom: createRandom(seed),
      });
      return { analysis: analyzeDiary(diary), triggers: diary.truth.triggers };
    });
  return { none: collectScenario('none'), ingredient: collectScenario('ingredient'), fat: collectScenario('fat') };
}

/** A named parent class counts as a false positive unless it is the trigger itself. */
function computeMeasures(samples: Samples, getFindings: (analysis: DiaryAnalysis) => Findings): Record<string, string> {
  const [none, ingredient, fat] = [samples.none, samples.ingredient, samples.fat].map((scenarioSamples) =>
    scenarioSamples.map(({ analysis, triggers }) => ({ ...getFindings(analysis), triggers })),
  );
  return {
    'false positives': formatTrueShare(
      ingredient!.flatMap((user) => user.namedFoods.map((name) => !user.triggers.includes(name))),
    ),
    named: formatTrueShare(ingredient!.flatMap((user) => user.triggers.map((name) => user.namedFoods.includes(name)))),
    ranked: formatTrueShare(
      ingredient!.flatMap((user) => user.triggers.map((name) => user.rankedFoods.includes(name))),
    ),
    'top wrong': formatTrueShare(
      ingredient!.flatMap((user) => user.rankedFoods.slice(0, 1).map((name) => !user.triggers.includes(name))),
    ),
    'strong (none)': formatTrueShare(none!.map((user) => user.hasStrongFood)),
    'strong (fat)': formatTrueShare(fat!.map((user) => user.hasStrongFood)),
    'tolerance (fat)': formatTrueShare(fat!.map((user) => user.hasFatTolerance)),
    'tolerance (none)': formatTrueShare(none!.map((user) => user.hasFatTolerance)),
  };
}

export async function evaluate(dataDirectory: string): Promise<void> {
  const { simulateDiary } = await importTool<{ simulateDiary: Simulator }>(dataDirectory, 'simulate-diary.mjs');

  const samples = collectSamples(simulateDiary, ({ simulate, scenario }) => simulate(scenario), DIARY_COUNT);
  console.log(
    `Simulated diaries, not clinical data: ${DIARY_COUNT} per scenario, ${DAY_COUNT} days, from seed ${FIRST_SEED}`,
  );
  console.log('false positives: named foods that are no trigger; named: true triggers graded moderate or strong');
  console.log('ranked: true triggers anywhere in the ranking; foods always eaten together are ranked, but not named');
  console.log('top wrong: non-empty rankings; strong: users with a strong food (learning rule: any learned trigger)');
  console.table({
    'Learning rule': computeMeasures(samples, getRuleFindings),
    'Evidence grade': computeMeasures(samples, getEvidenceFindings),
    Target: {
      'false positives': '<= 10%',
      named: '>= 60%',
      ranked: '',
      'top wrong': '<= 15%',
      'strong (none)': '<= 2%',
      'strong (fat)': '<= 2%',
      'tolerance (fat)': '>= 70%',
      'tolerance (none)': '<= 3%',
    },
  });

  if (VARIANT_DIARY_COUNT === 0) return;
  console.log(`Evidence grade on altered diaries, ${VARIANT_DIARY_COUNT} per scenario`);
  console.table(
    Object.fromEntries(
      Object.entries(DIARY_VARIANTS).map(([name, variant]) => [
        name,
        computeMeasures(collectSamples(simulateDiary, variant, VARIANT_DIARY_COUNT), getEvidenceFindings),
      ]),
    ),
  );
}
