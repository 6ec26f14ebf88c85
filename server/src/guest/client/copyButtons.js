import { interceptClicks } from './dom.js';

async function copyText(element) {
  getSelection().selectAllChildren(element);
  try {
    await navigator.clipboard.writeText(element.textContent);
    return true;
  } catch {
    // The Clipboard API is missing over plain HTTP, and refused in some in-app browsers.
    return document.execCommand('copy');
  }
}

/** If copying fails, the text stays selected for the guest to copy. */
export function enhanceCopyButtons() {
  interceptClicks('[data-copy]', async (button) => {
    if (!(await copyText(document.getElementById(button.dataset.copy)))) return;
    getSelection().removeAllRanges();
    button.textContent = button.dataset.copiedLabel;
  });
}
