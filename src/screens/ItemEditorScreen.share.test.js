import { act, screen } from '@testing-library/react-native';
import { createFakeShareIntent } from '../../dev/fakes/createFakeShareIntent';
import { getShopUrl, openItemEditor, waitForFieldValue, waitForItems } from '../../test/support/itemScreens';
import { createOwnedRegistry } from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { generateEmail, readSignInMail } from '../../test/support/serverApi';

const SHARED_TEXT = `Regarde ça ${getShopUrl('compact-stroller')} !`;

function renderAppFromShare(options) {
  const shareIntent = createFakeShareIntent();
  shareIntent.share(SHARED_TEXT);
  return renderApp({ ...options, services: { shareIntent } });
}

describe('sharing a product with the app', () => {
  it('opens one editor on a cold start, even if the share is reported twice', async () => {
    const { owner } = await createOwnedRegistry();
    const { services } = await renderAppFromShare({ owner });
    await waitForFieldValue('Name', 'Compact stroller');

    await act(() => services.shareIntent.share(SHARED_TEXT));

    expect(screen.getAllByLabelText('Product link', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('keeps the input of an open editor on a warm start', async () => {
    const { services } = await openItemEditor(await createOwnedRegistry());
    await typeText('Name', 'Wool blanket');

    await act(() => services.shareIntent.share(SHARED_TEXT));
    await waitForFieldValue('Name', 'Compact stroller');
    await press('Save');

    await waitForFieldValue('Name', 'Wool blanket');
  });

  it('asks which registry when there are several', async () => {
    const { owner } = await createOwnedRegistry({}, { isPremium: true });
    const registry = await owner.createRegistry({ title: 'Baby shower' });
    await renderAppFromShare({ owner });

    await press('Baby shower, 0 items');
    await waitForFieldValue('Name', 'Compact stroller');
    await press('Save');

    await waitForItems({ owner, registry }, [{ name: 'Compact stroller' }]);
  });

  it('survives sign-in and the creation of a first registry', async () => {
    const email = generateEmail();
    await renderAppFromShare();
    await screen.findByText('Sign in, and we’ll add what you shared.');

    await typeText('Your e-mail', email);
    await press('Send me a code');
    await screen.findByText('Check your e-mail');
    await typeText('Your code', (await readSignInMail(email)).code);
    await press('Create a registry');
    await typeText('Title', 'Baby Martin');
    await press('Create the registry');

    await waitForFieldValue('Name', 'Compact stroller');
  });
});
