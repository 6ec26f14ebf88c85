import { screen, waitFor } from '@testing-library/react-native';
import { createOwnedRegistry, renderRegistryScreen } from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';

async function openNewRegistry() {
  const owner = await createOwner({ isPremium: true });
  await renderApp({ owner });
  await press('Create your first registry');
  return owner;
}

const waitForRegistries = (owner, expectedRegistries) =>
  waitFor(async () =>
    expect((await owner.send('GET', '/registries')).registries).toMatchObject(expectedRegistries),
  );

describe('a new registry', () => {
  it('needs a title of 1 to 80 characters', async () => {
    await openNewRegistry();

    await typeText('Title', '   ');
    await press('Create the registry');
    expect(await screen.findByText('Give your registry a title.')).toBeOnTheScreen();

    await typeText('Title', 'a'.repeat(81));
    expect(await screen.findByText('Use 80 characters or fewer. You have 81.')).toBeOnTheScreen();
  });

  it('is saved once when the return key is pressed twice', async () => {
    const owner = await openNewRegistry();
    await typeText('Title', ' 👶 ');
    const { onSubmitEditing } = screen.getByLabelText('Title').props;

    await Promise.all([onSubmitEditing(), onSubmitEditing()]);

    await press('Back');
    expect(await screen.findAllByRole('button', { name: /👶/ })).toHaveLength(1);
    await waitForRegistries(owner, [{ title: '👶', babyName: null }]);
  });

  it('saves delivery details, and says who can see them', async () => {
    const owner = await openNewRegistry();
    await typeText('Title', 'Baby Martin');

    await press(/Delivery and group gifts/);
    await typeText('Delivery details (optional)', 'Leave it with the caretaker');
    await typeText('Payment instructions (optional)', 'By bank transfer');
    expect(screen.getByText(/Anyone with the link who marks a gift can see/)).toBeOnTheScreen();
    await press('Create the registry');

    await waitForRegistries(owner, [
      { deliveryDetails: 'Leave it with the caretaker', paymentInstructions: 'By bank transfer' },
    ]);
  });

  it('asks before discarding typed input', async () => {
    await openNewRegistry();
    await typeText('Title', 'Baby Martin');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Baby Martin');
  });
});

describe('an edit', () => {
  it('starts in the payment instructions when opened from a group gift', async () => {
    const { owner } = await createOwnedRegistry();
    await renderApp({ owner });
    await press('Add item');
    await typeText('Name', 'Stroller');
    await typeText('Price', '449');
    await press(/Make it a group gift/);

    await press(/Tell them how to pay/);

    expect(await screen.findByLabelText('Payment instructions (optional)')).toHaveProp('autoFocus', true);
  });

  it('has no due date once the birth is announced', async () => {
    const { owner } = await createOwnedRegistry({ birthDate: '2026-01-05' });

    await renderRegistryScreen(owner, { menuItem: 'Edit the registry' });

    await screen.findByLabelText('Title');
    expect(screen.queryByText('Due date (optional)')).not.toBeOnTheScreen();
  });

  it('keeps what the co-owner changed meanwhile in other fields', async () => {
    const { owner, registry } = await createOwnedRegistry({ welcome: 'Hello', dueDate: '2027-03-15' });
    const { setOffline } = await renderRegistryScreen(owner, { menuItem: 'Edit the registry' });
    await owner.send('PATCH', `/registries/${registry.id}`, { title: 'Baby shower' });
    // Reconnecting refreshes the store, so that the form's untouched title is stale.
    await setOffline(true);
    await setOffline(false);
    await screen.findAllByText('Baby shower', { includeHiddenElements: true });

    await typeText('Welcome message (optional)', '');
    await press('Clear the date');
    await press('Save');

    await waitForRegistries(owner, [{ title: 'Baby shower', welcome: null, dueDate: null }]);
  });
});
