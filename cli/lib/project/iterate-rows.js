import { quoteIdentifier } from "../geopackage/open-database.js";
import { convertReadError } from "../sources/source-error.js";

/**
 * Iterates over the rows of a table in key order. Integers are bigints.
 *
 * @param {object} table
 * @param {object} [options]
 * @param {string[]} [options.columnNames] Absent: every column.
 * @param {string} [options.condition] SQL.
 * @param {string} [options.groupColumnName] Yields one row for each value of this column.
 * @param {number} [options.limit]
 */
export function* iterateRows(
  table,
  { columnNames, condition = "TRUE", groupColumnName, limit = -1 } = {},
) {
  const names =
    columnNames ??
    [...table.columns, table.geometryColumn]
      .filter(Boolean)
      .map(({ name }) => name);
  const grouping = groupColumnName
    ? `GROUP BY ${quoteIdentifier(groupColumnName)}`
    : "";
  const ordering = table.primaryKey
    ? `ORDER BY ${quoteIdentifier(table.primaryKey)}`
    : "";
  try {
    const statement = table.database.prepare(
      `SELECT ${names.map(quoteIdentifier).join(", ")} FROM ${quoteIdentifier(table.tableName)} WHERE ${condition} ${grouping} ${ordering} LIMIT ${limit}`,
    );
    statement.setReadBigInts(true);
    // The binding creates arrays twice as fast as objects.
    statement.setReturnArrays(true);
    for (const values of statement.iterate()) {
      const row = {};
      for (let index = 0; index < names.length; index += 1)
        row[names[index]] = values[index];
      yield row;
    }
  } catch (error) {
    throw convertReadError(table.filePath, error);
  }
}
