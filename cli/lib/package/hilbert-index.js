// 26 bits an axis give a 52-bit index, which a double holds exactly.
const GRID_SIZE = 2 ** 26;

/**
 * Returns the distance of a world point along a Hilbert curve over the whole world. It does not
 * depend on a layer's extent, so features keep their order from one package to the next.
 *
 * @param {number[]} point
 */
export function getHilbertIndex(point) {
  const snapValue = (value) =>
    Math.max(0, Math.min(GRID_SIZE - 1, Math.floor(value * GRID_SIZE)));
  let x = snapValue(point[0]);
  let y = snapValue(point[1]);
  let index = 0;
  for (let half = GRID_SIZE / 2; half >= 1; half >>= 1) {
    const right = x & half ? 1 : 0;
    const lower = y & half ? 1 : 0;
    index = 4 * index + ((3 * right) ^ lower);
    if (lower) continue;
    // The curve is reflected about a diagonal in the two upper quadrants.
    const previousX = x;
    x = right ? ~y : y;
    y = right ? ~previousX : previousX;
  }
  return index;
}
