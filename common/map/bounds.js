// Bounds are `[minX, minY, maxX, maxY]` in any planar coordinates.

/** Returns bounds that contain nothing, for `extendBounds` to grow. */
export function createEmptyBounds() {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

/** Grows `bounds` in place to contain `otherBounds`, and returns it. */
export function extendBounds(bounds, otherBounds) {
  if (otherBounds[0] < bounds[0]) bounds[0] = otherBounds[0];
  if (otherBounds[1] < bounds[1]) bounds[1] = otherBounds[1];
  if (otherBounds[2] > bounds[2]) bounds[2] = otherBounds[2];
  if (otherBounds[3] > bounds[3]) bounds[3] = otherBounds[3];
  return bounds;
}

/**
 * Returns the bounds of every point in `paths`.
 *
 * @param {number[][][]} paths Arrays of `[x, y]`.
 */
export function getPathsBounds(paths) {
  const bounds = createEmptyBounds();
  for (const path of paths) {
    for (let index = 0; index < path.length; index++) {
      const x = path[index][0];
      const y = path[index][1];
      if (x < bounds[0]) bounds[0] = x;
      if (y < bounds[1]) bounds[1] = y;
      if (x > bounds[2]) bounds[2] = x;
      if (y > bounds[3]) bounds[3] = y;
    }
  }
  return bounds;
}

/** Returns `bounds` grown by `margin` on each side. */
export function padBounds(bounds, margin) {
  return [
    bounds[0] - margin,
    bounds[1] - margin,
    bounds[2] + margin,
    bounds[3] + margin,
  ];
}

/** Tells whether two bounds overlap or touch. */
export function intersectsBounds(bounds, otherBounds) {
  return (
    bounds[0] <= otherBounds[2] &&
    bounds[1] <= otherBounds[3] &&
    bounds[2] >= otherBounds[0] &&
    bounds[3] >= otherBounds[1]
  );
}

/** Returns the overlap of two intersecting bounds. */
export function getBoundsIntersection(bounds, otherBounds) {
  return [
    Math.max(bounds[0], otherBounds[0]),
    Math.max(bounds[1], otherBounds[1]),
    Math.min(bounds[2], otherBounds[2]),
    Math.min(bounds[3], otherBounds[3]),
  ];
}

/** Tells whether `innerBounds` lies wholly in `outerBounds`. */
export function containsBounds(outerBounds, innerBounds) {
  return (
    outerBounds[0] <= innerBounds[0] &&
    outerBounds[1] <= innerBounds[1] &&
    outerBounds[2] >= innerBounds[2] &&
    outerBounds[3] >= innerBounds[3]
  );
}

/** Tells whether `point` lies in `bounds`. */
export function containsPoint(bounds, point) {
  return (
    point[0] >= bounds[0] &&
    point[1] >= bounds[1] &&
    point[0] <= bounds[2] &&
    point[1] <= bounds[3]
  );
}

/** Returns the longer side of `bounds`. */
export function getBoundsSize(bounds) {
  return Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
}

/** Returns the center of `bounds` as `[x, y]`. */
export function getBoundsCenter(bounds) {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

/** Returns the distance from `point` to `bounds`, which is 0 inside them. */
export function getBoundsDistance(bounds, point) {
  return Math.hypot(
    Math.max(bounds[0] - point[0], point[0] - bounds[2], 0),
    Math.max(bounds[1] - point[1], point[1] - bounds[3], 0),
  );
}
