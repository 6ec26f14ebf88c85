/** Screens lower in the stack stay in the page, so the last match is the one on top. */
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

/** Starts on Registries. */
const openRegistry = (page, registry) =>
  page.getByRole('button').filter({ hasText: registry.title }).first().click();

async function clickMenuItem(page, t, name) {
  await clickButton(page, t('common:moreActions'));
  await page.getByRole('menuitem', { name }).click();
}

async function scrollToEnd(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 10_000);
}

module.exports = { clickButton, clickMenuItem, openRegistry, scrollToEnd };
