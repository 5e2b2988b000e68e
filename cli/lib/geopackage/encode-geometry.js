import {
  getLayerGeometryType,
  listGeometryParts,
  WKB_TYPE_NAMES,
} from "./geometry-types.js";
import { getEnvelope } from "./get-envelope.js";
import { listPositions } from "./positions.js";

/** "GP", version 0, then the flags for little-endian numbers and an XY envelope. */
const HEADER_START = Buffer.from([0x47, 0x50, 0, 0b011]);
const LITTLE_ENDIAN_MARK = Buffer.from([1]);

function encodeInteger(value) {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeInt32LE(value);
  return bytes;
}

function encodeDoubles(values) {
  const bytes = Buffer.allocUnsafe(values.length * 8);
  values.forEach((value, index) => bytes.writeDoubleLE(value, index * 8));
  return bytes;
}

function encodeList(encodedItems) {
  return Buffer.concat([encodeInteger(encodedItems.length), ...encodedItems]);
}

function encodeCoordinates(coordinates, dimensions) {
  if (typeof coordinates[0] !== "number") {
    return encodeList(
      coordinates.map((member) => encodeCoordinates(member, dimensions)),
    );
  }
  const ordinates = coordinates.slice(0, 2);
  if (dimensions.hasZ) ordinates.push(coordinates[2] ?? NaN);
  if (dimensions.hasM) ordinates.push(NaN);
  return encodeDoubles(ordinates);
}

function encodeWkb(typeName, body, { hasZ, hasM }) {
  const typeCode =
    WKB_TYPE_NAMES.indexOf(typeName) + (hasZ ? 1000 : 0) + (hasM ? 2000 : 0);
  return Buffer.concat([LITTLE_ENDIAN_MARK, encodeInteger(typeCode), body]);
}

/** Returns the members of a container type, or null if `typeName` is a simple type. */
function listMembers(typeName, parts) {
  if (typeName.startsWith("Multi") || typeName === "GeometryCollection")
    return parts;
  if (parts.length !== 1 || typeName === "CircularString") {
    throw new RangeError(
      `encodeGeometry: a ${typeName} column cannot hold ${parts.length} ${parts[0]?.type} parts`,
    );
  }
  if (typeName === "CompoundCurve") return parts;
  if (typeName === "CurvePolygon")
    return parts[0].coordinates.map((coordinates) => ({
      type: "LineString",
      coordinates,
    }));
  return null;
}

/**
 * Encodes GeoJSON in the source CRS as a blob of the column's geometry type and
 * dimensions. An unknown Z or M is written as NaN, as QGIS does.
 *
 * @param {object | null} geometry
 * @param {import("./describe-table.js").GeometryColumn} geometryColumn
 * @returns {Buffer | null}
 * @throws {RangeError} If the column's type cannot hold `geometry`.
 */
export function encodeGeometry(
  geometry,
  { typeName, srsId, hasZ, hasM, allowsZ },
) {
  if (!geometry) return null;
  const layerGeometryType = getLayerGeometryType(typeName);
  if (
    layerGeometryType &&
    layerGeometryType !== getLayerGeometryType(geometry.type)
  ) {
    throw new RangeError(
      `encodeGeometry: a ${typeName} column cannot hold a ${geometry.type}`,
    );
  }
  const dimensions = {
    hasZ:
      hasZ ||
      (allowsZ &&
        listPositions(geometry).some((position) => position.length > 2)),
    hasM,
  };
  const encodePart = (part) =>
    encodeWkb(
      part.type,
      encodeCoordinates(part.coordinates, dimensions),
      dimensions,
    );

  const wkbTypeName =
    typeName === "GEOMETRY"
      ? geometry.type
      : WKB_TYPE_NAMES.find((name) => name.toUpperCase() === typeName);
  const parts = listGeometryParts(geometry);
  const members = listMembers(wkbTypeName, parts);
  const [minX, minY, maxX, maxY] = getEnvelope(geometry);
  return Buffer.concat([
    HEADER_START,
    encodeInteger(srsId),
    encodeDoubles([minX, maxX, minY, maxY]),
    members
      ? encodeWkb(wkbTypeName, encodeList(members.map(encodePart)), dimensions)
      : encodePart(parts[0]),
  ]);
}
