import type { DeclaredTrigger } from '../schemas';

/** Declared triggers with equal keys are one trigger to the user. */
export function getDeclaredTriggerKey({ name }: Pick<DeclaredTrigger, 'name'>): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

/** Keeps one of the triggers that several devices declared under one name: the first with the highest weight. */
export function deduplicateTriggers(triggers: readonly DeclaredTrigger[]): DeclaredTrigger[] {
  const triggersByKey = new Map<string, DeclaredTrigger>();
  for (const trigger of triggers) {
    const key = getDeclaredTriggerKey(trigger);
    if (trigger.weight > (triggersByKey.get(key)?.weight ?? -1)) triggersByKey.set(key, trigger);
  }
  return [...triggersByKey.values()];
}
