import { getTemplateLabels } from './defaultEntries.js';

/** A default entry stores no `label` until the user renames it. */
export function serializeChecklistEntry(entry, locale) {
  const labels = entry.label === null ? getTemplateLabels(entry.templateKey) : null;
  return {
    id: entry.id,
    category: entry.category,
    label: entry.label ?? labels[locale],
    labels,
    done: Boolean(entry.done),
    isDefault: entry.templateKey !== null,
    templateKey: entry.templateKey,
    linkedItemId: entry.linkedItemId,
    position: entry.position,
  };
}
