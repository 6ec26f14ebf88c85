import { Router } from 'express';
import { serializeUser } from '../account/userSerializer.js';
import { normalizeEmail } from '../account/userService.js';
import { getClientNetwork } from '../http/rateLimiter.js';
import { deleteSession } from './authRepository.js';
import { requestSignIn, signInWithCode, signInWithToken } from './signInService.js';

export function createAuthRoutes(context) {
  const router = Router();

  router.post('/auth/request', async (request, response) => {
    const { email, locale = request.acceptsLanguages('en', 'fr') || 'en' } = request.body;
    await requestSignIn(context, {
      email: normalizeEmail(email),
      locale,
      clientNetwork: getClientNetwork(request),
    });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code, token } = request.body;
    const session = email
      ? await signInWithCode(context, { email: normalizeEmail(email), code })
      : await signInWithToken(context, token);
    response.json({ token: session.token, user: serializeUser(context, session.user) });
  });

  router.post('/auth/sign-out', async (request, response) => {
    await deleteSession(context.database, request.sessionTokenHash);
    response.status(204).end();
  });

  return router;
}
