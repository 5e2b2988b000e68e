import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

/**
 * @typedef {object} BlobStorage
 * @property {(options: { key: string, filePath: string, sha256: string }) => Promise<void>} putFile
 *   Durable once it resolves. It may move the file.
 * @property {(key: string) => Promise<boolean>} hasBlob
 * @property {(options: { key: string, start: number, end: number }) => Promise<import("node:stream").Readable | null>} openStream
 *   `end` is inclusive. Null if the blob does not exist.
 * @property {(prefix: string) => AsyncIterable<{ key: string, modifiedAt: Date }>} iterateBlobs
 * @property {(key: string) => Promise<void>} deleteBlob
 */

/**
 * Stores blobs as files. `putFile` needs a file on the same file system.
 *
 * @param {{ rootDirectory: string }} options
 * @returns {BlobStorage}
 */
export function createDirectoryStorage({ rootDirectory }) {
  const getPath = (key) => path.join(rootDirectory, key);
  const getStats = (key) => stat(getPath(key)).catch(ignoreMissingFile);

  return {
    async putFile({ key, filePath }) {
      const directory = path.dirname(getPath(key));
      await mkdir(directory, { recursive: true });
      await flushToDisk(filePath, "r+");
      await rename(filePath, getPath(key));
      // Windows cannot flush a directory.
      if (process.platform !== "win32") await flushToDisk(directory, "r");
    },
    hasBlob: async (key) => (await getStats(key)) !== null,
    async openStream({ key, start, end }) {
      const file = await open(getPath(key)).catch(ignoreMissingFile);
      return file && file.createReadStream({ start, end });
    },
    async *iterateBlobs(prefix) {
      for (const name of (await readdir(getPath(prefix)).catch(
        ignoreMissingFile,
      )) ?? []) {
        const stats = await getStats(prefix + name);
        if (stats) yield { key: prefix + name, modifiedAt: stats.mtime };
      }
    },
    deleteBlob: (key) => rm(getPath(key), { force: true }),
  };
}

async function flushToDisk(filePath, flags) {
  const file = await open(filePath, flags);
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

function ignoreMissingFile(error) {
  if (error.code !== "ENOENT") throw error;
  return null;
}
