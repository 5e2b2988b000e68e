/** ISO WKB type names, indexed by their code. */
export const WKB_TYPE_NAMES = [
  "Geometry",
  "Point",
  "LineString",
  "Polygon",
  "MultiPoint",
  "MultiLineString",
  "MultiPolygon",
  "GeometryCollection",
  "CircularString",
  "CompoundCurve",
  "CurvePolygon",
  "MultiCurve",
  "MultiSurface",
  "Curve",
  "Surface",
  "PolyhedralSurface",
  "TIN",
  "Triangle",
];

/** The layer geometry type of each GeoPackage column type that has only one. */
const LAYER_GEOMETRY_TYPES = {
  POINT: "point",
  MULTIPOINT: "point",
  LINESTRING: "line",
  MULTILINESTRING: "line",
  CIRCULARSTRING: "line",
  COMPOUNDCURVE: "line",
  CURVE: "line",
  MULTICURVE: "line",
  POLYGON: "polygon",
  MULTIPOLYGON: "polygon",
  CURVEPOLYGON: "polygon",
  SURFACE: "polygon",
  MULTISURFACE: "polygon",
};

/**
 * @param {string} typeName A GeoJSON type or a GeoPackage column type.
 * @returns {"point" | "line" | "polygon" | null} Null for generic types and collections.
 */
export function getLayerGeometryType(typeName) {
  return LAYER_GEOMETRY_TYPES[typeName.toUpperCase()] ?? null;
}

/**
 * Returns the Point, LineString and Polygon parts of a GeoJSON geometry.
 *
 * @param {object} geometry
 */
export function listGeometryParts(geometry) {
  if (geometry.type === "GeometryCollection")
    return geometry.geometries.flatMap(listGeometryParts);
  if (!geometry.type.startsWith("Multi")) return [geometry];
  const type = geometry.type.slice("Multi".length);
  return geometry.coordinates.map((coordinates) => ({ type, coordinates }));
}

/**
 * Returns `parts`, which all have one type, as one multi-geometry.
 *
 * @param {object[]} parts
 */
export function createMultiGeometry(parts) {
  return {
    type: `Multi${parts[0].type}`,
    coordinates: parts.map((part) => part.coordinates),
  };
}
