// Reads and immutable updates of a snapshot. An update whose target is absent changes nothing.
import { isEqual, keyBy } from 'es-toolkit';

/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Snapshot An account's data, as the server last returned it or with pending mutations applied.
 * @property {Schemas['User']} user
 * @property {Schemas['RegistryWithItems'][]} registries
 * @property {Schemas['ChecklistEntry'][] | null} checklist Null before the first load.
 * @property {Schemas['Invitation'][]} invitations
 * @property {boolean} hasLoaded
 */

export const findById = (list, id) => list?.find((element) => element.id === id);

export const removeById = (list, id) => list.filter((element) => element.id !== id);

export const updateById = (list, id, update) =>
  list.map((element) => (element.id === id ? update(element) : element));

export const appendIfAbsent = (list, element) => (findById(list, element.id) ? list : [...list, element]);

/** Never inserts, so the late response to an update cannot restore what a refresh has found deleted. */
export const replaceById = (list, element) => updateById(list, element.id, () => element);

export const upsertById = (list, element) => replaceById(appendIfAbsent(list, element), element);

export const getNextPosition = (list) => Math.max(0, ...list.map((element) => element.position)) + 1;

export const findItem = (snapshot, registryId, itemId) =>
  findById(findById(snapshot.registries, registryId)?.items, itemId);

export const updateRegistry = (snapshot, registryId, update) => ({
  ...snapshot,
  registries: updateById(snapshot.registries, registryId, update),
});

/** Inserts or replaces a registry. One that comes without `items` keeps those in the snapshot. */
export function upsertRegistry(snapshot, registry) {
  const items = findById(snapshot.registries, registry.id)?.items ?? [];
  return { ...snapshot, registries: upsertById(snapshot.registries, { items, ...registry }) };
}

export const mergeRegistry = (snapshot, registry) =>
  updateRegistry(snapshot, registry.id, ({ items }) => ({ items, ...registry }));

export const removeRegistry = (snapshot, registryId) => ({
  ...snapshot,
  registries: removeById(snapshot.registries, registryId),
});

export const updateItems = (snapshot, registryId, update) =>
  updateRegistry(snapshot, registryId, (registry) => ({ ...registry, items: update(registry.items) }));

export const updateItem = (snapshot, registryId, itemId, update) =>
  updateItems(snapshot, registryId, (items) => updateById(items, itemId, update));

export const mergeItem = (snapshot, item) =>
  updateItems(snapshot, item.registryId, (items) => replaceById(items, item));

const reuseValue = (previous, next) => (isEqual(previous, next) ? previous : next);

function reuseList(previousList, nextList, reuseElement = reuseValue) {
  if (!previousList || !nextList || previousList === nextList) return nextList;
  const previousById = keyBy(previousList, (element) => element.id);
  const list = nextList.map((element) => reuseElement(previousById[element.id], element));
  const isUnchanged =
    list.length === previousList.length && list.every((element, index) => element === previousList[index]);
  return isUnchanged ? previousList : list;
}

const reuseRegistry = (previous, next) =>
  reuseValue(previous, { ...next, items: reuseList(previous?.items, next.items) });

/**
 * Returns `next`, with each part that equals its counterpart in `previous` replaced by that counterpart.
 * Renders and storage writes both detect changes by identity.
 */
export function reuseUnchanged(previous, next) {
  return {
    user: reuseValue(previous.user, next.user),
    registries: reuseList(previous.registries, next.registries, reuseRegistry),
    checklist: reuseList(previous.checklist, next.checklist),
    invitations: reuseList(previous.invitations, next.invitations),
    hasLoaded: next.hasLoaded,
  };
}
