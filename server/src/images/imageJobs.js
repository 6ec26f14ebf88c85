import { enqueueJob } from '../jobs/jobRepository.js';

export const enqueueImageCopy = (transaction, { itemId, now }) =>
  enqueueJob(transaction, { type: 'copyItemImage', payload: { itemId }, runAt: now });

export const IMAGE_JOB_TYPES = { copyItemImage: { run: async () => {}, maxAttempts: 5 } };
