import { deburr } from 'es-toolkit';

// `deburr` also expands ligatures, so "oeuf" finds "œuf". iOS keyboards type a typographic apostrophe.
const normalizeSearchText = (text) => deburr(text).toLowerCase().replaceAll('’', "'");

/**
 * Keeps the items whose name or note contains every word of `query`, ignoring case and accents.
 *
 * @param {{ query: string, category: string }} search `category` is an item category or 'all'.
 */
export function searchItems(items, { query, category }) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const categoryItems = items.filter((item) => category === 'all' || item.category === category);
  if (words.length === 0) return categoryItems;
  return categoryItems.filter((item) => {
    const text = normalizeSearchText(`${item.name} ${item.note ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}

/** @param {'all' | 'available' | 'given'} status */
export const filterItemsByStatus = (items, status) =>
  items.filter((item) => status === 'all' || item.status === status);

/** Moves `itemId` to the index of `targetId`. Ids identify both, since a filtered list has other indexes. */
export function moveItemId(itemIds, itemId, targetId) {
  const reorderedIds = itemIds.filter((id) => id !== itemId);
  reorderedIds.splice(itemIds.indexOf(targetId), 0, itemId);
  return reorderedIds;
}
