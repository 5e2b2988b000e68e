import { randomUUID } from "node:crypto";
import { listDifferences } from "@fieldpeg/common/sync/merge-records.js";
import { quoteIdentifier } from "../geopackage/open-database.js";
import { ID_COLUMN_NAME } from "../project/load-table.js";
import { applyRowChanges, readSourceRow } from "./row-snapshots.js";
import { UUID_PATTERN } from "./uuid-pattern.js";

/**
 * Gives every row of `table` a UUID of its own, adding the column if needed. The
 * caller supplies the transaction.
 *
 * @param {object} table
 * @param {object[]} projectTables A row pasted from one of these brings that layer's id with it.
 */
export function assignFeatureIds(table, projectTables) {
  const { database } = table;
  const tableName = quoteIdentifier(table.tableName);
  if (!table.hasIdColumn) {
    database.exec(`ALTER TABLE ${tableName} ADD COLUMN ${ID_COLUMN_NAME} TEXT`);
    table.columns.push({ name: ID_COLUMN_NAME });
    table.hasIdColumn = true;
  }

  const clearId = database.prepare(
    `UPDATE ${tableName} SET ${ID_COLUMN_NAME} = NULL WHERE ${ID_COLUMN_NAME} = ?`,
  );
  createIdIndex(table);
  for (const id of listUntrackedIds(table)) {
    if (
      !UUID_PATTERN.test(id) ||
      projectTables.some((other) => other.entries.get(id))
    )
      clearId.run(id);
  }
  database.function("fieldpeg_create_id", () => randomUUID());
  database.exec(
    `UPDATE ${tableName} SET ${ID_COLUMN_NAME} = fieldpeg_create_id() WHERE ${ID_COLUMN_NAME} IS NULL`,
  );

  const findRow = createRowFinder(table);
  const duplicates = database
    .prepare(
      `SELECT ${ID_COLUMN_NAME} AS id FROM ${tableName} GROUP BY 1 HAVING count(*) > 1`,
    )
    .all();
  for (const { id } of duplicates) findRow(id);
}

/**
 * Handles a table without ids whose layer already has records, as after replacing the
 * file with a new export. The records that the office once imported become bases without
 * a row, so that the new rows replace them. Unimported field work stays importable.
 *
 * @param {object} table
 * @param {{ layerId: string, sequence: number, pendingIds: string[] }[]} importCursors
 * @returns {boolean} Whether ids were lost.
 */
export function adoptOrphanedRecords(table, importCursors) {
  if (table.hasIdColumn) return false;
  const cursor = importCursors.find(({ layerId }) => layerId === table.layerId);
  const pendingIds = new Set(cursor?.pendingIds);
  for (const entry of table.entries.iterateIncoming()) {
    const wasImported =
      entry.incoming.sequence <= cursor?.sequence && !pendingIds.has(entry.id);
    if (wasImported)
      table.entries.save({ ...entry, base: entry.incoming, incoming: null });
  }
  return table.entries.findNewestRecord() !== null;
}

/**
 * Returns `findRow(id)`, which gives a `SourceRow` or null by one index probe. If a
 * copy or a split has duplicated the id, it gives the other rows new ids.
 */
export function createRowFinder(table) {
  const tableName = quoteIdentifier(table.tableName);
  const primaryKey = quoteIdentifier(table.primaryKey);
  createIdIndex(table);
  const selectRows = table.database.prepare(
    `SELECT * FROM ${tableName} WHERE ${ID_COLUMN_NAME} = ? ORDER BY ${primaryKey}`,
  );
  selectRows.setReadBigInts(true);
  const updateId = table.database.prepare(
    `UPDATE ${tableName} SET ${ID_COLUMN_NAME} = ? WHERE ${primaryKey} = ?`,
  );

  return function findRow(id) {
    const rows = selectRows.all(id).map((row) => readSourceRow(table, row));
    if (rows.length <= 1) return rows[0] ?? null;
    const owner = chooseOwner(rows, table.entries.get(id));
    for (const row of rows.filter((other) => other !== owner))
      updateId.run(randomUUID(), BigInt(row.rowKey));
    return owner;
  };
}

// Not unique, or the desktop GIS could not copy or split a feature.
function createIdIndex({ database, tableName }) {
  const indexName = quoteIdentifier(`${ID_COLUMN_NAME}_${tableName}`);
  database.exec(
    `CREATE INDEX IF NOT EXISTS ${indexName} ON ${quoteIdentifier(tableName)} (${ID_COLUMN_NAME})`,
  );
}

function listUntrackedIds({ database, tableName, link }) {
  return database
    .prepare(
      `SELECT source.${ID_COLUMN_NAME} AS id FROM ${quoteIdentifier(tableName)} AS source
       WHERE source.${ID_COLUMN_NAME} IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM fieldpeg_records AS entry WHERE entry.id = source.${ID_COLUMN_NAME} AND entry.link_id = ?)`,
    )
    .all(link.id)
    .map(({ id }) => id);
}

/** The row that still matches the base keeps the id; otherwise the row with the original key. */
function chooseOwner(rows, entry) {
  const { base, snapshot, rowKey } = entry ?? {};
  const isUnchanged = (row) =>
    listDifferences({
      base,
      mine: applyRowChanges({ base, snapshot, row }),
      server: base,
    }).length === 0;
  const unchangedRows = base ? rows.filter(isUnchanged) : [];
  const candidates = unchangedRows.length > 0 ? unchangedRows : rows;
  return candidates.find((row) => row.rowKey === rowKey) ?? candidates[0];
}
