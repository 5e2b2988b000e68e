import {
  findNearestOnSegments,
  listGeometrySegments,
} from "./nearest-position.js";

/** Bounds the work for shapes with thousands of moved vertices. */
const MAX_SAMPLE_COUNT = 20;

/** Returns about how far the vertices that two geometries do not share lie from the other geometry, at most. */
export function estimateOffsetMeters(firstGeometry, secondGeometry) {
  const first = listGeometrySegments(firstGeometry);
  const second = listGeometrySegments(secondGeometry);
  return Math.max(
    0,
    ...listOffsets(first, second),
    ...listOffsets(second, first),
  );
}

function listOffsets(segments, otherSegments) {
  const otherVertices = new Set(otherSegments.map(({ start }) => start.join()));
  const ownVertices = segments
    .map(({ start }) => start)
    .filter((vertex) => !otherVertices.has(vertex.join()));
  const stride = Math.ceil(ownVertices.length / MAX_SAMPLE_COUNT);
  return ownVertices
    .filter((vertex, index) => index % stride === 0)
    .map(
      (vertex) => findNearestOnSegments(otherSegments, vertex).distanceMeters,
    );
}
