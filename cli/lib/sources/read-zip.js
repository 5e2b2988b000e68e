import { readFileSync } from "node:fs";

import { unzipSync } from "fflate";

import { createSourceError } from "./source-error.js";

const MAX_DOCUMENT_BYTES = 200_000_000;

function unzipFile(filePath, filter) {
  const bytes = readFileSync(filePath);
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw createSourceError(
      filePath,
      `is not a readable ZIP archive (${error.message}).`,
    );
  }
}

/**
 * Lists the entries of a ZIP archive without inflating them, less macOS's metadata.
 *
 * @param {string} filePath
 * @returns {{ name: string, originalSize: number }[]}
 */
export function listZipEntries(filePath) {
  const entries = [];
  unzipFile(filePath, (entry) => {
    if (!entry.name.startsWith("__MACOSX/")) entries.push(entry);
    return false;
  });
  return entries;
}

/**
 * Returns the bytes of the document that a .qgz or .kmz archive wraps.
 *
 * @param {string} filePath
 * @param {string} extension The document's, in lower case.
 */
export function readZippedDocument(filePath, extension) {
  const entry = listZipEntries(filePath).find(({ name }) =>
    name.toLowerCase().endsWith(extension),
  );
  if (!entry) throw createSourceError(filePath, `holds no ${extension} file.`);
  if (entry.originalSize > MAX_DOCUMENT_BYTES) {
    throw createSourceError(
      filePath,
      `its ${extension} file is larger than the limit of ${MAX_DOCUMENT_BYTES / 1e6} MB.`,
    );
  }
  return unzipFile(filePath, ({ name }) => name === entry.name)[entry.name];
}
