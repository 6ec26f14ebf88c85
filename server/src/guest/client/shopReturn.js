import { addPageReturnListener } from './dom.js';

/** Asks a guest who opened the shop of an available gift, once they are back, whether they are giving it. */
export function askOnShopReturn(sheets) {
  // `history.state` survives in an in-app browser that loads the shop in this tab and reloads the list on return.
  function openPendingSheet() {
    const url = history.state?.shopReturnUrl;
    if (!url) return;
    history.replaceState(null, '');
    if (!document.querySelector('dialog[open]')) sheets.openSheet(url);
  }

  document.addEventListener('click', (event) => {
    const link = event.target.closest('[data-shop-return]');
    // Any other click shows that the guest has moved on.
    if (link || history.state) history.replaceState(link && { shopReturnUrl: link.dataset.shopReturn }, '');
  });
  addPageReturnListener(openPendingSheet);
  openPendingSheet();
}
