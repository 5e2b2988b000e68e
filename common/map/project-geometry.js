import { getGeometryParts } from "./geometry-parts.js";
import { projectPosition } from "./mercator.js";

function getSignedArea(ring) {
  const originX = ring[0][0];
  let area = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    area += (start[0] - originX + (end[0] - originX)) * (end[1] - start[1]);
  }
  return area / 2;
}

/**
 * Projects a GeoJSON geometry to world points, leaving out empty parts.
 *
 * Holes wind against their outer ring. The nonzero fill rule then leaves them open, and
 * overlapping polygons in one path do not cancel as they would under the even-odd rule.
 *
 * @param {object} geometry
 * @returns {number[][][][]} Parts, in the nesting of `getGeometryParts`.
 */
export function projectGeometry(geometry) {
  const isPolygon = geometry.type.endsWith("Polygon");
  return getGeometryParts(geometry)
    .map((paths) =>
      paths
        .filter((path) => path.length > 0)
        .map((path, ringIndex) => {
          const points = path.map(projectPosition);
          const isHole = ringIndex > 0;
          const isReversed = isPolygon && getSignedArea(points) < 0 !== isHole;
          return isReversed ? points.reverse() : points;
        }),
    )
    .filter((paths) => paths.length > 0);
}
