export const CLEANUP_TASKS = [];
