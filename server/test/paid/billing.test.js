import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { createItem, createOwner, createRegistry } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { setPremiumUntil } from './paidSupport.js';

const createReceipt = (fields) =>
  JSON.stringify({
    purchaseId: randomUUID(),
    offerId: 'monthly',
    purchasedAt: '2027-01-11T10:00:00Z',
    ...fields,
  });

const postReceipt = (owner, receipt) => owner.post('/billing/receipts').send({ receipt });

describe('with a receipt verifier', () => {
  const server = useTestServer({ receiptVerifier: fakeReceiptVerifier });

  it.each([
    ['monthly', '2027-02-11T10:00:00.000Z'],
    ['yearly', '2028-01-11T10:00:00.000Z'],
  ])('sets premiumUntil from a %s receipt', async (offerId, premiumUntil) => {
    const owner = await createOwner(server);

    await postReceipt(owner, createReceipt({ offerId })).expect(200);

    expect((await owner.get('/account')).body).toMatchObject({ isPremium: true, premiumUntil });
  });

  it('adds no time when the same receipt is restored', async () => {
    const owner = await createOwner(server);
    const receipt = createReceipt();
    await postReceipt(owner, receipt);

    const response = await postReceipt(owner, receipt).expect(200);

    expect(response.body.premiumUntil).toBe('2027-02-11T10:00:00.000Z');
  });

  it('extends premiumUntil when a purchase renews', async () => {
    const owner = await createOwner(server);
    const purchaseId = randomUUID();
    await postReceipt(owner, createReceipt({ purchaseId, purchasedAt: '2026-12-11T10:00:00Z' }));

    const response = await postReceipt(owner, createReceipt({ purchaseId }));

    expect(response.body.premiumUntil).toBe('2027-02-11T10:00:00.000Z');
  });

  it('never shortens premiumUntil', async () => {
    const owner = await createOwner(server);
    await postReceipt(owner, createReceipt({ offerId: 'yearly' }));

    await postReceipt(owner, createReceipt({ offerId: 'monthly' })).expect(200);

    expect((await owner.get('/account')).body.premiumUntil).toBe('2028-01-11T10:00:00.000Z');
  });

  it('leaves the user on the free tier for an expired receipt', async () => {
    const response = await postReceipt(
      await createOwner(server),
      createReceipt({ purchasedAt: '2026-01-01T00:00:00Z' }),
    );

    expect(response.body.isPremium).toBe(false);
  });

  it('serves one account when 8 submit one receipt at once', async () => {
    const owners = await Promise.all(Array.from({ length: 8 }, () => createOwner(server)));
    const receipt = createReceipt();

    const responses = await Promise.all(owners.map((owner) => postReceipt(owner, receipt)));

    expect(responses.filter(({ body }) => body.isPremium)).toHaveLength(1);
    expect(
      responses.filter(({ status, body }) => status === 409 && body.code === 'receipt_in_use'),
    ).toHaveLength(7);
  });

  it.each([
    'not JSON',
    'null',
    createReceipt({ purchaseId: 'a', offerId: 'constructor' }),
    createReceipt({ purchaseId: 7 }),
  ])('returns invalid_receipt for %s', async (receipt) => {
    const response = await postReceipt(await createOwner(server), receipt);

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_receipt' });
  });

  it('takes no entitlement from the client', async () => {
    const owner = await createOwner(server);

    const response = await owner.patch('/account').send({ premiumUntil: '2100-01-01T00:00:00Z' });

    expect(response.status).toBe(400);
  });

  it('keeps registries editable after a lapse, but refuses a new one', async () => {
    const owner = await createOwner(server, { isPremium: true });
    await createRegistry(owner);
    const secondRegistry = await createRegistry(owner);

    await setPremiumUntil(server, owner, '2027-01-01T00:00:00Z');

    expect(await createItem(owner, secondRegistry)).toMatchObject({ registryId: secondRegistry.id });
    expect((await owner.post('/registries').send({ title: 'Third' })).body.code).toBe(
      'registry_limit_reached',
    );
  });
});

describe('without a receipt verifier', () => {
  const server = useTestServer();

  it('returns invalid_receipt', async () => {
    const response = await postReceipt(await createOwner(server), createReceipt());

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_receipt' });
  });
});
