import { ACCOUNT_MUTATIONS } from './accountMutations';
import { CHECKLIST_MUTATIONS } from './checklistMutations';
import { CLAIM_MUTATIONS } from './claimMutations';
import { ITEM_MUTATIONS } from './itemMutations';
import { PHOTO_MUTATIONS } from './photoMutations';
import { REGISTRY_MUTATIONS } from './registryMutations';

/** @typedef {import('../snapshot').Snapshot} Snapshot */

/**
 * @typedef {object} Mutation One queued edit. It is stored as JSON, so its shape is part of the storage format.
 * @property {string} id
 * @property {string} type A key of MUTATION_DEFINITIONS.
 * @property {string} targetId The resource that it creates, updates or deletes.
 * @property {string} [registryId] The registry that holds the target.
 * @property {string} [itemId] The item that holds the target, for a claim.
 * @property {object} fields The request body, without `id` and `editedAt`.
 * @property {string} editedAt
 * @property {string | null} subjectName The name under which the user knows the target.
 */

/**
 * @typedef {object} MutationDefinition
 * @property {'create' | 'update' | 'delete'} operation
 * @property {(snapshot: Snapshot, mutation: Mutation, getLocalPhoto: Function) => Snapshot} apply
 *   Predicts the result. It must be idempotent, because a refresh can return the result before the response does.
 * @property {(api: import('../../api/createApi').Api, mutation: Mutation, fileStore: object) => Promise<any>} send
 * @property {(snapshot: Snapshot, body: any, mutation: Mutation) => Snapshot} [merge]
 *   Stores the response body. A delete has none.
 * @property {(snapshot: Snapshot, mutation: Mutation) => Snapshot} remove Removes a target that is deleted on the server.
 */

/** @type {Record<string, MutationDefinition>} */
const MUTATION_DEFINITIONS = {
  ...ACCOUNT_MUTATIONS,
  ...CHECKLIST_MUTATIONS,
  ...CLAIM_MUTATIONS,
  ...ITEM_MUTATIONS,
  ...PHOTO_MUTATIONS,
  ...REGISTRY_MUTATIONS,
};

export const getDefinition = (mutation) => MUTATION_DEFINITIONS[mutation.type];
