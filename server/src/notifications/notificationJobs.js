export async function enqueueItemGivenPushes() {}

export const NOTIFICATION_JOB_TYPES = {};

export const NOTIFICATION_TASKS = [];
