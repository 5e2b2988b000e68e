/** A failure that the user can act on. `describeError` words each `code`. */
export class AppError extends Error {
  /**
   * @param {"storageFull" | "damaged" | "newerVersion" | "tooLarge" | "unreachable" | "accountReplaced" | "photoUnreadable"} code
   * @param {string} message For developers.
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}
