import { getContent, listDifferences, listMediaIds } from "../merge-records.js";
import { NOTES_LAYER_ID } from "../notes-layer-id.js";
import { listEntryMedia } from "./entry-transitions.js";

/**
 * Whether the installed package holds this record's state or a newer one.
 * Packages hold neither notes nor uploaded photos.
 */
export function isCoveredByPackage({ type, local, server }, packageSequence) {
  return (
    type === "feature" &&
    local === null &&
    server !== null &&
    server.media.length === 0 &&
    server.sequence <= packageSequence
  );
}

/** Creates the replica's read methods, which present entries in the app's data model. */
export function createReplicaQueries(state) {
  function presentMediaItem(entry, reference) {
    return (
      state.getMediaItem(reference.id) ?? {
        ...reference,
        ownerType: entry.type,
        ownerId: entry.id,
        localUri: null,
        syncState: reference.remoteKey ? "uploaded" : "error",
      }
    );
  }

  function getReceipt({ id, local, server, acknowledged }) {
    if (local) return "device";
    if (!acknowledged) return null;
    const layerId = server.layerId ?? NOTES_LAYER_ID;
    const cursor = state
      .getMetadata()
      .imports.find((candidate) => candidate.layerId === layerId);
    const isImported =
      cursor &&
      cursor.sequence >= acknowledged.sequence &&
      !cursor.pendingIds.includes(id);
    return isImported ? "office" : "server";
  }

  function presentContent(entry, value) {
    return {
      ...getContent(value),
      id: entry.id,
      media: value.media.map((reference) => presentMediaItem(entry, reference)),
      [entry.type === "feature" ? "mediaIds" : "photoIds"]: listMediaIds(value),
    };
  }

  function presentRecord(entry) {
    const { local, server } = entry;
    const origin = local ? entry.base : server;
    return {
      ...presentContent(entry, local ?? server),
      ...(entry.type === "feature"
        ? {
            localState: getLocalState(entry),
            excluded: !local && Boolean(server.excluded),
          }
        : { syncState: getSyncState(entry) }),
      ...(server?.isGeometryReadOnly && { isGeometryReadOnly: true }),
      serverVersion: origin?.serverVersion ?? 0,
      author: local ? null : server.author,
      receipt: getReceipt(entry),
      error: entry.error,
      hasConflict: entry.conflict !== null,
      // Identifies this exact state when an editor passes the record back as `base`.
      origin: {
        mutationId: local?.mutationId ?? null,
        sequence: origin?.sequence ?? null,
        revisionId: origin?.revisionId ?? null,
        restoreCount: state.getMetadata().restoreCount,
      },
    };
  }

  function isPresent(entry, type) {
    return (
      entry?.type === type &&
      (entry.local ?? entry.server) !== null &&
      !isCoveredByPackage(entry, state.getPackageSequence())
    );
  }

  function getRecord(type, id) {
    const entry = state.getEntry(id);
    return isPresent(entry, type) ? presentRecord(entry) : undefined;
  }

  function listRecords(type) {
    return state
      .listEntries()
      .filter((entry) => isPresent(entry, type))
      .map(presentRecord);
  }

  function presentConflict(entry) {
    const { type, id, base, local, conflict } = entry;
    return {
      type,
      id,
      featureId: id,
      localVersion: presentRecord(entry),
      serverVersion: { ...conflict, ...presentContent(entry, conflict) },
      resolution: null,
      differences: listDifferences({ base, mine: local, server: conflict }),
    };
  }

  function listMediaItems() {
    const mediaItems = new Map();
    for (const entry of state.listEntries()) {
      for (const reference of listEntryMedia(entry)) {
        mediaItems.set(reference.id, presentMediaItem(entry, reference));
      }
    }
    return Array.from(mediaItems.values());
  }

  return {
    listMediaItems,
    getFeature: (id) => getRecord("feature", id),
    listFeatures: () => listRecords("feature"),
    getNote(id) {
      const note = getRecord("note", id);
      return note?.deleted ? undefined : note;
    },
    listNotes: () => listRecords("note").filter((note) => !note.deleted),
    hasEdit: ({ id, editId }) =>
      Boolean(editId) && state.getEntry(id)?.editId === editId,
    getPendingCounts: state.getPendingCounts,
    listPendingItems: () =>
      state.listPendingEntries().map((entry) => ({
        type: entry.type,
        id: entry.id,
        record: presentRecord(entry),
        error: entry.error,
      })),
    listConflicts: () =>
      state
        .listPendingEntries()
        .filter((entry) => entry.conflict)
        .map(presentConflict),
    listDiscardedRecords: () =>
      state
        .listEntries()
        .flatMap((entry) =>
          entry.discarded.map((content) => ({ ...content, id: entry.id })),
        ),
    getLastSyncRun: () => state.getMetadata().lastSyncRun,
  };
}

function getLocalState({ local, base }) {
  if (!local) return "clean";
  if (local.deleted) return "deleted";
  return base ? "modified" : "created";
}

function getSyncState({ local, error }) {
  if (!local) return "synced";
  return error ? "error" : "pending";
}
