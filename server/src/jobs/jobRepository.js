import { runTransaction } from '../database/runTransaction.js';

/**
 * Call it in the transaction that causes the job. A second job with the same `deduplicationKey` is ignored.
 * `payload` holds ids only, because finished rows outlive the data that they name.
 */
export function enqueueJob(transaction, { type, payload, runAt, deduplicationKey = null }) {
  return transaction('jobs')
    .insert({ type, payload: JSON.stringify(payload), runAt, deduplicationKey })
    .onConflict('deduplicationKey')
    .ignore();
}

/** Takes the oldest due job and hides it until `leaseEnd`, when another process retries it if this one died. */
export function leaseDueJob(database, { now, leaseEnd, excludedTypes = [] }) {
  return runTransaction(database, async (transaction) => {
    // The index gives the order, so SKIP LOCKED locks one row. A filesort would lock every due job.
    const dueJob = await transaction('jobs')
      .first('id')
      .whereNull('finishedAt')
      .where('runAt', '<=', now)
      .whereNotIn('type', excludedTypes)
      .orderBy('runAt')
      .forUpdate()
      .skipLocked();
    if (!dueJob) return undefined;

    await transaction('jobs').where(dueJob).update({ runAt: leaseEnd }).increment('attemptCount');
    const job = await transaction('jobs').where(dueJob).first();
    return { ...job, payload: JSON.parse(job.payload) };
  });
}

export const deleteJob = (transaction, deduplicationKey) =>
  transaction('jobs').where({ deduplicationKey }).delete();

export const updateJob = (database, id, fields) => database('jobs').where({ id }).update(fields);
