import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueJob, leaseDueJob } from '../src/jobs/jobRepository.js';
import { startJobRunner } from '../src/jobs/jobRunner.js';
import { JOB_TYPES } from '../src/jobs/jobTypes.js';
import { HOUR_MS, MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const JOB_TYPE = 'copyItemImage';

const spyOnJob = () => vi.spyOn(JOB_TYPES[JOB_TYPE], 'run').mockResolvedValue();

const enqueueTestJob = (fields, transaction = server.context.database) =>
  enqueueJob(transaction, { type: JOB_TYPE, payload: {}, runAt: server.clock.now(), ...fields });

/** Returns the total number of calls of `run` so far. */
async function runJobsAfter(delayMs, run) {
  server.clock.advance(delayMs);
  await server.runJobs();
  return run.mock.calls.length;
}

afterEach(async () => {
  vi.restoreAllMocks();
  await server.context.database('jobs').delete();
});

describe('the job runner', () => {
  it('runs a job once, when it is due', async () => {
    const run = spyOnJob();
    await enqueueTestJob({ runAt: new Date(server.clock.now().getTime() + MINUTE_MS) });

    expect(await runJobsAfter(MINUTE_MS - 1, run)).toBe(0);
    expect(await runJobsAfter(1, run)).toBe(1);
    expect(await runJobsAfter(HOUR_MS, run)).toBe(1);
  });

  it('retries a failed job after 5 seconds, then after 10', async () => {
    const run = spyOnJob().mockRejectedValue(new Error('job failure'));
    await enqueueTestJob();

    const callCounts = [];
    for (const delayMs of [0, 4999, 1, 9999, 1]) callCounts.push(await runJobsAfter(delayMs, run));

    expect(callCounts).toEqual([1, 1, 2, 2, 3]);
  });

  it('stops retrying after maxAttempts', async () => {
    const { maxAttempts } = JOB_TYPES[JOB_TYPE];
    const run = spyOnJob().mockRejectedValue(new Error('job failure'));
    await enqueueTestJob();

    for (let index = 0; index <= maxAttempts; index += 1) await runJobsAfter(HOUR_MS, run);

    expect(run).toHaveBeenCalledTimes(maxAttempts);
  });

  it('takes over the job of a dead process when its lease expires', async () => {
    const run = spyOnJob();
    await enqueueTestJob();
    const now = server.clock.now();
    await leaseDueJob(server.context.database, { now, leaseEnd: new Date(now.getTime() + MINUTE_MS) });

    expect(await runJobsAfter(MINUTE_MS - 1, run)).toBe(0);
    expect(await runJobsAfter(1, run)).toBe(1);
  });

  it('runs each job exactly once across two runners', async () => {
    const run = spyOnJob();
    const indexes = range(60);
    await Promise.all(indexes.map((index) => enqueueTestJob({ payload: { index } })));

    const runners = [startJobRunner(server.context), startJobRunner(server.context)];
    await vi
      .waitUntil(() => run.mock.calls.length >= indexes.length, { timeout: 25_000 })
      .finally(() => Promise.all(runners.map((runner) => runner.stop())));

    expect(run.mock.calls.map(([, { index }]) => index).sort((a, b) => a - b)).toEqual(indexes);
  });

  it('runs a push while older image copies hold the other workers', async () => {
    let finishImageJobs;
    spyOnJob().mockReturnValue(new Promise((resolve) => (finishImageJobs = resolve)));
    const sendPush = vi.spyOn(JOB_TYPES.sendItemGivenPush, 'run').mockResolvedValue();
    await Promise.all(range(8).map(() => enqueueTestJob()));
    server.clock.advance(1);
    await enqueueTestJob({ type: 'sendItemGivenPush' });

    const runner = startJobRunner(server.context);
    onTestFinished(() => {
      finishImageJobs();
      return runner.stop();
    });

    await expect.poll(() => sendPush.mock.calls.length, { timeout: 25_000 }).toBe(1);
  });

  it('ignores a second job with the same deduplicationKey, even after the first has finished', async () => {
    const run = spyOnJob();
    await enqueueTestJob({ deduplicationKey: 'summary' });
    await server.runJobs();

    await enqueueTestJob({ deduplicationKey: 'summary' });

    expect(await runJobsAfter(0, run)).toBe(1);
  });

  it('does not run a job whose transaction rolled back', async () => {
    const run = spyOnJob();
    const transaction = await server.context.database.transaction();
    await enqueueTestJob({}, transaction);

    await transaction.rollback();

    expect(await runJobsAfter(0, run)).toBe(0);
  });
});
