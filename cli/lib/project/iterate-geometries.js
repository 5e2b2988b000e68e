import { decodeRowGeometry } from "./create-row-reader.js";
import { iterateRows } from "./iterate-rows.js";

/**
 * Iterates over the non-empty geometries of a table, in its own CRS.
 *
 * @param {object} table Has a geometry column.
 */
export function* iterateGeometries(table) {
  const columnNames = [table.geometryColumn.name, table.primaryKey].filter(
    Boolean,
  );
  for (const row of iterateRows(table, { columnNames })) {
    const { geometry } = decodeRowGeometry(table, row);
    if (geometry) yield geometry;
  }
}
