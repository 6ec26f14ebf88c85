const { createOwner } = require('../../test/support/serverApi');
const { expect, openApp, test } = require('../support/appPreview');

const LONG_PRESS_DURATION_MS = 1000;

const DRAG_SOURCES = {
  row: (page) => page.getByRole('button', { name: /^Cot/ }),
  handle: (page) => page.getByRole('button', { name: 'Move Cot' }),
};

for (const [sourceName, getSource] of Object.entries(DRAG_SOURCES)) {
  test(`dragging an item by its ${sourceName} saves the new order`, async ({ page }) => {
    const owner = await createOwner();
    const registry = await owner.createRegistry();
    for (const name of ['Cot', 'Pram', 'Bath']) await owner.createItem(registry, { name });
    await openApp(page, { owner });
    await page.getByText('Baby Martin').click();

    await getSource(page).hover();
    const target = await page.getByRole('button', { name: 'Move Bath' }).boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await page.mouse.move(target.x, target.y + target.height, { steps: 20 });
    await page.mouse.up();

    await expect
      .poll(async () => (await owner.getRegistry(registry)).items.map((item) => item.name))
      .toEqual(['Pram', 'Bath', 'Cot']);
  });
}
