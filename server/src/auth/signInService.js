import { randomInt } from 'node:crypto';
import { findOrCreateUser } from '../account/userService.js';
import { ForbiddenError, UnauthorizedError } from '../common/errors.js';
import { computeHmac, generateToken, hashToken } from '../common/tokens.js';
import { getTranslator } from '../common/translations.js';
import { runTransaction } from '../database/runTransaction.js';
import { isMailOutage } from '../mail/createMailer.js';
import {
  deleteSignInRequest,
  incrementAttemptCount,
  lockSignInRequest,
  upsertSignInRequest,
} from './authRepository.js';
import { createSession } from './sessionService.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPTS_PER_CODE = 5;

const REQUESTS_PER_NETWORK = { name: 'signInRequestsPerNetwork', maxCount: 60, windowSeconds: 3600 };
const REQUESTS_PER_ADDRESS = { name: 'signInRequestsPerAddress', maxCount: 5, windowSeconds: 900 };
const ATTEMPTS_PER_ADDRESS = { name: 'signInAttemptsPerAddress', maxCount: 30, windowSeconds: 86_400 };

const hashCode = (config, { email, code }) => computeHmac(config.secretKey, 'signInCode', email, code);

function sendSignInMail({ config, mailer }, { email, locale, code, token }) {
  const t = getTranslator(locale, 'signInMail');
  return mailer.send({
    to: email,
    locale,
    subject: t('subject', { code }),
    heading: t('heading'),
    introduction: t('introduction'),
    code,
    action: { label: t('action'), url: `${config.publicUrl}/sign-in/${token}?lang=${locale}` },
    footnote: t('footnote'),
  });
}

/** The e-mail goes first, so that an SMTP failure leaves the previous code valid. */
export async function requestSignIn(context, { email, locale, clientNetwork }) {
  const { config, database, clock, rateLimiter } = context;
  await rateLimiter.consume(REQUESTS_PER_NETWORK, clientNetwork);
  await rateLimiter.consume(REQUESTS_PER_ADDRESS, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const token = generateToken();
  try {
    await sendSignInMail(context, { email, locale, code, token });
  } catch (error) {
    if (isMailOutage(error)) await rateLimiter.refund(REQUESTS_PER_ADDRESS, email);
    throw error;
  }

  await upsertSignInRequest(database, {
    email,
    locale,
    codeHash: hashCode(config, { email, code }),
    tokenHash: hashToken(token),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  });
}

/** Consumes the request that `criteria` selects and `isProofValid` accepts, and opens a session. */
async function consumeSignInRequest({ database, clock }, criteria, isProofValid) {
  const now = clock.now();
  const session = await runTransaction(database, async (transaction) => {
    const signInRequest = await lockSignInRequest(transaction, criteria);
    if (!signInRequest || signInRequest.expiresAt <= now) return undefined;
    const { email, locale } = signInRequest;
    if (!isProofValid(signInRequest)) {
      // Returning, not throwing, lets the incremented counter commit.
      await incrementAttemptCount(transaction, email);
      return undefined;
    }

    await deleteSignInRequest(transaction, email);
    const user = await findOrCreateUser(transaction, { email, locale, now });
    if (user.deletionRequestedAt) {
      throw new ForbiddenError('account is blocked until its purge', { code: 'account_deleted' });
    }
    return { user, token: await createSession(transaction, { userId: user.id, now }) };
  });
  if (!session) throw new UnauthorizedError('code or token is wrong or expired', { code: 'invalid_code' });
  return session;
}

export async function signInWithCode(context, { email, code }) {
  await context.rateLimiter.consume(ATTEMPTS_PER_ADDRESS, email);
  const codeHash = hashCode(context.config, { email, code: code.replace(/\D/g, '') });
  return consumeSignInRequest(
    context,
    { email },
    (signInRequest) =>
      signInRequest.attemptCount < MAX_ATTEMPTS_PER_CODE && signInRequest.codeHash === codeHash,
  );
}

/** The link ignores the attempt limits, so a stranger's wrong codes cannot lock the user out. */
export const signInWithToken = (context, token) =>
  consumeSignInRequest(context, { tokenHash: hashToken(token) }, () => true);
