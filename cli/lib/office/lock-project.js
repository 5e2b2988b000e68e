import path from "node:path";
import { CommandError } from "../command-error.js";
import { openDatabase } from "../geopackage/open-database.js";

const LOCK_FILE_NAME = ".fieldpeg.lock";

/**
 * Excludes other publishes and imports in this directory. It is an SQLite lock,
 * which the operating system releases if the process is killed.
 *
 * @param {string} projectDirectory
 * @returns {{ close: () => void }}
 */
export function lockProject(projectDirectory) {
  const database = openDatabase(path.join(projectDirectory, LOCK_FILE_NAME));
  try {
    database.exec("PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE");
  } catch (error) {
    database.close();
    if (error.sqliteCodeName !== "SQLITE_BUSY") throw error;
    throw new CommandError(
      "Another publish or import is running in this directory. Try again when it has finished.",
    );
  }
  return { close: () => database.close() };
}
