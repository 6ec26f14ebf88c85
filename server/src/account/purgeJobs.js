export const PURGE_JOB_TYPES = {};
