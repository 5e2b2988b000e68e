import { getPathsBounds } from "./bounds.js";
import { getGeometryParts } from "./geometry-parts.js";

/**
 * Returns the bbox of a GeoJSON geometry.
 *
 * @param {object | null} geometry
 * @returns {number[] | null} `[west, south, east, north]`, or null for a null or empty geometry.
 */
export function getGeometryBbox(geometry) {
  if (!geometry) return null;
  const bbox = getPathsBounds(getGeometryParts(geometry).flat());
  return bbox[0] <= bbox[2] ? bbox : null;
}
