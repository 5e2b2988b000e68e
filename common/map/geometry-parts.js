/**
 * Returns any GeoJSON geometry in the nesting of a MultiPolygon: parts, each a list of paths.
 * A polygon's paths are its rings; a line or a point has one path.
 *
 * @param {object} geometry
 * @returns {number[][][][]}
 */
export function getGeometryParts(geometry) {
  const { type, coordinates } = geometry;
  switch (type) {
    case "Point":
      return coordinates.length > 0 ? [[[coordinates]]] : [];
    case "MultiPoint":
      return coordinates.map((position) => [[position]]);
    case "LineString":
      return [[coordinates]];
    case "MultiLineString":
      return coordinates.map((line) => [line]);
    case "Polygon":
      return [coordinates];
    case "MultiPolygon":
      return coordinates;
    case "GeometryCollection":
      return geometry.geometries.flatMap(getGeometryParts);
    default:
      throw new TypeError(
        `getGeometryParts: geometry.type must be a GeoJSON geometry type, got ${type}`,
      );
  }
}
