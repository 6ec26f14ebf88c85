import { NotFoundError } from '../common/errors.js';
import { sendPage } from './pageRenderer.js';

const SIGN_IN_TOKEN_PATTERN = /^[\w-]{1,100}$/;
const PHONE_USER_AGENT_PATTERN = /Android|iPhone|iPad|Mobile/;

export function addSitePageRoutes(router, context) {
  router.get('/', (_request, response) => sendPage(context, response, 'home', {}));

  // Mail scanners open links, so this page only hands the token to the app, whose POST consumes it.
  router.get('/sign-in/:token', (request, response) => {
    const { token } = request.params;
    if (!SIGN_IN_TOKEN_PATTERN.test(token)) throw new NotFoundError('sign-in token is malformed');
    return sendPage(context, response, 'signIn', {
      appUrl: `nidelle://sign-in?token=${token}`,
      isPhone: PHONE_USER_AGENT_PATTERN.test(request.get('User-Agent') ?? ''),
    });
  });
}
