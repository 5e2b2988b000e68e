import { AppError } from "../app-error.js";
import { toFileName } from "./storage-paths.js";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";
const COPY_DIRECTORY = "record-copies";
/** AsyncStorage's `multiGet` deduplicates keys with `indexOf`, so one call takes quadratic time. */
const READ_BATCH_SIZE = 250;

/**
 * Opens the JSON store of every device record.
 *
 * AsyncStorage silently replaces a database that it cannot open with an empty
 * one. So a value written with `hasFileCopy` is also kept as a file, and the
 * files are read back whenever the database has lost its format version.
 *
 * @param {object} services
 * @param {object} services.keyValueStore AsyncStorage.
 * @param {object} services.files
 */
export async function openDeviceStorage({ keyValueStore, files }) {
  async function readValue(key) {
    return JSON.parse(await keyValueStore.getItem(key));
  }

  async function listKeys(keyPrefix) {
    return (await keyValueStore.getAllKeys()).filter((key) =>
      key.startsWith(keyPrefix),
    );
  }

  /** Resolves with `[key without the prefix, value]` pairs. */
  async function readEntries(keyPrefix) {
    const keys = await listKeys(keyPrefix);
    const pairs = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const batch = keys.slice(index, index + READ_BATCH_SIZE);
      pairs.push(...(await keyValueStore.multiGet(batch)));
    }
    return pairs.map(([key, json]) => [
      key.slice(keyPrefix.length),
      JSON.parse(json),
    ]);
  }

  /** Takes `{ key, value, hasFileCopy }` entries; a null value removes its key. Atomic per key only. */
  async function writeEntries(entries) {
    const pairs = [];
    const removedKeys = [];
    for (const { key, value, hasFileCopy } of entries) {
      if (value === null) {
        removedKeys.push(key);
        continue;
      }
      pairs.push([key, JSON.stringify(value)]);
      if (hasFileCopy) await writeFileCopy(key, value);
    }
    if (pairs.length > 0) await keyValueStore.multiSet(pairs);
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    for (const { key, value, hasFileCopy } of entries) {
      if (value === null || !hasFileCopy) files.removeFile(getCopyPath(key));
    }
  }

  async function writeFileCopy(key, value) {
    const temporaryPath = `${getCopyPath(key)}.tmp`;
    files.writeFile(temporaryPath, JSON.stringify({ key, value }));
    await files.moveFile(temporaryPath, getCopyPath(key));
  }

  async function removeEntries(keyPrefix) {
    await writeEntries(
      (await listKeys(keyPrefix)).map((key) => ({ key, value: null })),
    );
  }

  async function restoreFileCopies() {
    const copies = readFileCopies(files);
    const formatVersion = copies.get(FORMAT_VERSION_KEY) ?? FORMAT_VERSION;
    for (const key of [FORMAT_VERSION_KEY, ...(await listKeys(""))])
      copies.delete(key);
    if (copies.size > 0) {
      await keyValueStore.multiSet(
        [...copies].map(([key, value]) => [key, JSON.stringify(value)]),
      );
    }
    // Written last, so that an interrupted restore runs again.
    await writeEntries([
      { key: FORMAT_VERSION_KEY, value: formatVersion, hasFileCopy: true },
    ]);
    return formatVersion;
  }

  const formatVersion =
    (await readValue(FORMAT_VERSION_KEY)) ?? (await restoreFileCopies());
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      "newerVersion",
      `openDeviceStorage: formatVersion must be at most ${FORMAT_VERSION}, got ${formatVersion}`,
    );
  }
  return { readValue, readEntries, writeEntries, removeEntries };
}

function getCopyPath(key) {
  return `${COPY_DIRECTORY}/${toFileName(key)}.json`;
}

function readFileCopies(files) {
  const copies = new Map();
  // A complete ".json.tmp" is newer than its ".json", and sorts after it.
  for (const name of files.listNames(COPY_DIRECTORY).sort()) {
    const text = files.readText(`${COPY_DIRECTORY}/${name}`);
    try {
      const { key, value } = JSON.parse(text);
      copies.set(key, value);
    } catch {
      // A kill truncated this temporary file, so its write was never reported as saved.
    }
  }
  return copies;
}
