import { stripVTControlCharacters } from "node:util";

/** Control characters other than tab and line feed, and bidirectional overrides. */
const CONTROL_PATTERN = /(?![\t\n])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/**
 * Removes everything from `text` that a terminal would execute.
 *
 * @param {string} text
 */
export function stripControlCodes(text) {
  return stripVTControlCharacters(text).replace(CONTROL_PATTERN, "");
}

/**
 * Returns JSON that `stripControlCodes` leaves intact. `JSON.stringify` alone
 * does not escape C1 control characters.
 *
 * @param {unknown} value
 * @param {number} [indentWidth]
 */
export function formatTerminalJson(value, indentWidth) {
  return JSON.stringify(value, null, indentWidth).replace(
    CONTROL_PATTERN,
    (character) =>
      `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
