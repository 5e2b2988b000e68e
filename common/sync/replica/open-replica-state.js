import { dequal } from "dequal/lite";
import { listEntryMedia } from "./entry-transitions.js";

const RECORD_FORMAT_VERSION = 1;

const METADATA_KEY = "metadata";
const ENTRY_KEY_PREFIX = "record:";
const MEDIA_KEY_PREFIX = "media:";

const INITIAL_METADATA = {
  checkpoint: null,
  cursors: { features: 0, unpackaged: 0 },
  packageVersion: null,
  packageCheckpoint: null,
  isPackageLost: false,
  restoreCount: 0,
  imports: [],
  batchScale: 1,
  lastSyncRun: null,
};

/**
 * Loads a replica's keys into memory and keeps both in step: memory changes
 * only after the write has succeeded.
 *
 * @param {{ readAll: Function, write: Function }} storage
 * @throws An error with `code` "newerVersion" if a newer app wrote a key.
 */
export async function openReplicaState(storage) {
  const entries = new Map();
  const mediaItems = new Map();
  const countsByPendingId = new Map();
  const totalCounts = {
    editCount: 0,
    noteCount: 0,
    photoCount: 0,
    conflictCount: 0,
  };
  const listeners = new Set();
  let metadata = INITIAL_METADATA;
  let queue = Promise.resolve();

  for (const [key, { formatVersion, ...value }] of await storage.readAll()) {
    if (formatVersion > RECORD_FORMAT_VERSION)
      throw createVersionError(formatVersion);
    if (key === METADATA_KEY) metadata = value;
    else if (key.startsWith(ENTRY_KEY_PREFIX)) entries.set(value.id, value);
    else if (key.startsWith(MEDIA_KEY_PREFIX)) mediaItems.set(value.id, value);
  }
  for (const id of entries.keys()) updateCounts(id);

  /** Returns a photo's key on the server, or null while it has to be uploaded. */
  function getRemoteKey(reference) {
    return (mediaItems.get(reference.id) ?? reference).remoteKey ?? null;
  }

  /** Returns the photos that must be uploaded before the entry's edit is sent. */
  function listPendingMedia(entry) {
    return (entry.local?.media ?? []).filter(
      (reference) => !getRemoteKey(reference),
    );
  }

  function updateCounts(id) {
    const entry = entries.get(id);
    const previous = countsByPendingId.get(id);
    const current = entry?.local && {
      editCount: entry.type === "feature" ? 1 : 0,
      noteCount: entry.type === "note" ? 1 : 0,
      photoCount: listPendingMedia(entry).length,
      conflictCount: entry.conflict ? 1 : 0,
    };
    for (const name of Object.keys(totalCounts)) {
      totalCounts[name] += (current?.[name] ?? 0) - (previous?.[name] ?? 0);
    }
    if (current) countsByPendingId.set(id, current);
    else countsByPendingId.delete(id);
  }

  function notifyListeners(changedEntries) {
    const listIds = (type) =>
      changedEntries.filter((entry) => entry.type === type).map(({ id }) => id);
    const change = { featureIds: listIds("feature"), noteIds: listIds("note") };
    for (const listener of listeners) listener(change);
  }

  function createMediaWrite(mediaItem, isUnsynced) {
    return [
      MEDIA_KEY_PREFIX + mediaItem.id,
      addFormatVersion(mediaItem),
      { isUnsynced },
    ];
  }

  /** Drops the media records that no value references, and the file copies of synced ones. */
  async function releaseMedia(previousEntries) {
    const writes = new Map();
    for (const previous of previousEntries) {
      const entry = entries.get(previous.id);
      const referencedIds = entry
        ? listEntryMedia(entry).map(({ id }) => id)
        : [];
      for (const { id } of listEntryMedia(previous)) {
        if (mediaItems.get(id)?.ownerId !== previous.id) continue;
        if (!referencedIds.includes(id)) {
          mediaItems.delete(id);
          writes.set(id, [MEDIA_KEY_PREFIX + id, null, { isUnsynced: false }]);
        } else if (hasUnsyncedContent(previous) && !hasUnsyncedContent(entry)) {
          writes.set(id, createMediaWrite(mediaItems.get(id), false));
        }
      }
    }
    // The owners are already saved, and a leftover media key changes no result.
    if (writes.size > 0)
      await storage.write(Array.from(writes.values())).catch(() => {});
  }

  async function writeEntries(changedEntries) {
    if (changedEntries.length === 0) return;
    await storage.write(
      changedEntries.map((entry) => [
        ENTRY_KEY_PREFIX + entry.id,
        isEmpty(entry) ? null : addFormatVersion(entry),
        { isUnsynced: hasUnsyncedContent(entry) },
      ]),
    );
    const previousEntries = changedEntries
      .map(({ id }) => entries.get(id))
      .filter(Boolean);
    for (const entry of changedEntries) {
      if (isEmpty(entry)) entries.delete(entry.id);
      else entries.set(entry.id, entry);
      updateCounts(entry.id);
    }
    await releaseMedia(previousEntries);
    notifyListeners(changedEntries);
  }

  async function writeMediaItems(changedItems, { isUnsynced }) {
    if (changedItems.length === 0) return;
    await storage.write(
      changedItems.map((mediaItem) => createMediaWrite(mediaItem, isUnsynced)),
    );
    for (const mediaItem of changedItems) {
      mediaItems.set(mediaItem.id, mediaItem);
      updateCounts(mediaItem.ownerId);
    }
    notifyListeners(
      changedItems.map(({ ownerId }) => entries.get(ownerId)).filter(Boolean),
    );
  }

  /** `listAffectedEntries` names the records whose views the change alters. */
  async function writeMetadata(changes, listAffectedEntries) {
    const updated = { ...metadata, ...changes };
    if (dequal(updated, metadata)) return;
    await storage.write([
      [METADATA_KEY, addFormatVersion(updated), { isUnsynced: false }],
    ]);
    metadata = updated;
    if (listAffectedEntries) notifyListeners(listAffectedEntries());
  }

  return {
    getRemoteKey,
    listPendingMedia,
    writeEntries,
    writeMediaItems,
    writeMetadata,
    getEntry: (id) => entries.get(id),
    listEntries: () => Array.from(entries.values()),
    listPendingEntries: () =>
      Array.from(countsByPendingId.keys(), (id) => entries.get(id)),
    getMediaItem: (id) => mediaItems.get(id),
    getMetadata: () => metadata,
    getPendingCounts: () => ({ ...totalCounts }),
    /** The sequence up to which the installed package holds the server's features. */
    getPackageSequence: () =>
      metadata.isPackageLost ? 0 : (metadata.packageCheckpoint?.sequence ?? 0),
    /** Wraps a read-modify-write function so that no two of them interleave. */
    serialize:
      (update) =>
      (...parameters) => {
        const result = queue.then(() => update(...parameters));
        queue = result.catch(() => {});
        return result;
      },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function addFormatVersion(value) {
  return { formatVersion: RECORD_FORMAT_VERSION, ...value };
}

function hasUnsyncedContent(entry) {
  return entry.local !== null || entry.discarded.length > 0;
}

function isEmpty(entry) {
  return entry.server === null && !hasUnsyncedContent(entry);
}

function createVersionError(formatVersion) {
  const error = new Error(
    `The records on this device have format version ${formatVersion}, and this app reads version ${RECORD_FORMAT_VERSION}. Upgrade Fieldpeg.`,
  );
  error.code = "newerVersion";
  return error;
}
