import { Duration } from 'luxon';
import { generateToken, hashToken } from '../common/tokens.js';
import { findSessionUser, insertSession, touchSession } from './authRepository.js';

export const SESSION_IDLE_TIMEOUT_MS = Duration.fromObject({ days: 180 }).toMillis();

// Recording use once a day keeps reads free of writes.
const TOUCH_INTERVAL_MS = Duration.fromObject({ days: 1 }).toMillis();

/** Returns the session token. Only its hash is stored. */
export async function createSession(transaction, { userId, now }) {
  const token = generateToken();
  await insertSession(transaction, { tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/** Returns the session's user, or undefined if the session is unknown or expired or the account is deleted. */
export async function authenticateSession({ database, clock }, tokenHash) {
  const now = clock.now();
  const user = await findSessionUser(database, {
    tokenHash,
    usedAfter: new Date(now - SESSION_IDLE_TIMEOUT_MS),
  });
  if (user && now - user.lastUsedAt > TOUCH_INTERVAL_MS) {
    await touchSession(database, { tokenHash, lastUsedAt: now });
  }
  return user;
}
