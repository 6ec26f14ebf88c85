import { randomUUID } from 'node:crypto';
import { UnauthorizedError } from '../common/errors.js';
import { findUser, insertUser, lockUser } from './userRepository.js';

export const normalizeEmail = (email) => email.trim().toLowerCase();

export const isPremium = (user, now) => user.premiumUntil !== null && user.premiumUntil > now;

export async function findOrCreateUser(transaction, { email, locale, now }) {
  const existingUser = await findUser(transaction, { email });
  if (existingUser) return existingUser;

  await insertUser(transaction, { id: randomUUID(), email, locale, createdAt: now });
  return findUser(transaction, { email });
}

/** Rechecks under the lock that the account was not deleted since the request was authenticated. */
export async function lockActiveUser(transaction, userId) {
  const user = await lockUser(transaction, userId);
  if (!user || user.deletionRequestedAt) {
    throw new UnauthorizedError(`user ${userId} is deleted`, { code: 'session_expired' });
  }
  return user;
}
