import type { AccountExport } from '../api';
import { findLearnedTriggers, indexDiary, isTriggerDismissed, type StoredDiaryIndex } from '../diary';
import { TASK_BATCH_SIZE, type Task } from '../diary/task';
import { ARCHIVE_FORMAT, ARCHIVE_FORMAT_VERSION, ARCHIVE_SECTIONS, type DiaryRecordSet } from './archiveFormat';

export type ArchiveInput = {
  userId: string;
  exportedAt: string;
  records: DiaryRecordSet;
  /** Null if the server could not be reached. */
  account: AccountExport | null;
  /** Returns the uuid of a learned trigger, which has no stored record. */
  createTriggerId: (name: string) => string;
};

function listKnownTriggers({ records, exportedAt, createTriggerId }: ArchiveInput, index: StoredDiaryIndex): object[] {
  const learnedTriggers = findLearnedTriggers(index)
    .filter(({ name }) => !isTriggerDismissed(index, name, records.dismissals))
    .map((trigger) => {
      const painfulMeals = index.foods.get(trigger.name)?.meals.filter(({ outcome }) => outcome === 'painful');
      const createdAt = painfulMeals?.at(-1)?.attacks[0]?.record.startedAt ?? exportedAt;
      return { id: createTriggerId(trigger.name), ...trigger, createdAt };
    });
  return [...records.triggers.map((trigger) => ({ ...trigger, source: 'user' })), ...learnedTriggers];
}

/** Returns the export file: JSON with one record per line, including the derived outcomes, links and triggers. */
export function* serializeArchive(input: ArchiveInput): Task<string> {
  const { userId, exportedAt, records, account } = input;
  const index = yield* indexDiary({ meals: records.meals, attacks: records.attacks, currentTime: exportedAt });
  const outcomes = new Map(index.meals.map(({ record, outcome }) => [record, outcome]));
  const linkedMeals = new Map(index.attacks.map(({ record, meals }) => [record, meals]));
  yield;

  const [profile] = records.profile;
  const header = {
    format: ARCHIVE_FORMAT,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    exportedAt,
    userId,
    entitlement: account && { userId, ...account.entitlement },
    usageCounters: account && account.usageCounters.map((counter) => ({ userId, ...counter })),
    [ARCHIVE_SECTIONS.profile]: profile ? { userId, ...profile } : null,
  };
  const headerLines = Object.entries(header).map(([name, value]) => `\n  "${name}": ${JSON.stringify(value)}`);
  const chunks = ['{', headerLines.join(',')];

  function* appendSection<Item>(
    name: string,
    items: readonly Item[],
    deriveFields?: (item: Item) => object,
  ): Task<void> {
    chunks.push(`,\n  "${name}": [`);
    for (const [itemIndex, item] of items.entries()) {
      chunks.push(itemIndex === 0 ? '\n    ' : ',\n    ', JSON.stringify({ userId, ...item, ...deriveFields?.(item) }));
      if (itemIndex % TASK_BATCH_SIZE === 0) yield;
    }
    chunks.push(items.length === 0 ? ']' : '\n  ]');
  }

  yield* appendSection(ARCHIVE_SECTIONS.triggers, listKnownTriggers(input, index));
  yield* appendSection(ARCHIVE_SECTIONS.dismissals, records.dismissals);
  yield* appendSection(ARCHIVE_SECTIONS.attacks, records.attacks, (attack) => ({
    linkedMealIds: linkedMeals.get(attack)?.map(({ record }) => record.id) ?? [],
  }));
  yield* appendSection(ARCHIVE_SECTIONS.meals, records.meals, (meal) => ({
    outcome: outcomes.get(meal) ?? 'unknown',
    ingredients: meal.ingredients.map((ingredient, position) => ({
      id: `${meal.id}/${position}`,
      mealId: meal.id,
      ...ingredient,
    })),
  }));
  yield* appendSection(ARCHIVE_SECTIONS.products, records.products);
  yield* appendSection(ARCHIVE_SECTIONS.recipes, records.recipes);
  chunks.push('\n}\n');
  return chunks.join('');
}
