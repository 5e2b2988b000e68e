import { getGeometryParts } from "@fieldpeg/common/map/geometry-parts.js";
import { projectPosition } from "@fieldpeg/common/map/mercator.js";
import { isPointInRings } from "@fieldpeg/common/map/ring-crossings.js";

function getSegmentDistance(point, start, end) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const offsetX = point[0] - start[0];
  const offsetY = point[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection =
    squaredLength > 0
      ? (offsetX * deltaX + offsetY * deltaY) / squaredLength
      : 0;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(offsetX - fraction * deltaX, offsetY - fraction * deltaY);
}

/**
 * Returns the distance on the map from a world point to a GeoJSON geometry, in world units.
 * It is 0 inside a polygon, and Infinity for a null or empty geometry.
 *
 * @param {object | null} geometry
 * @param {number[]} point
 */
export function getGeometryDistance(geometry, point) {
  let distance = Infinity;
  for (const part of geometry ? getGeometryParts(geometry) : []) {
    const paths = part.map((path) => path.map(projectPosition));
    if (geometry.type.endsWith("Polygon") && isPointInRings(point, paths))
      return 0;
    for (const path of paths) {
      for (let index = 0; index < path.length; index++) {
        const end = path[index + 1] ?? path[index];
        distance = Math.min(
          distance,
          getSegmentDistance(point, path[index], end),
        );
      }
    }
  }
  return distance;
}
