import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a dialog that is awaited: `openDialog(options)` resolves to the value passed to `closeDialog`. */
export function useDialogRequest() {
  const [request, setRequest] = useState(null);

  const openDialog = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  const closeDialog = (result) => {
    setRequest(null);
    request.resolve(result);
  };

  return { isOpen: request !== null, options: request?.options, openDialog, closeDialog };
}
