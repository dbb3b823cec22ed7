import { findMealLink, type DiaryRecord, type Attack, type LinkedMeal, type Meal, type MealLink } from '@gallwise/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAnalysis, useDeletions, useDiary } from '@/stores/hooks';

type EntryCollection = 'meals' | 'attacks';

function useRecords<Name extends EntryCollection>(collection: Name): readonly DiaryRecord<Name>[] {
  return useDiary((state) => state[collection]) as readonly DiaryRecord<Name>[];
}

/** Returns the records that are not in their undo period, newest first. */
export function useVisibleRecords<Name extends EntryCollection>(collection: Name): readonly DiaryRecord<Name>[] {
  const records = useRecords(collection);
  const pendingIds = useDeletions((state) => state.pendingIds);
  return useMemo(
    () => (pendingIds.size === 0 ? records : records.filter(({ id }) => !pendingIds.has(id))),
    [records, pendingIds],
  );
}

/** A screen that is sliding away after a deletion still gets its record. */
export function useVisibleRecord<Name extends EntryCollection>(
  collection: Name,
  id: string,
): DiaryRecord<Name> | undefined {
  const records = useRecords(collection);
  const record = useMemo(() => records.find((candidate) => candidate.id === id), [records, id]);
  const isPendingDeletion = useDeletions((state) => state.pendingIds.has(id));
  return useIsFocused() && isPendingDeletion ? undefined : record;
}

/** Returns the visible meals that are linked to `attack`, nearest first. */
export function useLinkedMeals(attack: Attack): LinkedMeal[] {
  const getLinkedMeals = useAnalysis((state) => state.getLinkedMeals);
  const pendingIds = useDeletions((state) => state.pendingIds);
  return getLinkedMeals(attack).filter(({ meal }) => !pendingIds.has(meal.id));
}

function findCurrentMealLink(meal: Meal, attacks: readonly Attack[]): MealLink {
  return findMealLink(meal, attacks, Date.now());
}

/** Returns the outcome of `meal` and its linked attacks, as they will be once pending deletions are committed. */
export function useMealLink(meal: Meal): MealLink {
  const link = useAnalysis((state) => state.getMealLink)(meal);
  const pendingIds = useDeletions((state) => state.pendingIds);
  const attacks = useVisibleRecords('attacks');
  return link.attacks.some(({ attackId }) => pendingIds.has(attackId)) ? findCurrentMealLink(meal, attacks) : link;
}
