import { RADIANS_PER_DEGREE } from "@fieldpeg/common/map/mercator.js";
import { getGeometryParts } from "@fieldpeg/common/map/geometry-parts.js";

import { getDistanceMeters } from "../navigation/great-circle.js";

/** Returns the `{ start, end }` segments of a GeoJSON geometry. A point is a segment of zero length. */
export function listGeometrySegments(geometry) {
  return getGeometryParts(geometry)
    .flat()
    .flatMap((path) =>
      path.map((start, index) => ({ start, end: path[index + 1] ?? start })),
    );
}

/**
 * Finds the position on `segments` that is nearest to `target`.
 *
 * @returns {{ segment: object, fraction: number, position: number[], distanceMeters: number } | null}
 *   `fraction` runs from 0 at the segment's start to 1 at its end. `position` has Z if the segment does.
 */
export function findNearestOnSegments(segments, target) {
  let nearest = null;
  for (const segment of segments) {
    const fraction = getProjectedFraction(segment, target);
    const position = segment.start.map(
      (value, axis) =>
        value + fraction * ((segment.end[axis] ?? value) - value),
    );
    const distanceMeters = getDistanceMeters(position, target);
    if (!nearest || distanceMeters < nearest.distanceMeters) {
      nearest = { segment, fraction, position, distanceMeters };
    }
  }
  return nearest;
}

function getProjectedFraction({ start, end }, target) {
  const longitudeScale = Math.cos(target[1] * RADIANS_PER_DEGREE);
  const deltaX = (end[0] - start[0]) * longitudeScale;
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return 0;
  const dotProduct =
    (target[0] - start[0]) * longitudeScale * deltaX +
    (target[1] - start[1]) * deltaY;
  return Math.min(Math.max(dotProduct / squaredLength, 0), 1);
}
