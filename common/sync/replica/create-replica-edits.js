import { getContent, listDifferences } from "../merge-records.js";
import {
  clearEdit,
  createEntry,
  resolveConflict,
} from "./entry-transitions.js";

/** Creates the replica's write methods for the user's actions. */
export function createReplicaEdits({ state, createId, getTimestamp }) {
  /** Returns the server revision behind the record that an editor opened, or null if there is none. */
  function findRevision(entry, { serverVersion, origin }) {
    const { packageCheckpoint, isPackageLost, restoreCount } =
      state.getMetadata();
    if (!origin) {
      return isPackageLost || !serverVersion
        ? null
        : { serverVersion, ...packageCheckpoint };
    }
    const { mutationId, sequence, revisionId } = origin;
    if (mutationId && mutationId === entry.acknowledged?.mutationId)
      return entry.acknowledged;
    // Version numbers from before a restore may since name other revisions.
    const isVerified =
      origin.restoreCount === restoreCount ||
      revisionId === entry.server?.revisionId;
    return isVerified && serverVersion > 0
      ? { serverVersion, sequence, revisionId }
      : null;
  }

  function findBase(entry, opened) {
    if (!opened) return entry.base;
    if (entry.local && opened.origin?.mutationId === entry.local.mutationId)
      return entry.base;
    const revision = findRevision(entry, opened);
    if (!revision) return null;
    const { serverVersion, sequence, revisionId } = revision;
    const media = (opened.media ?? []).map(createMediaReference);
    return {
      ...getContent(opened),
      media,
      serverVersion,
      sequence,
      revisionId,
    };
  }

  async function saveRecord({
    type,
    id,
    opened,
    content,
    packageVersion,
    editId = null,
  }) {
    const entry = state.getEntry(id) ?? createEntry({ type, id });
    const base = findBase(entry, opened);
    const wasSent = entry.wasSent || opened?.serverVersion > 0;
    if (content.deleted && !wasSent)
      return state.writeEntries([clearEdit(entry)]);

    const newMediaItems = content.media
      .filter(
        (mediaItem) => mediaItem.localUri && !state.getMediaItem(mediaItem.id),
      )
      .map((mediaItem) => ({
        ...createMediaReference(mediaItem),
        ownerType: type,
        ownerId: id,
        localUri: mediaItem.localUri,
        syncState: mediaItem.remoteKey ? "uploaded" : "pending",
      }));
    await state.writeMediaItems(newMediaItems, { isUnsynced: true });

    const media = content.media.map(createMediaReference);
    const local = { ...content, media, packageVersion, mutationId: createId() };
    await state.writeEntries([
      { ...entry, base, local, error: null, wasSent, editId },
    ]);
  }

  function saveFeature({
    id,
    layerId,
    packageVersion,
    base,
    geometry,
    attributes,
    media,
    editId,
  }) {
    const content = getContent({
      layerId,
      geometry,
      attributes,
      media,
      modifiedAt: getTimestamp(),
    });
    return saveRecord({
      type: "feature",
      id,
      opened: base,
      content,
      packageVersion,
      editId,
    });
  }

  function saveNote({ id, base, kind, geometry, text, media, editId }) {
    const createdAt = base?.createdAt ?? getTimestamp();
    const content = getContent({ kind, geometry, text, media, createdAt });
    return saveRecord({ type: "note", id, opened: base, content, editId });
  }

  function deleteFeature({ base, packageVersion }) {
    const content = { ...createTombstone(base), modifiedAt: getTimestamp() };
    return saveRecord({
      type: "feature",
      id: base.id,
      opened: base,
      content,
      packageVersion,
    });
  }

  function deleteNote({ base }) {
    return saveRecord({
      type: "note",
      id: base.id,
      opened: base,
      content: createTombstone(base),
    });
  }

  async function discardItem(id) {
    const entry = state.getEntry(id);
    if (entry?.local) await state.writeEntries([clearEdit(entry)]);
  }

  async function resolveOneConflict({ id, resolution, choices }) {
    const entry = state.getEntry(id);
    if (!entry?.conflict) return;
    await state.writeEntries([
      resolveConflict(entry, { resolution, choices, mutationId: createId() }),
    ]);
  }

  /** Resolves with the number of conflicts merged. */
  async function mergeDisjointConflicts() {
    const mergedEntries = state
      .listPendingEntries()
      .filter(hasDisjointConflict)
      .map((entry) =>
        resolveConflict(entry, { resolution: "merge", mutationId: createId() }),
      );
    await state.writeEntries(mergedEntries);
    return mergedEntries.length;
  }

  // Features that the package covers disappear at once. Their keys stay until
  // the next sync has shown that the server did not lose them in a restore.
  function applyPackage({ manifest, packageVersion }) {
    const metadata = state.getMetadata();
    const packageCheckpoint = manifest.checkpoint ?? null;
    const isPackageLost =
      metadata.isPackageLost &&
      packageCheckpoint?.revisionId === metadata.packageCheckpoint.revisionId;
    return state.writeMetadata(
      { packageVersion, packageCheckpoint, isPackageLost },
      state.listEntries,
    );
  }

  return {
    saveFeature: state.serialize(saveFeature),
    saveNote: state.serialize(saveNote),
    deleteFeature: state.serialize(deleteFeature),
    deleteNote: state.serialize(deleteNote),
    discardItem: state.serialize(discardItem),
    resolveConflict: state.serialize(resolveOneConflict),
    mergeDisjointConflicts: state.serialize(mergeDisjointConflicts),
    applyPackage: state.serialize(applyPackage),
  };
}

/** Returns the members of a MediaItem that mean the same on every device. */
function createMediaReference({
  id,
  remoteKey,
  mime,
  bytes,
  capturedAt,
  lat,
  lon,
}) {
  return {
    id,
    remoteKey: remoteKey ?? null,
    mime,
    bytes,
    capturedAt: capturedAt ?? null,
    lat: lat ?? null,
    lon: lon ?? null,
  };
}

function createTombstone(record) {
  return { ...getContent(record), deleted: true, media: [] };
}

function hasDisjointConflict({ base, local, conflict }) {
  if (!conflict) return false;
  const differences = listDifferences({ base, mine: local, server: conflict });
  return differences.every((difference) => difference.changedBy !== "both");
}
