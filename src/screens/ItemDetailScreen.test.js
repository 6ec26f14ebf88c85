import { act, fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { getShopUrl, openItemDetail, waitForItems } from '../../test/support/itemScreens';
import { createOwnedRegistry } from '../../test/support/registryScreens';
import { press, renderApp } from '../../test/support/renderApp';
import { createClaim } from '../../test/support/serverApi';
import { shortenPollInterval } from '../../test/support/shortenPollInterval';
import { CATEGORY_ILLUSTRATIONS } from '../constants/illustrations';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

async function createAccountWithItem(fields) {
  const { owner, registry } = await createOwnedRegistry();
  return { owner, registry, item: await owner.createItem(registry, fields) };
}

const hideClaims = ({ owner, registry }) =>
  owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });

async function selectMenuAction(label) {
  await press('More actions');
  await press(label, 'menuitem');
}

describe('an item', () => {
  it('shows its details and opens its shop', async () => {
    const fields = {
      sourceUrl: 'https://www.shop.example/bébé',
      price: 3490,
      category: 'care',
      note: 'In grey',
    };
    await openItemDetail(await createAccountWithItem(fields));

    expect(screen.getByText('€34.90')).toBeOnTheScreen();
    expect(screen.getByText('Care and bath · shop.example')).toBeOnTheScreen();
    expect(screen.getByText('In grey')).toBeOnTheScreen();
    await press('Go to shop');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://www.shop.example/b%C3%A9b%C3%A9');
  });

  it('shows its category’s illustration when the shop’s image is an HTML page', async () => {
    const imageUrl = getShopUrl('night-light');
    await openItemDetail(await createAccountWithItem({ imageUrl, category: 'nursery' }));
    const image = screen.container.queryAll(({ props }) => props.source?.[0]?.uri === imageUrl).at(-1);

    await fireEvent(image, 'error', { nativeEvent: { error: 'Unsupported image' } });

    expect(image.props.source).toEqual([CATEGORY_ILLUSTRATIONS.nursery]);
  });

  it('moves to the top', async () => {
    const account = await createAccountWithItem();
    const item = await account.owner.createItem(account.registry, { name: 'Cot' });
    await openItemDetail({ ...account, item });

    await selectMenuAction('Move to top');

    await waitForItems(account, [{ name: 'Cot' }, { name: 'Folding bath' }]);
  });

  it('is deleted after a confirmation that names it', async () => {
    const account = await createAccountWithItem();
    await openItemDetail(account);

    await selectMenuAction('Delete item');
    await screen.findByText('Delete “Folding bath”?');
    await press('Delete');

    await screen.findByText('Paste a product link to add your first item');
    await waitForItems(account, []);
  });
});

describe('an item opened from a push before the first load', () => {
  it('shows the error, then the item once the connection returns', async () => {
    const { owner, registry, item } = await createAccountWithItem({ note: 'In grey' });
    const { services, setOffline } = await renderApp({ owner, settings: { isForcedOffline: true } });
    await screen.findByText('You’re offline');
    const data = { type: 'itemGiven', registryId: registry.id, itemId: item.id };

    await act(() => services.push.emit({ isTapped: true, data }));
    await screen.findByRole('button', { name: 'Back' });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    await setOffline(false);

    expect(await screen.findByText('In grey')).toBeOnTheScreen();
  });
});

describe('claims', () => {
  afterEach(() => jest.restoreAllMocks());

  it('appear with their details and the group gift’s progress while the screen is open', async () => {
    const account = await createAccountWithItem({ isGroupGift: true, price: 44900 });
    shortenPollInterval();
    await openItemDetail(account);

    const claimFields = { amount: 10000, message: 'With love', contact: 'mamie@example.com' };
    await createClaim(account.registry, account.item, claimFields);

    expect(await screen.findByText('“With love”')).toBeOnTheScreen();
    expect(screen.getByText('Contact: mamie@example.com')).toBeOnTheScreen();
    expect(screen.getByText(/^€100 · \d+ \w+$/)).toBeOnTheScreen();
    expect(screen.getByText('€100 of €449 pledged · €349 to go')).toBeOnTheScreen();
  });

  it('are reset after a confirmation', async () => {
    const account = await createAccountWithItem();
    await createClaim(account.registry, account.item);
    await openItemDetail(account);

    await press('Reset the gift from Mamie');
    await screen.findByText('Reset the gift from Mamie?');
    await press('Reset the gift');

    await waitForItems(account, [{ status: 'available', claims: [] }]);
  });

  it('cannot be reset offline', async () => {
    const account = await createAccountWithItem();
    await createClaim(account.registry, account.item);
    const { setOffline } = await openItemDetail(account);

    await setOffline(true);

    expect(await screen.findByText('Resetting a gift needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reset the gift from Mamie' })).toBeDisabled();
  });
});

describe('while the surprise is kept', () => {
  it('warns before deleting an item, even one that nobody gave', async () => {
    const account = await createAccountWithItem();
    await hideClaims(account);
    await openItemDetail(account);

    await selectMenuAction('Delete item');

    expect(await screen.findByText(/it may already have been given/)).toBeOnTheScreen();
  });

  it('offers to reveal the gifts before recording one', async () => {
    const account = await createAccountWithItem();
    await hideClaims(account);
    await openItemDetail(account);

    await press('Record a gift');
    await press('Reveal my gifts');

    expect(await screen.findByRole('heading', { name: 'Record a gift' })).toBeOnTheScreen();
  });
});
