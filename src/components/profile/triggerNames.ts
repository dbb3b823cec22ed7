import { createTimestamp, DEFAULT_DECLARED_TRIGGER_WEIGHT, type DeclaredTrigger } from '@gallwise/core';
import { v4 as createUuid } from 'uuid';

/** Splits typed text such as "shrimp, onions; coffee" into names. */
export function splitTriggerNames(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((name) => name.trim().replace(/\s+/g, ' '))
    .filter((name) => /[\p{L}\p{N}]/u.test(name));
}

export function includesTriggerName(names: readonly string[], name: string): boolean {
  return names.some((otherName) => otherName.toLowerCase() === name.toLowerCase());
}

/** Returns the distinct `names` that `existingNames` lacks, ignoring letter case. */
export function selectNewTriggerNames(names: readonly string[], existingNames: readonly string[]): string[] {
  return names.filter((name, index) => !includesTriggerName([...existingNames, ...names.slice(0, index)], name));
}

export function createDeclaredTrigger(name: string): DeclaredTrigger {
  return { id: createUuid(), name, weight: DEFAULT_DECLARED_TRIGGER_WEIGHT, createdAt: createTimestamp(Date.now()) };
}
