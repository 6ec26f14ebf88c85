import { screen } from '@testing-library/react-native';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
  waitUntilDisabled,
} from '../../test/support/registryScreens';
import { press, typeText } from '../../test/support/renderApp';
import { generateEmail } from '../../test/support/serverApi';
import { addCoOwner } from '../../test/support/sharedRegistry';

const EMAIL_LABEL = 'Your partner’s e-mail';

const renderCoOwner = (owner) => renderRegistryScreen(owner, { menuItem: 'Co-owner' });

async function sendInvitation(email) {
  await typeText(EMAIL_LABEL, email);
  await press('Send the invitation');
}

describe('Co-owner', () => {
  it('invites an address as it was typed', async () => {
    const data = await createOwnedRegistry();
    const email = generateEmail();
    await renderCoOwner(data.owner);

    await sendInvitation(` ${email.toUpperCase()} `);

    expect(await screen.findByText('Invitation pending')).toBeOnTheScreen();
    await waitForServerRegistry(data, { invitedEmail: email });
  });

  it('explains a refused address under the field, and keeps it', async () => {
    const { owner } = await createOwnedRegistry();
    await renderCoOwner(owner);

    await sendInvitation('partner@example');
    await screen.findByText('Enter an address such as you@example.com.');
    await sendInvitation(owner.user.email);

    expect(await screen.findByText(/That’s your own address/)).toBeOnTheScreen();
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue(owner.user.email);
  });

  it('revokes a pending invitation', async () => {
    const data = await createOwnedRegistry();
    await data.owner.send('PUT', `/registries/${data.registry.id}/invitation`, { email: generateEmail() });
    await renderCoOwner(data.owner);

    await press('Revoke the invitation');
    await press('Revoke');

    expect(await screen.findByLabelText(EMAIL_LABEL)).toBeOnTheScreen();
    await waitForServerRegistry(data, { invitedEmail: null });
  });

  it('lists both owners, and lets the creator remove the co-owner', async () => {
    const data = await createOwnedRegistry();
    const coOwner = await addCoOwner(data.owner, data.registry);
    await renderCoOwner(data.owner);
    await screen.findByText(data.owner.user.email);
    await screen.findByText(coOwner.user.email);

    await press('Remove the co-owner');
    await press('Remove');

    await waitForServerRegistry(data, { ownerIds: [data.owner.user.id] });
  });

  it('returns to Registries when the co-owner leaves', async () => {
    const data = await createOwnedRegistry();
    await renderCoOwner(await addCoOwner(data.owner, data.registry));

    await press('Leave this registry');
    await press('Leave');

    expect(await screen.findByRole('button', { name: 'Create your first registry' })).toBeOnTheScreen();
    await waitForServerRegistry(data, { ownerIds: [data.owner.user.id] });
  });

  it('disables the invitation offline, with the reason', async () => {
    const { owner } = await createOwnedRegistry();
    const { setOffline } = await renderCoOwner(owner);

    await setOffline(true);

    await waitUntilDisabled('Send the invitation');
    expect(screen.getByText(/and leaving need a connection/)).toBeOnTheScreen();
  });
});
