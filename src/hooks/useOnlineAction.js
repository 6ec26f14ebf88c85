import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountState } from './useAccount';
import { useErrorMessage } from './useErrorMessage';

/** Wraps an action that needs the server. `run` explains in a snackbar why it could not start, or why it failed. */
export function useOnlineAction(action) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  const run = async (...parameters) => {
    if (isRunning) return;
    if (!isOnline) return showSnackbar(t('needsConnection'));
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    } finally {
      setIsRunning(false);
    }
  };

  return { run, isRunning, isOnline };
}
