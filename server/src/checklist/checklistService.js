import { randomUUID } from 'node:crypto';
import { differenceBy } from 'es-toolkit';
import { lockActiveUser } from '../account/userService.js';
import { LIMITS } from '../common/apiSpec.js';
import { ConflictError, GoneError, NotFoundError } from '../common/errors.js';
import { resolveFieldEdits } from '../database/fieldEdits.js';
import { runTransaction } from '../database/runTransaction.js';
import {
  findEntry,
  getEntryTotals,
  insertEntries,
  listEntries,
  listStoredDefaults,
  updateEntry,
} from './checklistRepository.js';
import { DEFAULT_ENTRIES } from './defaultEntries.js';

/** The user's row is the lock of their checklist. */
function runChecklistTransaction(database, userId, work) {
  return runTransaction(database, async (transaction) => {
    await lockActiveUser(transaction, userId);
    return work(transaction);
  });
}

async function appendEntries(transaction, userId, entries) {
  const { maxPosition } = await getEntryTotals(transaction, userId);
  const firstPosition = (maxPosition ?? 0) + 1;
  await insertEntries(
    transaction,
    entries.map((entry, index) => ({ id: randomUUID(), ...entry, userId, position: firstPosition + index })),
  );
}

/** A deleted default keeps its tombstone, so it is never missing. */
async function listMissingDefaults(database, userId) {
  const storedDefaults = await listStoredDefaults(database, userId);
  return differenceBy(DEFAULT_ENTRIES, storedDefaults, ({ templateKey }) => templateKey);
}

async function addMissingDefaults(transaction, userId) {
  const missingDefaults = await listMissingDefaults(transaction, userId);
  if (missingDefaults.length > 0) await appendEntries(transaction, userId, missingDefaults);
}

async function getOwnEntryOrTombstone(transaction, { userId, entryId }) {
  const entry = await findEntry(transaction, entryId);
  if (entry?.userId !== userId) throw new NotFoundError(`checklist entry ${entryId} not found`);
  return entry;
}

async function getOwnEntry(transaction, reference) {
  const entry = await getOwnEntryOrTombstone(transaction, reference);
  if (entry.deletedAt) throw new GoneError(`checklist entry ${entry.id} is deleted`);
  return entry;
}

/** The first read creates the default entries. Later reads take no lock. */
export async function loadChecklist({ database }, userId) {
  if ((await listMissingDefaults(database, userId)).length > 0) {
    await runChecklistTransaction(database, userId, (transaction) => addMissingDefaults(transaction, userId));
  }
  return listEntries(database, userId);
}

/** Returns the stored entry on a replay. */
export function createEntry({ database }, { userId, fields: { id = randomUUID(), ...fields } }) {
  return runChecklistTransaction(database, userId, async (transaction) => {
    if (await findEntry(transaction, id)) return getOwnEntry(transaction, { userId, entryId: id });

    // The defaults come first and count towards the limit, also when an entry precedes the first read.
    await addMissingDefaults(transaction, userId);
    const { entryCount } = await getEntryTotals(transaction, userId);
    if (entryCount >= LIMITS.maxChecklistEntries) {
      throw new ConflictError(`a checklist holds at most ${LIMITS.maxChecklistEntries} entries`, {
        code: 'checklist_limit_reached',
      });
    }
    await appendEntries(transaction, userId, [{ ...fields, id }]);
    return findEntry(transaction, id);
  });
}

/** `linkedItemId` is not checked: the item can be deleted, or belong to a registry that the user has left. */
export function editEntry({ database, clock }, { userId, entryId, edit }) {
  return runChecklistTransaction(database, userId, async (transaction) => {
    const entry = await getOwnEntry(transaction, { userId, entryId });
    const fields = resolveFieldEdits(entry, edit, clock.now());
    await updateEntry(transaction, entryId, fields);
    return { ...entry, ...fields };
  });
}

export function deleteEntry({ database, clock }, { userId, entryId }) {
  return runChecklistTransaction(database, userId, async (transaction) => {
    const entry = await getOwnEntryOrTombstone(transaction, { userId, entryId });
    if (!entry.deletedAt) await updateEntry(transaction, entryId, { label: null, deletedAt: clock.now() });
  });
}
