import { findNearestOnSegments } from "./nearest-position.js";
import { listSegments } from "./shape.js";

// A vertex is addressed as { pathIndex, vertexIndex }. Every function returns a new Shape.

const COORDINATE_DECIMALS = 9;

/**
 * Adds a vertex where the user would expect it: a point moves, a new shape grows
 * at its end, and an existing one takes the vertex into its nearest segment.
 */
export function addVertex(shape, position) {
  const { positions } = shape.paths[0];
  if (shape.geometryType === "point" && shape.paths.length > 1) {
    const path = {
      partIndex: shape.paths.at(-1).partIndex + 1,
      positions: [roundPosition(position)],
    };
    return { ...shape, paths: [...shape.paths, path] };
  }
  if (shape.geometryType === "point" && positions.length === 1) {
    return moveVertex(shape, { pathIndex: 0, vertexIndex: 0 }, position);
  }
  const nearestVertex = shape.isNew
    ? null
    : findInsertionVertex(shape, position);
  return insertVertex(
    shape,
    nearestVertex ?? { pathIndex: 0, vertexIndex: positions.length },
    position,
  );
}

/** Inserts a vertex before `vertex`. */
export function insertVertex(shape, vertex, position) {
  return splicePositions(shape, vertex, 0, [roundPosition(position)]);
}

/** Moves a vertex. It keeps its Z unless `position` has one. */
export function moveVertex(shape, vertex, position) {
  const current = shape.paths[vertex.pathIndex].positions[vertex.vertexIndex];
  return splicePositions(shape, vertex, 1, [
    [...roundPosition(position), ...current.slice(position.length)],
  ]);
}

/** Deletes a vertex. The last vertex of a hole or part takes that hole or part with it. */
export function deleteVertex(shape, vertex) {
  const path = shape.paths[vertex.pathIndex];
  if (path.positions.length > 1) return splicePositions(shape, vertex, 1, []);

  const isHole =
    shape.paths[vertex.pathIndex - 1]?.partIndex === path.partIndex;
  const paths = shape.paths.filter((other) =>
    isHole ? other !== path : other.partIndex !== path.partIndex,
  );
  if (paths.length > 0) return { ...shape, paths };
  return { ...shape, isNew: true, paths: [{ partIndex: 0, positions: [] }] };
}

/** Replaces the whole shape with one drawn path. */
export function replacePath(shape, positions) {
  return {
    ...shape,
    paths: [{ partIndex: 0, positions: positions.map(roundPosition) }],
  };
}

function findInsertionVertex(shape, position) {
  const nearest = findNearestOnSegments(listSegments(shape), position);
  if (!nearest) return null;
  const { pathIndex, startIndex } = nearest.segment;
  if (shape.geometryType === "line") {
    // A position beyond either end extends the line.
    const vertexCount = shape.paths[pathIndex].positions.length;
    if (nearest.fraction === 0 && startIndex === 0)
      return { pathIndex, vertexIndex: 0 };
    if (nearest.fraction === 1 && startIndex === vertexCount - 2)
      return { pathIndex, vertexIndex: vertexCount };
  }
  return { pathIndex, vertexIndex: startIndex + 1 };
}

function splicePositions(
  shape,
  { pathIndex, vertexIndex },
  deleteCount,
  newPositions,
) {
  const positions = [...shape.paths[pathIndex].positions];
  positions.splice(vertexIndex, deleteCount, ...newPositions);
  const paths = shape.paths.map((path, index) =>
    index === pathIndex ? { ...path, positions } : path,
  );
  return { ...shape, paths };
}

function roundPosition([longitude, latitude, ...z]) {
  return [
    Number(longitude.toFixed(COORDINATE_DECIMALS)),
    Number(latitude.toFixed(COORDINATE_DECIMALS)),
    ...z,
  ];
}
