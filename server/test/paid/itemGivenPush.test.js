import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPushRecorder } from '../../dev/pushRecorder.js';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { createGuest, createOwner, createRegistryWithItem, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPaidSetup,
  editAccount,
  editRegistry,
  listPushes,
  registerDevice,
  setPremiumUntil,
} from './paidSupport.js';

const server = useTestServer({ pushSender: createPushRecorder() });

async function claimAndRunJobs({ registry, item }, fields) {
  await postClaim(createGuest(server), { registry, item, ...fields }).expect(201);
  await server.runJobs();
}

async function addCoOwner({ owner, registry }, options) {
  const coOwner = await createOwner(server, options);
  await owner.put(`/registries/${registry.id}/invitation`).send({ email: coOwner.user.email }).expect(200);
  const [invitation] = (await coOwner.get('/invitations')).body.invitations;
  await coOwner.post(`/invitations/${invitation.id}/accept`).expect(200);
  return coOwner;
}

it('acceptance check 10: a paid user gets a push within 1 minute of a claim', async () => {
  const { registry, item, token } = await createPaidSetup(server);
  onTestFinished(startJobRunner(server.context).stop);

  await postClaim(createGuest(server), { registry, item }).expect(201);

  await expect
    .poll(() => listPushes(server, token), { timeout: 60_000 })
    .toMatchObject([
      {
        platform: 'ios',
        title: 'New gift · Baby Martin',
        body: 'Folding bath, from Mamie',
        data: { type: 'itemGiven', registryId: registry.id, itemId: item.id },
      },
    ]);
}, 90_000);

describe('content', () => {
  it('announces a pledge in the language of the user', async () => {
    const setup = await createPaidSetup(server, {
      account: { locale: 'fr' },
      item: { name: 'Poussette', isGroupGift: true },
    });

    await claimAndRunJobs(setup, { amount: 2000 });

    expect(listPushes(server, setup.token)[0].body).toBe(
      'Une participation pour «\u00a0Poussette\u00a0», de la part de Mamie',
    );
  });

  it('leaves the text of users unchanged', async () => {
    const setup = await createPaidSetup(server, { item: { name: `L'écran 2.5" & <b> $& 👶` } });

    await claimAndRunJobs(setup, { giverName: '$t(itemGiven.surprise) {{itemName}}' });

    expect(listPushes(server, setup.token)[0].body).toBe(
      `L'écran 2.5" & <b> $& 👶, from $t(itemGiven.surprise) {{itemName}}`,
    );
  });

  it('names neither item nor giver once "keep the surprise" is on', async () => {
    const { owner, registry, item, token } = await createPaidSetup(server, { item: { quantityWanted: 2 } });
    await postClaim(createGuest(server), { registry, item }).expect(201);

    await editRegistry(owner, registry, { hideClaims: true });
    await server.runJobs();

    const [push] = listPushes(server, token);
    expect(push.body).toBe('Someone has thought of you. We’re keeping the surprise!');
    expect(push.data).toEqual({ type: 'itemGiven', registryId: registry.id });
  });
});

describe('recipients', () => {
  it('sends nothing to a free user', async () => {
    const setup = await createRegistryWithItem(server);
    const token = await registerDevice(setup.owner);

    await claimAndRunJobs(setup);

    expect(listPushes(server, token)).toEqual([]);
  });

  it('applies the tier and the surprise setting of each owner', async () => {
    const setup = await createRegistryWithItem(server);
    const freeToken = await registerDevice(setup.owner);
    const paidToken = await registerDevice(await addCoOwner(setup, { isPremium: true }));
    await editRegistry(setup.owner, setup.registry, { hideClaims: true });

    await claimAndRunJobs(setup);

    expect(listPushes(server, freeToken)).toEqual([]);
    expect(listPushes(server, paidToken)).toMatchObject([{ body: 'Folding bath, from Mamie' }]);
  });

  it.each([
    ['the guest cancels the claim', ({ guest, claim }) => guest.delete(`/claims/${claim.id}`).expect(204)],
    ['the subscription lapses', ({ owner }) => setPremiumUntil(server, owner, '2027-01-01T00:00:00Z')],
    ['the setting is turned off', ({ owner }) => editAccount(owner, { notifyItemGiven: false })],
    [
      'the registry is archived',
      ({ owner, registry }) => editRegistry(owner, registry, { status: 'archived' }),
    ],
    [
      'the registry is deleted',
      ({ owner, registry }) => owner.delete(`/registries/${registry.id}`).expect(204),
    ],
    ['the item is deleted', ({ owner, item }) => owner.delete(`/items/${item.id}`).expect(204)],
    ['the user signs out', ({ owner }) => owner.post('/auth/sign-out').expect(204)],
    ['the account is deleted', ({ owner }) => owner.post('/account/delete').expect(204)],
  ])('sends nothing if %s before the push', async (_description, applyChange) => {
    const { owner, registry, item, token } = await createPaidSetup(server);
    const guest = createGuest(server);
    const { body: claim } = await postClaim(guest, { registry, item }).expect(201);

    await applyChange({ owner, registry, item, guest, claim });
    await server.runJobs();

    expect(listPushes(server, token)).toEqual([]);
  });

  it('sends nothing for a gift that an owner records', async () => {
    const { owner, item, token } = await createPaidSetup(server);

    await owner.post(`/items/${item.id}/claims`).send({ giverName: 'Papi' }).expect(201);
    await server.runJobs();

    expect(listPushes(server, token)).toEqual([]);
  });

  it('retries only the device whose push failed', async () => {
    const setup = await createPaidSetup(server);
    const secondToken = await registerDevice(await createOwner(server, { email: setup.owner.user.email }));
    const sendSpy = vi
      .spyOn(server.context.pushSender, 'send')
      .mockRejectedValueOnce(new Error('gateway timeout'));
    onTestFinished(() => sendSpy.mockRestore());
    await claimAndRunJobs(setup);

    server.clock.advance(5000);
    await server.runJobs();

    expect(listPushes(server, setup.token)).toHaveLength(1);
    expect(listPushes(server, secondToken)).toHaveLength(1);
  });
});

describe('push tokens', () => {
  it('replaces the previous token of the session', async () => {
    const setup = await createPaidSetup(server);
    const newToken = await registerDevice(setup.owner);

    await claimAndRunJobs(setup);

    expect(listPushes(server, setup.token)).toEqual([]);
    expect(listPushes(server, newToken)).toHaveLength(1);
  });

  it('sends one push after repeated registrations of a token', async () => {
    const setup = await createPaidSetup(server);
    await Promise.all(Array.from({ length: 5 }, () => registerDevice(setup.owner, setup.token)));

    await claimAndRunJobs(setup);

    expect(listPushes(server, setup.token)).toHaveLength(1);
  });

  it('moves a token to the account that registers it last', async () => {
    const previousSetup = await createPaidSetup(server);
    const currentSetup = await createPaidSetup(server);
    await registerDevice(currentSetup.owner, previousSetup.token);

    await claimAndRunJobs(previousSetup);
    await claimAndRunJobs(currentSetup);

    expect(listPushes(server, previousSetup.token)).toMatchObject([
      { data: { registryId: currentSetup.registry.id } },
    ]);
  });
});
