import { MAX_RECORD_BYTES } from "@fieldpeg/common/validation/limits.js";
import { isWellFormedGeometry } from "@fieldpeg/common/validation/validate-geometry.js";
import { compileSchema } from "../schemas/compile-schema.js";
import { FEATURE_ITEM, NOTE_ITEM } from "../schemas/record-schemas.js";

const VALIDATORS = {
  feature: compileSchema(FEATURE_ITEM, "feature"),
  note: compileSchema(NOTE_ITEM, "note"),
};

/**
 * One item of POST /sync on its way to a result. With `rejection`, only `item` is certain to be set.
 *
 * @typedef {object} Mutation
 * @property {unknown} item
 * @property {{ status?: number, code?: string, message: string } | null} rejection
 * @property {string} recordId
 * @property {string} mutationId
 * @property {string | null} layerId Null for a note.
 * @property {number | null} packageVersion Null for a note or an office edit.
 * @property {object} content What a revision stores.
 * @property {number} contentBytes
 * @property {Set<string> | null} fieldNames The attributes that the author's package lets them write.
 * @property {{ fieldName: string | null, message: string }[]} violations A null name is the geometry.
 */

/**
 * Checks the structure of an item, which needs no stored data.
 *
 * @param {"feature" | "note"} type
 * @param {unknown} item
 * @returns {Mutation}
 */
export function parseItem(type, item) {
  const message =
    VALIDATORS[type](item) ?? findGeometryError(type, item.geometry ?? null);
  if (message) return { item, rejection: { message } };

  const content =
    type === "feature" ? getFeatureContent(item) : getNoteContent(item);
  const contentBytes = Buffer.byteLength(JSON.stringify(content));
  if (contentBytes > MAX_RECORD_BYTES) {
    return {
      item,
      rejection: {
        message: `The ${type} has ${contentBytes} bytes of JSON; the limit is ${MAX_RECORD_BYTES}`,
      },
    };
  }
  return {
    item,
    rejection: null,
    // PostgreSQL returns UUIDs in lower case.
    recordId: item.id.toLowerCase(),
    mutationId: item.mutationId.toLowerCase(),
    layerId: item.layerId ?? null,
    packageVersion: item.packageVersion ?? null,
    content,
    contentBytes,
    fieldNames: null,
    violations: [],
  };
}

function findGeometryError(type, geometry) {
  const isWellFormed =
    geometry?.type === "GeometryCollection"
      ? Array.isArray(geometry.geometries) &&
        geometry.geometries.every(
          (member) => member && isWellFormedGeometry(member),
        )
      : isWellFormedGeometry(geometry);
  return isWellFormed
    ? null
    : `${type}/geometry must be GeoJSON with WGS 84 coordinates, or null`;
}

// Other GeoJSON members are unchecked, so they are not stored.
function copyGeometry(geometry) {
  if (!geometry) return null;
  const { type, coordinates, geometries } = geometry;
  return type === "GeometryCollection"
    ? { type, geometries: geometries.map(copyGeometry) }
    : { type, coordinates };
}

function getFeatureContent(item) {
  const { deleted, geometry, attributes = {}, media, modifiedAt } = item;
  const content = {
    deleted,
    geometry: copyGeometry(geometry),
    attributes,
    media,
    modifiedAt,
  };
  const isOfficeEdit = item.packageVersion === null;
  if (isOfficeEdit && item.excluded) content.excluded = true;
  if (isOfficeEdit && item.isGeometryReadOnly)
    content.isGeometryReadOnly = true;
  return content;
}

function getNoteContent({ deleted, kind, geometry, text, media, createdAt }) {
  return {
    deleted,
    kind,
    geometry: copyGeometry(geometry),
    text,
    media,
    createdAt,
  };
}
