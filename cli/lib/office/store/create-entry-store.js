const PAGE_ROW_COUNT = 1_000;

/**
 * One record's sync state in the office.
 *
 * @typedef {object} OfficeEntry
 * @property {string} id
 * @property {string | null} rowKey The row's primary key when it was last seen.
 * @property {object | null} base The server's record that the row is in step with.
 * @property {import("../row-snapshots.js").RowSnapshot | null} snapshot The row at that moment.
 * @property {object | null} incoming A newer server record, not yet fully imported.
 * @property {{ item: object, bytes: number, snapshot: object | null, base?: object | null, authorId?: string } | null} inFlight
 *   The item to send, and what its acceptance makes of the entry. `base` is present
 *   if the item also carries unimported field edits.
 */

/** @returns {OfficeEntry} */
export function createOfficeEntry(id) {
  return {
    id,
    rowKey: null,
    base: null,
    snapshot: null,
    incoming: null,
    inFlight: null,
  };
}

/** Reads and writes one link's entries in `fieldpeg_records`. */
export function createEntryStore({ database, linkId }) {
  const columns = "entry_id, id, row_key, base, snapshot, incoming, in_flight";
  const selectOne = prepareArrayQuery(
    `SELECT ${columns} FROM fieldpeg_records WHERE id = ? AND link_id = ?`,
  );
  const deleteOne = database.prepare(
    "DELETE FROM fieldpeg_records WHERE id = ? AND link_id = ?",
  );
  const upsert = database.prepare(`
    INSERT INTO fieldpeg_records (id, link_id, row_key, sequence, base, snapshot, incoming, in_flight)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id, link_id) DO UPDATE SET row_key = excluded.row_key, sequence = excluded.sequence,
      base = excluded.base, snapshot = excluded.snapshot, incoming = excluded.incoming, in_flight = excluded.in_flight`);

  function prepareArrayQuery(sql) {
    const statement = database.prepare(sql);
    statement.setReturnArrays(true);
    return statement;
  }

  // Pages, so that the caller may write entries and commit while it iterates.
  function* iterateEntries(indexName, condition) {
    const selectPage = prepareArrayQuery(`
      SELECT ${columns} FROM fieldpeg_records INDEXED BY ${indexName}
      WHERE link_id = ? AND entry_id > ? AND ${condition} ORDER BY entry_id LIMIT ${PAGE_ROW_COUNT}`);
    let rows = selectPage.all(linkId, 0);
    while (rows.length > 0) {
      for (const row of rows) yield parseEntry(row);
      const [lastEntryId] = rows.at(-1);
      rows = selectPage.all(linkId, lastEntryId);
    }
  }

  return {
    /** @returns {OfficeEntry | undefined} */
    get(id) {
      const row = selectOne.get(id, linkId);
      return row && parseEntry(row);
    },
    /** @param {OfficeEntry} entry */
    save({ id, rowKey, base, snapshot, incoming, inFlight }) {
      if (!base && !incoming && !inFlight) {
        deleteOne.run(id, linkId);
        return;
      }
      const texts = [base, snapshot, incoming, inFlight].map(
        (value) => value && JSON.stringify(value),
      );
      upsert.run(
        id,
        linkId,
        rowKey,
        (incoming ?? base)?.sequence ?? null,
        ...texts,
      );
    },
    iterateAll: () => iterateEntries("fieldpeg_records_link", "TRUE"),
    /** `condition` is SQL over `fieldpeg_records`. */
    iterateWhere: (condition) =>
      iterateEntries("fieldpeg_records_link", condition),
    iterateIncoming: () =>
      iterateEntries("fieldpeg_records_incoming", "incoming IS NOT NULL"),
    /** The entries whose newest record a restore removed. */
    iterateLost: () =>
      iterateEntries(
        "fieldpeg_records_link",
        "coalesce(incoming, base) ->> 'isLost'",
      ),
    iterateInFlight: () =>
      iterateEntries("fieldpeg_records_in_flight", "in_flight IS NOT NULL"),
    /** Returns the held record with the greatest sequence, or null. */
    findNewestRecord() {
      const { record } = database
        .prepare(
          "SELECT max(sequence), coalesce(incoming, base) AS record FROM fieldpeg_records WHERE link_id = ? AND sequence > 0",
        )
        .get(linkId);
      return JSON.parse(record);
    },
  };
}

function parseEntry([, id, rowKey, ...texts]) {
  const [base, snapshot, incoming, inFlight] = texts.map(
    (text) => text && JSON.parse(text),
  );
  return { id, rowKey, base, snapshot, incoming, inFlight };
}
