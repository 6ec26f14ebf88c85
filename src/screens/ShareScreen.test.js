import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
  waitUntilDisabled,
} from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function renderShare(changes) {
  const { owner, registry } = await createOwnedRegistry(changes);
  return { owner, registry, ...(await renderRegistryScreen(owner, { tile: 'Share' })) };
}

beforeEach(() => jest.clearAllMocks());

describe('Share', () => {
  it('copies the link', async () => {
    const { registry } = await renderShare();

    await press('Copy the link');

    expect(await screen.findByText('Link copied.')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(registry.shareUrl);
  });

  it('shares a message that ends with the link, without the baby’s name', async () => {
    const { registry, services } = await renderShare({ babyName: 'Sprout' });

    await press('Share the link');

    const [message] = services.shareSheet.shareText.mock.lastCall;
    expect(message.split('\n')).toEqual([expect.stringContaining('“Baby Martin”'), registry.shareUrl]);
    expect(message).not.toContain('Sprout');
  });

  it('warns before the preview while the surprise is kept', async () => {
    const { registry } = await renderShare({ hideClaims: true });

    await press('Preview as a guest');
    await screen.findByText('This may spoil the surprise');
    expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
    await press('Preview anyway');

    await waitFor(() =>
      expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(`${registry.shareUrl}?preview=1`),
    );
  });

  it('shows a new link once regeneration is confirmed', async () => {
    const { owner, registry } = await renderShare();

    await press('Regenerate link');
    await press('Regenerate');

    await screen.findByText('Your new link is ready to share.');
    const { shareSlug } = await owner.getRegistry(registry);
    expect(shareSlug).not.toBe(registry.shareSlug);
    expect(screen.getByText(shareSlug, { exact: false })).toBeOnTheScreen();
  });

  it('queues both switches offline', async () => {
    const app = await renderShare({ babyName: 'Sprout' });
    await app.setOffline(true);

    await press('Show givers’ names to guests', 'switch');
    await press('Show the baby’s name', 'switch');
    await app.setOffline(false);

    await waitForServerRegistry(app, { showGiverNames: true, showBabyName: true });
  });

  it('disables the online actions offline, with the reason', async () => {
    const { setOffline } = await renderShare();

    await setOffline(true);

    await waitUntilDisabled('Share the link');
    expect(screen.getByText('Sharing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview as a guest, Needs a connection' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Regenerate link, Needs a connection' })).toBeDisabled();
  });

  it('has no link until a registry created offline is saved', async () => {
    const { setOffline } = await renderApp({ owner: await createOwner() });
    await press('Create your first registry');
    await setOffline(true);
    await typeText('Title', 'Baby Martin');
    await press('Create the registry');
    await press('Share');
    await screen.findByText('Your link is on its way');
    await waitUntilDisabled('Share the link');

    await setOffline(false);

    expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  });

  it('says that guests see an archived registry as closed', async () => {
    await renderShare({ status: 'archived' });

    expect(await screen.findByText(/Guests who open the link see that it is closed/)).toBeOnTheScreen();
  });
});
