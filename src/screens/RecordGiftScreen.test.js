import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
} from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createClaim } from '../../test/support/serverApi';
import { shortenPollInterval } from '../../test/support/shortenPollInterval';

async function renderRecordGift(items) {
  const { owner, registry } = await createOwnedRegistry();
  for (const item of items) await owner.createItem(registry, item);
  const app = await renderRegistryScreen(owner, { tile: 'Gifts' });
  await press('Record a gift');
  return { owner, registry, ...app };
}

const waitForServerClaim = (app, claim) => waitForServerRegistry(app, { items: [{ claims: [claim] }] });

afterEach(() => jest.restoreAllMocks());

describe('Record a gift', () => {
  it('queues a gift offline, once for a double tap', async () => {
    const app = await renderRecordGift([{ quantityWanted: 4 }]);
    await app.setOffline(true);
    await press('Folding bath');
    await typeText('Given by', 'Papi');
    await press('One more');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await screen.findByRole('heading', { name: 'Papi' });
    expect(screen.getAllByRole('checkbox', { name: 'Received: Folding bath' })).toHaveLength(1);
    await app.setOffline(false);

    await waitForServerClaim(app, { source: 'recorded', giverName: 'Papi', quantity: 2 });
  });

  it('requires a name, unless the item is already owned', async () => {
    const app = await renderRecordGift([{}]);
    await press('Folding bath');
    await press('Save');
    await screen.findByText('Enter the giver’s name.');

    await press('We already have it', 'radio');
    await press('Save');

    await waitForServerClaim(app, { source: 'owned', quantity: 1 });
  });

  it('accepts a pledge only up to the remaining amount', async () => {
    const app = await renderRecordGift([{ isGroupGift: true, price: 20_000 }]);
    await press('Folding bath');
    await typeText('Given by', 'Papi');
    await typeText('Amount (EUR)', '250');
    await press('Save');
    await screen.findByText('Only €200 is left to give.');

    await typeText('Amount (EUR)', '49,90');
    await press('Save');

    await waitForServerClaim(app, { giverName: 'Papi', amount: 4990 });
  });

  it('keeps the name, and not the amount, for another item', async () => {
    const app = await renderRecordGift([{}, { name: 'Pram', isGroupGift: true, price: 20_000 }]);
    await press('Pram');
    await typeText('Given by', 'Papi');
    await typeText('Amount (EUR)', '250');

    await press('Choose another item');
    await press('Folding bath');
    await press('Save');

    await waitForServerRegistry(app, {
      items: [{ claims: [{ giverName: 'Papi', amount: null }] }, { claims: [] }],
    });
  });

  it('opens on the item that it was started from, and says if a guest gives it first', async () => {
    shortenPollInterval();
    const { owner, registry } = await createOwnedRegistry();
    const item = await owner.createItem(registry);
    await renderApp({ owner });
    await press(/Baby Martin/);
    await press(/^Folding bath/);
    await press('Record a gift');
    await screen.findByRole('radio', { name: 'Given by someone' });

    await createClaim(registry, item);

    expect(await screen.findByText('“Folding bath” has been given in full.')).toBeOnTheScreen();
  });

  it('searches a long list', async () => {
    await renderRecordGift([...Array(8).fill({}), { name: 'Écharpe' }]);

    await typeText('Search your items', 'echarpe');

    expect(await screen.findByRole('button', { name: 'Écharpe' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Folding bath' })).toBeNull();
  });

  it('adds a gift that is not on the list, under the searched name', async () => {
    await renderRecordGift(Array(9).fill({}));
    await typeText('Search your items', 'Blanket');

    await press('Not on the list? Add it');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Blanket' })).toBeOnTheScreen();
  });

  it('says when nothing is left to record', async () => {
    await renderRecordGift([{}]);
    await press('Folding bath');
    await press('We already have it', 'radio');
    await press('Save');

    await press('Record a gift');

    expect(await screen.findByText('Nothing left to record')).toBeOnTheScreen();
  });
});
