import {
  appendIfAbsent,
  getNextPosition,
  removeById,
  replaceById,
  updateById,
  upsertById,
} from '../snapshot';
import { getCreateBody, getUpdateBody } from './requestBodies';

const ENTRY_DEFAULTS = { labels: null, done: false, isDefault: false, templateKey: null, linkedItemId: null };

const updateEntries = (snapshot, update) =>
  snapshot.checklist ? { ...snapshot, checklist: update(snapshot.checklist) } : snapshot;

// A renamed default entry no longer follows the user's language.
const applyEntryFields = (entry, fields) => ({
  ...entry,
  ...fields,
  labels: fields.label ? null : entry.labels,
});

const remove = (snapshot, { targetId }) =>
  updateEntries(snapshot, (entries) => removeById(entries, targetId));

export const CHECKLIST_MUTATIONS = {
  createChecklistEntry: {
    operation: 'create',
    apply: (snapshot, mutation) =>
      updateEntries(snapshot, (entries) =>
        appendIfAbsent(entries, {
          ...ENTRY_DEFAULTS,
          ...getCreateBody(mutation),
          position: getNextPosition(entries),
        }),
      ),
    send: (api, mutation) => api.checklist.createEntry(getCreateBody(mutation)),
    merge: (snapshot, entry) => updateEntries(snapshot, (entries) => upsertById(entries, entry)),
    remove,
  },
  updateChecklistEntry: {
    operation: 'update',
    apply: (snapshot, { targetId, fields }) =>
      updateEntries(snapshot, (entries) =>
        updateById(entries, targetId, (entry) => applyEntryFields(entry, fields)),
      ),
    send: (api, mutation) => api.checklist.updateEntry(mutation.targetId, getUpdateBody(mutation)),
    merge: (snapshot, entry) => updateEntries(snapshot, (entries) => replaceById(entries, entry)),
    remove,
  },
  deleteChecklistEntry: {
    operation: 'delete',
    apply: remove,
    send: (api, { targetId }) => api.checklist.deleteEntry(targetId),
    remove,
  },
};
