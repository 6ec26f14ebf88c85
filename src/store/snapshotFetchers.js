import { upsertRegistry, removeRegistry } from './snapshot';

/**
 * @typedef {object} FetchResult
 * @property {(snapshot: object) => object} [updateSnapshot] Stores what was fetched.
 * @property {import('../api/ApiError').ApiError} [error]
 */

/** Returns null for a registry that is deleted, or that the user no longer owns. */
async function findRegistry(api, registryId) {
  try {
    return await api.registries.getRegistry(registryId);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

async function fetchRegistries(api) {
  const summaries = await api.registries.listRegistries();
  const registries = await Promise.all(summaries.map(({ id }) => findRegistry(api, id)));
  return registries.filter(Boolean);
}

/**
 * Fetches all of the account's data. A part that fails does not hold back the others.
 * @returns {Promise<FetchResult>}
 */
export async function fetchAccountData(api) {
  const results = await Promise.allSettled([
    fetchRegistries(api).then((registries) => ({ registries, hasLoaded: true })),
    api.account.getAccount().then((user) => ({ user })),
    api.checklist.listEntries().then((checklist) => ({ checklist })),
    api.invitations.listInvitations().then((invitations) => ({ invitations })),
  ]);
  return {
    updateSnapshot: (snapshot) => Object.assign({}, snapshot, ...results.map((result) => result.value)),
    error: results.find((result) => result.status === 'rejected')?.reason,
  };
}

/** @returns {Promise<FetchResult>} */
export async function fetchRegistryData(api, registryId) {
  try {
    const registry = await findRegistry(api, registryId);
    return {
      updateSnapshot: (snapshot) =>
        registry ? upsertRegistry(snapshot, registry) : removeRegistry(snapshot, registryId),
    };
  } catch (error) {
    return { error };
  }
}
