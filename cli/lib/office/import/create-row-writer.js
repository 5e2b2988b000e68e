import { toColumnValue } from "../../geopackage/column-values.js";
import { encodeGeometry } from "../../geopackage/encode-geometry.js";
import { getEnvelope } from "../../geopackage/get-envelope.js";
import { quoteIdentifier } from "../../geopackage/open-database.js";
import { ID_COLUMN_NAME } from "../../project/load-table.js";
import { restoreSourceGeometry } from "./restore-source-geometry.js";

/**
 * One field's new value. It has `columnValue` if the column can hold it, and otherwise `reason`.
 *
 * @typedef {{ name: string, value: unknown, columnValue?: unknown, reason?: string, isUnique?: boolean }} Cell
 */

/**
 * Writes field edits to the rows of one table. Each write returns the cells that
 * the schema refused, or throws SQLite's constraint error if it refused the row.
 * With `allowsPartialWrite`, a violated constraint refuses single cells where it can.
 */
export function createRowWriter(table) {
  const { database, geometryColumn } = table;
  const tableName = quoteIdentifier(table.tableName);
  const isRow = `${quoteIdentifier(table.primaryKey)} = ?`;
  const statements = new Map();
  const envelopes = [];

  function runStatement(sql, values) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    statements.get(sql).run(...values);
  }

  function createGeometryCells({ geometry, row, base }) {
    const cell = { name: geometryColumn?.name ?? "geometry", value: geometry };
    if (!geometryColumn)
      return geometry
        ? [{ ...cell, reason: "The table has no geometry column." }]
        : [];
    if ((base ?? row)?.isGeometryReadOnly)
      return [
        {
          ...cell,
          reason: "It would replace arcs, M values or a geometry collection.",
        },
      ];
    if (!geometry) return [{ ...cell, columnValue: null }];
    try {
      const restored = restoreSourceGeometry({
        geometry,
        transformer: table.transformer,
        sourceGeometry: row?.sourceGeometry,
        knownGeometries: [row?.geometry, base?.geometry],
      });
      const columnValue = encodeGeometry(restored, geometryColumn);
      envelopes.push(getEnvelope(restored));
      return [{ ...cell, columnValue }];
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      return [
        { ...cell, reason: `The column cannot hold it (${error.message}).` },
      ];
    }
  }

  function insertCells(id, cells) {
    const names = [ID_COLUMN_NAME, ...cells.map(({ name }) => name)].map(
      quoteIdentifier,
    );
    runStatement(
      `INSERT INTO ${tableName} (${names}) VALUES (${names.map(() => "?")})`,
      [id, ...cells.map(getColumnValue)],
    );
  }

  function updateCells(id, cells) {
    if (cells.length === 0) return;
    const assignments = cells.map(({ name }) => `${quoteIdentifier(name)} = ?`);
    runStatement(
      `UPDATE ${tableName} SET ${assignments} WHERE ${ID_COLUMN_NAME} = ?`,
      [...cells.map(getColumnValue), id],
    );
  }

  function updateCellsSingly(id, cells) {
    return cells.flatMap((cell) => {
      const error = catchConstraintError(() => updateCells(id, [cell]));
      return error ? [{ ...cell, reason: `${error.message}.` }] : [];
    });
  }

  return {
    insertRow({ id, attributes, geometry, allowsPartialWrite }) {
      const cells = [
        ...createAttributeCells(table, attributes),
        ...createGeometryCells({ geometry }),
      ];
      // An empty value in a NOT NULL column is left out, so that the column's default applies.
      const writable = cells.filter(
        (cell) =>
          !cell.reason && !(cell.isNotNull && cell.columnValue === null),
      );
      const refused = cells.filter((cell) => cell.reason);
      const error = catchConstraintError(() => insertCells(id, writable));
      if (!error) return refused;
      if (!allowsPartialWrite) throw error;
      insertCells(
        id,
        writable.filter((cell) => !cell.isUnique),
      );
      return [
        ...refused,
        ...updateCellsSingly(
          id,
          writable.filter((cell) => cell.isUnique),
        ),
      ];
    },

    /** `base` is the server's record that holds the row's current geometry, if there is one. */
    updateRow({ row, attributes, geometry, base, allowsPartialWrite }) {
      const cells = createAttributeCells(table, attributes);
      if (geometry !== undefined)
        cells.push(...createGeometryCells({ geometry, row, base }));
      const writable = cells.filter((cell) => !cell.reason);
      const refused = cells.filter((cell) => cell.reason);
      const error = catchConstraintError(() => updateCells(row.id, writable));
      if (!error) return refused;
      if (!allowsPartialWrite) throw error;
      return [...refused, ...updateCellsSingly(row.id, writable)];
    },

    deleteRow(row) {
      runStatement(`DELETE FROM ${tableName} WHERE ${isRow}`, [
        BigInt(row.rowKey),
      ]);
      return [];
    },

    listEnvelopes: () => envelopes,
  };
}

/** Runs `write`, and returns the error if a constraint refused it, or else null. */
export function catchConstraintError(write) {
  try {
    write();
    return null;
  } catch (error) {
    if (error.sqliteCodeName !== "SQLITE_CONSTRAINT") throw error;
    return error;
  }
}

function getColumnValue(cell) {
  return cell.columnValue;
}

function createAttributeCells(table, attributes) {
  return Object.entries(attributes).flatMap(([key, value]) => {
    const column = table.fields.find((field) => field.key === key)?.column;
    if (!column)
      return value === null
        ? []
        : [{ name: key, value, reason: "The layer no longer has this field." }];
    const { name, isUnique, isNotNull, maxLength } = column;
    if (column.isGenerated || name === table.primaryKey) return [];

    const converted = toColumnValue(value, column);
    const isTooLong =
      maxLength &&
      typeof converted.value === "string" &&
      [...converted.value].length > maxLength;
    if (!converted.ok || isTooLong)
      return [
        {
          name,
          value,
          reason: `A column of type ${column.sqlType} cannot hold it.`,
        },
      ];
    return [{ name, value, columnValue: converted.value, isUnique, isNotNull }];
  });
}
