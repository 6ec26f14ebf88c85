import { Router, json } from 'express';
import { updateUser } from '../src/account/userRepository.js';
import { serializeUser } from '../src/account/userSerializer.js';
import { findOrCreateUser } from '../src/account/userService.js';
import { createSession } from '../src/auth/sessionService.js';

/** Signs in as `email` without a code. `premiumUntil`, if given, sets the user's tier. */
export async function createTestSession(context, { email, locale = 'en', premiumUntil }) {
  const now = context.clock.now();
  const user = await findOrCreateUser(context.database, { email, locale, now });
  if (premiumUntil) {
    user.premiumUntil = new Date(premiumUntil);
    await updateUser(context.database, user.id, { premiumUntil: user.premiumUntil });
  }
  const token = await createSession(context.database, { userId: user.id, now });
  return { token, user: serializeUser(context, user) };
}

export function createDevRoutes(context, { smtpSink }) {
  const router = Router();

  router.post('/dev/sessions', json(), async (request, response) => {
    response.json(await createTestSession(context, request.body));
  });

  router.get('/dev/mailbox', (_request, response) => {
    response.json({
      messages: smtpSink.messages
        .toReversed()
        .map(({ to, subject, text }) => ({ to: to.text, subject, text })),
    });
  });

  return router;
}
