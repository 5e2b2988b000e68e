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
 * Returns the bytes of the documents that a .qgz or .kmz archive wraps.
 *
 * @param {string} filePath
 * @param {string} extension The documents', in lower case.
 * @returns {Uint8Array[]} At least one.
 */
export function readZippedDocuments(filePath, extension) {
  const entries = listZipEntries(filePath).filter(({ name }) =>
    name.toLowerCase().endsWith(extension),
  );
  if (entries.length === 0)
    throw createSourceError(filePath, `holds no ${extension} file.`);
  if (
    entries.reduce((sum, { originalSize }) => sum + originalSize, 0) >
    MAX_DOCUMENT_BYTES
  ) {
    throw createSourceError(
      filePath,
      `its ${extension} content is larger than the limit of ${MAX_DOCUMENT_BYTES / 1e6} MB.`,
    );
  }
  const names = new Set(entries.map(({ name }) => name));
  return Object.values(unzipFile(filePath, ({ name }) => names.has(name)));
}
