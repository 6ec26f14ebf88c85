import { create as createAxios, isCancel } from 'axios';
import { isPlainObject, noop } from 'es-toolkit';
import { ApiError, NETWORK_ERROR } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

function createNetworkError(reason) {
  return new ApiError(`the API did not answer: ${reason}`, { code: NETWORK_ERROR });
}

function createProblemError({ status, data: { code, detail, title, status: _status, ...details } }) {
  return new ApiError(detail ?? title, { code, status, details });
}

const getServerTime = (response) => Date.parse(response.headers['server-time']);

/** False for the page of a captive portal, the error page of a proxy, and a truncated body. */
function isApiResponse(response) {
  return !Number.isNaN(getServerTime(response)) && (response.status === 204 || isPlainObject(response.data));
}

/**
 * @typedef {Record<'get' | 'post' | 'put' | 'patch' | 'delete',
 *   (url: string, data?: unknown, config?: import('axios').AxiosRequestConfig) => Promise<any>>} ApiClient
 *   Each method resolves with the response body, or rejects with an ApiError.
 */

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} [options.token] The session token.
 * @param {import('../store/createServerClock').ServerClock} options.clock Learns its offset from each response.
 * @param {(isReachable: boolean) => void} [options.onReachability] Called after each request.
 * @param {() => void} [options.onUnauthorized] Called on a 401.
 * @returns {ApiClient}
 */
export function createApiClient({ apiUrl, token, clock, onReachability = noop, onUnauthorized = noop }) {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function fetchResponse(config) {
    try {
      return await http.request(config);
    } catch (error) {
      if (isCancel(error)) throw new ApiError('the request was aborted', { code: 'request_aborted' });
      onReachability(false);
      // The axios error holds the token and the request body, so it is not kept as a cause.
      throw createNetworkError(error.code);
    }
  }

  async function sendRequest(config) {
    const sentAt = clock.getDeviceTime();
    const response = await fetchResponse(config);

    if (!isApiResponse(response)) {
      // A reverse proxy enforces its own body size limit, which no retry can pass.
      if (response.status === 413) {
        throw new ApiError('a proxy refused the body size', { code: 'payload_too_large', status: 413 });
      }
      onReachability(false);
      throw createNetworkError(`status ${response.status} from an intermediary`);
    }

    clock.synchronize({ serverTime: getServerTime(response), sentAt });
    onReachability(true);
    if (response.status === 401) onUnauthorized();
    if (response.status >= 400) throw createProblemError(response);
    return response.data;
  }

  const createMethod = (method) => (url, data, config) => sendRequest({ ...config, method, url, data });
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
