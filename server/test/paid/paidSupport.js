import { randomUUID } from 'node:crypto';
import { createGuest, createRegistryWithItem } from '../support/clients.js';

export const postView = (guest, registry) => guest.post(`/public/${registry.shareSlug}/views`);

export const postNewVisitorView = (server, registry) => postView(createGuest(server), registry).expect(204);

export async function getStats(owner, registry) {
  const response = await owner.get(`/stats/${registry.id}`).expect(200);
  return response.body;
}

export const editAccount = (owner, fields) => owner.patch('/account').send(fields).expect(200);

export const editRegistry = (owner, registry, fields) =>
  owner.patch(`/registries/${registry.id}`).send(fields).expect(200);

/** Returns the push token. */
export async function registerDevice(owner, token = randomUUID()) {
  await owner.post('/push-tokens').send({ token, platform: 'ios' }).expect(204);
  return token;
}

/** A paid owner with one registry, one item and one device. `account` holds fields for `PATCH /account`. */
export async function createPaidSetup(server, { item: itemFields, account = {} } = {}) {
  const setup = await createRegistryWithItem(server, itemFields, { isPremium: true });
  await editAccount(setup.owner, account);
  return { ...setup, token: await registerDevice(setup.owner) };
}

export const setPremiumUntil = (server, owner, isoTime) =>
  server.context
    .database('users')
    .where({ id: owner.user.id })
    .update({ premiumUntil: new Date(isoTime) });

export const listPushes = (server, token) =>
  server.context.pushSender.pushes.filter((push) => push.token === token);
