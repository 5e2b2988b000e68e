import { getGeometryParts } from "@fieldpeg/common/map/geometry-parts.js";
import { isPositionInRing } from "@fieldpeg/common/validation/ring-intersections.js";

import {
  findNearestOnSegments,
  listGeometrySegments,
} from "../editing/nearest-position.js";
import { getMetersPerDp } from "../map/camera.js";

const TAP_RADIUS_DP = 20;

/** Returns the notes under a tap at `position`. */
export function identifyNotes({ notes, position, camera }) {
  const radiusMeters = TAP_RADIUS_DP * getMetersPerDp(camera);
  return notes.filter(({ kind, geometry }) => {
    if (!geometry) return false;
    if (
      kind === "area" &&
      getGeometryParts(geometry).some(([shell]) =>
        isPositionInRing(position, shell),
      )
    ) {
      return true;
    }
    return (
      findNearestOnSegments(listGeometrySegments(geometry), position)
        .distanceMeters <= radiusMeters
    );
  });
}
