import { MAX_RECORD_BYTES } from "@fieldpeg/common/validation/limits.js";
import { quoteIdentifier } from "../../geopackage/open-database.js";
import { iterateRows } from "../../project/iterate-rows.js";
import { ID_COLUMN_NAME } from "../../project/load-table.js";
import { applyDifferences, compareEntry } from "../compare-entry.js";
import {
  createChangeSummary,
  formatConflict,
  formatFeatureName,
  getColumnName,
} from "../format-changes.js";
import { createSnapshot, readSourceRow } from "../row-snapshots.js";
import { createOfficeEntry } from "../store/create-entry-store.js";
import { createInFlight } from "../store/create-in-flight.js";

/**
 * Compares every row of `table` with its base, and stores an item to send for each
 * that differs. The caller supplies the transaction.
 *
 * @returns {object} A change summary, with `publishedCount` (features that the server had
 *   before), `oversizedRows` (rows above the record limit, which are packaged read-only)
 *   and `lostMedia` (photos of the records that a restore removed).
 */
export function planTablePush(table) {
  const summary = Object.assign(createChangeSummary(table.name), {
    publishedCount: 0,
    oversizedRows: [],
    lostMedia: [],
  });
  const modifiedAt = new Date().toISOString();

  function planEntry(entry, row) {
    const rowKey = row?.rowKey ?? entry.rowKey;
    if (entry.base && !entry.base.deleted) summary.publishedCount += 1;
    const change =
      entry.base || entry.incoming
        ? findChange({ table, entry, row, summary })
        : findAddition(row);
    const inFlight =
      change &&
      createMutation({ table, entry, row, change, modifiedAt, summary });
    if (inFlight) {
      summary.addChange(change.action, () =>
        [
          formatFeatureName({ table, id: entry.id, rowKey }),
          ...change.details,
        ].join(", "),
      );
    }
    if (inFlight || rowKey !== entry.rowKey)
      table.entries.save({ ...entry, rowKey, inFlight });
  }

  for (const values of iterateRows(table)) {
    const row = readSourceRow(table, values);
    const entry = table.entries.get(row.id) ?? createOfficeEntry(row.id);
    // A removed layer has no export filter left to apply, so it keeps the features that it had.
    if (table.isRemoved)
      row.isExported = Boolean(entry.base) && !entry.base.excluded;
    planEntry(entry, row);
  }
  const hasNoRow = `NOT EXISTS (
    SELECT 1 FROM ${quoteIdentifier(table.tableName)} AS source WHERE source.${ID_COLUMN_NAME} = fieldpeg_records.id)`;
  for (const entry of table.entries.iterateWhere(hasNoRow))
    planEntry(entry, null);
  return summary;
}

function findAddition(row) {
  if (!row?.isExported) return null;
  const { geometry, attributes, isGeometryReadOnly } = row;
  const content = {
    serverVersion: 0,
    deleted: false,
    geometry,
    attributes,
    media: [],
    isGeometryReadOnly,
  };
  return { action: "added", details: [], content, conflicts: [] };
}

/** Returns the server's newest record with the office's changes, or null if there is nothing to send. */
function findChange({ table, entry, row, summary }) {
  const { base, latest, mine, differences } = compareEntry({
    table,
    entry,
    row,
  });
  const officeChanges = differences.filter(
    ({ changedBy }) => changedBy === "mine",
  );
  const conflicts = differences.filter(({ changedBy }) => changedBy === "both");
  if (conflicts.length > 0)
    summary.conflicts.push(
      formatConflict({ table, entry, row, differences: conflicts }),
    );

  // A shape from the field gets empty M values in an M column, and still stays editable.
  const hasOfficeGeometry = officeChanges.some(
    ({ kind }) => kind !== "attribute",
  );
  const { isGeometryReadOnly } = row && hasOfficeGeometry ? row : latest;
  const flags = row && { excluded: !row.isExported, isGeometryReadOnly };
  if (officeChanges[0]?.kind === "deleted") {
    const content = { ...mine, ...flags, serverVersion: latest.serverVersion };
    return {
      action: row ? "added" : "deleted",
      details: [],
      content,
      conflicts,
    };
  }

  const hasCrossedFilter =
    row &&
    !latest.deleted &&
    conflicts.length === 0 &&
    flags.excluded !== Boolean(latest.excluded);
  if (officeChanges.length === 0 && !hasCrossedFilter && !latest.isLost)
    return null;
  const details = officeChanges.map((difference) =>
    getColumnName(table, difference),
  );
  if (flags?.excluded) details.push("outside the export filter");
  if (latest.isLost) {
    details.push("sent again after the restore");
    summary.lostMedia.push(...latest.media);
  }
  return {
    action: "changed",
    details,
    content: { ...applyDifferences(latest, officeChanges, "mine"), ...flags },
    conflicts,
    ...(entry.incoming && {
      base: base && applyDifferences(base, officeChanges, "mine"),
    }),
  };
}

/** Returns the entry's `inFlight`, or null if nothing can be sent. */
function createMutation({
  table,
  entry,
  row,
  change: { content, base, conflicts },
  modifiedAt,
  summary,
}) {
  const record = {
    ...content,
    id: entry.id,
    layerId: table.layerId,
    modifiedAt,
  };
  const inFlight = createInFlight({
    record,
    base,
    snapshot: createSnapshot({
      row,
      base: base ?? content,
      openDifferences: conflicts,
    }),
  });
  if (inFlight.bytes <= MAX_RECORD_BYTES || !row) return inFlight;

  if (row.isExported) summary.oversizedRows.push(row);
  // The package takes the feature from its row, so its outgrown record is only hidden.
  const latest = entry.incoming ?? entry.base;
  if (!latest || latest.excluded || latest.deleted) return null;
  return createInFlight({
    record: {
      ...record,
      geometry: latest.geometry,
      attributes: latest.attributes,
      excluded: true,
    },
    base: entry.incoming ? entry.base : undefined,
    snapshot: entry.snapshot,
  });
}
