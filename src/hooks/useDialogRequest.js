import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a dialog that is awaited: `openDialog()` resolves to the value passed to `closeDialog`. */
export function useDialogRequest() {
  const [request, setRequest] = useState(null);

  const openDialog = () => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ resolve }));
  };

  const closeDialog = (result) => {
    setRequest(null);
    request.resolve(result);
  };

  return { isOpen: request !== null, openDialog, closeDialog };
}
