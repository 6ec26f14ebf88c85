import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createClaim, createOwner } from '../../test/support/serverApi';
import { toCalendarDate } from '../utils/dates';

/** A registry due in 9 weeks, with two items of which Mamie gave one, and then `changes` applied. */
async function createOwnerWithGift(changes) {
  const owner = await createOwner();
  const registry = await owner.createRegistry({ dueDate: toCalendarDate(addDays(new Date(), 63)) });
  await owner.createItem(registry, { name: 'Cot' });
  await createClaim(registry, await owner.createItem(registry));
  if (changes) await owner.send('PATCH', `/registries/${registry.id}`, changes);
  return owner;
}

async function createInvitedOwner() {
  const [inviter, owner] = await Promise.all([createOwner(), createOwner()]);
  const registry = await inviter.createRegistry();
  await inviter.send('PUT', `/registries/${registry.id}/invitation`, { email: owner.user.email });
  return owner;
}

describe('creating a registry', () => {
  it('acceptance check 1: a new account creates "Baby Martin" from the empty state', async () => {
    await renderApp({ owner: await createOwner() });

    await press('Create your first registry');
    await typeText('Title', 'Baby Martin');
    await press('Create the registry');

    expect(await screen.findByText('Paste a product link to add your first item')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Baby Martin' })).toBeOnTheScreen();
  });

  it('acceptance check 2: "New registry" opens Upgrade for a free user with one registry', async () => {
    const owner = await createOwner();
    await owner.createRegistry();
    await renderApp({ owner });

    await press('New registry');

    expect(await screen.findByText('Unlimited registries')).toBeOnTheScreen();
  });

  it('opens the editor for a paid user, whose FAB is "New registry" with several registries', async () => {
    const owner = await createOwner({ isPremium: true });
    await owner.createRegistry();
    await owner.createRegistry({ title: 'Baby shower' });
    await renderApp({ owner });
    await screen.findByText('Baby shower');
    expect(screen.queryByText('Add item')).not.toBeOnTheScreen();

    await press('New registry');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });
});

describe('a registry’s card and prompts', () => {
  it('show the countdown, the progress and the next steps', async () => {
    await renderApp({ owner: await createOwnerWithGift() });

    expect(await screen.findByRole('button', { name: /Baby Martin/ })).toHaveTextContent(
      /9 weeks to go.*2 items.*1 given/,
    );
    expect(screen.getByRole('button', { name: /1 thank-you to send/ })).toHaveTextContent(/Mamie/);
    expect(screen.getByText('Next: the hospital bag')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add item' })).toBeOnTheScreen();
  });

  it('show no gifts under the surprise', async () => {
    await renderApp({ owner: await createOwnerWithGift({ hideClaims: true }) });

    expect(await screen.findByText('Keeping the surprise')).toBeOnTheScreen();
    expect(screen.queryByText(/given|thank-you/)).not.toBeOnTheScreen();
  });

  it('show no countdown once the birth is announced', async () => {
    await renderApp({ owner: await createOwnerWithGift({ birthDate: '2026-03-02' }) });

    expect(await screen.findByText('Born on 2 March 2026')).toBeOnTheScreen();
    expect(screen.queryByText(/to go|Next:/)).not.toBeOnTheScreen();
  });

  it('show no date, countdown or prompt once archived', async () => {
    await renderApp({ owner: await createOwnerWithGift({ status: 'archived' }) });

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
    expect(screen.queryByText(/Due|to go|Next:|thank-you|nest/)).not.toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  it('opens the registry once accepted, which leaves the free registry available', async () => {
    await renderApp({ owner: await createInvitedOwner() });

    await press('Accept');
    await screen.findByRole('heading', { name: 'Baby Martin' });
    await press('Back');
    await press('New registry');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('is removed once declined', async () => {
    const owner = await createInvitedOwner();
    await renderApp({ owner });

    await press('Decline');
    await press('Decline the invitation');

    await waitFor(() => expect(screen.queryByText('Join “Baby Martin”')).not.toBeOnTheScreen());
    expect(await owner.send('GET', '/invitations')).toEqual({ invitations: [] });
  });
});

describe('loading', () => {
  it('explains a failed first load, and recovers with the connection', async () => {
    const { setOffline } = await renderApp({
      owner: await createOwner(),
      settings: { isForcedOffline: true },
    });
    await screen.findByRole('button', { name: 'Try again' });

    await setOffline(false);

    expect(await screen.findByText('Create your first registry')).toBeOnTheScreen();
  });

  it('fetches the registries again on pull to refresh', async () => {
    const owner = await createOwner();
    await renderApp({ owner });
    await screen.findByText('Create your first registry');
    await owner.createRegistry();
    const [scrollView] = screen.root.queryAll((element) => Boolean(element.props.refreshControl));

    await act(() => scrollView.props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Baby Martin')).toBeOnTheScreen();
  });
});
