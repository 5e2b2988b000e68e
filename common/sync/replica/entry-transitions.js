// Pure state transitions of one record. One storage key holds the whole entry,
// because the phone's storage has no transaction across keys.

import {
  getContent,
  isSameContent,
  listAddedMedia,
  mergeRecords,
} from "../merge-records.js";

// No package has this version, so the server checks only the item's structure.
const UNKNOWN_PACKAGE_VERSION = 0;

const NO_EDIT = {
  base: null,
  local: null,
  inFlight: null,
  conflict: null,
  error: null,
};

/**
 * @typedef {object} Entry
 * @property {"feature" | "note"} type
 * @property {string} id
 * @property {object | null} server The newest server record seen.
 * @property {object | null} base The record that `local` started from; null for a new one.
 * @property {object | null} local The unsynced content, with its `mutationId` and `packageVersion`.
 * @property {object | null} inFlight The item that was sent and has no result yet.
 * @property {object | null} conflict The server record displayed against `local`.
 * @property {{ code: string, message: string } | null} error
 * @property {object | null} acknowledged The revision of this user's last accepted mutation.
 * @property {object[]} discarded Contents that lost a conflict; they stay exportable.
 * @property {boolean} wasSent
 * @property {string | null} editId
 */

/** @returns {Entry} */
export function createEntry({ type, id }) {
  return {
    type,
    id,
    server: null,
    ...NO_EDIT,
    acknowledged: null,
    discarded: [],
    wasSent: false,
    editId: null,
  };
}

/** Removes the unsynced edit. */
export function clearEdit(entry) {
  return { ...entry, ...NO_EDIT };
}

/** Stores a record from the server. It never changes an edit's base or a displayed conflict. */
export function receiveRecord(entry, record) {
  const isOlder = record.serverVersion < (entry.server?.serverVersion ?? 0);
  return isOlder ? entry : { ...entry, server: record };
}

/** Applies the server's result for `entry.inFlight`. */
export function applyResult(entry, result) {
  if (result.status === 200) return acknowledgeMutation(entry, result);
  if (result.status === 409) return receiveConflict(entry, result.record);
  const isSuperseded = entry.local.mutationId !== result.mutationId;
  const { code, message } = result.error;
  return {
    ...entry,
    inFlight: null,
    error: isSuperseded ? null : { code, message },
  };
}

/**
 * Resolves the displayed conflict. "mine" and "merge" become a new mutation on
 * the displayed version, so a third edit conflicts again.
 */
export function resolveConflict(entry, { resolution, choices, mutationId }) {
  const { base, local, conflict } = entry;
  if (resolution === "mine") {
    // The conflict screen shows no photos, so the other author's are kept.
    const media = [
      ...local.media,
      ...listAddedMedia({ base, mine: local, server: conflict }),
    ];
    return rebaseEdit(entry, { ...local, media, mutationId });
  }
  const discarded = [...entry.discarded, getContent(local)];
  if (resolution === "server") return { ...clearEdit(entry), discarded };
  if (resolution !== "merge") {
    throw new Error(
      `resolveConflict: resolution must be "mine", "server" or "merge", got ${resolution}`,
    );
  }
  const merged = mergeRecords({ base, mine: local, server: conflict, choices });
  const hasServerChoice = Object.values(choices ?? {}).includes("server");
  return rebaseEdit(hasServerChoice ? { ...entry, discarded } : entry, {
    ...merged,
    mutationId,
  });
}

/** Makes what the server lost in a restore pending again, as a new record. */
export function recoverEntry(entry, { missingIds, createId }) {
  const isLost = (record) => missingIds.has(record?.revisionId);
  const omitLost = (record) => (isLost(record) ? null : record);
  const { server, base, local, conflict, acknowledged } = entry;
  if (![server, base, conflict].some(isLost)) return entry;

  const isLostCopyHidden =
    local && isLost(server) && server.revisionId !== base?.revisionId;
  const content = local ?? {
    ...getContent(server),
    packageVersion: UNKNOWN_PACKAGE_VERSION,
  };
  return {
    ...clearEdit(entry),
    server: omitLost(server),
    base: omitLost(base),
    local: { ...content, mutationId: createId() },
    acknowledged: omitLost(acknowledged),
    discarded: isLostCopyHidden
      ? [...entry.discarded, getContent(server)]
      : entry.discarded,
    wasSent: true,
  };
}

/** Returns the media of every value that the entry holds. Ids can repeat. */
export function listEntryMedia({
  server,
  local,
  inFlight,
  conflict,
  discarded,
}) {
  return [server, local, inFlight, conflict, ...discarded].flatMap(
    (value) => value?.media ?? [],
  );
}

function acknowledgeMutation(
  entry,
  { mutationId, serverVersion, sequence, revisionId, author },
) {
  const revision = { serverVersion, sequence, revisionId };
  const record = {
    ...getContent(entry.inFlight),
    id: entry.id,
    ...revision,
    author,
  };
  // A pulled copy of this revision also holds what the server merged into it.
  const isPulled = entry.server?.revisionId === revisionId;
  const updated = {
    ...(isPulled ? entry : receiveRecord(entry, record)),
    acknowledged: { mutationId, ...revision },
  };
  if (entry.local.mutationId === mutationId) return clearEdit(updated);

  const isSuccessor =
    (entry.base?.serverVersion ?? 0) === entry.inFlight.serverVersion;
  return {
    ...updated,
    inFlight: null,
    error: null,
    base: isSuccessor ? record : entry.base,
  };
}

function receiveConflict(entry, record) {
  const updated = receiveRecord(entry, record);
  // After a restore, several clients resend the same lost record.
  if (!entry.base && isSameContent(entry.local, record))
    return clearEdit(updated);
  return { ...updated, inFlight: null, error: null, conflict: record };
}

function rebaseEdit(entry, local) {
  if (isSameContent(local, entry.conflict)) return clearEdit(entry);
  return { ...entry, base: entry.conflict, local, conflict: null, error: null };
}
