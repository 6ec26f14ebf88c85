import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';
import { addCoOwner } from '../../test/support/sharedRegistry';
import { storeOfflineEdits } from '../../test/sync/storeOfflineEdits';

async function openRejectedRegistry() {
  const owner = await createOwner();
  const registry = await owner.createRegistry();
  await storeOfflineEdits(owner, (actions) => {
    actions.createItem(actions.createRegistry({ title: 'Twins' }), { name: 'Double pram' });
  });
  await renderApp({ owner });
  await press(/1 change couldn’t be saved/);
  return { owner, registry };
}

it('explains the registry limit, and lists the dependent changes', async () => {
  await openRejectedRegistry();

  expect(await screen.findByText(/^The free plan includes one active registry\. Archive/)).toBeOnTheScreen();
  expect(screen.getByText('Add “Double pram”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Nidelle Plus' })).toBeOnTheScreen();
});

it('saves a retried registry only once there is room', async () => {
  const { owner, registry } = await openRejectedRegistry();
  await press('Try again: Create “Twins”');
  expect(await screen.findByText('This change still can’t be saved.')).toBeOnTheScreen();

  await owner.send('PATCH', `/registries/${registry.id}`, { status: 'archived' });
  await press('Try again: Create “Twins”');

  expect(await screen.findByText('Change saved.')).toBeOnTheScreen();
  expect((await owner.send('GET', '/registries')).registries[1].title).toBe('Twins');
});

it('discards a change only after a confirmation', async () => {
  await openRejectedRegistry();
  await press('Discard: Create “Twins”');
  await press('Keep');

  await press('Discard: Create “Twins”');
  await press('Discard');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('shows a removed co-owner what they typed, and discards everything at once', async () => {
  const owner = await createOwner();
  const registry = await owner.createRegistry();
  const item = await owner.createItem(registry);
  const coOwner = await addCoOwner(owner, registry);
  await storeOfflineEdits(coOwner, (actions) => {
    actions.updateItem(registry.id, item.id, { note: 'The blue one' });
    actions.updateRegistry(registry.id, { status: 'archived' });
  });
  await owner.send('DELETE', `/registries/${registry.id}/co-owner`);
  await renderApp({ owner: coOwner });

  await press(/2 changes couldn’t be saved/);
  expect(await screen.findByText('The blue one')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Archive “Baby Martin”' })).toBeOnTheScreen();
  expect(screen.getAllByText('This was deleted, or is no longer shared with you.')).toHaveLength(2);

  await press('Discard all');
  await press('Discard');
  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});
