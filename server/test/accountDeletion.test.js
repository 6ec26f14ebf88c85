import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createGuest, createOwner, createRegistryWithItem, getRegistry } from './support/clients.js';
import { createCoOwner, putInvitation } from './support/coOwners.js';
import { downloadImage } from './support/photos.js';
import { createPopulatedAccount, requestSignIn } from './support/populatedAccount.js';
import { DAY_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

// Rate limits hold only keyed hashes, and expire within a day.
const TABLES_WITHOUT_USER_DATA = ['knex_migrations', 'knex_migrations_lock', 'rate_limits'];

const deleteAccount = (owner) => owner.post('/account/delete').expect(204);
const openShareLink = (registry) =>
  createGuest(server).get(`/public/${registry.shareSlug}`).set('Accept-Language', 'en');

async function runPurge() {
  server.clock.advance(DAY_MS);
  await server.runJobs();
}

async function listTableNames() {
  const [rows] = await server.context.database.raw(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name NOT IN (?)',
    [TABLES_WITHOUT_USER_DATA],
  );
  return rows.map(({ name }) => name);
}

/** Returns the tables that have a row containing one of `values`, in any column. */
async function listTablesContaining(values) {
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const rowsText = JSON.stringify(await server.context.database(tableName));
    if (values.some((value) => rowsText.includes(value))) tableNames.push(tableName);
  }
  return tableNames;
}

const listIdentifiers = ({ owner, registry, pushToken }) => [
  owner.user.id,
  owner.user.email,
  registry.id,
  pushToken,
];

describe('deleting an account', () => {
  it('acceptance check 12: signs the user out and invalidates the shared link', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    await openShareLink(registry).expect(200);

    await deleteAccount(owner);

    expect((await owner.get('/account')).status).toBe(401);
    expect(await openShareLink(registry)).toMatchObject({
      status: 404,
      text: expect.stringContaining('This registry link is no longer valid'),
    });
  });

  it('tells open guest pages at once', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    const change = once(server.context.events, 'registryChange');

    await deleteAccount(owner);

    expect(await change).toEqual([registry.id]);
  });

  it('revokes the push tokens', async () => {
    const { owner, pushToken } = await createPopulatedAccount(server);

    await deleteAccount(owner);

    expect(await listTablesContaining([pushToken])).toEqual([]);
  });

  it('stops serving the images', async () => {
    const { owner, photo } = await createPopulatedAccount(server);

    await deleteAccount(owner);

    expect((await downloadImage(server, photo.cardUrl)).status).toBe(404);
  });

  it('refuses a new sign-in until the purge', async () => {
    const owner = await createOwner(server);
    const { email } = owner.user;
    await deleteAccount(owner);
    await requestSignIn(server, email);
    const [code] = server.smtpSink.findLatestMessage(email).subject.match(/\d{6}/);

    const { body } = await createGuest(server).post('/auth/verify').send({ email, code });

    expect(body).toMatchObject({ status: 403, code: 'account_deleted' });
  });

  it('removes the invitations to the address', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    const invitee = await createOwner(server);
    await putInvitation(owner, registry, invitee.user.email).expect(200);

    await deleteAccount(invitee);

    expect((await getRegistry(owner, registry)).invitedEmail).toBeNull();
  });
});

describe('the purge', () => {
  it('leaves no row of the user in any table', async () => {
    const account = await createPopulatedAccount(server);
    const { email } = account.owner.user;
    await deleteAccount(account.owner);
    const inviter = await createRegistryWithItem(server);
    await putInvitation(inviter.owner, inviter.registry, email).expect(200);
    await requestSignIn(server, email);

    await runPurge();

    expect(await listTablesContaining(listIdentifiers(account))).toEqual([]);
  });

  it('is tested with an account that has a row in every table', async () => {
    const account = await createPopulatedAccount(server);

    const tableNames = await listTablesContaining(listIdentifiers(account));

    // Whether a claim enqueues a job depends on the push gateway. The deletion always enqueues one.
    expect(new Set([...tableNames, 'jobs'])).toEqual(new Set(await listTableNames()));
  });

  it('waits 24 hours', async () => {
    const owner = await createOwner(server);
    await deleteAccount(owner);
    server.clock.advance(DAY_MS - 1);

    await server.runJobs();

    expect(await listTablesContaining([owner.user.email])).toEqual(['users']);
  });
});

describe('a registry with two owners', () => {
  async function createSharedAccount() {
    const account = await createPopulatedAccount(server);
    const { owner, registry } = account;
    return { ...account, coOwner: await createCoOwner(server, { owner, registry }) };
  }

  it.each([
    ['owner', 'coOwner'],
    ['coOwner', 'owner'],
  ])('survives the purge of the %s, with its link, claims and images', async (deletedName, remainingName) => {
    const {
      registry,
      photo,
      [deletedName]: deleted,
      [remainingName]: remaining,
    } = await createSharedAccount();

    await deleteAccount(deleted);
    await runPurge();

    expect(await getRegistry(remaining, registry)).toMatchObject({
      creatorId: remaining.user.id,
      ownerIds: [remaining.user.id],
      shareSlug: registry.shareSlug,
      items: [{ claims: [{ giverName: 'Mamie' }] }],
    });
    expect((await downloadImage(server, photo.cardUrl)).status).toBe(200);
    expect(await listTablesContaining([deleted.user.id, deleted.user.email])).toEqual([]);
  });

  it('is purged when both owners delete their accounts at the same time', async () => {
    const account = await createSharedAccount();

    await Promise.all([deleteAccount(account.owner), deleteAccount(account.coOwner)]);
    await runPurge();

    expect(await listTablesContaining([...listIdentifiers(account), account.coOwner.user.id])).toEqual([]);
  });
});
