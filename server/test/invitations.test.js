import { load } from 'cheerio';
import { describe, expect, it, vi } from 'vitest';
import { ServiceUnavailableError } from '../src/common/errors.js';
import {
  createOwner,
  createRegistry,
  createRegistryWithItem,
  generateEmail,
  getRegistry,
} from './support/clients.js';
import { createCoOwner, createInvitee, listInvitations, putInvitation } from './support/coOwners.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

async function createPendingInvitation() {
  const { owner, registry } = await createRegistryWithItem(server);
  return { owner, registry, ...(await createInvitee(server, { owner, registry })) };
}

async function createSharedRegistry() {
  const { owner, registry, item } = await createRegistryWithItem(server);
  return { owner, registry, item, coOwner: await createCoOwner(server, { owner, registry }) };
}

const postAcceptance = ({ invitee, invitation }) => invitee.post(`/invitations/${invitation.id}/accept`);

describe('inviting a co-owner', () => {
  it('reaches an address that signs up later, however it was typed', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    const email = generateEmail();

    const { body } = await putInvitation(owner, registry, ` ${email.toUpperCase()} `);

    expect(body.invitedEmail).toBe(email);
    expect(await listInvitations(await createOwner(server, { email }))).toEqual([
      {
        id: expect.any(String),
        registryTitle: 'Baby Martin',
        inviterEmail: owner.user.email,
        inviterName: null,
      },
    ]);
  });

  it('refuses the inviter’s own address', async () => {
    const { owner, registry } = await createRegistryWithItem(server);

    expect((await putInvitation(owner, registry, owner.user.email)).body.code).toBe('self_invitation');
  });

  it('refuses a third owner', async () => {
    const { coOwner, registry } = await createSharedRegistry();

    expect((await putInvitation(coOwner, registry, generateEmail())).body.code).toBe('co_owner_exists');
  });

  it('returns 429 for the 21st invitation of a day', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    await Promise.all(
      Array.from({ length: 20 }, () => putInvitation(owner, registry, generateEmail()).expect(200)),
    );

    expect((await putInvitation(owner, registry, generateEmail())).status).toBe(429);
  });

  it('stores nothing when the e-mail cannot be sent', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(
      new ServiceUnavailableError('SMTP failure'),
    );

    await putInvitation(owner, registry, generateEmail()).expect(503);

    expect((await getRegistry(owner, registry)).invitedEmail).toBeNull();
  });
});

describe('the invitation e-mail', () => {
  async function sendInvitation({ displayName = null, title = 'Baby Martin', email = generateEmail() }) {
    const owner = await createOwner(server, { locale: 'fr' });
    await owner.patch('/account').send({ displayName }).expect(200);
    await putInvitation(owner, await createRegistry(owner, { title }), email).expect(200);
    return server.smtpSink.findLatestMessage(email);
  }

  it('is in the inviter’s language for an unknown address', async () => {
    expect((await sendInvitation({})).subject).toContain('vous invite');
  });

  it('is in the recipient’s language if they have an account', async () => {
    const { user } = await createOwner(server, { locale: 'en' });

    expect((await sendInvitation({ email: user.email })).subject).toContain('invites you');
  });

  it.each(['L\'écran 2.5" & <b>', '👶', '$t(footnote) {{title}} $&'])('shows %s unchanged', async (text) => {
    const message = await sendInvitation({ displayName: text, title: text });

    expect(message.subject).toContain(text);
    expect(message.text).toContain(text);
    expect(load(message.html)('h1').text()).toContain(text);
  });

  it('does not let a line break in a name add a header', async () => {
    const message = await sendInvitation({ displayName: 'Sam\r\nX-Extra: 1' });

    expect(message.headers.has('x-extra')).toBe(false);
  });
});

describe('accepting an invitation', () => {
  it('adds the second owner and ends the invitation', async () => {
    const { owner, invitee, invitation } = await createPendingInvitation();

    const { body } = await postAcceptance({ invitee, invitation });

    expect(body).toMatchObject({ ownerIds: [owner.user.id, invitee.user.id], invitedEmail: null });
  });

  it('gives the same edit rights', async () => {
    const { owner, coOwner, registry, item } = await createSharedRegistry();

    await coOwner.patch(`/items/${item.id}`).send({ note: 'Any colour' }).expect(200);

    expect((await getRegistry(owner, registry)).items[0].note).toBe('Any colour');
  });

  it('does not count towards the free registry limit', async () => {
    const { coOwner } = await createSharedRegistry();

    expect((await coOwner.post('/registries').send({ title: 'Second baby' })).status).toBe(201);
  });

  it('succeeds once for a double tap', async () => {
    const pending = await createPendingInvitation();

    const responses = await Promise.all([postAcceptance(pending), postAcceptance(pending)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });
});

describe('a pending invitation', () => {
  it.each([
    [
      'declined',
      ({ invitee, invitation }) => invitee.post(`/invitations/${invitation.id}/decline`).expect(204),
    ],
    ['revoked', ({ owner, registry }) => owner.delete(`/registries/${registry.id}/invitation`).expect(200)],
    ['replaced', ({ owner, registry }) => putInvitation(owner, registry, generateEmail()).expect(200)],
    [
      'to a deleted registry',
      ({ owner, registry }) => owner.delete(`/registries/${registry.id}`).expect(204),
    ],
    ['from a deleted account', ({ owner }) => owner.post('/account/delete').expect(204)],
  ])('is neither listed nor acceptable once it is %s', async (_description, endInvitation) => {
    const pending = await createPendingInvitation();

    await endInvitation(pending);

    expect(await listInvitations(pending.invitee)).toEqual([]);
    expect((await postAcceptance(pending)).status).toBe(404);
  });

  it('gives no access to the registry', async () => {
    const { invitee, registry } = await createPendingInvitation();

    expect((await invitee.get(`/registries/${registry.id}`)).status).toBe(404);
  });
});

describe('removing the co-owner', () => {
  it.each(['owner', 'coOwner'])('leaves only the creator when the %s asks', async (callerName) => {
    const { registry, ...callers } = await createSharedRegistry();

    await callers[callerName].delete(`/registries/${registry.id}/co-owner`).expect(204);

    expect((await getRegistry(callers.owner, registry)).ownerIds).toEqual([callers.owner.user.id]);
  });

  it('keeps the creator when there is no co-owner', async () => {
    const { owner, registry } = await createRegistryWithItem(server);

    await owner.delete(`/registries/${registry.id}/co-owner`).expect(204);

    expect((await getRegistry(owner, registry)).ownerIds).toEqual([owner.user.id]);
  });
});
