// A row is compared with its own earlier state, never with the server's record.
// Reprojection drift and values that a column cannot hold then look unchanged.

import { hash } from "node:crypto";
import {
  toAttributeValue,
  toColumnValue,
} from "../geopackage/column-values.js";
import { decodeRowGeometry } from "../project/create-row-reader.js";
import { ID_COLUMN_NAME } from "../project/load-table.js";

const JAVASCRIPT_TYPES = { int: "number", decimal: "number", bool: "boolean" };

/**
 * @typedef {object} SourceRow
 * @property {string} id
 * @property {string} rowKey The primary key.
 * @property {object | null} geometry In WGS 84.
 * @property {object | null} sourceGeometry In the table's CRS.
 * @property {string} geometryHash
 * @property {object} attributes By attribute key.
 * @property {boolean} isExported
 * @property {boolean} isGeometryReadOnly
 */

/**
 * @typedef {object} RowSnapshot
 * @property {string | null} geometryHash Null while the row's geometry has to be sent.
 * @property {object} [attributes] The row's values where they differ from the base record's.
 */

/** @returns {SourceRow} */
export function readSourceRow(table, row) {
  const { geometry, attributes, isExported, isGeometryReadOnly } =
    table.readRow(row);
  const sourceGeometry = decodeRowGeometry(table, row).geometry;
  const attributesByKey = {};
  for (const { name, key } of table.fields)
    attributesByKey[key] = attributes[name];
  return {
    id: row[ID_COLUMN_NAME],
    rowKey: String(row[table.primaryKey]),
    geometry,
    sourceGeometry,
    geometryHash: hash(
      "sha1",
      JSON.stringify([table.transformer?.crs, sourceGeometry]),
      "base64",
    ),
    attributes: attributesByKey,
    isExported,
    isGeometryReadOnly,
  };
}

/**
 * Records `row` as in step with `base`, except in the fields of `openDifferences`.
 *
 * @returns {RowSnapshot | null} Null without a row.
 */
export function createSnapshot({ row, base, openDifferences = [] }) {
  if (!row) return null;
  const isOpen = (kind, name) =>
    openDifferences.some((open) => open.kind === kind && open.name === name);
  const snapshot = {
    geometryHash: isOpen("geometry", "geometry") ? null : row.geometryHash,
  };
  for (const [key, value] of Object.entries(row.attributes)) {
    if (value !== (base.attributes[key] ?? null) && !isOpen("attribute", key)) {
      snapshot.attributes = { ...snapshot.attributes, [key]: value };
    }
  }
  return snapshot;
}

/** Returns `base` with the changes that the office made to `row` since `snapshot`. */
export function applyRowChanges({ base, snapshot, row }) {
  const previousAttributes = { ...base.attributes, ...snapshot?.attributes };
  const attributes = { ...base.attributes };
  for (const [key, value] of Object.entries(row.attributes)) {
    if (value !== (previousAttributes[key] ?? null)) attributes[key] = value;
  }
  return {
    ...base,
    attributes,
    geometry:
      row.geometryHash === snapshot?.geometryHash
        ? base.geometry
        : row.geometry,
  };
}

/**
 * Returns a record or snapshot with its attributes in their fields' current types,
 * so that giving a number column a key list does not read as an edit of every row.
 */
export function conformAttributes(table, value) {
  if (!value?.attributes) return value;
  let { attributes } = value;
  for (const field of table.fields) {
    const attribute = attributes[field.key] ?? null;
    if (
      attribute === null ||
      typeof attribute === (JAVASCRIPT_TYPES[field.type] ?? "string")
    )
      continue;
    const stored = toColumnValue(attribute, field.column);
    if (stored.ok)
      attributes = {
        ...attributes,
        [field.key]: toAttributeValue(stored.value, field),
      };
  }
  return attributes === value.attributes ? value : { ...value, attributes };
}
