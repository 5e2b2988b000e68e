import { randomUUID } from "node:crypto";

const SCOPE_PREDICATES = {
  all: () => true,
  features: (record) => record.layerId !== null,
  notes: (record) => record.layerId === null,
  unpackaged: (record) => record.isUnpackaged,
};

/** Holds one project's records, revisions and media rows in memory. */
export function createMemoryRevisionLog() {
  const emptyHead = { sequence: 0, revisionId: randomUUID() };
  const revisions = [];
  const revisionsByMutationId = new Map();
  const recordsById = new Map();
  const mediaByKey = new Map();

  function getHead() {
    const { sequence, revisionId } = revisions.at(-1) ?? emptyHead;
    return { sequence, revisionId };
  }

  function listCurrentRecords({ scope, afterSequence, untilSequence }) {
    return revisions
      .slice(afterSequence, untilSequence)
      .filter((revision) => recordsById.get(revision.recordId) === revision)
      .filter(SCOPE_PREDICATES[scope]);
  }

  function listChanges({ scope, cursor, limit, maxBytes }) {
    const candidates = listCurrentRecords({ scope, afterSequence: cursor });
    const records = [];
    let bytes = 0;
    for (const record of candidates) {
      if (records.length === limit || bytes >= maxBytes) break;
      records.push(record);
      bytes += record.contentBytes;
    }
    return {
      head: getHead(),
      records,
      hasMore: records.length < candidates.length,
    };
  }

  return {
    getHead,
    listChanges,
    countChangedFeatures: ({ maxCount, ...range }) =>
      Math.min(
        maxCount,
        listCurrentRecords({ ...range, scope: "features" }).length,
      ),
    listMissingRevisionIds: (heldRevisions) =>
      heldRevisions
        .filter(
          ({ sequence, revisionId }) =>
            sequence > 0 && revisions[sequence - 1]?.revisionId !== revisionId,
        )
        .map(({ revisionId }) => revisionId),
    listRecords: (recordIds) =>
      recordIds.flatMap((id) => recordsById.get(id) ?? []),
    listMutations: (mutationIds) =>
      mutationIds.flatMap((id) => revisionsByMutationId.get(id) ?? []),
    listHistory: (recordIds) =>
      revisions.filter(({ recordId }) => recordIds.includes(recordId)),
    appendRevisions(batch) {
      for (const revision of batch.revisions) {
        revisions.push(revision);
        revisionsByMutationId.set(revision.mutationId, revision);
        recordsById.set(revision.recordId, revision);
      }
    },
    findMedia: (remoteKey) => mediaByKey.get(remoteKey),
    addMedia: (media) => mediaByKey.set(media.remoteKey, media),
    listMediaKeys: (remoteKeys) =>
      remoteKeys.filter((key) => mediaByKey.has(key)),
    // Only garbage collection reads this mark, and the stand-in has none.
    markMediaReferenced() {},
  };
}
