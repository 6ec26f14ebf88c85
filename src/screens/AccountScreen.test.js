import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { openAccountTab } from '../../test/support/openTab';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner, sendAnonymously } from '../../test/support/serverApi';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));

async function openAccount(owner) {
  const app = await renderApp({ owner });
  await openAccountTab();
  return app;
}

async function saveName(name) {
  await press(/^Your name/);
  await typeText('First name or nickname', name);
  await press('Save');
  await screen.findByText('Your name is saved.');
}

const getAccount = (owner) => owner.send('GET', '/account');

beforeEach(() => Linking.openURL.mockClear());

describe('plan and settings', () => {
  it('shows the address and the free plan, and marks notifications as Plus', async () => {
    const owner = await createOwner();

    await openAccount(owner);

    expect(await screen.findByText(owner.user.email)).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveTextContent(/Plus/);
  });

  it('shows the end date of Plus', async () => {
    await openAccount(await createOwner({ isPremium: true }));

    expect(
      await screen.findByText(/^Nidelle Plus until (1 January 2100|31 December 2099)$/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Notifications' })).not.toHaveTextContent(/Plus/);
  });

  it('saves the display name', async () => {
    const owner = await createOwner();
    await openAccount(owner);

    await saveName(' Mum ');

    await waitFor(async () => expect((await getAccount(owner)).displayName).toBe('Mum'));
  });

  it('changes the language of the app and of the account', async () => {
    const owner = await createOwner();
    await openAccount(owner);

    await press('Language, English');
    await press('Français', 'radio');

    expect(await screen.findByText('Formule gratuite')).toBeOnTheScreen();
    await waitFor(async () => expect((await getAccount(owner)).locale).toBe('fr'));
  });

  it('opens the privacy page', async () => {
    await openAccount(await createOwner());

    await press('Privacy');

    expect(await screen.findByRole('heading', { name: 'What we store' })).toBeOnTheScreen();
    expect(screen.getByText(/a report goes to Bugsnag/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('opens a link that serves the data without a session', async () => {
    const owner = await createOwner();
    await openAccount(owner);

    await press('Export my data');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    const { pathname } = new URL(Linking.openURL.mock.lastCall[0]);
    expect((await sendAnonymously('GET', pathname)).user.email).toBe(owner.user.email);
  });

  it('waits for a confirmation while a registry keeps the surprise', async () => {
    const owner = await createOwner();
    const registry = await owner.createRegistry();
    await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });
    await openAccount(owner);

    await press('Export my data');
    await screen.findByText('This file gives away the surprise');
    expect(Linking.openURL).not.toHaveBeenCalled();
    await press('Export anyway');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  });

  it('needs a connection', async () => {
    const { setOffline } = await openAccount(await createOwner());
    await setOffline(true);

    await press('Export my data, Needs a connection');

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  it('sends pending changes, ends the session and clears the image caches', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
    const owner = await createOwner();
    const { services } = await openAccount(owner);
    await saveName('Mum');

    await press('Sign out');
    await screen.findByText('Sign out of Nidelle?');
    expect((await getAccount(owner)).displayName).toBe('Mum');
    await press('Yes, sign out');

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
    expect(clearMemoryCache).toHaveBeenCalled();
    expect(await services.tokenStore.getToken()).toBeNull();
    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  });

  it('warns with the number of pending changes, and keeps them on cancel', async () => {
    const owner = await createOwner();
    const { setOffline } = await openAccount(owner);
    await setOffline(true);
    await saveName('Mum');

    await press('Sign out');
    await screen.findByText('1 change isn’t saved yet');
    await press('Stay signed in');
    await setOffline(false);

    await waitFor(async () => expect((await getAccount(owner)).displayName).toBe('Mum'));
  });

  it('counts a change that the server rejected', async () => {
    await openAccount(await createOwner());
    // The server refuses a NUL character, which the form lets through.
    await saveName('M\u0000um');

    await press('Sign out');

    expect(await screen.findByText('1 change isn’t saved yet')).toBeOnTheScreen();
  });
});
