// Points are `[east, north]` in meters from the village center.

/** The number of segments between two control points of a curve. */
export const CURVE_STEP_COUNT = 8;

/** Returns the distance between two points in meters. */
export function getDistance(from, to) {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns the point at `fraction` of the way between two points. */
export function interpolatePoint(from, to, fraction) {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** Returns a Catmull-Rom curve through `controlPoints`, as a line. */
export function createCurve(controlPoints) {
  const getControlPoint = (index) =>
    controlPoints[Math.min(Math.max(index, 0), controlPoints.length - 1)];
  return Array.from(
    { length: (controlPoints.length - 1) * CURVE_STEP_COUNT + 1 },
    (_, step) => {
      const index = Math.floor(step / CURVE_STEP_COUNT);
      const fraction = step / CURVE_STEP_COUNT - index;
      const [before, start, end, after] = [-1, 0, 1, 2].map((offset) =>
        getControlPoint(index + offset),
      );
      return [0, 1].map((axis) => {
        const startSlope = (end[axis] - before[axis]) / 2;
        const endSlope = (after[axis] - start[axis]) / 2;
        const change = end[axis] - start[axis];
        return (
          start[axis] +
          startSlope * fraction +
          (3 * change - 2 * startSlope - endSlope) * fraction ** 2 +
          (startSlope + endSlope - 2 * change) * fraction ** 3
        );
      });
    },
  );
}

/** Returns the length of `line` in meters. */
export function getLineLength(line) {
  return line
    .slice(1)
    .reduce(
      (length, point, index) => length + getDistance(line[index], point),
      0,
    );
}

/** Returns the point `distance` meters along `line`, or its nearer end. */
function getPointAlong(line, distance) {
  let remaining = Math.max(distance, 0);
  for (let index = 1; index < line.length; index += 1) {
    const segmentLength = getDistance(line[index - 1], line[index]);
    if (remaining <= segmentLength)
      return interpolatePoint(
        line[index - 1],
        line[index],
        remaining / segmentLength,
      );
    remaining -= segmentLength;
  }
  return line.at(-1);
}

/** Returns the point `distance` meters along `line` and `offset` meters to its left. */
export function getPointBeside(line, distance, offset) {
  // The direction over a long chord keeps neighboring parcel borders from crossing.
  const [behind, point, ahead] = [-20, 0, 20].map((step) =>
    getPointAlong(line, distance + step),
  );
  const factor = offset / getDistance(behind, ahead);
  return [
    point[0] - (ahead[1] - behind[1]) * factor,
    point[1] + (ahead[0] - behind[0]) * factor,
  ];
}

function hasSeparatingEdge(ring, otherRing) {
  return ring.some((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const projectPoint = ([x, y]) =>
      (x * (end[1] - start[1]) - y * (end[0] - start[0])) /
      getDistance(start, end);
    const [own, other] = [ring.map(projectPoint), otherRing.map(projectPoint)];
    return (
      Math.min(
        Math.max(...own) - Math.min(...other),
        Math.max(...other) - Math.min(...own),
      ) < 0.05
    );
  });
}

/** Returns whether two convex rings share more than a border. */
export function areRingsOverlapping(ring, otherRing) {
  return (
    !hasSeparatingEdge(ring, otherRing) && !hasSeparatingEdge(otherRing, ring)
  );
}
