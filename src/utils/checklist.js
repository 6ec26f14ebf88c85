import { CHECKLIST_CATEGORIES } from '../api/generated/limits';

const countEntries = (entries) => ({
  doneCount: entries.filter((entry) => entry.done).length,
  totalCount: entries.length,
});

export const getChecklistProgress = (entries) => ({
  ...countEntries(entries),
  categories: CHECKLIST_CATEGORIES.map((category) => ({
    category,
    ...countEntries(entries.filter((entry) => entry.category === category)),
  })),
});

/**
 * Flattens the checklist for one virtualised list: a `category` row for each category and, if it is expanded, its
 * `entry` rows and an `add` row.
 */
export function getChecklistRows(entries, expandedCategories) {
  return CHECKLIST_CATEGORIES.flatMap((category) => {
    const categoryEntries = entries.filter((entry) => entry.category === category);
    const isExpanded = expandedCategories.includes(category);
    const header = {
      type: 'category',
      key: category,
      category,
      isExpanded,
      ...countEntries(categoryEntries),
    };
    if (!isExpanded) return [header];
    return [
      header,
      ...categoryEntries.map((entry) => ({ type: 'entry', key: entry.id, entry })),
      { type: 'add', key: `add-${category}`, category },
    ];
  });
}

/** The entries that are not done, as a plain-text message with one paragraph for each category. */
export function formatRemainingEntries(t, entries) {
  const paragraphs = CHECKLIST_CATEGORIES.flatMap((category) => {
    const lines = entries
      .filter((entry) => entry.category === category && !entry.done)
      .map((entry) => `• ${entry.label}`);
    return lines.length > 0 ? [t(`common:categories.${category}`), ...lines].join('\n') : [];
  });
  return [t('checklist:send.introduction'), ...paragraphs].join('\n\n');
}
