import {
  getWorldSizeDp,
  projectPosition,
} from "@fieldpeg/common/map/mercator.js";

import { getGeometryDistance } from "../map/queries/geometry-distance.js";

const TAP_RADIUS_DP = 20;

/** Returns the notes under a tap at `position`. */
export function identifyNotes({ notes, position, camera }) {
  const point = projectPosition(position);
  const radius = TAP_RADIUS_DP / getWorldSizeDp(camera.zoom);
  return notes.filter(
    (note) => getGeometryDistance(note.geometry, point) <= radius,
  );
}
