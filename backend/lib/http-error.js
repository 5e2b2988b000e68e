/** A refusal that is sent to the client as `{ error: { code, message } }`. */
export class HttpError extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code One of `ERROR_CODES`.
   * @param {string} message
   */
  constructor(statusCode, code, message) {
    super(message);
    this.name = "HttpError";
    this.statusCode = statusCode;
    this.code = code;
  }
}
