const KEY_PREFIX = 'nidelle:v1';
const ACCOUNTS_PREFIX = `${KEY_PREFIX}:account:`;

export const SESSION_KEY = `${KEY_PREFIX}:session`;

export function getAccountKeys(userId) {
  const prefix = `${ACCOUNTS_PREFIX}${userId}:`;
  return {
    prefix,
    queue: `${prefix}queue`,
    overview: `${prefix}overview`,
    checklist: `${prefix}checklist`,
    getRegistryKey: (registryId) => `${prefix}registry:${registryId}`,
  };
}

export const isAccountKey = (key) => key.startsWith(ACCOUNTS_PREFIX);

export const isQueueKey = (key) => isAccountKey(key) && key.endsWith(':queue');

/** Returns null for an absent record, and undefined for one that is unreadable or fails `isValid`. */
export async function readRecord(storage, key, isValid) {
  try {
    const record = JSON.parse(await storage.getItem(key));
    return record === null || isValid(record) ? record : undefined;
  } catch {
    return undefined;
  }
}

export const writeRecord = (storage, key, record) => storage.setItem(key, JSON.stringify(record));

export async function removeRecords(storage, shouldRemove) {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) await storage.multiRemove(keys);
}
