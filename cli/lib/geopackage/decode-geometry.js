import {
  createMultiGeometry,
  listGeometryParts,
  WKB_TYPE_NAMES,
} from "./geometry-types.js";
import { linearizeArcs } from "./linearize-arcs.js";

const MAGIC_NUMBER = 0x4750;
const HEADER_BYTES = 8;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

function readCount(cursor) {
  cursor.offset += 4;
  return cursor.view.getUint32(cursor.offset - 4, cursor.isLittleEndian);
}

function readDouble(cursor) {
  cursor.offset += 8;
  return cursor.view.getFloat64(cursor.offset - 8, cursor.isLittleEndian);
}

function readList(cursor, readItem) {
  const items = [];
  const itemCount = readCount(cursor);
  while (items.length < itemCount) items.push(readItem(cursor));
  return items;
}

function readPosition(cursor) {
  const x = readDouble(cursor);
  const y = readDouble(cursor);
  const z = cursor.hasZ ? readDouble(cursor) : NaN;
  if (cursor.hasM) readDouble(cursor);
  // QGIS stores an unknown height as NaN, which JSON cannot hold.
  return Number.isFinite(z) ? [x, y, z] : [x, y];
}

function readPositions(cursor) {
  return readList(cursor, readPosition);
}

function readMembers(cursor) {
  return readList(cursor, readGeometry).filter(Boolean);
}

function createGeometry(type, coordinates) {
  return coordinates.length === 0 ? null : { type, coordinates };
}

/** Returns null for an empty geometry. */
function readGeometry(cursor) {
  cursor.isLittleEndian = cursor.view.getUint8(cursor.offset) === 1;
  cursor.offset += 1;
  const typeCode = readCount(cursor);
  const dimensionCode = Math.floor(typeCode / 1000);
  cursor.hasZ = dimensionCode === 1 || dimensionCode === 3;
  cursor.hasM = dimensionCode === 2 || dimensionCode === 3;

  switch (dimensionCode <= 3 && WKB_TYPE_NAMES[typeCode % 1000]) {
    case "Point": {
      const position = readPosition(cursor);
      return Number.isNaN(position[0])
        ? null
        : createGeometry("Point", position);
    }
    case "LineString":
      return createGeometry("LineString", readPositions(cursor));
    case "CircularString":
      cursor.hasArcs = true;
      return createGeometry("LineString", linearizeArcs(readPositions(cursor)));
    case "CompoundCurve":
      return createGeometry(
        "LineString",
        readMembers(cursor).flatMap(({ coordinates }, index) =>
          coordinates.slice(index === 0 ? 0 : 1),
        ),
      );
    case "Polygon":
    case "Triangle":
      return createGeometry(
        "Polygon",
        readList(cursor, readPositions).filter((ring) => ring.length > 0),
      );
    case "CurvePolygon":
      return createGeometry(
        "Polygon",
        readMembers(cursor).map((ring) => ring.coordinates),
      );
    case "MultiPoint":
    case "MultiLineString":
    case "MultiCurve":
    case "MultiPolygon":
    case "MultiSurface":
    case "PolyhedralSurface":
    case "TIN":
    case "GeometryCollection": {
      const parts = readMembers(cursor).flatMap(listGeometryParts);
      if (parts.length === 0) return null;
      return parts.every((part) => part.type === parts[0].type)
        ? createMultiGeometry(parts)
        : { type: "GeometryCollection", geometries: parts };
    }
    default:
      throw new RangeError(
        `decodeGeometry: blob has the unknown WKB type ${typeCode}`,
      );
  }
}

/**
 * Decodes a GeoPackage geometry blob to GeoJSON in the source CRS. Arcs are
 * linearized and M values dropped. Only a collection of several geometry types
 * remains a GeometryCollection.
 *
 * @param {Uint8Array | null} blob
 * @returns {{ geometry: object | null, hasArcs: boolean, hasM: boolean }}
 * @throws {RangeError} If `blob` is damaged.
 */
export function decodeGeometry(blob) {
  if (!blob?.length) return { geometry: null, hasArcs: false, hasM: false };
  const view =
    ArrayBuffer.isView(blob) &&
    new DataView(blob.buffer, blob.byteOffset, blob.byteLength);
  const envelopeBytes =
    view && view.getUint16(0) === MAGIC_NUMBER
      ? ENVELOPE_BYTES[(blob[3] >> 1) & 0b111]
      : undefined;
  if (envelopeBytes === undefined)
    throw new RangeError("decodeGeometry: blob has no GeoPackage header");
  const cursor = {
    view,
    offset: HEADER_BYTES + envelopeBytes,
    isLittleEndian: true,
    hasZ: false,
    hasM: false,
    hasArcs: false,
  };
  const geometry = readGeometry(cursor);
  return { geometry, hasArcs: cursor.hasArcs, hasM: cursor.hasM };
}
