import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'expo-image';
import { openAccountTab } from '../../test/support/openTab';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';

async function openDeletion(owner, services) {
  const app = await renderApp({ owner, services });
  await openAccountTab();
  await press('Delete my account and data');
  return app;
}

async function submitConfirmation(text) {
  await typeText('Type DELETE to confirm', text);
  await press('Delete for good');
}

it('acceptance check 12: a confirmed deletion signs the user out and invalidates the shared link', async () => {
  const owner = await createOwner();
  const { shareSlug } = await owner.createRegistry();
  const { services } = await openDeletion(owner);

  await submitConfirmation('DELETE');

  expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  const guestPage = await axios.get(`${process.env.TEST_API_URL}/public/${shareSlug}`, {
    adapter: 'http',
    proxy: false,
    headers: { Accept: 'text/html', 'Accept-Language': 'en' },
    validateStatus: (status) => status === 404,
  });
  expect(guestPage.data).toContain('This registry link is no longer valid');
});

it('clears the image caches', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await openDeletion(await createOwner());

  await submitConfirmation('supprimer');

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});

it('refuses another word', async () => {
  const owner = await createOwner();
  await openDeletion(owner);

  await submitConfirmation('yes');

  expect(await screen.findByText('Type the word DELETE to continue.')).toBeOnTheScreen();
  expect((await owner.send('GET', '/account')).id).toBe(owner.user.id);
});

it('says which registry is deleted and which passes to its other owner', async () => {
  const [owner, partner] = await Promise.all([createOwner({ isPremium: true }), createOwner()]);
  await owner.createRegistry({ title: 'First birthday' });
  const registry = await owner.createRegistry();
  await owner.send('PUT', `/registries/${registry.id}/invitation`, { email: partner.user.email });
  const { invitations } = await partner.send('GET', '/invitations');
  await partner.send('POST', `/invitations/${invitations[0].id}/accept`);

  await openDeletion(owner);

  expect(await screen.findByText(/“First birthday” is deleted/)).toBeOnTheScreen();
  expect(
    screen.getByText(`“Baby Martin” passes to ${partner.user.email}`, { exact: false }),
  ).toBeOnTheScreen();
});

it('is unavailable offline', async () => {
  const { setOffline } = await openDeletion(await createOwner());

  await setOffline(true);

  expect(await screen.findByRole('button', { name: 'Deleting needs a connection' })).toBeDisabled();
});

it('keeps the screen and the typed word when the request fails', async () => {
  // This network service never reports the outage, so the request is sent.
  const { setOffline } = await openDeletion(await createOwner(), { network: { subscribe: () => () => {} } });
  await setOffline(true);

  await submitConfirmation('DELETE');

  expect(await screen.findByText(/We can’t reach Nidelle/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('DELETE');
});
