const SNACKBAR_DURATION_MS = 6000;

/** Shows and announces texts. The server renders them, translated, as data attributes of `#announcer`. */
export function createMessages() {
  const announcer = document.getElementById('announcer');
  const snackbar = document.getElementById('snackbar');
  const offlineBanner = document.getElementById('offline-banner');
  const texts = announcer.dataset;
  let snackbarTimer;

  function createParagraph(text) {
    return Object.assign(document.createElement('p'), { textContent: text });
  }

  return {
    texts,
    /** For screen readers only. They ignore everything outside an open dialog. */
    announce(text) {
      const region = document.querySelector('dialog[open] > [role="status"]') ?? announcer;
      region.replaceChildren(text);
    },
    showSnackbar(text) {
      snackbar.replaceChildren(createParagraph(text));
      clearTimeout(snackbarTimer);
      snackbarTimer = setTimeout(() => snackbar.replaceChildren(), SNACKBAR_DURATION_MS);
    },
    setOffline(isOffline) {
      offlineBanner.hidden = !isOffline;
    },
    /** Why `page`, a result of `fetchPage`, is not the expected page. */
    describeFailure: (page) => page?.querySelector('[data-error-text]')?.textContent ?? texts.failed,
  };
}
