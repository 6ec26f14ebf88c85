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
