import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openTab } from '../../test/support/openTab';
import { press, renderApp } from '../../test/support/renderApp';
import { createClaim, createOwner, sendAnonymously } from '../../test/support/serverApi';

async function renderWithItem({ isPremium = true, pushPermission } = {}) {
  const owner = await createOwner({ isPremium });
  const registry = await owner.createRegistry();
  const item = await owner.createItem(registry, { quantityWanted: 20 });
  const app = await renderApp({ owner, settings: pushPermission && { pushPermission } });
  await screen.findByText('Baby Martin');
  return { owner, registry, item, ...app };
}

async function openSettings(options) {
  const app = await renderWithItem(options);
  await openTab('Account');
  await press(/^Notifications/);
  return app;
}

describe('the settings', () => {
  it('start with both toggles on', async () => {
    await openSettings();

    expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(2);
  });

  it('save a toggle on the server', async () => {
    const { owner } = await openSettings();

    await press(/Registry viewed/, 'switch');

    await waitFor(async () => expect((await owner.send('GET', '/account')).notifyDailySummary).toBe(false));
  });

  it('link to the system settings when permission is denied', async () => {
    await openSettings({ pushPermission: 'denied' });

    await press(/Open settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('offer Upgrade to a free user, without asking for permission', async () => {
    const { settings } = await openSettings({ isPremium: false });

    expect(await screen.findByRole('button', { name: 'Discover Nidelle Plus' })).toBeOnTheScreen();
    expect(settings.getState().pushPermission).toBe('undetermined');
  });
});

describe('without a push gateway', () => {
  async function openAccountWithoutGateway() {
    const { token, user } = (await createOwner()).session;
    // Offline, so that the test server, which has a gateway, does not replace this user.
    const session = { token, user: { ...user, isPushAvailable: false } };
    await renderApp({ owner: { session }, settings: { isForcedOffline: true } });
    await openTab('Account');
  }

  it('the settings say that notifications are unavailable, and do not offer Upgrade', async () => {
    await openAccountWithoutGateway();

    await press(/^Notifications/);

    expect(await screen.findByText('Notifications are unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Discover Nidelle Plus')).not.toBeOnTheScreen();
  });

  it('Upgrade does not promise notifications', async () => {
    await openAccountWithoutGateway();

    await press(/^Nidelle Plus/);

    expect(await screen.findByText('Unlimited registries')).toBeOnTheScreen();
    expect(screen.queryByText('Know the moment a gift is chosen')).not.toBeOnTheScreen();
  });
});

describe('a push', () => {
  it('acceptance check 10: is sent to this phone after a claim, once push is allowed', async () => {
    const { owner, registry, item, services } = await openSettings();
    const { token } = await services.push.getToken();
    await waitFor(async () => expect((await owner.send('GET', '/account/export')).devices).toHaveLength(1));

    await createClaim(registry, item);

    await waitFor(async () => {
      const { pushes } = await sendAnonymously('GET', '/dev/pushes');
      expect(pushes).toContainEqual(
        expect.objectContaining({ token, body: expect.stringContaining('Folding bath') }),
      );
    });
  });

  it('opens its item, with the new claim, when tapped', async () => {
    const { registry, item, services } = await renderWithItem();
    await createClaim(registry, item, { message: 'With love' });

    await act(() =>
      services.push.emit({
        isTapped: true,
        data: { type: 'itemGiven', registryId: registry.id, itemId: item.id },
      }),
    );

    expect(await screen.findByText(/With love/)).toBeOnTheScreen();
  });

  it('opens Stats when it is the daily summary', async () => {
    const { registry, services } = await renderWithItem();

    await act(() =>
      services.push.emit({ isTapped: true, data: { type: 'dailySummary', registryId: registry.id } }),
    );

    expect(await screen.findByText('Views per day')).toBeOnTheScreen();
  });
});
