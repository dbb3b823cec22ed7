import type { StoreName } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Settings } from '../settings';
import type { PurchaseVerifier } from './PurchaseVerifier';

async function importVerifier(store: StoreName, settings: Settings): Promise<PurchaseVerifier> {
  if (store === 'apple') {
    const { createAppleEnvironments, createAppleVerifier } = await import('./appleVerifier');
    return createAppleVerifier(createAppleEnvironments(settings.apple));
  }
  const { createGoogleVerifier, createPlayClient } = await import('./googleVerifier');
  return createGoogleVerifier(createPlayClient(), settings.androidPackageName);
}

/** Loads a store's library at its first use, which keeps it out of every other function's cold start. */
export function createVerifierLoader(settings: Settings): Dependencies['loadPurchaseVerifier'] {
  const verifiers: Partial<Record<StoreName, Promise<PurchaseVerifier>>> = {};
  return (store) => (verifiers[store] ??= importVerifier(store, settings));
}
