import { prepareErrorResponse } from '../http/problemHandler.js';
import { NO_STORE, sendPage } from './pageRenderer.js';

// An open page is replaced by a final one, since nothing on it works any more.
const PAGES_BY_CODE = {
  invalid_link: { name: 'invalidLink', art: 'logo', isFinal: true },
  registry_closed: { name: 'closed', art: 'leaf', isFinal: true },
  not_found: { name: 'notFound', art: 'search' },
  rate_limited: { name: 'tooManyRequests', art: 'hourglass', canRetry: true },
};
const BAD_REQUEST_PAGE = { name: 'badRequest', art: 'search' };
const SERVER_ERROR_PAGE = { name: 'serverError', art: 'cloud', canRetry: true };

export const acceptsHtml = (request) => request.accepts(['html', 'json']) === 'html';

/** Unlike `acceptsHtml`, false for a client that accepts any type. */
export const prefersHtml = (request) => request.accepts(['json', 'html']) === 'html';

/** Sends a page if `isPageRequest(request)`. Otherwise the error passes on to the API's problem handler. */
export function createErrorPageHandler(context, isPageRequest) {
  return async (error, request, response, next) => {
    if (response.headersSent) return next(error);
    response.set('Cache-Control', NO_STORE);
    if (!isPageRequest(request)) return next(error);

    const { status, code } = prepareErrorResponse(error, request, response);
    const page = PAGES_BY_CODE[code] ?? (status < 500 ? BAD_REQUEST_PAGE : SERVER_ERROR_PAGE);
    await sendPage(context, response, 'error', page);
  };
}
