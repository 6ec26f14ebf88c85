import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { playSuccessHaptic, playTickHaptic } from '../utils/haptics';
import { useAccountActions, useAccountState } from './useAccount';
import { useUndoableEntryDeletion } from './useUndoableEntryDeletion';

/** The checklist and its edits. `entries` is null before the first load. */
export function useChecklist() {
  const { t } = useTranslation('checklist');
  const storedEntries = useAccountState((state) => state.checklist);
  const registries = useAccountState((state) => state.registries);
  const loadError = useAccountState((state) => state.loadError);
  const { createChecklistEntry, updateChecklistEntry, refresh } = useAccountActions();
  const { hiddenEntryId, deleteEntry, flushDeletion } = useUndoableEntryDeletion();
  const showSnackbar = useSnackbar();

  const entries = useMemo(
    () => storedEntries?.filter((entry) => entry.id !== hiddenEntryId) ?? null,
    [storedEntries, hiddenEntryId],
  );
  const registryIdsByItemId = useMemo(
    () => new Map(registries.flatMap(({ id, items }) => items.map((item) => [item.id, id]))),
    [registries],
  );

  const toggleEntry = (entry) => {
    const completesCategory = entries.every((other) =>
      other.id === entry.id ? !other.done : other.done || other.category !== entry.category,
    );
    if (completesCategory) playSuccessHaptic();
    else playTickHaptic();
    updateChecklistEntry(entry.id, { done: !entry.done });
  };

  const addEntry = (category, label) => {
    // The server counts a hidden entry towards the limit until it is deleted.
    flushDeletion();
    createChecklistEntry({ category, label });
    showSnackbar(t('add.added', { category: t(`common:categories.${category}`) }));
  };

  const renameEntry = (entry, label) => {
    updateChecklistEntry(entry.id, { label });
    showSnackbar(t('entry.renamed'));
  };

  return {
    entries,
    registryIdsByItemId,
    loadError,
    refresh,
    toggleEntry,
    addEntry,
    renameEntry,
    deleteEntry,
  };
}
