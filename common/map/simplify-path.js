import simplify from "simplify-js";

/**
 * Removes the points of `path` that change its shape by less than `tolerance`.
 *
 * @param {number[][]} path
 * @param {number} tolerance In the unit of the points.
 */
export function simplifyPath(path, tolerance) {
  const points = path.map((point) => ({ x: point[0], y: point[1] }));
  return simplify(points, tolerance, true).map((point) => [point.x, point.y]);
}
