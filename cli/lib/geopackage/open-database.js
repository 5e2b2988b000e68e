import { DatabaseSync } from "@photostructure/sqlite";

import { decodeGeometry } from "./decode-geometry.js";
import { getEnvelope } from "./get-envelope.js";

/** How long to wait for a lock that the desktop GIS holds. */
const BUSY_TIMEOUT_MS = 10_000;
const ENVELOPE_FUNCTION_NAMES = ["ST_MinX", "ST_MinY", "ST_MaxX", "ST_MaxY"];

/**
 * Opens an SQLite file with the functions that GeoPackage R-tree triggers call.
 * The result has the API of `node:sqlite`'s DatabaseSync.
 *
 * @param {string} filePath Created if it is missing and `readOnly` is false.
 * @param {object} [options]
 * @param {boolean} [options.readOnly]
 */
export function openDatabase(filePath, { readOnly = false } = {}) {
  const database = new DatabaseSync(filePath, {
    readOnly,
    timeout: BUSY_TIMEOUT_MS,
  });
  const options = { deterministic: true };
  database.function("ST_IsEmpty", options, (blob) =>
    decodeGeometry(blob).geometry ? 0 : 1,
  );
  ENVELOPE_FUNCTION_NAMES.forEach((name, index) => {
    database.function(name, options, (blob) => {
      const { geometry } = decodeGeometry(blob);
      return geometry && getEnvelope(geometry)[index];
    });
  });
  return database;
}

/**
 * Returns `name` as an SQL identifier.
 *
 * @param {string} name
 */
export function quoteIdentifier(name) {
  return `"${name.replaceAll('"', '""')}"`;
}

/**
 * Returns whether `database` has a table or view named `tableName`.
 *
 * @param {DatabaseSync} database
 * @param {string} tableName
 */
export function hasTable(database, tableName) {
  return Boolean(
    database
      .prepare(
        "SELECT 1 FROM sqlite_master WHERE type IN ('table', 'view') AND name = ? COLLATE NOCASE",
      )
      .get(tableName),
  );
}
