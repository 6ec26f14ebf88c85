import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useOnlineAction } from './useOnlineAction';

/** `useOnlineAction` for a destructive `action`, which runs once the user has confirmed `question`. */
export function useConfirmedOnlineAction({ question, action, successMessage }) {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  const onlineAction = useOnlineAction(async () => {
    await action();
    showSnackbar(successMessage);
  });

  const run = async () => {
    // Offline there is nothing to confirm: `onlineAction.run` only gives the reason.
    if (onlineAction.isOnline && !(await requestConfirmation({ ...question, isDestructive: true }))) return;
    await onlineAction.run();
  };

  return { ...onlineAction, run };
}
