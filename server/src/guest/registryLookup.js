import DataLoader from 'dataloader';
import { keyBy, uniq } from 'es-toolkit';
import { isSlug } from '../registries/registryAccess.js';
import { listRegistriesBySlug } from './guestRepository.js';

/**
 * Returns a function that finds a registry by slug. Every open page refetches after a change, so the calls of one
 * event loop iteration share a query. That query starts after the last of them, so its result is never stale.
 */
export function createRegistryLookup(database) {
  async function loadBatch(slugs) {
    const registries = await listRegistriesBySlug(database, uniq(slugs));
    const registriesBySlug = keyBy(registries, (registry) => registry.shareSlug);
    return slugs.map((slug) => registriesBySlug[slug]);
  }

  const loader = new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
  return async (slug) => (isSlug(slug) ? loader.load(slug) : undefined);
}
