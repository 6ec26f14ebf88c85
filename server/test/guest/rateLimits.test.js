import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { CANCELLATION_LIMITS, CLAIM_LIMITS } from '../../src/claims/guestClaimRequests.js';
import { createGuest, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPagePath, postForm, submitClaimForm } from './pageClient.js';

const server = useTestServer();

// An open fund accepts any number of claims.
const createOpenFund = () => createSharedRegistry(server, [{ isGroupGift: true }]);

const pledge = (guest, { registry, item }) => postClaim(guest, { registry, item, amount: 100 });

const createGuestOn = (address) => createGuest(server).set('X-Forwarded-For', address);

async function repeat(count, sendRequest) {
  const responses = [];
  for (let index = 0; index < count; index += 1) responses.push(await sendRequest());
  return responses;
}

describe('rate limits', () => {
  it('stop one guest who claims everything, in the JSON route and the form alike', async () => {
    const fund = await createOpenFund();
    const { guest, registry, item } = fund;
    await repeat(CLAIM_LIMITS.perGuest.maxCount, () => pledge(guest, fund).expect(201));

    const { body } = await pledge(guest, fund);
    const { status, $ } = await submitClaimForm(guest, { registry, item, amount: '5', message: 'Hi' });

    expect(body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect([status, $('#message').val()]).toEqual([429, 'Hi']);
    expect($('[data-form-error]').text()).toMatch(/try again in \d+ minutes/);
  });

  it('leave room for 50 guests with 3 gifts each on one network', async () => {
    const fund = await createOpenFund();
    const guests = range(50).map(() => createGuestOn('192.0.2.1'));

    const responses = await Promise.all(guests.map((guest) => repeat(3, () => pledge(guest, fund))));

    expect(countBy(responses.flat(), ({ status }) => status)).toEqual({ 201: 150 });
  });

  it('stop a client that drops its cookie', async () => {
    const fund = await createOpenFund();
    const { perNetwork } = CLAIM_LIMITS;
    await repeat(perNetwork.maxCount - 1, () => server.context.rateLimiter.consume(perNetwork, '192.0.2.2'));

    const responses = await repeat(2, () => pledge(createGuestOn('192.0.2.2'), fund));

    expect(responses.map(({ status }) => status)).toEqual([201, 429]);
  });

  it('cover cancellations, in the JSON route and the form alike', async () => {
    const fund = await createOpenFund();
    const { guest, registry } = fund;
    const { body: claim } = await pledge(guest, fund);
    await repeat(CANCELLATION_LIMITS.perGuest.maxCount, () =>
      guest.delete(`/claims/${randomUUID()}`).expect(404),
    );

    const { body } = await guest.delete(`/claims/${claim.id}`);
    const { status, $ } = await postForm(guest, getPagePath(registry, `/gifts/${claim.id}/cancel`));

    expect([body.status, status, $('h1').text()]).toEqual([429, 429, 'Let’s take a short break']);
  });
});
