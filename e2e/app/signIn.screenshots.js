const { generateEmail } = require('../../test/support/serverApi');
const { openApp } = require('../support/appPreview');
const { defineScreenshots } = require('../support/screenshots');

defineScreenshots('sign-in', async ({ page, t, capture }) => {
  await openApp(page);
  const sendButton = page.getByRole('button', { name: t('signIn:sendCode') });
  await sendButton.waitFor();
  await capture('welcome');

  await sendButton.click();
  await capture('welcome-invalid-email');

  await page.getByLabel(t('signIn:emailLabel')).fill(generateEmail());
  await sendButton.click();
  await page.getByLabel(t('signIn:code.label')).waitFor();
  await capture('code');

  await page.getByLabel(t('signIn:code.label')).fill('000000');
  await page.getByText(t('errors:invalid_code')).waitFor();
  await capture('code-wrong');
});
