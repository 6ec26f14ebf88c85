import { screen } from '@testing-library/react-native';
import { Axios } from 'axios';
import * as Clipboard from 'expo-clipboard';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
} from '../../test/support/registryScreens';
import { press, typeText } from '../../test/support/renderApp';
import { createClaim, createGuest } from '../../test/support/serverApi';
import { shortenPollInterval } from '../../test/support/shortenPollInterval';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const renderGifts = (owner) => renderRegistryScreen(owner, { tile: 'Gifts' });
const findTab = (name) => screen.findByRole('tab', { name });

/** Claims "Item 1", "Item 2" and so on, all from one browser. */
async function createGifts(claims, registryChanges) {
  const { owner, registry } = await createOwnedRegistry(registryChanges);
  const guest = createGuest();
  for (const [index, claim] of claims.entries()) {
    const item = await owner.createItem(registry, { name: `Item ${index + 1}` });
    await guest.createClaim(registry, item, claim);
  }
  return { owner, registry };
}

const waitForServerClaims = (data, claims) =>
  waitForServerRegistry(data, { items: claims.map((claim) => ({ claims: claim ? [claim] : [] })) });

async function openReset(name) {
  await press(`More actions for ${name}`);
  await press(/^Reset this guest’s gifts/, 'menuitem');
}

/** Delays the registry updates of each API client created afterwards, until the returned function is called. */
function delayRegistryUpdates() {
  let resumeUpdates;
  const resumption = new Promise((resolve) => {
    resumeUpdates = resolve;
  });
  const { request } = Axios.prototype;
  jest.spyOn(Axios.prototype, 'request').mockImplementation(async function sendRequest(config) {
    if (config.method.toUpperCase() === 'PATCH' && config.url.startsWith('/registries/')) await resumption;
    return request.call(this, config);
  });
  return resumeUpdates;
}

afterEach(() => jest.restoreAllMocks());

describe('Gifts and thank-yous', () => {
  it('is empty until a guest claims an item', async () => {
    shortenPollInterval();
    const { owner, registry } = await createOwnedRegistry();
    const item = await owner.createItem(registry);
    await renderGifts(owner);
    await screen.findByText(/Each gift will appear here/);

    await createClaim(registry, item, { message: 'Enjoy!' });

    expect(await screen.findByText('“Enjoy!”')).toBeOnTheScreen();
  });

  it('copies a guest’s contact detail', async () => {
    const { owner } = await createGifts([{ contact: 'mamie@example.com' }]);
    await renderGifts(owner);

    await press('Copy mamie@example.com');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('mamie@example.com');
  });

  it('opens a gift’s item', async () => {
    const { owner } = await createGifts([{}]);
    await renderGifts(owner);

    await press(/^Item 1/);

    expect(await screen.findByLabelText('Reset the gift from Mamie')).toBeOnTheScreen();
  });

  it('shows a gift that is recorded from the Thanked tab', async () => {
    const { owner, registry } = await createGifts([{}]);
    await owner.createItem(registry);
    await renderGifts(owner);
    await press('Thanked 0', 'tab');

    await press('Record a gift');
    await press('Folding bath');
    await typeText('Given by', 'Papi');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Papi' })).toBeOnTheScreen();
  });

  it('queues the received and thanked ticks offline', async () => {
    const data = await createGifts([{}, {}]);
    const { setOffline } = await renderGifts(data.owner);
    await setOffline(true);

    await press('Received: Item 2', 'checkbox');
    await press('Thanked: Mamie', 'checkbox');
    await screen.findByText('Everyone has been thanked');
    await setOffline(false);

    await waitForServerClaims(data, [
      { isReceived: false, isThanked: true },
      { isReceived: true, isThanked: true },
    ]);
  });

  it('undoes the thanked tick', async () => {
    const { owner } = await createGifts([{}]);
    await renderGifts(owner);
    await press('Thanked: Mamie', 'checkbox');
    await findTab('Thanked 1');

    await press('Undo');

    expect(await findTab('To thank 1')).toBeOnTheScreen();
  });

  it('shares a thank-you, and ticks the guest once the owner confirms', async () => {
    const { owner } = await createGifts([{}, {}]);
    const { services } = await renderGifts(owner);

    await press('Say thank you to Mamie');
    await press('Yes, mark as thanked');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('“Item 1” and “Item 2”'),
    );
    expect(await findTab('Thanked 1')).toBeOnTheScreen();
  });

  it('resets all the claims of a browser, after naming its other guests', async () => {
    const data = await createGifts([{}, {}, { giverName: 'Papi' }]);
    await renderGifts(data.owner);

    await openReset('Mamie');
    await screen.findByText(/from the same browser by Papi/);
    await press('Reset');

    await waitForServerClaims(data, [null, null, null]);
  });

  it('resets all the gifts recorded under one name, and no other', async () => {
    const data = await createOwnedRegistry();
    for (const giverName of ['Papi', 'Papi', 'Marraine']) {
      const item = await data.owner.createItem(data.registry);
      await data.owner.send('POST', `/items/${item.id}/claims`, { giverName });
    }
    await renderGifts(data.owner);

    await openReset('Papi');
    await press('Reset');

    await waitForServerClaims(data, [null, null, { giverName: 'Marraine' }]);
  });

  it('refuses a reset offline', async () => {
    const { owner } = await createGifts([{}]);
    const { setOffline } = await renderGifts(owner);
    await setOffline(true);

    await openReset('Mamie');

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('shows the loading state between the reveal and the arrival of the gifts', async () => {
    const { owner } = await createGifts([{}], { hideClaims: true });
    const resumeUpdates = delayRegistryUpdates();
    await renderGifts(owner);

    await press('Reveal the gifts');
    await press('Reveal my gifts');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No gifts yet')).not.toBeOnTheScreen();
    resumeUpdates();
    expect(await findTab('To thank 1')).toBeOnTheScreen();
  });

  it('shows the gifts only after the reveal has reached the server', async () => {
    const { owner } = await createGifts([{}], { hideClaims: true });
    const { setOffline } = await renderGifts(owner);
    await setOffline(true);

    await press('Reveal the gifts');
    await press('Reveal my gifts');
    await screen.findByRole('button', { name: 'Try again' });
    await setOffline(false);

    expect(await findTab('To thank 1')).toBeOnTheScreen();
  });
});
