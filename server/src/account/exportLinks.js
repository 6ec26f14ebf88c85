import { timingSafeEqual } from 'node:crypto';
import { Duration } from 'luxon';
import { NotFoundError } from '../common/errors.js';
import { computeHmac } from '../common/tokens.js';
import { findUser } from './userRepository.js';

const LINK_LIFETIME_MS = Duration.fromObject({ minutes: 5 }).toMillis();

/** The token is signed, not stored. */
function signToken(config, { userId, expiryTime }) {
  return [userId, expiryTime, computeHmac(config.secretKey, 'exportLink', userId, expiryTime)].join('.');
}

function isSameToken(token, expectedToken) {
  const bytes = Buffer.from(token);
  const expectedBytes = Buffer.from(expectedToken);
  return bytes.length === expectedBytes.length && timingSafeEqual(bytes, expectedBytes);
}

export function createExportUrl({ config, clock }, userId) {
  const expiryTime = clock.now().getTime() + LINK_LIFETIME_MS;
  return `${config.publicUrl}/exports/${signToken(config, { userId, expiryTime })}`;
}

/** Throws NotFoundError if `token` is altered or expired, or if its account is deleted. */
export async function getExportTokenUser({ config, clock, database }, token) {
  const [userId, expiryText] = token.split('.');
  const expiryTime = Number(expiryText);
  const isValid = isSameToken(token, signToken(config, { userId, expiryTime })) && expiryTime > clock.now();
  const user = isValid && (await findUser(database, { id: userId, deletionRequestedAt: null }));
  if (!user) throw new NotFoundError('export token is invalid or expired');
  return user;
}
