import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useOnlineAction } from './useOnlineAction';

/** `useOnlineAction` for a destructive `action`, which runs once the user has confirmed `question`. */
export function useConfirmedOnlineAction({ question, action, successMessage }) {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return useOnlineAction(async () => {
    if (!(await requestConfirmation({ ...question, isDestructive: true }))) return;
    await action();
    showSnackbar(successMessage);
  });
}
