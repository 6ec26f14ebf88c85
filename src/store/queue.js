// Immutable updates of the mutation queue.
import { isEmptyObject, omit, partition } from 'es-toolkit';
import { getDefinition } from './mutations/mutationDefinitions';
import { PHOTO_ID_FIELDS } from './mutations/photoMutations';
import { findById, removeById } from './snapshot';

/** @typedef {import('./mutations/mutationDefinitions').Mutation} Mutation */

/**
 * @typedef {Mutation & { error: { code: string, status: number | null, field?: string }, dependants: Mutation[] }}
 *   FailedMutation
 */

/**
 * @typedef {object} Queue
 * @property {Mutation[]} pending Oldest first.
 * @property {FailedMutation[]} failed
 * @property {string[]} localPhotoIds The photos that have a file in the file store.
 */

/** @type {Queue} */
export const EMPTY_QUEUE = { pending: [], failed: [], localPhotoIds: [] };

function getReferencedIds({ targetId, registryId, itemId, fields }) {
  return [targetId, registryId, itemId, fields.linkedItemId, ...PHOTO_ID_FIELDS.map((name) => fields[name])];
}

const hasOperation = (mutation, operation) => getDefinition(mutation).operation === operation;

/** The app reports the time zone by itself, so that mutation is neither counted as a change nor listed as failed. */
export const isUserChange = ({ fields }) => !fields.timeZone || Object.keys(fields).length > 1;

/** Splits the other pending mutations into those that need what `mutation` creates, even indirectly, and the rest. */
function splitDependants(queue, mutation) {
  const missingIds = new Set(hasOperation(mutation, 'create') ? [mutation.targetId] : []);
  return partition(removeById(queue.pending, mutation.id), (candidate) => {
    const isDependant = getReferencedIds(candidate).some((id) => missingIds.has(id));
    if (isDependant && hasOperation(candidate, 'create')) missingIds.add(candidate.targetId);
    return isDependant;
  });
}

/** A reorder replaces an immediately preceding reorder of the same registry. */
export function appendMutation(queue, mutation) {
  const last = queue.pending[queue.pending.length - 1];
  const replacesLast =
    mutation.type === 'reorderItems' && last?.type === mutation.type && last.targetId === mutation.targetId;
  return { ...queue, pending: [...(replacesLast ? queue.pending.slice(0, -1) : queue.pending), mutation] };
}

export const removeMutation = (queue, mutation) => ({
  ...queue,
  pending: removeById(queue.pending, mutation.id),
});

export function removeWithDependants(queue, mutation) {
  const [, pending] = splitDependants(queue, mutation);
  return { ...queue, pending };
}

/** Moves `mutation` and its dependants to the failed list, unless the user has since deleted its target. */
export function failMutation(queue, mutation, error) {
  if (!findById(queue.pending, mutation.id) || !isUserChange(mutation))
    return removeMutation(queue, mutation);
  const [dependants, pending] = splitDependants(queue, mutation);
  const deletion = dependants.find(
    (other) => other.targetId === mutation.targetId && hasOperation(other, 'delete'),
  );
  // The deletion is still sent, since a create that ended in a 500 may have been stored.
  if (deletion) return { ...queue, pending: [deletion, ...pending] };
  return { ...queue, pending, failed: [...queue.failed, { ...mutation, error, dependants }] };
}

const getMutations = ({ error, dependants, ...mutation }) => [mutation, ...dependants];

function resolveFailure(queue, id, getMutationsToSend) {
  const failure = findById(queue.failed, id);
  if (!failure) return queue;
  return {
    ...queue,
    pending: [...queue.pending, ...getMutationsToSend(failure)],
    failed: removeById(queue.failed, id),
  };
}

/** The mutations keep their edit times, so a retry never overwrites a later edit. */
export const retryFailure = (queue, id) => resolveFailure(queue, id, getMutations);

/** A 404 on an upload is about the registry, so the dependants would fail too. */
export const isPhotoFailure = ({ type, error }) =>
  (type === 'uploadPhoto' && error.status !== 404) || PHOTO_ID_FIELDS.includes(error.field);

function getMutationsWithoutPhoto(failure) {
  const photoId = failure.type === 'uploadPhoto' ? failure.targetId : failure.fields[failure.error.field];
  return getMutations(failure)
    .filter((mutation) => mutation.targetId !== photoId)
    .map((mutation) => {
      const photoFields = PHOTO_ID_FIELDS.filter((name) => mutation.fields[name] === photoId);
      return { ...mutation, fields: omit(mutation.fields, photoFields) };
    })
    .filter((mutation) => !hasOperation(mutation, 'update') || !isEmptyObject(mutation.fields));
}

/** If a photo caused the failure, only the photo is discarded and the rest is queued again. */
export const discardFailure = (queue, id) =>
  resolveFailure(queue, id, (failure) => (isPhotoFailure(failure) ? getMutationsWithoutPhoto(failure) : []));

export function getUnusedPhotoIds(queue) {
  const usedIds = new Set(
    [...queue.pending, ...queue.failed.flatMap(getMutations)].flatMap(getReferencedIds),
  );
  return queue.localPhotoIds.filter((id) => !usedIds.has(id));
}
