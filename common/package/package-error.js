/** A package that cannot be read. `code` is "damaged" or "newerVersion". */
export class PackageError extends Error {
  /**
   * @param {"damaged" | "newerVersion"} code
   * @param {string} message
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = "PackageError";
    this.code = code;
  }
}

/**
 * Wraps a function that decodes package bytes, so that whatever a damaged file makes it throw
 * reaches the caller as a PackageError.
 *
 * @template {Function} T
 * @param {T} decode
 * @returns {T}
 */
export function guardDecoding(decode) {
  return (...parameters) => {
    try {
      return decode(...parameters);
    } catch (error) {
      if (error instanceof PackageError) throw error;
      throw new PackageError(
        "damaged",
        `The package is damaged: ${error.message}`,
        { cause: error },
      );
    }
  };
}

/** Applies `guardDecoding` to each function of `methods`. */
export function guardMethods(methods) {
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      guardDecoding(method),
    ]),
  );
}
