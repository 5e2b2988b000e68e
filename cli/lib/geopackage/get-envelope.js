import { listPositions } from "./positions.js";

/**
 * Returns `[minX, minY, maxX, maxY]` of a geometry in any CRS.
 *
 * @param {object} geometry
 */
export function getEnvelope(geometry) {
  return listPositions(geometry).reduce(
    ([minX, minY, maxX, maxY], [x, y]) => [
      Math.min(minX, x),
      Math.min(minY, y),
      Math.max(maxX, x),
      Math.max(maxY, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
