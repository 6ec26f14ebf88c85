import { createClaim, createOwner } from '../support/serverApi';
import { addCoOwner } from '../support/sharedRegistry';
import { setUpDevices } from './createDevice';

const { startDevice, startWithRegistry } = setUpDevices();

it('replaces the share link, and keeps the items', async () => {
  const { device, registry } = await startWithRegistry();

  await device.actions.regenerateLink(registry.id);

  expect(device.state.registries[0].shareUrl).not.toBe(registry.shareUrl);
  expect(device.items).toHaveLength(2);
});

it('rejects while offline, and queues nothing', async () => {
  const { device, registry } = await startWithRegistry();
  device.goOffline();

  await expect(device.actions.regenerateLink(registry.id)).rejects.toMatchObject({ code: 'network_error' });

  expect(device.state.pendingCount).toBe(0);
});

it.each(['resetClaim', 'resetGuestClaims'])(
  '%s frees the item and keeps other guests’ claims',
  async (action) => {
    const { device, registry, bath, cot, fetchItems } = await startWithRegistry();
    const claim = await createClaim(registry, bath);
    await createClaim(registry, cot);
    await device.actions.refresh();

    await device.actions[action](registry.id, claim.id);

    expect(device.items.map((item) => item.status)).toEqual(['available', 'given']);
    expect(device.items).toEqual(await fetchItems());
  },
);

describe('an invitation', () => {
  async function startWithInvitation() {
    const context = await startWithRegistry();
    const invitee = await createOwner();
    await context.device.actions.inviteCoOwner(context.registry.id, invitee.user.email);
    const inviteeDevice = await startDevice();
    await inviteeDevice.signIn(invitee);
    return { ...context, inviteeDevice, invitation: inviteeDevice.state.invitations[0] };
  }

  it('brings the registry and its items when it is accepted', async () => {
    const { inviteeDevice, invitation, registry } = await startWithInvitation();

    expect(await inviteeDevice.actions.acceptInvitation(invitation.id)).toBe(registry.id);

    expect(inviteeDevice.state.invitations).toEqual([]);
    expect(inviteeDevice.items).toHaveLength(2);
  });

  it('disappears when it is declined', async () => {
    const { inviteeDevice, invitation } = await startWithInvitation();

    await inviteeDevice.actions.declineInvitation(invitation.id);

    expect(inviteeDevice.state).toMatchObject({ invitations: [], registries: [] });
  });

  it('can be revoked', async () => {
    const { device, registry } = await startWithInvitation();

    await device.actions.revokeInvitation(registry.id);

    expect(device.state.registries[0].invitedEmail).toBeNull();
  });
});

it('keeps the registry for a creator who removes the co-owner', async () => {
  const { device, owner, registry } = await startWithRegistry();
  await addCoOwner(owner, registry);
  await device.actions.refresh();

  await device.actions.removeCoOwner(registry.id);

  expect(device.state.registries[0]).toMatchObject({
    ownerIds: [owner.user.id],
    owners: [{ id: owner.user.id }],
  });
});

it('removes the registry for a co-owner who leaves', async () => {
  const { owner, registry } = await startWithRegistry();
  const device = await startDevice();
  await device.signIn(await addCoOwner(owner, registry));

  await device.actions.removeCoOwner(registry.id);

  expect(device.state.registries).toEqual([]);
});
