import { hashToken } from '../common/tokens.js';
import { authenticateSession } from './sessionService.js';

/** Sets `request.user` for a valid Bearer token. `openapi.yaml` decides which routes require one. */
export function createSessionMiddleware(context) {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
      request.sessionTokenHash = hashToken(token);
      request.user = await authenticateSession(context, request.sessionTokenHash);
    }
    next();
  };
}
