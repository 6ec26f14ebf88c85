import { useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { LIMITS } from '../../api/generated/limits';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useExpandedCategories } from '../../hooks/useExpandedCategories';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getChecklistRows } from '../../utils/checklist';
import AddEntryRow from './AddEntryRow';
import AllDoneCard from './AllDoneCard';
import CategoryRow from './CategoryRow';
import EntryRow from './EntryRow';

// Enough rows to fill a tall phone in the first pass.
const INITIAL_ROW_COUNT = 20;

/** The category cards, as one virtualised list. `entryHandlers` go to each EntryRow. */
const ChecklistList = ({ entries, registryIdsByItemId, onRefresh, onAdd, ...entryHandlers }) => {
  const listRef = useRef(null);
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const { expandedCategories, toggleCategory } = useExpandedCategories(listRef);
  const rows = useMemo(() => getChecklistRows(entries, expandedCategories), [entries, expandedCategories]);
  const isAllDone = entries.length > 0 && entries.every((entry) => entry.done);
  const isLimitReached = entries.length >= LIMITS.maxChecklistEntries;

  const renderRow = ({ item: { type, key, ...row } }) => {
    if (type === 'category') return <CategoryRow {...row} onToggle={toggleCategory} />;
    if (type === 'add') return <AddEntryRow {...row} isLimitReached={isLimitReached} onAdd={onAdd} />;
    return (
      <EntryRow {...row} isOnList={registryIdsByItemId.has(row.entry.linkedItemId)} {...entryHandlers} />
    );
  };

  const handleUnmeasuredIndex = ({ index, averageItemLength }) =>
    listRef.current.scrollToOffset({ offset: index * averageItemLength });

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={isAllDone ? AllDoneCard : null}
      refreshControl={refreshControl}
      onScrollToIndexFailed={handleUnmeasuredIndex}
      contentContainerStyle={contentStyle}
    />
  );
};

export default ChecklistList;
