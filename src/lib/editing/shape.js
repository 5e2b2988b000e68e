import { getGeometryParts } from "@fieldpeg/common/map/geometry-parts.js";

import { formatArea, formatLength } from "../formatting.js";
import {
  getDistanceMeters,
  getPathLengthMeters,
  getRingAreaSquareMeters,
} from "../navigation/great-circle.js";

/**
 * A geometry while it is edited. Unlike GeoJSON, it may be incomplete.
 *
 * @typedef {object} Shape
 * @property {"point" | "line" | "polygon"} geometryType
 * @property {boolean} isMulti
 * @property {boolean} isNew It began empty, so new vertices are appended in drawing order.
 * @property {{ partIndex: number, positions: number[][] }[]} paths Points, lines
 *   or rings. A ring does not repeat its first position.
 */

const SINGLE_TYPES = { point: "Point", line: "LineString", polygon: "Polygon" };

/** Returns the Shape of a GeoJSON geometry; an empty one for null. */
export function createShape({ geometryType, geometry }) {
  const paths = (geometry ? getGeometryParts(geometry) : []).flatMap(
    (part, partIndex) =>
      part.map((positions) => ({
        partIndex,
        positions:
          geometryType === "polygon" ? positions.slice(0, -1) : positions,
      })),
  );
  const isNew = paths.length === 0;
  return {
    geometryType,
    isMulti: !isNew && geometry.type.startsWith("Multi"),
    isNew,
    paths: isNew ? [{ partIndex: 0, positions: [] }] : paths,
  };
}

/** Returns a Shape as GeoJSON, with closed rings and missing Z filled in; null if it is empty. */
export function getShapeGeometry(shape) {
  if (countVertices(shape) === 0) return null;
  const { geometryType, isMulti } = shape;
  const parts = [];
  for (const path of shape.paths) {
    const positions = interpolateMissingZ(path.positions);
    if (geometryType === "polygon") {
      parts[path.partIndex] = [
        ...(parts[path.partIndex] ?? []),
        [...positions, positions[0]],
      ];
    } else {
      parts[path.partIndex] =
        geometryType === "point" ? positions[0] : positions;
    }
  }
  // A deleted part leaves a gap in the array.
  const coordinates = parts.filter(Boolean);
  const type = SINGLE_TYPES[geometryType];
  return isMulti
    ? { type: `Multi${type}`, coordinates }
    : { type, coordinates: coordinates[0] };
}

/** Returns the number of vertices in all paths. */
export function countVertices(shape) {
  return shape.paths.reduce((count, path) => count + path.positions.length, 0);
}

/** Returns each segment of a Shape as `{ pathIndex, startIndex, start, end }`. */
export function listSegments(shape) {
  return shape.paths.flatMap(({ positions }, pathIndex) => {
    const isClosed = shape.geometryType === "polygon" && positions.length > 2;
    return (isClosed ? positions : positions.slice(0, -1)).map(
      (start, startIndex) => ({
        pathIndex,
        startIndex,
        start,
        end: positions[(startIndex + 1) % positions.length],
      }),
    );
  });
}

/** Returns the length of a line or the area of a polygon as text; null for a point. */
export function formatShapeSize({ geometryType, paths }) {
  if (geometryType === "point") return null;
  if (geometryType === "line") {
    return formatLength(
      paths.reduce((sum, path) => sum + getPathLengthMeters(path.positions), 0),
    );
  }
  const squareMeters = paths.reduce((sum, path, index) => {
    const isHole = paths[index - 1]?.partIndex === path.partIndex;
    return sum + (isHole ? -1 : 1) * getRingAreaSquareMeters(path.positions);
  }, 0);
  return formatArea(Math.max(squareMeters, 0));
}

function interpolateMissingZ(positions) {
  const hasZ = (position) => position.length === 3;
  if (!positions.some(hasZ)) return positions;
  return positions.map((position, index) => {
    if (hasZ(position)) return position;
    const previous = positions.slice(0, index).reverse().find(hasZ);
    const next = positions.slice(index + 1).find(hasZ);
    if (!previous || !next) return [...position, (previous ?? next)[2]];
    const metersFromPrevious = getDistanceMeters(previous, position);
    const fraction =
      metersFromPrevious /
      (metersFromPrevious + getDistanceMeters(position, next) || 1);
    return [
      ...position,
      Number((previous[2] + fraction * (next[2] - previous[2])).toFixed(3)),
    ];
  });
}
