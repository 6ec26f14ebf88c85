import { useState } from 'react';
import { filterItemsByStatus, searchItems } from '../utils/itemList';

const MIN_SEARCHABLE_ITEM_COUNT = 12;
const EMPTY_SEARCH = { query: '', category: 'all' };

/** The status filter and the search of a registry's item list. `search` is null while the search is closed. */
export function useItemFilters({ items, hasClaimData }) {
  const [selectedStatus, setStatus] = useState('all');
  const [search, setSearch] = useState(null);
  const status = hasClaimData ? selectedStatus : 'all';
  const matchingItems = search ? searchItems(items, search) : items;

  return {
    status,
    setStatus,
    search,
    setSearch,
    matchingItems,
    visibleItems: filterItemsByStatus(matchingItems, status),
    isSearchAvailable: items.length >= MIN_SEARCHABLE_ITEM_COUNT || search !== null,
    toggleSearch: () => setSearch(search ? null : EMPTY_SEARCH),
    clearFilters() {
      setStatus('all');
      setSearch(null);
    },
  };
}
