import { randomUUID } from 'node:crypto';
import { Router, json } from 'express';
import { updateUser } from '../src/account/userRepository.js';
import { serializeUser } from '../src/account/userSerializer.js';
import { findOrCreateUser } from '../src/account/userService.js';
import { createSession } from '../src/auth/sessionService.js';
import { BadRequestError } from '../src/common/errors.js';
import { LOCALES } from '../src/common/translations.js';
import { seedAccount } from './demo/seedAccount.js';
import { renderPage } from './pages/renderPage.js';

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

/** JSON comes first, so only a client that prefers HTML gets the page. */
function sendJsonOrPage(response, templateName, data) {
  response.format({
    json: () => response.json(data),
    html: () => response.send(renderPage(templateName, data)),
  });
}

export function createDevRoutes(context, { smtpSink, pushRecorder }) {
  const router = Router();

  router.post('/dev/sessions', json(), async (request, response) => {
    response.json(await createTestSession(context, request.body));
  });

  // Each caller gets its own copy of the paid demo account, so it can change the data freely.
  router.post('/dev/demo-sessions', json(), async (request, response) => {
    const locale = request.body?.locale ?? 'en';
    if (!LOCALES.includes(locale)) throw new BadRequestError(`locale must be one of ${LOCALES.join(', ')}`);

    const email = `demo-${randomUUID().slice(0, 8)}@nidelle.example`;
    await seedAccount(context, { accountName: 'paid', email, locale });
    response.json(await createTestSession(context, { email }));
  });

  router.get('/dev/mailbox', (_request, response) => {
    const messages = smtpSink.messages.map(({ to, subject, text }) => ({ to: to.text, subject, text }));
    sendJsonOrPage(response, 'mailbox', { messages: messages.toReversed() });
  });

  router.get('/dev/pushes', (_request, response) => {
    sendJsonOrPage(response, 'pushes', { pushes: pushRecorder.pushes.toReversed() });
  });

  router.get('/dev/styles.css', (_request, response) => {
    response.sendFile('pages/styles.css', { root: import.meta.dirname });
  });

  return router;
}
