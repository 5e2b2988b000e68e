// Pure state transitions of one `OfficeEntry`. A record with `isLost` is one that
// a restore removed from the server; it is sent again on its `serverVersion`.

/** Applies the server's acceptance of `entry.inFlight`. */
export function acknowledgeItem(
  entry,
  { serverVersion, sequence, revisionId, author },
) {
  const { item, snapshot, base } = entry.inFlight;
  const { mutationId, packageVersion, ...content } = item;
  const revision = { serverVersion, sequence, revisionId };
  const updated = { ...entry, snapshot, inFlight: null };
  if (base === undefined)
    return {
      ...updated,
      base: { ...content, ...revision, author },
      incoming: null,
    };

  // The row still lacks the field edits that the item carried, so the result is imported like one.
  return {
    ...updated,
    base: base && { ...base, ...revision, isLost: undefined },
    incoming: { ...content, ...revision, author: entry.incoming.author },
  };
}

/**
 * Stores a pulled or conflicting record until it is imported.
 *
 * @param {object} entry
 * @param {object} record
 * @param {number} commonSequence Up to it, the history before and after the last restore is the same.
 */
export function receiveRecord(entry, record, commonSequence) {
  const latest = entry.incoming ?? entry.base;
  if (latest?.isLost && record.sequence <= commonSequence) {
    // The lost revision descends from this record, so it can follow it again without a conflict.
    return replaceLatest(entry, {
      ...latest,
      serverVersion: record.serverVersion,
    });
  }
  return record.serverVersion > (latest?.serverVersion ?? 0)
    ? { ...entry, incoming: record }
    : entry;
}

/** Marks the records that a restore removed. */
export function markLostRecords(entry, missingIds) {
  const isMissing = (record) =>
    record?.isLost || missingIds.has(record?.revisionId);
  if (!isMissing(entry.base) && !isMissing(entry.incoming)) return entry;
  const markRecord = (record) =>
    isMissing(record)
      ? {
          ...record,
          isLost: true,
          serverVersion: 0,
          sequence: null,
          revisionId: null,
        }
      : record;
  return {
    ...entry,
    base: markRecord(entry.base),
    incoming: markRecord(entry.incoming),
    inFlight: null,
  };
}

/** Drops the photos that neither the restored server nor the office has. The devices that hold them add them back. */
export function dropMissingMedia(entry, missingMediaIds) {
  const latest = entry.incoming ?? entry.base;
  const media = latest.media.filter(({ id }) => !missingMediaIds.includes(id));
  return replaceLatest(entry, { ...latest, media });
}

function replaceLatest(entry, record) {
  return entry.incoming
    ? { ...entry, incoming: record }
    : { ...entry, base: record };
}
