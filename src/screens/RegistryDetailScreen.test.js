import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
} from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createClaim } from '../../test/support/serverApi';
import { shortenPollInterval } from '../../test/support/shortenPollInterval';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const BIBS = Array.from({ length: 9 }, (_, index) => ({ name: `Bib ${index}` }));

/** Opens a registry with Cot, Pram, which Mamie gave, Bath and `extraItems`. */
async function openRegistry({ extraItems = [] } = {}) {
  const { owner, registry } = await createOwnedRegistry();
  const items = [];
  for (const fields of [{ name: 'Cot' }, { name: 'Pram' }, { name: 'Bath' }, ...extraItems]) {
    items.push(await owner.createItem(registry, fields));
  }
  await createClaim(registry, items[1]);
  await renderApp({ owner });
  await press(/Baby Martin/);
  await screen.findByText('Cot');

  const waitForSaved = (expectedFields) => waitForServerRegistry({ owner, registry }, expectedFields);
  const waitForSavedOrder = (names) => waitForSaved({ items: names.map((name) => ({ name })) });
  return { owner, registry, items, waitForSaved, waitForSavedOrder };
}

async function selectMenuAction(name) {
  await press('More actions');
  await press(name, 'menuitem');
}

const getRowNames = () =>
  screen.getAllByLabelText(/^Move /).map((handle) => handle.props.accessibilityLabel.replace('Move ', ''));

afterEach(() => jest.restoreAllMocks());

describe('the item list', () => {
  it('filters by status, with counts', async () => {
    await openRegistry();
    expect(screen.getByText('1 of 3 given')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search and filter')).not.toBeOnTheScreen();

    await press('Available 2', 'tab');
    expect(getRowNames()).toEqual(['Cot', 'Bath']);

    await press('Given 1', 'tab');
    expect(getRowNames()).toEqual(['Pram']);
  });

  it('searches a long list by text and category', async () => {
    await openRegistry({ extraItems: [...BIBS, { name: 'Tapis d’éveil', category: 'toys' }] });
    await press('Search and filter');

    await typeText('Search for an item', 'EVEIL');
    expect(getRowNames()).toEqual(['Tapis d’éveil']);

    await press('Other', 'radio');
    expect(screen.getByText('No matching item')).toBeOnTheScreen();

    await press('Show all items');
    expect(screen.getByText('Cot')).toBeOnTheScreen();
  });

  it('closes the search, and not the screen, on going back', async () => {
    await openRegistry({ extraItems: BIBS });
    await press('Search and filter');

    await press('Back');

    expect(screen.queryByLabelText('Search for an item')).not.toBeOnTheScreen();
    expect(screen.getByText('1 of 12 given')).toBeOnTheScreen();
  });

  it('opens an item', async () => {
    await openRegistry({ extraItems: [{ name: 'Rattle', note: 'In wood, please' }] });

    await press(/^Rattle/);

    expect(await screen.findByText('In wood, please')).toBeOnTheScreen();
  });

  it('shows a claim made while it is open', async () => {
    shortenPollInterval();
    const { registry, items } = await openRegistry();

    await createClaim(registry, items[0], { giverName: 'Papi' });

    expect(await screen.findByText('Given by Papi')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  it('moves an item to the top from its handle', async () => {
    const { waitForSavedOrder } = await openRegistry();

    await press('Move Bath');
    await press('Move to top', 'menuitem');

    expect(getRowNames()).toEqual(['Bath', 'Cot', 'Pram']);
    await waitForSavedOrder(['Bath', 'Cot', 'Pram']);
  });

  it('moves an item with an accessibility action', async () => {
    const { waitForSavedOrder } = await openRegistry();

    await fireEvent(screen.getByRole('button', { name: /^Cot/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'down' },
    });

    await waitForSavedOrder(['Pram', 'Cot', 'Bath']);
  });

  it('applies a drop under a filter to the whole list, with a haptic', async () => {
    const { waitForSavedOrder } = await openRegistry();
    await press('Available 2', 'tab');
    Haptics.impactAsync.mockClear();

    await fireEvent(screen.getByText('Cot'), 'reorder', { from: 0, to: 1 });

    await waitForSavedOrder(['Pram', 'Bath', 'Cot']);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the menu', () => {
  it('keeps the surprise, with every item and no count or status, until it is revealed', async () => {
    const { waitForSaved } = await openRegistry();
    await press('Given 1', 'tab');

    await selectMenuAction('Keep the surprise');
    await press('Hide my gifts');

    await waitForSaved({ hideClaims: true });
    expect(getRowNames()).toEqual(['Cot', 'Pram', 'Bath']);
    expect(screen.queryByText(/given|available/i)).not.toBeOnTheScreen();

    await press(/gifts are hidden from you/);
    await press('Reveal my gifts');
    expect(await screen.findByText('Given by Mamie')).toBeOnTheScreen();
  });

  it('archives the registry, then reopens it from its notice', async () => {
    const { waitForSaved } = await openRegistry();

    await selectMenuAction('Archive the registry');
    await screen.findByText('Archive “Baby Martin”?');
    await press('Archive');
    await waitForSaved({ status: 'archived' });

    await press('Baby Martin, 3 items');
    await press(/This registry is archived/);
    await press('Reopen');
    await waitForSaved({ status: 'active' });
  });

  it('opens Upgrade when reopening would exceed the free limit', async () => {
    const { owner } = await createOwnedRegistry({ status: 'archived' });
    await owner.createRegistry({ title: 'Baby shower' });

    await renderRegistryScreen(owner, { menuItem: 'Reopen the registry' });

    expect(await screen.findByText('Unlimited registries')).toBeOnTheScreen();
  });

  it('deletes the registry after a confirmation that names it', async () => {
    const { owner } = await openRegistry();

    await selectMenuAction('Delete the registry');
    await screen.findByText('Delete “Baby Martin”?');
    await press('Delete');

    expect(await screen.findByText('Create your first registry')).toBeOnTheScreen();
    await waitFor(async () => expect(await owner.send('GET', '/registries')).toEqual({ registries: [] }));
  });
});

it('says so when the registry is deleted elsewhere', async () => {
  shortenPollInterval();
  const { owner, registry } = await openRegistry();

  await owner.send('DELETE', `/registries/${registry.id}`);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});
