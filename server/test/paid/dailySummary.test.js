import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createPushRecorder } from '../../dev/pushRecorder.js';
import { NOTIFICATION_TASKS } from '../../src/notifications/notificationJobs.js';
import { createRegistry } from '../support/clients.js';
import { startTestServer, useTestServer } from '../support/testServer.js';
import {
  createPaidSetup,
  editAccount,
  editRegistry,
  listPushes,
  postNewVisitorView,
  setPremiumUntil,
} from './paidSupport.js';

const server = useTestServer({ pushSender: createPushRecorder() });

beforeEach(async () => {
  server.clock.set('2027-01-11T07:00:00Z');
  await server.context.database('pushTokens').delete();
});

const runPeriodicTasks = ({ context }) => Promise.all(NOTIFICATION_TASKS.map((task) => task.run(context)));

async function runSchedulerAt(isoTime, instance = server) {
  server.clock.set(isoTime);
  await runPeriodicTasks(instance);
  await instance.runJobs();
}

/** A second server on the same database, clock and push recorder. */
async function startOtherProcess() {
  const { config, clock, pushSender } = server.context;
  const otherProcess = await startTestServer({ databaseUrl: config.databaseUrl, clock, pushSender });
  onTestFinished(otherProcess.stop);
  return otherProcess;
}

async function createViewedSetup(account = { timeZone: 'Europe/Paris' }) {
  const setup = await createPaidSetup(server, { account });
  await postNewVisitorView(server, setup.registry);
  return setup;
}

const listBodies = (token) => listPushes(server, token).map((push) => push.body);

describe('time of day', () => {
  it.each([
    ['Europe/Paris', '+01:00'],
    ['America/Los_Angeles', '-08:00'],
    ['Asia/Kolkata', '+05:30'],
  ])('sends at 19:00 in %s', async (timeZone, offset) => {
    server.clock.set(`2027-01-11T12:00:00${offset}`);
    const { registry, token } = await createViewedSetup({ timeZone });
    await runSchedulerAt(`2027-01-11T18:59:59${offset}`);
    expect(listPushes(server, token)).toEqual([]);

    await runSchedulerAt(`2027-01-11T19:00:00${offset}`);

    expect(listPushes(server, token)).toMatchObject([
      {
        title: 'Baby Martin',
        body: 'Your registry has 1 new view.',
        data: { type: 'dailySummary', registryId: registry.id },
      },
    ]);
  });

  it.each([
    ['starts', '2027-03-27T19:00:00+01:00', '2027-03-28T18:59:59+02:00', '2027-03-28T19:00:00+02:00'],
    ['ends', '2027-10-30T19:00:00+02:00', '2027-10-31T18:59:59+01:00', '2027-10-31T19:00:00+01:00'],
  ])('keeps 19:00 on the day that daylight saving %s', async (_event, previousTime, earlyTime, dueTime) => {
    server.clock.set(previousTime);
    const { token } = await createViewedSetup();
    await runSchedulerAt(previousTime);
    await runSchedulerAt(earlyTime);
    expect(listPushes(server, token)).toEqual([]);

    await runSchedulerAt(dueTime);

    expect(listBodies(token)).toEqual(['Your registry has 1 new view.']);
  });

  it('sends late when no process ran at 19:00', async () => {
    const { token } = await createViewedSetup();

    await runSchedulerAt('2027-01-11T19:20:00+01:00');

    expect(listPushes(server, token)).toHaveLength(1);
  });

  it('does not send a missed summary after midnight', async () => {
    const { token } = await createViewedSetup();

    await runSchedulerAt('2027-01-12T03:00:00+01:00');

    expect(listPushes(server, token)).toEqual([]);
  });
});

describe('one summary a day', () => {
  it('sends once across a restart at 19:00', async () => {
    const { registry, token } = await createViewedSetup();
    server.clock.set('2027-01-11T19:00:00+01:00');
    await runPeriodicTasks(server);
    await postNewVisitorView(server, registry);

    await runSchedulerAt('2027-01-11T19:00:20+01:00', await startOtherProcess());

    expect(listBodies(token)).toEqual(['Your registry has 1 new view.']);
  });

  it('sends once when two processes run at the same time', async () => {
    const setups = await Promise.all(Array.from({ length: 5 }, () => createViewedSetup()));
    const instances = [server, await startOtherProcess()];

    await Promise.all(instances.map((instance) => runSchedulerAt('2027-01-11T19:00:00+01:00', instance)));

    expect(setups.map(({ token }) => listPushes(server, token).length)).toEqual([1, 1, 1, 1, 1]);
  });

  it('sends once when the user travels west after the summary', async () => {
    const { owner, registry, token } = await createViewedSetup();
    await runSchedulerAt('2027-01-11T19:00:00+01:00');
    await postNewVisitorView(server, registry);
    await editAccount(owner, { timeZone: 'America/New_York' });

    await runSchedulerAt('2027-01-11T19:00:00-05:00');

    expect(listPushes(server, token)).toHaveLength(1);
  });

  it('sends once when the server clock moves back', async () => {
    const { token } = await createViewedSetup();
    await runSchedulerAt('2027-01-11T19:05:00+01:00');

    await runSchedulerAt('2027-01-11T19:00:00+01:00');

    expect(listPushes(server, token)).toHaveLength(1);
  });
});

describe('content', () => {
  it('counts the views since the previous summary, in the language of the user', async () => {
    const { registry, token } = await createViewedSetup({ timeZone: 'Europe/Paris', locale: 'fr' });
    await runSchedulerAt('2027-01-11T19:00:00+01:00');
    await postNewVisitorView(server, registry);
    await postNewVisitorView(server, registry);

    await runSchedulerAt('2027-01-12T19:00:00+01:00');

    expect(listBodies(token)).toEqual([
      'Votre liste a reçu 1 nouvelle visite.',
      'Votre liste a reçu 2 nouvelles visites.',
    ]);
  });

  it('sends a summary only for the registries that had a view', async () => {
    const { owner, registry, token } = await createViewedSetup();
    await createRegistry(owner, { title: 'Not viewed' });

    await runSchedulerAt('2027-01-11T19:00:00+01:00');

    expect(listPushes(server, token)).toMatchObject([{ data: { registryId: registry.id } }]);
  });

  it.each([
    ['the subscription lapses', ({ owner }) => setPremiumUntil(server, owner, '2027-01-11T12:00:00Z')],
    ['the setting is turned off', ({ owner }) => editAccount(owner, { notifyDailySummary: false })],
    [
      'the registry is archived',
      ({ owner, registry }) => editRegistry(owner, registry, { status: 'archived' }),
    ],
  ])('sends nothing if %s', async (_description, applyChange) => {
    const setup = await createViewedSetup();
    await applyChange(setup);

    await runSchedulerAt('2027-01-11T19:00:00+01:00');

    expect(listPushes(server, setup.token)).toEqual([]);
  });
});
