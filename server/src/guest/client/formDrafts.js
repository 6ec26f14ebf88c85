const listFields = (form) => form.querySelectorAll('input:not([type="hidden"]), textarea');

/** Keeps what the guest typed in a form that they closed, until they open it again. */
export function createFormDrafts() {
  const draftsByAction = new Map();
  const getKey = (form) => form.getAttribute('action');

  return {
    save: (form) => draftsByAction.set(getKey(form), new FormData(form)),
    discard: (form) => draftsByAction.delete(getKey(form)),
    restore(form) {
      const draft = draftsByAction.get(getKey(form));
      for (const field of listFields(form)) field.value = draft?.get(field.name) || field.value;
    },
  };
}
