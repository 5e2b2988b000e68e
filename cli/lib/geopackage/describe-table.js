import { getValueType } from "./column-values.js";
import { hasTable } from "./open-database.js";

/**
 * @typedef {object} GeometryColumn
 * @property {string} name
 * @property {string} typeName Upper case, such as `MULTICURVE`.
 * @property {number} srsId
 * @property {boolean} hasZ Every geometry has Z.
 * @property {boolean} [allowsZ] A geometry may have Z.
 * @property {boolean} hasM Every geometry has M.
 * @property {string | null} crs `EPSG:<code>` or WKT; null if undefined.
 */

/**
 * @typedef {object} Column
 * @property {string} name
 * @property {string} sqlType
 * @property {import("./column-values.js").ValueType} valueType
 * @property {number | null} maxLength
 * @property {boolean} isNotNull
 * @property {boolean} isUnique
 * @property {boolean} isGenerated
 * @property {string | null} defaultSql
 * @property {string | null} alias
 * @property {object | null} domain `{ name }` with `entries`, `range` or `glob`.
 */

function readCrs(database, srsId) {
  const row = database
    .prepare("SELECT * FROM gpkg_spatial_ref_sys WHERE srs_id = ?")
    .get(srsId);
  if (!row || srsId <= 0 || /^undefined/i.test(row.srs_name)) return null;
  if (/^epsg$/i.test(row.organization))
    return `EPSG:${row.organization_coordsys_id}`;
  return (
    [row.definition_12_063, row.definition].find(
      (wkt) => wkt && wkt !== "undefined",
    ) ?? null
  );
}

function readGeometryColumn(database, tableName) {
  const row =
    hasTable(database, "gpkg_geometry_columns") &&
    database
      .prepare(
        "SELECT * FROM gpkg_geometry_columns WHERE table_name = ? COLLATE NOCASE",
      )
      .get(tableName);
  if (!row) return null;
  return {
    name: row.column_name,
    typeName: row.geometry_type_name.toUpperCase(),
    srsId: row.srs_id,
    hasZ: row.z === 1,
    allowsZ: row.z !== 0,
    hasM: row.m === 1,
    crs: readCrs(database, row.srs_id),
  };
}

function readDomain(database, name) {
  if (!name || !hasTable(database, "gpkg_data_column_constraints")) return null;
  const rows = database
    .prepare(
      "SELECT * FROM gpkg_data_column_constraints WHERE constraint_name = ? ORDER BY rowid",
    )
    .all(name);
  const [row] = rows;
  switch (row?.constraint_type.toLowerCase()) {
    case "enum":
      return {
        name,
        entries: rows.map(({ value, description }) => ({
          code: String(value),
          label: String(description || value),
        })),
      };
    case "range":
      return {
        name,
        range: {
          min: row.min,
          max: row.max,
          isMinInclusive: row.min_is_inclusive !== 0,
          isMaxInclusive: row.max_is_inclusive !== 0,
        },
      };
    case "glob":
      return { name, glob: row.value };
    default:
      return null;
  }
}

function listUniqueColumnNames(database, tableName) {
  return database
    .prepare(
      `SELECT min(member.name) AS name
       FROM pragma_index_list(?) AS list, pragma_index_info(list.name) AS member
       WHERE list."unique" AND NOT list.partial
       GROUP BY list.name HAVING count(*) = 1`,
    )
    .all(tableName)
    .map((row) => row.name);
}

/**
 * Reads the schema of a GeoPackage table or view.
 *
 * @param {object} database
 * @param {string} tableName
 * @returns {{ tableName: string, primaryKey: string | null, geometryColumn: GeometryColumn | null, columns: Column[] }}
 *   `columns` holds every column but the geometry. `primaryKey` is null for a
 *   view, or a table without an integer key.
 */
export function describeTable(database, tableName) {
  const geometryColumn = readGeometryColumn(database, tableName);
  const rows = database
    .prepare("SELECT * FROM pragma_table_xinfo(?)")
    .all(tableName);
  const keyRows = rows.filter((row) => row.pk > 0);
  const uniqueNames = listUniqueColumnNames(database, tableName);
  const descriptions = hasTable(database, "gpkg_data_columns")
    ? database
        .prepare(
          "SELECT * FROM gpkg_data_columns WHERE table_name = ? COLLATE NOCASE",
        )
        .all(tableName)
    : [];

  const columns = rows
    .filter(
      (row) => row.name.toLowerCase() !== geometryColumn?.name.toLowerCase(),
    )
    .map((row) => {
      const description = descriptions.find(
        (candidate) => candidate.column_name === row.name,
      );
      return {
        name: row.name,
        sqlType: row.type,
        valueType: getValueType(row.type),
        maxLength:
          Number(/^(?:TEXT|VARCHAR)\s*\((\d+)\)/i.exec(row.type)?.[1]) || null,
        isNotNull: row.notnull === 1,
        isUnique: uniqueNames.includes(row.name),
        isGenerated: row.hidden > 0,
        defaultSql: row.dflt_value,
        alias: description?.name || null,
        domain: readDomain(database, description?.constraint_name),
      };
    });
  const hasIntegerKey =
    keyRows.length === 1 && getValueType(keyRows[0].type) === "int";
  return {
    tableName,
    primaryKey: hasIntegerKey ? keyRows[0].name : null,
    geometryColumn,
    columns,
  };
}
