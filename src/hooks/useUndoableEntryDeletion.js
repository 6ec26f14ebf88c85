import { useFocusEffect } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountActions } from './useAccount';
import { useStableCallback } from './useStableCallback';

// Must exceed the duration of a snackbar that has an action, with its transitions.
export const DELETION_DELAY_MS = 8000;
const MAX_SNACKBAR_LABEL_LENGTH = 40;

function truncateLabel(label) {
  const codePoints = [...label];
  if (codePoints.length <= MAX_SNACKBAR_LABEL_LENGTH) return label;
  return `${codePoints.slice(0, MAX_SNACKBAR_LABEL_LENGTH).join('').trimEnd()}…`;
}

/**
 * A deleted default entry cannot be created again, so `deleteEntry` only hides the entry while the snackbar offers
 * to undo. The deletion is queued when that offer ends, at the next deletion, or when the user leaves the screen
 * or the app.
 */
export function useUndoableEntryDeletion() {
  const { t } = useTranslation('checklist');
  const { deleteChecklistEntry } = useAccountActions();
  const showSnackbar = useSnackbar();
  const [hiddenEntry, setHiddenEntry] = useState(null);

  const deferDeletion = useMemo(
    () =>
      debounce((entryId) => {
        deleteChecklistEntry(entryId);
        setHiddenEntry(null);
      }, DELETION_DELAY_MS),
    [deleteChecklistEntry],
  );

  const showDeletion = ({ label }, action) =>
    showSnackbar(t('entry.deleted', { label: truncateLabel(label) }), action);

  const flushDeletion = useStableCallback(() => {
    if (!hiddenEntry) return;
    deferDeletion.flush();
    // `flush` leaves the timer running.
    deferDeletion.cancel();
    // Replaces the snackbar whose action would no longer work.
    showDeletion(hiddenEntry);
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', flushDeletion);
      return () => {
        subscription.remove();
        flushDeletion();
      };
    }, [flushDeletion]),
  );

  const handleUndo = () => {
    deferDeletion.cancel();
    setHiddenEntry(null);
  };

  const deleteEntry = (entry) => {
    flushDeletion();
    setHiddenEntry(entry);
    deferDeletion(entry.id);
    showDeletion(entry, { label: t('entry.undo'), onPress: handleUndo });
  };

  return { hiddenEntryId: hiddenEntry?.id, deleteEntry, flushDeletion };
}
