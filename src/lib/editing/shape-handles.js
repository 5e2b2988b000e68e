import { listSegments } from "./shape.js";

/** Returns MapView's `handles` for a Shape: one per vertex, and one in the middle of each segment. */
export function listShapeHandles({ shape, selectedVertex }) {
  const vertexHandles = shape.paths.flatMap(({ positions }, pathIndex) => {
    const getNeighbor = (index) =>
      shape.geometryType === "polygon"
        ? positions.at(index % positions.length)
        : positions[index];
    return positions.map((position, vertexIndex) => ({
      id: `vertex/${pathIndex}/${vertexIndex}`,
      kind: "vertex",
      position,
      isSelected:
        selectedVertex?.pathIndex === pathIndex &&
        selectedVertex.vertexIndex === vertexIndex,
      neighbors: [
        getNeighbor(vertexIndex - 1),
        getNeighbor(vertexIndex + 1),
      ].filter(Boolean),
    }));
  });
  const midpointHandles = listSegments(shape).map(
    ({ pathIndex, startIndex, start, end }) => ({
      id: `midpoint/${pathIndex}/${startIndex + 1}`,
      kind: "midpoint",
      position: [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2],
      isSelected: false,
      neighbors: [start, end],
    }),
  );
  return [...vertexHandles, ...midpointHandles];
}

/** Returns a handle's kind and vertex. A midpoint names the vertex that it would become. */
export function parseHandleId(handleId) {
  const [kind, pathIndex, vertexIndex] = handleId.split("/");
  return {
    kind,
    vertex: { pathIndex: Number(pathIndex), vertexIndex: Number(vertexIndex) },
  };
}
