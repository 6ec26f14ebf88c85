/* global Idiomorph */
import { describeChanges, keepCardPositions } from './cards.js';
import { moveFocus } from './dom.js';
import { fetchPage } from './fetchPage.js';

const readVersion = (root) => Number(root.getElementById('registry').dataset.version);

const MORPH_OPTIONS = {
  callbacks: {
    beforeNodeMorphed: (currentNode, node) => !currentNode.isEqualNode(node),
    // An open filter menu, a pending link and the focused element keep their state.
    beforeAttributeUpdated: (name) => !['open', 'aria-busy', 'tabindex'].includes(name),
  },
};

function morphPage(page) {
  const focusedElement = document.activeElement;
  const focusedSection = focusedElement.closest('.card, main');
  document.title = page.title;
  Idiomorph.morph(document.getElementById('page'), page.getElementById('page'), MORPH_OPTIONS);

  const hasLostFocus = !focusedElement.isConnected || focusedElement.closest('[hidden]');
  if (hasLostFocus && focusedSection?.isConnected) moveFocus(focusedSection);
}

/** Keeps the list equal to the server's markup. Emits `update` after each change, and `end` after a final page. */
export function createRegistryPage(messages) {
  const events = new EventTarget();
  let queue = Promise.resolve();
  let isRefreshQueued = false;
  let hasEnded = false;

  // Loads run one at a time, so that an old response never overwrites a newer one.
  function enqueue(task) {
    const runTask = () => hasEnded || task();
    queue = queue.then(runTask, runTask);
    return queue;
  }

  /** Replaces everything with `page` if it says that the link is invalid or the registry closed. */
  function showIfFinal(page) {
    if (!page?.body.hasAttribute('data-final')) return false;
    hasEnded = true;
    events.dispatchEvent(new Event('end'));
    document.title = page.title;
    document.body.replaceWith(page.body);
    document.querySelector('h1').focus();
    return true;
  }

  async function loadCurrentUrl() {
    isRefreshQueued = false;
    const page = await fetchPage(location.href);
    if (showIfFinal(page) || hasEnded) return;
    const isRegistryPage = Boolean(page?.getElementById('registry'));
    messages.setOffline(!isRegistryPage);
    if (!isRegistryPage) return;

    if (readVersion(page) !== readVersion(document)) messages.announce(describeChanges(page, messages.texts));
    keepCardPositions(page);
    morphPage(page);
    events.dispatchEvent(new Event('update'));
  }

  function refresh() {
    if (isRefreshQueued) return queue;
    isRefreshQueued = true;
    return enqueue(loadCurrentUrl);
  }

  async function loadFilteredUrl(url) {
    const page = await fetchPage(url);
    if (showIfFinal(page) || hasEnded) return;
    const registry = page?.getElementById('registry');
    if (!registry) return messages.showSnackbar(messages.describeFailure(page));

    history.replaceState(null, '', url);
    messages.announce(registry.dataset.resultText);
    morphPage(page);
  }

  return {
    events,
    refresh,
    showIfFinal,
    applyFilters: (url) => enqueue(() => loadFilteredUrl(url)),
    ensureVersion(version) {
      if (version > readVersion(document)) refresh();
    },
  };
}
