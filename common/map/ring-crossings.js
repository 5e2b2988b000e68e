/**
 * Returns the x coordinates at which the edges of `rings` cross the horizontal line at `y`, in
 * ascending order. Each successive pair bounds a span inside the polygon.
 *
 * @param {number[][][]} rings Closed rings of one polygon.
 * @param {number} y
 */
export function getRingCrossings(rings, y) {
  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start[1] > y === end[1] > y) continue;
      const fraction = (y - start[1]) / (end[1] - start[1]);
      crossings.push(start[0] + fraction * (end[0] - start[0]));
    }
  }
  return crossings.sort((left, right) => left - right);
}

/**
 * Tells whether `point` is inside `rings`, by the even-odd rule.
 *
 * @param {number[]} point
 * @param {number[][][]} rings Closed rings of one polygon.
 */
export function isPointInRings(point, rings) {
  const crossings = getRingCrossings(rings, point[1]);
  return crossings.filter((x) => x > point[0]).length % 2 === 1;
}
