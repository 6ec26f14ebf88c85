import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { openTab } from '../../test/support/openTab';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';
import { LIMITS } from '../api/generated/limits';
import { DELETION_DELAY_MS } from '../hooks/useUndoableEntryDeletion';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
}));

const listEntries = async (owner) => (await owner.send('GET', '/checklist')).entries;

const findEntry = async (owner, label) => (await listEntries(owner)).find((entry) => entry.label === label);

const findCheckbox = (name) => screen.findByRole('checkbox', { name });

async function openHospitalBag(owner) {
  const app = await renderApp({ owner });
  await openTab('Checklist');
  await press(/^Hospital bag/);
  return app;
}

async function selectAction(label, action) {
  await press(`Actions for ${label}`);
  await press(action, 'menuitem');
}

let owner;

beforeEach(async () => {
  owner = await createOwner();
});

describe('progress and registry', () => {
  it('acceptance check 9: ticks update the progress bar, and "Add to registry" prefills the item', async () => {
    await owner.createRegistry();
    const entries = await listEntries(owner);
    const labels = entries.filter((entry) => entry.category === 'hospital_bag').map((entry) => entry.label);
    await openHospitalBag(owner);

    for (const label of labels.slice(0, 3)) await press(label, 'checkbox');

    expect(
      await screen.findByRole('progressbar', { name: `3 of ${entries.length} ready` }),
    ).toHaveAccessibilityValue({
      now: Math.round((3 / entries.length) * 100),
    });
    expect(screen.getByRole('button', { name: `Hospital bag, 3 of ${labels.length} ready` })).toBeExpanded();

    await selectAction(labels[3], 'Add to registry');

    expect(await screen.findByDisplayValue(labels[3])).toBeOnTheScreen();
  });

  it('saves a tick, with a haptic', async () => {
    await openHospitalBag(owner);
    Haptics.selectionAsync.mockClear();

    await press('Birth plan', 'checkbox');

    await waitFor(async () => expect((await findEntry(owner, 'Birth plan')).done).toBe(true));
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('shows "On the list" until a pull to refresh finds the linked item deleted', async () => {
    const item = await owner.createItem(await owner.createRegistry());
    const entry = await findEntry(owner, 'Birth plan');
    await owner.send('PATCH', `/checklist/${entry.id}`, { linkedItemId: item.id });
    await openHospitalBag(owner);
    let list = await findCheckbox('Birth plan, On the list');
    while (!list.props.refreshControl) list = list.parent;

    await owner.send('DELETE', `/items/${item.id}`);
    await act(() => list.props.refreshControl.props.onRefresh());

    await waitFor(() => expect(screen.queryByText('On the list')).toBeNull());
  });

  it('expands the category that the Registries screen suggests', async () => {
    const dueDate = new Date(Date.now() + 21 * 86_400_000).toISOString().slice(0, 10);
    await owner.createRegistry({ dueDate });
    await renderApp({ owner });

    await press(/Next: the hospital bag/);

    expect(await findCheckbox('Birth plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Nursery/ })).toBeCollapsed();
  });

  it('shows the all-done state after the last tick', async () => {
    const otherEntries = (await listEntries(owner)).filter((entry) => entry.label !== 'Birth plan');
    await Promise.all(otherEntries.map(({ id }) => owner.send('PATCH', `/checklist/${id}`, { done: true })));
    await openHospitalBag(owner);

    await press('Birth plan', 'checkbox');

    expect(await screen.findByText('Everything is ready')).toBeOnTheScreen();
  });

  it('sends what is left of one category', async () => {
    const { services } = await openHospitalBag(owner);
    await press('Birth plan', 'checkbox');

    await press('Send what’s left');
    await press(/^Hospital bag, \d+ left/);

    const [message] = services.shareSheet.shareText.mock.lastCall;
    expect(message).toContain('Hospital bag\n• Maternity notes and test results');
    expect(message).not.toMatch(/Birth plan|Nursery/);
  });

  it('translates default entries offline', async () => {
    const { setOffline } = await openHospitalBag(owner);
    await setOffline(true);

    await openTab('Account');
    await press('Language, English');
    await press('Français', 'radio');
    await openTab('Check-list');

    expect(await findCheckbox('Projet de naissance')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  afterEach(() => jest.restoreAllMocks());

  it('adds an entry to its category', async () => {
    await openHospitalBag(owner);

    await press('Add your own to Hospital bag');
    await typeText('What to prepare', ' Ear plugs ');
    await press('Add');

    await waitFor(async () => expect((await findEntry(owner, 'Ear plugs'))?.category).toBe('hospital_bag'));
  });

  it('keeps typed text through an error and a cancelled dismissal', async () => {
    const label = 'W'.repeat(121);
    await openHospitalBag(owner);
    await press('Add your own to Hospital bag');
    await typeText('What to prepare', label);

    await press('Add');
    await screen.findByText('Use 120 characters or fewer. You have 121.');
    await press('Cancel');
    await press('Keep editing');

    expect(await screen.findByLabelText('What to prepare')).toHaveDisplayValue(label);
  });

  it('renames an entry', async () => {
    const { id } = await findEntry(owner, 'Birth plan');
    await openHospitalBag(owner);

    await selectAction('Birth plan', 'Rename');
    await typeText('What to prepare', 'Birth plan, 2 copies');
    await press('Save');

    await waitFor(async () => expect((await findEntry(owner, 'Birth plan, 2 copies'))?.id).toBe(id));
  });

  it('explains the entry limit in place of "Add your own", until an entry is deleted', async () => {
    // Lowered, since creating 1,000 entries through the API is slow.
    const { length } = await listEntries(owner);
    jest.replaceProperty(LIMITS, 'maxChecklistEntries', length);
    await openHospitalBag(owner);
    expect(await screen.findByText(`holds up to ${length} entries`, { exact: false })).toBeOnTheScreen();
    expect(screen.queryByText('Add your own')).toBeNull();

    await selectAction('Birth plan', 'Delete');

    expect(await screen.findByText('Add your own')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('restores the same entry on undo', async () => {
    const entry = await findEntry(owner, 'Birth plan');
    await openHospitalBag(owner);
    await selectAction('Birth plan', 'Delete');
    expect(screen.queryByRole('checkbox', { name: 'Birth plan' })).toBeNull();

    await press('Undo');
    await press('Birth plan', 'checkbox');

    await waitFor(async () => expect(await findEntry(owner, 'Birth plan')).toEqual({ ...entry, done: true }));
  });

  it('deletes the entry when the offer to undo ends', async () => {
    await openHospitalBag(owner);
    await press('Actions for Birth plan');
    const deleteAction = await screen.findByRole('menuitem', { name: 'Delete' });
    jest.useFakeTimers();

    await fireEvent.press(deleteAction);
    await act(() => jest.advanceTimersByTimeAsync(DELETION_DELAY_MS));
    jest.useRealTimers();

    await waitFor(async () => expect(await findEntry(owner, 'Birth plan')).toBeUndefined());
  });

  // The undo timeout would also delete the entry, so these read the offline banner without waiting.
  it.each([
    ['another tab opens', () => openTab('Account')],
    [
      'the app goes to the background',
      () => act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'))),
    ],
    ['another entry is deleted', () => selectAction('Maternity notes and test results', 'Delete')],
  ])('queues the deletion at once when %s', async (_, trigger) => {
    AppState.addEventListener.mockClear();
    const { setOffline } = await openHospitalBag(owner);
    await setOffline(true);
    await selectAction('Birth plan', 'Delete');

    await trigger();

    expect(screen.getByText(/1 change/)).toBeOnTheScreen();
  });
});
