import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { createOwner } from '../../../test/support/serverApi';
import { storeOfflineEdits } from '../../../test/sync/storeOfflineEdits';

it('follows the connection', async () => {
  const { setOffline } = await renderApp({ owner: await createOwner() });

  await setOffline(true);
  expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();

  await setOffline(false);
  await waitFor(() => expect(screen.queryByText(/^Offline\./)).toBeNull());
});

it('counts the pending changes, and confirms once they are saved', async () => {
  const owner = await createOwner();
  await storeOfflineEdits(owner, (actions) => {
    actions.createItem(actions.createRegistry({ title: 'Our baby' }), { name: 'Cot' });
  });
  const { setOffline } = await renderApp({ owner, settings: { isForcedOffline: true } });
  expect(await screen.findByText('Offline. 2 changes are waiting on this phone.')).toBeOnTheScreen();

  await setOffline(false);

  expect(await screen.findByText('All your changes are saved.')).toBeOnTheScreen();
});

it('shows a failed storage write, and no longer says that changes are saved on the phone', async () => {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('disk is full'));
  try {
    await renderApp({ owner: await createOwner(), settings: { isForcedOffline: true } });

    expect(await screen.findByText(/^Nidelle can’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Offline. Keep Nidelle open until you reconnect.')).toBeOnTheScreen();
  } finally {
    AsyncStorage.setItem.mockImplementation(setItem);
  }
});
