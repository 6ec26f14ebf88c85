/** Calls `handler` with the matching element in place of the default action. Ctrl-click and the like pass. */
export function interceptClicks(selector, handler) {
  document.addEventListener('click', (event) => {
    const element = event.target.closest(selector);
    if (!element || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    handler(element);
  });
}

/** Shows `control` as busy while `work` runs, and ignores a second call meanwhile. */
export async function runWhileBusy(control, work) {
  if (control.hasAttribute('aria-busy')) return;
  control.setAttribute('aria-busy', 'true');
  try {
    await work();
  } finally {
    control.removeAttribute('aria-busy');
  }
}

export function moveFocus(element) {
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** Also covers a return from the back-forward cache, for which some browsers fire no `visibilitychange`. */
export function addPageReturnListener(listener) {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) listener();
  });
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) listener();
  });
}
