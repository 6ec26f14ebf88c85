import { interceptClicks, moveFocus, runWhileBusy } from './dom.js';
import { fetchPage, postForm } from './fetchPage.js';
import { createFormDrafts } from './formDrafts.js';

// On a fast connection, the second half of a double tap lands on the sheet that the first half opened.
const isSecondTap = (event) => event.detail > 1;

/** Shows the server's sheet pages (claim form, confirmation, "My gifts") in a dialog over the list. */
export function enhanceSheets(registryPage, messages) {
  const dialog = document.querySelector('dialog');
  const content = document.getElementById('dialog-content');
  const drafts = createFormDrafts();
  let openerCard = null;

  function showSheet(sheet) {
    if (sheet.hasAttribute('data-transient')) {
      dialog.close();
      messages.showSnackbar(sheet.querySelector('h1').textContent);
      return;
    }
    content.replaceChildren(sheet);
    for (const button of sheet.querySelectorAll('[data-copy]')) button.hidden = false;
    if (!dialog.open) dialog.showModal();
    dialog.scrollTop = 0;
    const problem = sheet.querySelector('[aria-invalid="true"], [role="alert"]:not([hidden])');
    (problem ?? sheet.querySelector('h1')).focus();
  }

  async function openSheet(url) {
    const page = await fetchPage(url);
    if (registryPage.showIfFinal(page) || !dialog.isConnected) return;
    const sheet = page?.getElementById('sheet');
    if (!sheet) {
      // The dialog would cover the snackbar.
      dialog.close();
      messages.showSnackbar(messages.describeFailure(page));
      return;
    }
    const form = sheet.querySelector('form');
    showSheet(sheet);
    if (form) drafts.restore(form);
  }

  async function submitForm(form) {
    const page = await postForm(form);
    if (registryPage.showIfFinal(page) || !dialog.isConnected) return;
    const sheet = page?.getElementById('sheet');
    if (sheet) {
      if (!sheet.querySelector('form')) drafts.discard(form);
      showSheet(sheet);
      registryPage.refresh();
    } else if (dialog.open) {
      const alert = form.querySelector('[data-form-error]');
      Object.assign(alert, { hidden: false, textContent: messages.describeFailure(page) }).focus();
    } else {
      messages.showSnackbar(messages.describeFailure(page));
    }
  }

  /** Brings an open claim form in line with its card, and leaves its fields alone. */
  function updateClaimForm() {
    const notice = document.getElementById('unavailable-notice');
    const card = notice && document.getElementById(`item-${notice.dataset.itemId}`);
    if (!card || !content.querySelector('form')) return;

    notice.hidden = !card.classList.contains('is-taken');
    const funding = card.querySelector('.funding');
    if (funding) content.querySelector('.funding')?.replaceWith(funding.cloneNode(true));
  }

  interceptClicks('[data-sheet-link]', (link) => {
    if (!dialog.open) openerCard = link.closest('.card');
    runWhileBusy(link, () => openSheet(link.href));
  });
  interceptClicks('[data-close]', () => dialog.close());
  // Not `click`, which a text selection that ends over the backdrop also fires.
  dialog.addEventListener('mousedown', (event) => {
    if (event.target === dialog && !isSecondTap(event)) dialog.close();
  });
  dialog.addEventListener('click', (event) => {
    if (!isSecondTap(event) || !event.target.closest('a, button')) return;
    event.preventDefault();
    event.stopPropagation();
  });
  dialog.addEventListener('input', (event) => drafts.save(event.target.form));
  dialog.addEventListener('submit', (event) => {
    event.preventDefault();
    runWhileBusy(event.target.querySelector('.button'), () => submitForm(event.target));
  });
  // The link that opened the dialog is often gone by now, so the browser cannot return the focus to it.
  dialog.addEventListener('close', () => {
    if (openerCard?.isConnected && !openerCard.contains(document.activeElement)) moveFocus(openerCard);
  });
  registryPage.events.addEventListener('update', updateClaimForm);

  return { openSheet };
}
