/** `routeName` is 'RegistriesTab', 'ChecklistTab' or 'AccountTab'. */
const openTab = (page, t, routeName) =>
  page.getByRole('tab', { name: t(`common:tabs.${routeName}`) }).click();

/** A row's accessible name holds its `title`, then its value or description. */
const clickRow = (page, title) => page.getByRole('button', { name: title }).last().click();

module.exports = { clickRow, openTab };
