const { addWeeks, format } = require('date-fns');
const { createOwner } = require('../../test/support/serverApi');
const { expect, openApp, test } = require('../support/appPreview');

test('a suggested category scrolls into view each time, from any scroll position', async ({ page }) => {
  const owner = await createOwner();
  await owner.createRegistry({ dueDate: format(addWeeks(new Date(), 3), 'yyyy-MM-dd') });
  await openApp(page, { owner });
  const suggestion = page.getByRole('button', { name: 'Next: the hospital bag' });
  const hospitalBag = page.getByRole('button', { name: /^Hospital bag/ });
  const nursery = page.getByRole('button', { name: /^Nursery/ });
  await suggestion.click();
  await expect(hospitalBag).toHaveAttribute('aria-expanded', 'true');
  await expect(nursery).not.toBeInViewport({ ratio: 0.1 });
  await nursery.click();
  await page.getByRole('button', { name: /^Feeding/ }).click();
  await page.getByRole('tab', { name: 'Registries' }).click();

  await suggestion.click();

  await expect(hospitalBag).toBeInViewport({ ratio: 0.9 });
  await expect(nursery).toHaveAttribute('aria-expanded', 'false');
});
