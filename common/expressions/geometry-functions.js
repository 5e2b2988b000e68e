import { RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_METERS } from "../map/mercator.js";

const ECCENTRICITY_SQUARED = 0.00669437999014;

function listParts(geometry, singleType) {
  if (geometry?.type === singleType) return [geometry.coordinates];
  return geometry?.type === `Multi${singleType}` ? geometry.coordinates : [];
}

/** Returns the east and north offsets in meters, on the WGS 84 ellipsoid. */
function getOffset(origin, position) {
  const latitude = ((origin[1] + position[1]) / 2) * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const normalRadius = SEMI_MAJOR_AXIS_METERS / Math.sqrt(curvatureTerm);
  const meridianRadius =
    (normalRadius * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  return [
    (position[0] - origin[0]) *
      RADIANS_PER_DEGREE *
      normalRadius *
      Math.cos(latitude),
    (position[1] - origin[1]) * RADIANS_PER_DEGREE * meridianRadius,
  ];
}

function sumValues(items, getValue) {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}

function getPathLength(path) {
  return sumValues(path.slice(1), (position, index) =>
    Math.hypot(...getOffset(path[index], position)),
  );
}

function getRingArea(ring) {
  const points = ring.map((position) => getOffset(ring[0], position));
  return (
    Math.abs(
      sumValues(
        points.slice(1),
        ([x, y], index) => points[index][0] * y - x * points[index][1],
      ),
    ) / 2
  );
}

function getPolygonArea([shell, ...holes]) {
  return getRingArea(shell) - sumValues(holes, getRingArea);
}

function measureParts(parts, measurePart) {
  return parts.length === 0 ? null : sumValues(parts, measurePart);
}

function createPoint(coordinates) {
  return coordinates ? { type: "Point", coordinates } : null;
}

/** Geometry functions, in the shape of `OPERATORS`. Measures are in meters. */
export const GEOMETRY_FUNCTIONS = {
  end_point: [
    1,
    1,
    (geometry) => createPoint(listParts(geometry, "LineString").flat().pop()),
  ],
  geodesic_area: [
    1,
    1,
    (geometry) => measureParts(listParts(geometry, "Polygon"), getPolygonArea),
  ],
  geodesic_length: [
    1,
    1,
    (geometry) =>
      measureParts(listParts(geometry, "LineString"), getPathLength),
  ],
  geodesic_perimeter: [
    1,
    1,
    (geometry) =>
      measureParts(listParts(geometry, "Polygon").flat(), getPathLength),
  ],
  start_point: [
    1,
    1,
    (geometry) => createPoint(listParts(geometry, "LineString")[0]?.[0]),
  ],
  z: [1, 1, (geometry) => listParts(geometry, "Point")[0]?.[2] ?? null],
};
