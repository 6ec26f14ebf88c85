import { useRef } from 'react';

/**
 * Returns the submit handler of a form that closes once saved, so that a double tap calls `save` once.
 * The form can be submitted again if it was invalid, or if `save` returned false. `save` receives the form's
 * values and the handler's argument.
 */
export function useSingleSubmit(form, save) {
  const isLocked = useRef(false);

  return async function submitForm(argument) {
    if (isLocked.current) return;
    isLocked.current = true;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = (await save(values, argument)) !== false;
    })();
    isLocked.current = isSaved;
  };
}
