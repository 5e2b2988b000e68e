import { openDatabase } from "../geopackage/open-database.js";

/**
 * Copies an SQLite file under its locks. GDAL gets only such copies: in
 * WebAssembly it ignores file locks and deletes another process's `-wal` file.
 *
 * @param {string} filePath
 * @param {string} snapshotPath
 */
export function writeSnapshot(filePath, snapshotPath) {
  const database = openDatabase(filePath, { readOnly: true });
  try {
    database.prepare("VACUUM INTO ?").run(snapshotPath);
  } finally {
    database.close();
  }
}
