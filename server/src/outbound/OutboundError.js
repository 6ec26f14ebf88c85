/**
 * A download that gave no complete response. It holds no URL, host name or `cause`, since a URL is user data
 * and errors are logged.
 */
export class OutboundError extends Error {
  /**
   * @param {'invalid_url' | 'address_refused' | 'timeout' | 'too_many_redirects' | 'too_large' | 'network_error'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'OutboundError';
    this.code = code;
  }
}
