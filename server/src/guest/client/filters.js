import { interceptClicks, runWhileBusy } from './dom.js';

function closeMenu(menu) {
  if (menu.contains(document.activeElement)) menu.querySelector('summary').focus();
  menu.open = false;
}

function closeMenusExcept(target) {
  for (const menu of document.querySelectorAll('.menu[open]')) {
    if (!menu.contains(target)) closeMenu(menu);
  }
}

/** Filters are links, and their menus are `<details>`. This applies them without a page load. */
export function enhanceFilters(registryPage) {
  interceptClicks('[data-filter-link]', (link) => {
    const control = link.closest('.menu')?.querySelector('summary') ?? link;
    closeMenusExcept(null);
    runWhileBusy(control, () => registryPage.applyFilters(link.href));
  });
  document.addEventListener('click', (event) => closeMenusExcept(event.target));
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') closeMenusExcept(null);
    if (event.key === 'Tab') closeMenusExcept(event.target);
  });
}
