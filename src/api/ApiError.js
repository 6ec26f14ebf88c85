export const NETWORK_ERROR = 'network_error';

/** A failed request. `code` is the problem document's, or `network_error` if the API did not answer. */
export class ApiError extends Error {
  /**
   * @param {string} message
   * @param {{ code: string, status?: number | null, details?: object }} options
   */
  constructor(message, { code, status = null, details = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
