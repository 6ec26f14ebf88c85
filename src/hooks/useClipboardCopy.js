import * as Clipboard from 'expo-clipboard';
import { useSnackbar } from '../context/SnackbarContext';

/** Returns `copyText(text, successMessage)`. */
export function useClipboardCopy() {
  const showSnackbar = useSnackbar();

  return async function copyText(text, successMessage) {
    await Clipboard.setStringAsync(text);
    showSnackbar(successMessage);
  };
}
