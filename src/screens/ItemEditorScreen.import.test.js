import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { getShopUrl, openItemEditor, waitForFieldValue, waitForItems } from '../../test/support/itemScreens';
import { createOwnedRegistry } from '../../test/support/registryScreens';
import { press, typeText } from '../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

// While `mockResponseGate.promise` is pending, the server's product responses are withheld.
const mockResponseGate = { promise: null };
jest.mock('../api/productsApi', () => ({
  createProductsApi(client) {
    const { fetchProduct } = jest.requireActual('../api/productsApi').createProductsApi(client);
    return {
      fetchProduct: (...parameters) => fetchProduct(...parameters).finally(() => mockResponseGate.promise),
    };
  },
}));

const STROLLER_URL = getShopUrl('compact-stroller');

/** Returns the function that releases the responses. */
function withholdResponses() {
  let releaseResponses;
  mockResponseGate.promise = new Promise((resolve) => {
    releaseResponses = resolve;
  });
  return releaseResponses;
}

let account;

beforeEach(async () => {
  mockResponseGate.promise = null;
  account = await createOwnedRegistry();
});

describe('fetching a product', () => {
  it('prefills the name, photo and price (acceptance check 3)', async () => {
    await openItemEditor(account);

    await typeText('Product link', STROLLER_URL);
    await press('Fetch');

    await screen.findByText('Details found. You can change them.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Compact stroller');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('449.00');
    expect(screen.getByRole('button', { name: 'Change the photo' })).toBeOnTheScreen();
    await press('Save');
    await waitForItems(account, [
      { sourceUrl: STROLLER_URL, imageUrl: expect.stringContaining('.png'), price: 44900, currency: 'EUR' },
    ]);
  });

  it('shows the manual-entry notice for an unreadable link, and saves a typed name (acceptance check 4)', async () => {
    await openItemEditor(account);

    await typeText('Product link', getShopUrl('blocked'));
    await press('Fetch');
    await screen.findByText('We couldn’t read this page; fill in the details.');
    await typeText('Name', 'Wool blanket');
    await press('Save');

    await waitForItems(account, [{ name: 'Wool blanket', sourceUrl: getShopUrl('blocked'), price: null }]);
  });

  it('keeps only the link of the clipboard’s text, and suggests the rest as the name', async () => {
    Clipboard.getStringAsync.mockResolvedValue(`Gigoteuse en lin ${getShopUrl('blocked')} !`);
    await openItemEditor(account);

    await press('Paste the copied link');

    await waitForFieldValue('Name', 'Gigoteuse en lin');
    expect(screen.getByLabelText('Product link')).toHaveDisplayValue(getShopUrl('blocked'));
  });

  it('explains text that is no link', async () => {
    await openItemEditor(account);

    await typeText('Product link', 'a wooden cot');
    await press('Fetch');

    expect(await screen.findByText('Enter a link such as www.example.com/product.')).toBeOnTheScreen();
  });

  it('offers a price without metadata as a suggestion', async () => {
    await openItemEditor(account);

    await typeText('Product link', getShopUrl('visible-price-only'));
    await screen.findByText(/The page shows €29.90/);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
    await press(/Use this price/);

    await waitForFieldValue('Price', '29.90');
  });

  it('warns about a link that is already on the registry, whatever its tracking parameters', async () => {
    await account.owner.createItem(account.registry, { name: 'Our stroller', sourceUrl: STROLLER_URL });
    await openItemEditor(account);

    await typeText('Product link', `${STROLLER_URL}?utm_source=newsletter`);

    expect(await screen.findByText(/already on your registry: “Our stroller”/)).toBeOnTheScreen();
  });

  it('disables Fetch offline, with the reason', async () => {
    const { setOffline } = await openItemEditor(account);

    await setOffline(true);

    expect(await screen.findByText(/Fetch needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fetch' })).toBeDisabled();
  });
});

describe('typing and fetching', () => {
  it('keeps a name that was cleared before a late response', async () => {
    await openItemEditor(account);
    await typeText('Product link', getShopUrl('night-light'));
    await waitForFieldValue('Name', 'Star night light');
    const releaseResponses = withholdResponses();

    await typeText('Product link', STROLLER_URL);
    await typeText('Name', '');
    releaseResponses();

    await waitForFieldValue('Price', '449.00');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('replaces only what the first link filled in, unless the user asks for the shop’s details', async () => {
    await openItemEditor(account);
    await typeText('Product link', getShopUrl('night-light'));
    await waitForFieldValue('Price', '29.90');
    await typeText('Name', 'The one we saw');

    await typeText('Product link', STROLLER_URL);
    await waitForFieldValue('Price', '449.00');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The one we saw');

    await press(/Use the shop’s details/);
    await waitForFieldValue('Name', 'Compact stroller');
  });

  it('saves while a fetch runs', async () => {
    await openItemEditor(account);
    withholdResponses();

    await typeText('Product link', STROLLER_URL);
    await screen.findByText(/Reading the page/);
    await typeText('Name', 'Stroller');
    await press('Save');

    await waitForItems(account, [{ name: 'Stroller', sourceUrl: STROLLER_URL }]);
  });
});
