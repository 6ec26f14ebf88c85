import { createServer } from 'node:http';
import express from 'express';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listen } from '../../src/startServer.js';
import { createGuest, createOwner, postClaim } from '../support/clients.js';
import { MINUTE_MS, useTestServer } from '../support/testServer.js';
import { createPaidSetup } from './paidSupport.js';

const PUSH = {
  token: 'device-token',
  title: 'Title',
  body: 'Body',
  data: { type: 'dailySummary', registryId: 'id' },
};

/** Answers as gorush does in sync mode: status 200, with a masked token in `logs` if `pushError` is set. */
async function startMockGateway() {
  const gateway = {};
  const app = express().post('/api/push', express.json(), (request, response) => {
    if (gateway.isDown) return response.sendStatus(503);
    gateway.notifications.push(...request.body.notifications);
    const logs = gateway.pushError ? [{ type: 'failed-push', token: '*****', error: gateway.pushError }] : [];
    response.json({ counts: 1, logs, success: 'ok' });
  });
  const httpServer = createServer(app);
  await listen(httpServer, { host: '127.0.0.1', port: 0 });
  return Object.assign(gateway, { httpServer, url: `http://127.0.0.1:${httpServer.address().port}` });
}

const gateway = await startMockGateway();

beforeEach(() => {
  Object.assign(gateway, { notifications: [], isDown: false, pushError: null });
});

afterAll(() => gateway.httpServer.close().closeAllConnections());

describe('with PUSH_GATEWAY_URL', () => {
  const server = useTestServer({ environment: { PUSH_GATEWAY_URL: gateway.url } });
  const sendPush = (platform) => server.context.pushSender.send({ ...PUSH, platform });

  async function claimAndRunJobs({ registry, item }) {
    await postClaim(createGuest(server), { registry, item }).expect(201);
    await server.runJobs();
  }

  it('posts an iOS push with its data as an object under `body`', async () => {
    await sendPush('ios');

    expect(gateway.notifications).toEqual([
      {
        tokens: ['device-token'],
        platform: 1,
        title: 'Title',
        message: 'Body',
        topic: 'app.nidelle',
        push_type: 'alert',
        sound: 'default',
        data: { body: PUSH.data },
      },
    ]);
  });

  it('posts an Android push on the default channel, with its data as JSON text under `body`', async () => {
    await sendPush('android');

    expect(gateway.notifications).toEqual([
      {
        tokens: ['device-token'],
        platform: 2,
        title: 'Title',
        message: 'Body',
        android: { priority: 'high', notification: { channel_id: 'default' } },
        data: { body: '{"type":"dailySummary","registryId":"id"}' },
      },
    ]);
  });

  it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
    'deletes a token that fails with "%s"',
    async (pushError) => {
      const setup = await createPaidSetup(server, { item: { quantityWanted: 2 } });
      gateway.pushError = pushError;
      await claimAndRunJobs(setup);

      await claimAndRunJobs(setup);

      expect(gateway.notifications).toHaveLength(1);
    },
  );

  it('rejects any other failure, without quoting the token', async () => {
    gateway.pushError = 'Post /3/device/device-token: tls: revoked certificate';

    await expect(sendPush('ios')).rejects.toThrow('Post /3/device/[token]: tls: revoked certificate');
  });

  it('delivers once after a gateway outage of 30 minutes', async () => {
    const setup = await createPaidSetup(server);
    gateway.isDown = true;
    await claimAndRunJobs(setup);

    for (let minuteCount = 1; minuteCount <= 90; minuteCount += 1) {
      gateway.isDown = minuteCount < 30;
      server.clock.advance(MINUTE_MS);
      await server.runJobs();
    }

    expect(gateway.notifications).toMatchObject([{ tokens: [setup.token] }]);
  });

  it('reports push as available', async () => {
    expect((await createOwner(server)).user.isPushAvailable).toBe(true);
  });
});

describe('without PUSH_GATEWAY_URL', () => {
  const server = useTestServer();

  it('reports push as unavailable, and enqueues no job', async () => {
    const { owner, registry, item } = await createPaidSetup(server);

    await postClaim(createGuest(server), { registry, item }).expect(201);

    expect(owner.user.isPushAvailable).toBe(false);
    expect(await server.context.database('jobs').where({ type: 'sendItemGivenPush' })).toEqual([]);
  });
});
