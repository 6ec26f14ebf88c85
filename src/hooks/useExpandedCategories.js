import { useNavigation, useRoute } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { CHECKLIST_CATEGORIES } from '../api/generated/limits';

// The list can scroll only to a row that it has measured in its new position.
const LAYOUT_DELAY_MS = 300;

/** Tracks the expanded categories. The route's `category` expands that one alone, and scrolls `listRef` to it. */
export function useExpandedCategories(listRef) {
  const navigation = useNavigation();
  const requestedCategory = useRoute().params?.category;
  const [expandedCategories, setExpandedCategories] = useState([]);
  const [appliedCategory, setAppliedCategory] = useState();

  if (requestedCategory !== appliedCategory) {
    setAppliedCategory(requestedCategory);
    if (requestedCategory) setExpandedCategories([requestedCategory]);
  }

  useEffect(() => {
    if (!requestedCategory) return undefined;
    const timeoutId = setTimeout(() => {
      // Each category above it is collapsed to one row.
      listRef.current.scrollToIndex({ index: CHECKLIST_CATEGORIES.indexOf(requestedCategory) });
      // Cleared, so that the same category can be requested again.
      navigation.setParams({ category: undefined });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [listRef, navigation, requestedCategory]);

  const toggleCategory = useCallback(
    (category) => setExpandedCategories((categories) => xor(categories, [category])),
    [],
  );

  return { expandedCategories, toggleCategory };
}
