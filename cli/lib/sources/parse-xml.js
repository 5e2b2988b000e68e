import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";

import { createSourceError } from "./source-error.js";

/**
 * Parses XML into a DOM. Entities of a DOCTYPE are never expanded or fetched.
 *
 * @param {string} text
 * @param {string} filePath Named in errors.
 * @throws {CommandError}
 */
export function parseXml(text, filePath) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      text.trimStart(),
      "text/xml",
    );
  } catch (error) {
    throw createSourceError(
      filePath,
      `is not well-formed XML near line ${error.locator?.lineNumber || 1}.`,
    );
  }
}
