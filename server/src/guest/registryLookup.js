import { setImmediate } from 'node:timers/promises';
import { isSlug } from '../registries/registryAccess.js';
import { findRegistryBySlug } from './guestRepository.js';

/**
 * Returns a function that finds a registry by slug. Every open page refetches after a change, so the calls of one
 * event loop iteration share a query. That query starts after the last of them, so its result is never stale.
 */
export function createRegistryLookup(database) {
  const pendingLookups = new Map();

  async function runLookup(slug) {
    await setImmediate();
    pendingLookups.delete(slug);
    return findRegistryBySlug(database, slug);
  }

  return async (slug) => {
    if (!isSlug(slug)) return undefined;
    if (!pendingLookups.has(slug)) pendingLookups.set(slug, runLookup(slug));
    return pendingLookups.get(slug);
  };
}
