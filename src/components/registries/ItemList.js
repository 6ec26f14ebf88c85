import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions } from '../../hooks/useAccount';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStableCallback } from '../../hooks/useStableCallback';
import { playDropHaptic } from '../../utils/haptics';
import { moveItemId } from '../../utils/itemList';
import EmptyItemList from './EmptyItemList';
import ItemListHeader from './ItemListHeader';
import ItemRow, { DRAG_DELAY_MS } from './ItemRow';

// The pan must start after the row's long press, or it takes scrolling and swipe-back gestures.
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

const getItemKey = (item) => item.id;

/** `filters` is the result of `useItemFilters`. */
const ItemList = ({ registry, filters, hasFab }) => {
  const { id: registryId, items } = registry;
  const { visibleItems, search } = filters;
  const navigation = useNavigation();
  const contentStyle = useContentStyle({ hasFab });
  const { reorderItems } = useAccountActions();
  const showSnackbar = useSnackbar();
  const listRef = useRef(null);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const handleOpen = useStableCallback((itemId) => navigation.navigate('ItemDetail', { registryId, itemId }));

  const handleMove = useStableCallback((itemId, targetId, message) => {
    reorderItems(registryId, moveItemId(items.map(getItemKey), itemId, targetId));
    playDropHaptic();
    if (message) showSnackbar(message);
  });

  const handleReorder = ({ from, to }) => {
    // A refresh during the drag can shorten the list.
    if (Math.max(from, to) < visibleItems.length) handleMove(visibleItems[from].id, visibleItems[to].id);
  };

  const renderItem = ({ item, index }) => (
    <ItemRow
      item={item}
      firstId={items[0].id}
      previousId={visibleItems[index - 1]?.id}
      nextId={visibleItems[index + 1]?.id}
      onOpen={handleOpen}
      onMove={handleMove}
    />
  );

  return (
    <ReorderableList
      ref={listRef}
      data={visibleItems}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onReorder={handleReorder}
      panGesture={panGesture}
      ListHeaderComponent={<ItemListHeader registry={registry} filters={filters} />}
      ListEmptyComponent={<EmptyItemList registry={registry} filters={filters} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
};

export default ItemList;
