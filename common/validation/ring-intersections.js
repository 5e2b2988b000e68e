import Flatbush from "flatbush";

// A tenth of the stored precision. It absorbs floating-point error, so that
// three positions on one line count as collinear.
const COLLINEAR_TOLERANCE_DEGREES = 1e-10;

/**
 * Returns a position where a ring touches or crosses itself, or crosses
 * another ring; null if there is none. Different rings may touch, as in the
 * OGC simple feature rules.
 *
 * @param {number[][][]} rings Closed rings without consecutive repeated positions.
 */
export function findRingIntersection(rings) {
  const segments = rings.flatMap((ring) =>
    ring
      .slice(1)
      .map((end, index) => ({ ring, index, start: ring[index], end })),
  );
  const spatialIndex = new Flatbush(segments.length);
  for (const segment of segments) spatialIndex.add(...getSegmentBbox(segment));
  spatialIndex.finish();

  for (const [segmentIndex, segment] of segments.entries()) {
    for (const otherIndex of spatialIndex.search(...getSegmentBbox(segment))) {
      if (otherIndex <= segmentIndex) continue;
      const position = findForbiddenContact(segment, segments[otherIndex]);
      if (position) return position;
    }
  }
  return null;
}

function findForbiddenContact(first, second) {
  if (first.ring !== second.ring) return findCrossing(first, second);
  if (second.index === first.index + 1) return findSpike(first, second);
  if (first.index === 0 && second.index === first.ring.length - 2) {
    return findSpike(second, first);
  }
  return (
    findCrossing(first, second) ??
    [second.start, second.end].find((position) =>
      isOnSegment(position, first),
    ) ??
    [first.start, first.end].find((position) => isOnSegment(position, second))
  );
}

// Consecutive segments always share a vertex. They overlap only where the ring doubles back.
function findSpike(incoming, outgoing) {
  const overlaps =
    isOnSegment(outgoing.end, incoming) ||
    isOnSegment(incoming.start, outgoing);
  return overlaps ? incoming.end : null;
}

function findCrossing(first, second) {
  const startDistance = getSignedDistance(first.start, second);
  const endDistance = getSignedDistance(first.end, second);
  const crosses =
    startDistance * endDistance < 0 &&
    getSignedDistance(second.start, first) *
      getSignedDistance(second.end, first) <
      0;
  if (!crosses) return null;
  const fraction = startDistance / (startDistance - endDistance);
  return [0, 1].map(
    (axis) =>
      first.start[axis] + fraction * (first.end[axis] - first.start[axis]),
  );
}

function isOnSegment(position, segment) {
  if (getSignedDistance(position, segment) !== 0) return false;
  const { start, end } = segment;
  const dotProduct =
    (start[0] - position[0]) * (end[0] - position[0]) +
    (start[1] - position[1]) * (end[1] - position[1]);
  return dotProduct <= 0;
}

function getSignedDistance(position, { start, end }) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const crossProduct =
    deltaX * (position[1] - start[1]) - deltaY * (position[0] - start[0]);
  const distance = crossProduct / Math.hypot(deltaX, deltaY);
  return Math.abs(distance) < COLLINEAR_TOLERANCE_DEGREES ? 0 : distance;
}

function getSegmentBbox({ start, end }) {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}
