import { createOwner } from './clients.js';

export const putInvitation = (owner, registry, email) =>
  owner.put(`/registries/${registry.id}/invitation`).send({ email });

export const listInvitations = async (user) => (await user.get('/invitations').expect(200)).body.invitations;

/** Returns a new signed-in client and its pending invitation to `registry`. */
export async function createInvitee(server, { owner, registry, ...ownerOptions }) {
  const invitee = await createOwner(server, ownerOptions);
  await putInvitation(owner, registry, invitee.user.email).expect(200);
  const [invitation] = await listInvitations(invitee);
  return { invitee, invitation };
}

export async function createCoOwner(server, options) {
  const { invitee, invitation } = await createInvitee(server, options);
  await invitee.post(`/invitations/${invitation.id}/accept`).expect(200);
  return invitee;
}
