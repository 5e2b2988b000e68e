import { describeTable } from "./describe-table.js";
import { quoteIdentifier } from "./open-database.js";

const EXTENSIONS_SCHEMA = `
  CREATE TABLE IF NOT EXISTS gpkg_extensions (
    table_name TEXT,
    column_name TEXT,
    extension_name TEXT NOT NULL,
    definition TEXT NOT NULL,
    scope TEXT NOT NULL,
    UNIQUE (table_name, column_name, extension_name)
  )`;

/**
 * Adds the GeoPackage R-tree extension to a feature table, indexes its rows and
 * records its extent.
 *
 * @param {object} database
 * @param {string} tableName
 */
export function createSpatialIndex(database, tableName) {
  const { primaryKey, geometryColumn } = describeTable(database, tableName);
  const indexName = `rtree_${tableName}_${geometryColumn.name}`;
  const [table, index, key, geometry] = [
    tableName,
    indexName,
    primaryKey,
    geometryColumn.name,
  ].map(quoteIdentifier);

  const entry = [
    `NEW.${key}`,
    ...["MinX", "MaxX", "MinY", "MaxY"].map(
      (bound) => `ST_${bound}(NEW.${geometry})`,
    ),
  ].join(", ");
  const hasGeometry = `(NEW.${geometry} NOT NULL AND NOT ST_IsEmpty(NEW.${geometry}))`;
  const hasSameKey = `(OLD.${key} = NEW.${key})`;
  const insertEntry = `INSERT OR REPLACE INTO ${index} VALUES (${entry});`;
  const deleteEntry = `DELETE FROM ${index} WHERE id = OLD.${key};`;
  const triggers = {
    insert: `INSERT ON ${table} WHEN ${hasGeometry} BEGIN ${insertEntry}`,
    update1: `UPDATE OF ${geometry} ON ${table} WHEN ${hasSameKey} AND ${hasGeometry} BEGIN ${insertEntry}`,
    update2: `UPDATE OF ${geometry} ON ${table} WHEN ${hasSameKey} AND NOT ${hasGeometry} BEGIN ${deleteEntry}`,
    update3: `UPDATE ON ${table} WHEN NOT ${hasSameKey} AND ${hasGeometry} BEGIN ${deleteEntry} ${insertEntry}`,
    update4: `UPDATE ON ${table} WHEN NOT ${hasSameKey} AND NOT ${hasGeometry} BEGIN ${deleteEntry}`,
    delete: `DELETE ON ${table} WHEN OLD.${geometry} NOT NULL BEGIN ${deleteEntry}`,
  };

  database.exec(`
    ${EXTENSIONS_SCHEMA};
    CREATE VIRTUAL TABLE ${index} USING rtree(id, minx, maxx, miny, maxy);
    INSERT INTO ${index} SELECT ${entry} FROM ${table} AS NEW WHERE ${hasGeometry}`);
  for (const [suffix, definition] of Object.entries(triggers)) {
    database.exec(
      `CREATE TRIGGER ${quoteIdentifier(`${indexName}_${suffix}`)} AFTER ${definition} END`,
    );
  }
  database
    .prepare(
      "INSERT INTO gpkg_extensions VALUES (?, ?, 'gpkg_rtree_index', 'http://www.geopackage.org/spec120/#extension_rtree', 'write-only')",
    )
    .run(tableName, geometryColumn.name);
  database
    .prepare(
      `UPDATE gpkg_contents SET (min_x, min_y, max_x, max_y) =
         (SELECT min(minx), min(miny), max(maxx), max(maxy) FROM ${index})
       WHERE table_name = ?`,
    )
    .run(tableName);
}
