import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { CommandError } from "../../command-error.js";
import { openDatabase } from "../../geopackage/open-database.js";

/**
 * Holds one writable connection per GeoPackage. In a dry run, everything happens
 * inside one transaction per file, which `close()` rolls back.
 *
 * @param {{ isDryRun: boolean }} options
 */
export function openGeoPackageFiles({ isDryRun }) {
  const filesByPath = new Map();

  /** @returns {{ database: object, runTransaction: (work: () => unknown) => Promise<unknown> }} */
  function getFile(filePath, open = openDatabase) {
    if (!filesByPath.has(filePath)) {
      const file = createFile({ filePath, database: open(filePath) });
      filesByPath.set(filePath, file);
      if (isDryRun) file.executeSql("BEGIN IMMEDIATE");
    }
    return filesByPath.get(filePath);
  }

  return {
    getFile,
    /** Runs `work` with every file in a transaction. Each commits alone, and an error rolls all back. */
    async runTransactions(work) {
      const runNested = ([file, ...others]) =>
        file ? file.runTransaction(() => runNested(others)) : work();
      const result = await runNested([...filesByPath.values()]);
      // `work` can block the event loop for minutes. This lets Node drop the
      // connections that the server closed meanwhile, before a request reuses one.
      await setTimeout(1);
      return result;
    },
    close() {
      for (const { database } of filesByPath.values()) {
        if (database.isTransaction) database.exec("ROLLBACK");
        database.close();
      }
    },
  };
}

function createFile({ filePath, database }) {
  function executeSql(statement) {
    try {
      database.exec(statement);
    } catch (error) {
      const advice =
        error.sqliteCodeName === "SQLITE_BUSY"
          ? " Save or stop editing in the desktop GIS, then try again."
          : "";
      throw new CommandError(
        `${path.basename(filePath)} cannot be written (${error.message}).${advice}`,
      );
    }
  }

  /** Inside another transaction, `work` becomes part of it. */
  async function runTransaction(work) {
    if (database.isTransaction) return work();
    executeSql("BEGIN IMMEDIATE");
    try {
      const result = await work();
      executeSql("COMMIT");
      return result;
    } finally {
      if (database.isTransaction) database.exec("ROLLBACK");
    }
  }

  // Random ids touch index pages all over the file. A negative size is in KiB.
  executeSql("PRAGMA cache_size = -131072");
  return { database, executeSql, runTransaction };
}
